import { type ConfigPlugin, withPlugins } from "expo/config-plugins";
import { withAndroidXmlResource, withApplicationAttributes } from "./android-mods";

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `    <exclude domain="${domain}" path="." />`)
	.join("\n");

const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Keeps downloads, and the downloader's record of request headers, on the phone. Since Android 12,
 * allowBackup="false" alone does not stop a transfer to a new device.
 */
const withStorageRules: ConfigPlugin = (config) =>
	withPlugins(config, [
		[withAndroidXmlResource, { name: "data_extraction_rules", xml: DATA_EXTRACTION_RULES }],
		[
			withApplicationAttributes,
			{
				"android:dataExtractionRules": "@xml/data_extraction_rules",
				// Android 10 alone needs this to read the Music directory by path.
				"android:requestLegacyExternalStorage": "true",
			},
		],
	]);

export default withStorageRules;
