import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, IOSConfig, withInfoPlist, withPlugins } from "expo/config-plugins";

/** Each needs an entitlement or a signed target, so the default build has none. */
const SURFACES = ["widget", "watch", "siri", "carplay"] as const;

type Surface = (typeof SURFACES)[number];

/** App Intents must be compiled into the app's target. They need no entitlement. */
const APP_SOURCES = {
	"RemoteControlIntegration.swift": "ios/RemoteControlIntegration.swift",
	"PlaybackIntents.swift": "../targets/widget/PlaybackIntents.swift",
};

const CARPLAY_SCENES = {
	CPTemplateApplicationSceneSessionRoleApplication: [
		{
			UISceneClassName: "CPTemplateApplicationScene",
			UISceneConfigurationName: "CarPlay",
			UISceneDelegateClassName: "CarPlaySceneDelegate",
		},
	],
};

const SIRI_INFO_PLIST = {
	INIntentsSupported: ["INPlayMediaIntent"],
	INSupportedMediaCategories: ["INMediaCategoryMusic", "INMediaCategoryRadio"],
	NSSiriUsageDescription: "Tunebrook plays the music and stations that you ask Siri for.",
};

export function parseSurfaces(text: string): Surface[] {
	const names = text.split(/[\s,]+/).filter(Boolean);
	const unknownName = names.find((name) => !SURFACES.includes(name as Surface));
	if (unknownName) {
		throw new Error(
			`APPLE_SURFACES has the unknown name "${unknownName}". The names are: ${SURFACES.join(", ")}.`,
		);
	}
	return SURFACES.filter((surface) => names.includes(surface));
}

function createIosConfig({ ios = {} }: ExpoConfig, surfaces: Surface[]): ExpoConfig["ios"] {
	const hasSiri = surfaces.includes("siri");
	return {
		...ios,
		appleTeamId: process.env.APPLE_TEAM_ID || ios.appleTeamId,
		infoPlist: { ...ios.infoPlist, ...(hasSiri && SIRI_INFO_PLIST) },
		entitlements: {
			...ios.entitlements,
			...(hasSiri && { "com.apple.developer.siri": true }),
			...(surfaces.includes("carplay") && { "com.apple.developer.carplay-audio": true }),
			...(surfaces.includes("widget") && {
				"com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`],
			}),
		},
	};
}

const withAppSources: ConfigPlugin = (config) =>
	Object.entries(APP_SOURCES).reduce(
		(currentConfig, [filePath, sourcePath]) =>
			IOSConfig.XcodeProjectFile.withBuildSourceFile(currentConfig, {
				filePath,
				contents: readFileSync(join(__dirname, sourcePath), "utf8"),
				overwrite: true,
			}),
		config,
	);

/** CarPlay is a second scene, and Siri launches the app without one only if it supports several. */
const withMultipleScenes: ConfigPlugin<{ hasCarPlay: boolean }> = (config, { hasCarPlay }) =>
	withInfoPlist(config, (modConfig) => {
		const manifest = modConfig.modResults.UIApplicationSceneManifest as {
			UISceneConfigurations: Record<string, Record<string, string>[]>;
		};
		modConfig.modResults.UIApplicationSceneManifest = {
			UIApplicationSupportsMultipleScenes: true,
			UISceneConfigurations: {
				...manifest.UISceneConfigurations,
				...(hasCarPlay && CARPLAY_SCENES),
			},
		};
		return modConfig;
	});

/** List it before expo-build-properties, whose scene manifest it extends: mods run in reverse. */
const withAppleSurfaces: ConfigPlugin = (baseConfig) => {
	const surfaces = parseSurfaces(process.env.APPLE_SURFACES ?? "");
	const hasCarPlay = surfaces.includes("carplay");
	const targets = surfaces.filter((surface) => surface === "widget" || surface === "watch");
	let config = withAppSources({ ...baseConfig, ios: createIosConfig(baseConfig, surfaces) });
	if (hasCarPlay || surfaces.includes("siri")) {
		config = withMultipleScenes(config, { hasCarPlay });
	}
	return targets.length > 0
		? withPlugins(config, [["@bacons/apple-targets", { match: `@(${targets.join("|")})` }]])
		: config;
};

export default withAppleSurfaces;
