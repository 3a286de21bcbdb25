import { expect, it } from "@jest/globals";
import { AndroidConfig } from "expo/config-plugins";
import {
	listMergedPermissions,
	readAppManifest,
	readLibraryManifests,
} from "./support/android-manifest";
import { usePrebuild } from "./support/use-prebuild";

const RESOURCES_PATH = "android/app/src/main/res";

const project = usePrebuild("android", {
	EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "google-id",
	EXPO_PUBLIC_DROPBOX_CLIENT_ID: "dropbox-id",
	EXPO_PUBLIC_BOX_CLIENT_ID: "boxid",
	EXPO_PUBLIC_BOX_CLIENT_SECRET: "box-secret",
	EXPO_PUBLIC_PCLOUD_CLIENT_ID: "pcloud-id",
});

async function readApplicationAttributes(): Promise<Record<string, unknown>> {
	return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest(project)).$;
}

it("uses the app id", () => {
	expect(project.readText("android/app/build.gradle")).toContain(
		"applicationId 'app.tunebrook.player'",
	);
});

it("requests only the permissions that the app uses, the libraries' included", async () => {
	expect(await listMergedPermissions(project)).toEqual([
		"ACCESS_NETWORK_STATE",
		"DOWNLOAD_WITHOUT_NOTIFICATION",
		"FOREGROUND_SERVICE",
		"FOREGROUND_SERVICE_DATA_SYNC",
		"FOREGROUND_SERVICE_MEDIA_PLAYBACK",
		"INTERNET",
		"READ_EXTERNAL_STORAGE",
		"READ_MEDIA_AUDIO",
		"RECORD_AUDIO",
		"RUN_USER_INITIATED_JOBS",
		"VIBRATE",
		"WAKE_LOCK",
	]);
});

it("limits the storage permission to the versions without an audio permission", async () => {
	const { manifest } = await readAppManifest(project);
	expect(manifest["uses-permission"]).toContainEqual({
		$: {
			"android:name": "android.permission.READ_EXTERNAL_STORAGE",
			"android:maxSdkVersion": "32",
			"tools:replace": "android:maxSdkVersion",
		},
	});
});

it("has exactly one media playback service", async () => {
	const manifests = [await readAppManifest(project), ...(await readLibraryManifests())];
	const serviceNames = manifests
		.flatMap(({ manifest }) => manifest.application?.[0]?.service ?? [])
		.filter(({ $ }) => $["android:foregroundServiceType"] === "mediaPlayback")
		.map(({ $ }) => $["android:name"]);
	expect([...new Set(serviceNames)]).toEqual(["expo.modules.mediacontrol.MediaPlaybackService"]);
});

it("declares the redirect scheme of every configured provider", async () => {
	expect(AndroidConfig.Scheme.getSchemesFromManifest(await readAppManifest(project))).toEqual(
		expect.arrayContaining(["tunebrook", "app.tunebrook.player", "boxsdk-boxid", "pcloud-oauth"]),
	);
});

it("allows HTTP and the certificate authorities of the system and the user", async () => {
	const xml = project.readText(`${RESOURCES_PATH}/xml/network_security_config.xml`);
	expect(await readApplicationAttributes()).toMatchObject({
		"android:networkSecurityConfig": "@xml/network_security_config",
	});
	expect(xml).toContain('cleartextTrafficPermitted="true"');
	expect(xml).toContain('<certificates src="system" />');
	expect(xml).toContain('<certificates src="user" />');
});

it("turns off system backups", async () => {
	expect(await readApplicationAttributes()).toMatchObject({
		"android:allowBackup": "false",
		"android:dataExtractionRules": "@xml/data_extraction_rules",
	});
});

it("excludes files and preferences from a transfer to a new device", () => {
	const xml = project.readText(`${RESOURCES_PATH}/xml/data_extraction_rules.xml`);
	const transferRules = xml.slice(xml.indexOf("<device-transfer>"));
	expect(transferRules).toContain('<exclude domain="file" path="." />');
	expect(transferRules).toContain('<exclude domain="sharedpref" path="." />');
});

it("can read the Music directory by path on Android 10", async () => {
	expect(await readApplicationAttributes()).toMatchObject({
		"android:requestLegacyExternalStorage": "true",
	});
});

it("adds no second MMKV beside that of react-native-mmkv", () => {
	expect(project.readText("android/app/build.gradle")).not.toContain("mmkv");
});
