import { describe, expect, it } from "@jest/globals";
import { parseSurfaces } from "../plugins/with-apple-surfaces";
import { readPlist } from "./support/read-plist";
import { type PrebuiltProject, usePrebuild } from "./support/use-prebuild";

const INFO_PATH = "ios/Tunebrook/Info.plist";
const ENTITLEMENTS_PATH = "ios/Tunebrook/Tunebrook.entitlements";
const APP_GROUPS = { "com.apple.security.application-groups": ["group.app.tunebrook.player"] };

function readXcodeProject(project: PrebuiltProject): string {
	return project.readText("ios/Tunebrook.xcodeproj/project.pbxproj");
}

function listSettingValues(project: PrebuiltProject, name: string): string[] {
	const matches = readXcodeProject(project).matchAll(new RegExp(`\\b${name} = "?([^";]+)`, "g"));
	return [...new Set([...matches].map(([, value = ""]) => value))].sort();
}

function expectAppSources(project: PrebuiltProject): void {
	expect(readXcodeProject(project)).toContain("PlaybackIntents.swift in Sources");
	expect(readXcodeProject(project)).toContain("RemoteControlIntegration.swift in Sources");
	expect(project.readText("ios/Tunebrook/RemoteControlIntegration.swift")).toContain(
		"AppShortcutsProvider",
	);
}

it("reads APPLE_SURFACES with spaces, and names an unknown surface", () => {
	expect(parseSurfaces(" siri, widget ")).toEqual(["widget", "siri"]);
	expect(() => parseSurfaces("widget,tv")).toThrow('unknown name "tv"');
});

describe("the default build", () => {
	const project = usePrebuild("ios", { APPLE_SURFACES: "", APPLE_TEAM_ID: "" });

	it("needs no entitlement and no team", () => {
		expect(readPlist(project, ENTITLEMENTS_PATH)).toEqual({});
		expect(listSettingValues(project, "DEVELOPMENT_TEAM")).toEqual([]);
	});

	it("has only the app's target", () => {
		expect(listSettingValues(project, "PRODUCT_BUNDLE_IDENTIFIER")).toEqual([
			"app.tunebrook.player",
		]);
	});

	it("declares neither CarPlay nor the Siri intent", () => {
		expect(project.readText(INFO_PATH)).not.toMatch(/CPTemplateApplicationScene|INPlayMediaIntent/);
	});

	it("compiles the App Shortcuts into the app", () => {
		expectAppSources(project);
	});
});

describe("a build with every surface", () => {
	const project = usePrebuild("ios", {
		APPLE_SURFACES: "widget,watch,siri,carplay",
		APPLE_TEAM_ID: "ABCDE12345",
	});

	it("has the entitlements and the team", () => {
		expect(readPlist(project, ENTITLEMENTS_PATH)).toEqual({
			...APP_GROUPS,
			"com.apple.developer.carplay-audio": true,
			"com.apple.developer.siri": true,
		});
		expect(listSettingValues(project, "DEVELOPMENT_TEAM")).toEqual(["ABCDE12345"]);
	});

	it("has a CarPlay scene beside the phone's", () => {
		expect(readPlist(project, INFO_PATH).UIApplicationSceneManifest).toMatchObject({
			UIApplicationSupportsMultipleScenes: true,
			UISceneConfigurations: {
				UIWindowSceneSessionRoleApplication: [
					{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
				],
				CPTemplateApplicationSceneSessionRoleApplication: [
					{ UISceneDelegateClassName: "CarPlaySceneDelegate" },
				],
			},
		});
	});

	it("declares the play-media intent", () => {
		expect(readPlist(project, INFO_PATH)).toMatchObject({
			INIntentsSupported: ["INPlayMediaIntent"],
			NSSiriUsageDescription: expect.stringMatching(/^Tunebrook /),
		});
	});

	it("has the widget and watch targets", () => {
		expect(listSettingValues(project, "PRODUCT_BUNDLE_IDENTIFIER")).toEqual([
			"app.tunebrook.player",
			"app.tunebrook.player.watchkitapp",
			"app.tunebrook.player.widget",
		]);
		expect(listSettingValues(project, "INFOPLIST_KEY_WKCompanionAppBundleIdentifier")).toEqual([
			"app.tunebrook.player",
		]);
	});

	it("gives the widget the app's group", () => {
		const [path] = listSettingValues(project, "CODE_SIGN_ENTITLEMENTS").filter((value) =>
			value.includes("Widget"),
		);

		expect(readPlist(project, `ios/${path}`)).toEqual(APP_GROUPS);
	});

	it("compiles the widget's intents into the app", () => {
		expectAppSources(project);
	});
});
