import { existsSync } from "node:fs";
import { expect, it } from "@jest/globals";
import { AndroidConfig } from "expo/config-plugins";
import { WIDGET_NAMES, WIDGET_SIZES } from "~/native/remote/widget-names";
import { readAppManifest, readLibraryManifests } from "./support/android-manifest";
import { listExpoModules } from "./support/autolinking";
import { usePrebuild } from "./support/use-prebuild";

const SOURCE_PATH = "android/app/src/main";

const project = usePrebuild("android");

async function findLibraryElement(tag: string, name: string): Promise<unknown> {
	return (await readLibraryManifests())
		.flatMap(({ manifest }) => manifest.application ?? [])
		.flatMap((application) => Reflect.get(application, tag) ?? [])
		.find(({ $ }) => $["android:name"] === name);
}

function createExportedElement(action: string): Record<string, unknown> {
	return {
		$: { "android:exported": "true" },
		"intent-filter": expect.arrayContaining([
			expect.objectContaining({ action: [{ $: { "android:name": action } }] }),
		]),
	};
}

it("exports the media service under the action that Android Auto binds", async () => {
	expect(
		await findLibraryElement("service", "expo.modules.mediacontrol.MediaPlaybackService"),
	).toMatchObject(createExportedElement("android.media.browse.MediaBrowserService"));
});

it("declares Android Auto support and the artwork provider", async () => {
	expect(
		await findLibraryElement("meta-data", "com.google.android.gms.car.application"),
	).toMatchObject({ $: { "android:resource": "@xml/automotive_app_desc" } });
	expect(
		await findLibraryElement("provider", "app.tunebrook.remote.ArtworkProvider"),
	).toMatchObject({ $: { "android:authorities": expect.stringMatching(/}\.artwork$/) } });
});

it("receives the assistant's play-from-search intent", async () => {
	expect(
		await findLibraryElement("activity", "app.tunebrook.remote.PlayFromSearchActivity"),
	).toMatchObject(createExportedElement("android.media.action.MEDIA_PLAY_FROM_SEARCH"));
});

it("links the package that installs the browser, and the project that it depends on", async () => {
	const modulesJson = JSON.stringify(await listExpoModules("android"));

	expect(modulesJson).toContain('"app.tunebrook.remote.RemoteControlPackage"');
	expect(modulesJson).toContain('"name":"expo-media-control"');
});

it.each(WIDGET_SIZES)("declares the %s widget with its class and preview", async (size) => {
	const name = WIDGET_NAMES[size];
	const resourceName = name.toLowerCase();
	const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(
		await readAppManifest(project),
	);

	expect(receiver.map(({ $ }) => $["android:name"])).toContain(`.widget.${name}`);
	expect(
		project.readText(`${SOURCE_PATH}/java/app/tunebrook/player/widget/${name}.java`),
	).toContain("extends RNWidgetProvider");
	expect(project.readText(`${SOURCE_PATH}/res/xml/widgetprovider_${resourceName}.xml`)).toContain(
		`@drawable/${resourceName}_preview`,
	);
	expect(
		existsSync(project.getPath(`${SOURCE_PATH}/res/drawable/${resourceName}_preview.png`)),
	).toBe(true);
});

it("bundles the widgets' font", () => {
	expect(existsSync(project.getPath(`${SOURCE_PATH}/assets/fonts/Rubik_500Medium.ttf`))).toBe(true);
});
