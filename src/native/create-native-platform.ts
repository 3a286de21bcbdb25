import { getRandomValues } from "expo-crypto";
import { ServerBilling } from "~/core/account/server-billing";
import type { Platform } from "~/core/platform";
import { DeviceStorage } from "../../modules/device-storage";
import { FallbackDecoder } from "../../modules/fallback-decoder";
import { appLifecycle } from "./app-lifecycle";
import { NativeAudioEngine } from "./audio-engine";
import { NativeAudioRecorder } from "./audio-recorder";
import { clock } from "./clock";
import { createConfiguration } from "./configuration";
import { NativeDownloader } from "./downloader";
import { NativeFileSystem } from "./file-system";
import { createHttpClient } from "./http-client";
import { NativeImageTools } from "./image-tools";
import { createKeyValueStore } from "./key-value-store";
import { NativeMediaSession } from "./media-session";
import { AndroidDirectoryAccess } from "./music-storage/android-directory-access";
import { IosDirectoryAccess } from "./music-storage/ios-directory-access";
import { NativeMusicStorage } from "./music-storage/music-storage";
import { networkMonitor } from "./network-monitor";
import { oauthBrowser } from "./oauth-browser";
import { permissions } from "./permissions";
import { DATABASE_DIRECTORY_URI, FILES_DIRECTORY_URI } from "./private-directories";
import { secureStore } from "./secure-store";
import { openSqlDatabase } from "./sql-database";
import { stationLogos } from "./station-logos";
import { systemAppearance } from "./system-appearance";

export async function createNativePlatform(): Promise<Platform> {
	const configuration = createConfiguration();
	const keyValueStore = createKeyValueStore();
	const fileSystem = new NativeFileSystem(FILES_DIRECTORY_URI);
	const directoryAccess =
		configuration.operatingSystem === "ios"
			? new IosDirectoryAccess(DeviceStorage, keyValueStore)
			: new AndroidDirectoryAccess();
	return {
		configuration,
		sqlDatabase: await openSqlDatabase(DATABASE_DIRECTORY_URI),
		keyValueStore,
		secureStore,
		fileSystem,
		musicStorage: new NativeMusicStorage(directoryAccess),
		imageTools: new NativeImageTools(fileSystem),
		audioEngine: new NativeAudioEngine(),
		audioDecoder: FallbackDecoder,
		audioRecorder: new NativeAudioRecorder(fileSystem),
		mediaSession: new NativeMediaSession(),
		downloader: new NativeDownloader(),
		httpClient: createHttpClient(),
		clock,
		randomSource: { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
		networkMonitor,
		appLifecycle,
		systemAppearance,
		permissions,
		stationLogos,
		oauthBrowser,
		createBilling: (accountApi) => new ServerBilling(accountApi),
	};
}
