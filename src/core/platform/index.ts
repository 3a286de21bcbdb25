import type { AxiosInstance } from "axios";
import type { AudioDecoder } from "./audio-decoder";
import type { AudioEngine } from "./audio-engine";
import type { AudioRecorder } from "./audio-recorder";
import type { BillingFactory } from "./billing";
import type { Configuration } from "./configuration";
import type {
	AppLifecycle,
	Clock,
	NetworkMonitor,
	OAuthBrowser,
	Permissions,
	RandomSource,
	SystemAppearance,
} from "./device";
import type { Downloader } from "./downloader";
import type { FileSystem } from "./file-system";
import type { ImageTools } from "./image-tools";
import type { MediaSession } from "./media-session";
import type { MusicStorage } from "./music-storage";
import type { SqlDatabase } from "./sql-database";
import type { StationLogos } from "./station-logos";
import type { KeyValueStore, SecureStore } from "./stores";

/** Everything that the core needs from the device. An entry point supplies the implementations. */
export interface Platform {
	configuration: Configuration;
	sqlDatabase: SqlDatabase;
	keyValueStore: KeyValueStore;
	secureStore: SecureStore;
	fileSystem: FileSystem;
	musicStorage: MusicStorage;
	imageTools: ImageTools;
	audioEngine: AudioEngine;
	audioDecoder: AudioDecoder;
	audioRecorder: AudioRecorder;
	mediaSession: MediaSession;
	downloader: Downloader;
	httpClient: AxiosInstance;
	clock: Clock;
	randomSource: RandomSource;
	networkMonitor: NetworkMonitor;
	appLifecycle: AppLifecycle;
	systemAppearance: SystemAppearance;
	permissions: Permissions;
	stationLogos: StationLogos;
	createBilling: BillingFactory;
	oauthBrowser: OAuthBrowser;
}
