import { expect, it } from "@jest/globals";
import type { InfoPlist } from "expo/config-plugins";
import { findSyntaxErrors } from "./support/native-sources";
import { readPlist } from "./support/read-plist";
import { usePrebuild } from "./support/use-prebuild";

const APP_DELEGATE_PATH = "ios/Tunebrook/AppDelegate.swift";

const project = usePrebuild("ios");

function readInfoPlist(): InfoPlist {
	return readPlist(project, "ios/Tunebrook/Info.plist");
}

it("uses the app id", () => {
	expect(project.readText("ios/Tunebrook.xcodeproj/project.pbxproj")).toMatch(
		/PRODUCT_BUNDLE_IDENTIFIER = "?app\.tunebrook\.player"?;/,
	);
});

it("runs in the background only for audio", () => {
	expect(readInfoPlist().UIBackgroundModes).toEqual(["audio"]);
});

it("uses the scene life cycle", () => {
	expect(readInfoPlist()).toHaveProperty(
		"UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication",
	);
});

it("allows HTTP to every host", () => {
	expect(readInfoPlist().NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

it("shares the Documents directory", () => {
	expect(readInfoPlist()).toMatchObject({
		UIFileSharingEnabled: true,
		LSSupportsOpeningDocumentsInPlace: true,
	});
});

it("describes only the permissions that the app uses, in its own words", () => {
	const descriptions = Object.entries(readInfoPlist()).filter(([key]) =>
		key.endsWith("UsageDescription"),
	);
	expect(Object.fromEntries(descriptions)).toEqual({
		NSLocalNetworkUsageDescription: expect.stringMatching(/^Tunebrook /),
		NSMicrophoneUsageDescription: expect.stringMatching(/^Tunebrook /),
		NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tunebrook /),
	});
});

it("builds only the microphone handler of react-native-permissions", () => {
	expect(project.readText("ios/Podfile")).toMatch(/setup_permissions\(\[\s*'Microphone',\s*\]\)/);
});

it("hands background download events to the downloader in AppDelegate alone", () => {
	const classes = project.readText(APP_DELEGATE_PATH).split(/^class /m);
	const handlers = classes.filter((source) =>
		source.includes("setCompletionHandlerWithIdentifier"),
	);
	expect(handlers).toEqual([expect.stringMatching(/^AppDelegate:/)]);
});

it("exposes the downloader to Swift", () => {
	expect(project.readText("ios/Tunebrook/Tunebrook-Bridging-Header.h")).toContain(
		"#import <RNBackgroundDownloader.h>",
	);
});

it("generates an AppDelegate without syntax errors", async () => {
	expect(await findSyntaxErrors([project.getPath(APP_DELEGATE_PATH)])).toEqual([]);
});
