// Lets Node load the TypeScript modules that this file imports.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { CLOUD_PROVIDERS } from "./src/core/models/source";
import { getRedirectScheme } from "./src/core/sources/cloud/redirect-uris";
import { createOAuthClients } from "./src/native/oauth-clients";

const APP_ID = "app.tunebrook.player";
const APP_SCHEME = "tunebrook";
const MICROPHONE_USAGE =
	"Tunebrook listens for a few seconds to identify the song that is playing.";

/** Only Android routes a redirect by its scheme. On iOS the sign-in session receives it directly. */
function listRedirectSchemes(): string[] {
	const clients = createOAuthClients("android");
	const schemes = CLOUD_PROVIDERS.flatMap((provider) => {
		const client = clients[provider];
		return client ? [getRedirectScheme(provider, client.clientId)] : [];
	});
	return schemes.filter((scheme) => scheme !== APP_SCHEME);
}

const config: ExpoConfig = {
	name: "Tunebrook",
	slug: "tunebrook",
	version,
	scheme: APP_SCHEME,
	platforms: ["android", "ios"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	android: {
		package: APP_ID,
		scheme: listRedirectSchemes(),
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/monochrome-icon.png",
			backgroundColor: "#0a7368",
		},
		allowBackup: false,
		permissions: ["READ_MEDIA_AUDIO", "RECORD_AUDIO"],
		// The project template and the libraries declare these for features that the app lacks.
		blockedPermissions: [
			"ACCESS_WIFI_STATE",
			"RECEIVE_BOOT_COMPLETED",
			"SYSTEM_ALERT_WINDOW",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"WRITE_EXTERNAL_STORAGE",
		].map((name) => `android.permission.${name}`),
	},
	ios: {
		bundleIdentifier: APP_ID,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			// Home servers and stations use HTTP. NSAllowsLocalNetworking would make iOS ignore this key.
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
			NSLocalNetworkUsageDescription:
				"Tunebrook connects to the music servers that you add on your home network.",
			// Together these show the Documents directory in the Files app and in Finder.
			UIFileSharingEnabled: true,
			LSSupportsOpeningDocumentsInPlace: true,
		},
	},
	plugins: [
		"expo-router",
		"./plugins/with-apple-surfaces.ts",
		// An app that is built with Xcode 27 must use the scene life cycle.
		["expo-build-properties", { ios: { enableSceneSupport: true } }],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-light.png",
				imageWidth: 200,
				backgroundColor: "#f5f3f1",
				dark: { image: "./assets/splash-dark.png", backgroundColor: "#1b1918" },
			},
		],
		["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
		[
			"expo-image-picker",
			{
				photosPermission: "Tunebrook uses the photo that you choose as a cover.",
				cameraPermission: false,
				microphonePermission: MICROPHONE_USAGE,
			},
		],
		["react-native-permissions", { iosPermissions: ["Microphone"] }],
		// Declares background audio. The plugin of react-native-video would add a second media service.
		"expo-media-control",
		"./plugins/with-android-widgets.ts",
		"./plugins/with-background-downloads.ts",
		"./plugins/with-network-security.ts",
		"./plugins/with-storage-rules.ts",
	],
};

export default config;
