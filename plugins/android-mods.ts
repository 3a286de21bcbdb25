import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
	AndroidConfig,
	type ConfigPlugin,
	withAndroidManifest,
	withDangerousMod,
} from "expo/config-plugins";

/** Writes `res/xml/<name>.xml`, which the manifest can name as `@xml/<name>`. */
export const withAndroidXmlResource: ConfigPlugin<{ name: string; xml: string }> = (
	config,
	{ name, xml },
) =>
	withDangerousMod(config, [
		"android",
		async (modConfig) => {
			const directory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
			await mkdir(directory, { recursive: true });
			await writeFile(join(directory, `${name}.xml`), xml);
			return modConfig;
		},
	]);

/** Sets attributes of the manifest's application element. */
export const withApplicationAttributes: ConfigPlugin<Record<string, string>> = (
	config,
	attributes,
) =>
	withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		Object.assign(application.$, attributes);
		return modConfig;
	});
