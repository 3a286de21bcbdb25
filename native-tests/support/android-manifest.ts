import { existsSync } from "node:fs";
import { join } from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import { listAndroidLibraryDirectories } from "./autolinking";
import type { PrebuiltProject } from "./use-prebuild";

type Manifest = AndroidConfig.Manifest.AndroidManifest;

export function readAppManifest(project: PrebuiltProject): Promise<Manifest> {
	const path = project.getPath("android/app/src/main/AndroidManifest.xml");
	return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

export async function readLibraryManifests(): Promise<Manifest[]> {
	const paths = (await listAndroidLibraryDirectories())
		.map((directory) => join(directory, "src/main/AndroidManifest.xml"))
		.filter(existsSync);
	return Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Merges as Gradle does. The manifests of Maven dependencies are not available without it. */
export async function listMergedPermissions(project: PrebuiltProject): Promise<string[]> {
	const manifests = [await readAppManifest(project), ...(await readLibraryManifests())];
	const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
	const names = new Set(elements.map(({ $ }) => $["android:name"]));
	for (const { $ } of elements) {
		if ($["tools:node"] === "remove") {
			names.delete($["android:name"]);
		}
	}
	return [...names].map((name) => name.replace("android.permission.", "")).sort();
}
