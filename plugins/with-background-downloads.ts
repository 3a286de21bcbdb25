import {
	CodeGenerator,
	type ConfigPlugin,
	withAppDelegate,
	withPlugins,
} from "expo/config-plugins";

const COMPLETION_HANDLER = `
  public override func application(
    _ application: UIApplication,
    handleEventsForBackgroundURLSession identifier: String,
    completionHandler: @escaping () -> Void
  ) {
    RNBackgroundDownloader.setCompletionHandlerWithIdentifier(identifier, completionHandler: completionHandler)
    // No scene connects on a background launch, and the downloader runs inside React Native.
    startReactHost()
  }
`;

const withCompletionHandler: ConfigPlugin = (config) =>
	withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: COMPLETION_HANDLER,
			tag: "background-downloads",
			anchor: /^class AppDelegate\b/,
			offset: 1,
			comment: "//",
		}).contents;
		return modConfig;
	});

/**
 * The library's plugin adds the bridging header import, but puts the completion handler in a class
 * that iOS never calls, unless the file already has one. The mod that is registered last runs first.
 */
const withBackgroundDownloads: ConfigPlugin = (config) =>
	withPlugins(config, [
		["@kesha-antonov/react-native-background-downloader", { skipMmkvDependency: true }],
		withCompletionHandler,
	]);

export default withBackgroundDownloads;
