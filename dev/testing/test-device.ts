import { randomBytes } from "node:crypto";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { createServices, type Services } from "~/core/create-services";
import type { Platform } from "~/core/platform";
import type { BillingFactory } from "~/core/platform/billing";
import type { Configuration } from "~/core/platform/configuration";
import { createDevConfiguration } from "../fakes/create-dev-configuration";
import { FakeBilling } from "../fakes/fake-billing";
import { FakeClock } from "../fakes/fake-clock";
import {
	FakeAppLifecycle,
	FakeNetworkMonitor,
	FakePermissions,
	FakeSystemAppearance,
} from "../fakes/fake-device";
import { FakeDownloader } from "../fakes/fake-downloader";
import { FakeMediaSession } from "../fakes/fake-media-session";
import { MemoryKeyValueStore, MemorySecureStore } from "../fakes/memory-stores";
import { redirectStationPlaylists, redirectStationStreams } from "../fakes/redirect-stations";
import { createNodeHttpClient } from "../node/create-node-http-client";
import { FakeAudioEngine } from "../node/fake-audio-engine";
import { FakeAudioRecorder } from "../node/fake-audio-recorder";
import { FakeOAuthBrowser } from "../node/fake-oauth-browser";
import { NodeAudioDecoder } from "../node/node-audio-decoder";
import { NodeFileSystem } from "../node/node-file-system";
import { NodeImageTools } from "../node/node-image-tools";
import { NodeMusicStorage } from "../node/node-music-storage";
import { NodeSqlDatabase } from "../node/node-sql-database";
import { nodeStationLogos } from "../node/node-station-logos";
import { sendNodeRequest } from "../node/send-node-request";
import { FakeProvidersServer } from "../servers/fake-providers-server";
import { AppProcess } from "./app-process";

/** A phone in Node: its storage outlives a launch, so a test can kill and relaunch the app. */
export class TestDevice {
	readonly keyValueStore = new MemoryKeyValueStore();
	readonly secureStore = new MemorySecureStore();
	readonly permissions = new FakePermissions();
	readonly oauthBrowser = new FakeOAuthBrowser();
	readonly networkMonitor = new FakeNetworkMonitor();
	readonly appLifecycle = new FakeAppLifecycle();
	readonly systemAppearance = new FakeSystemAppearance();
	readonly httpClient = createNodeHttpClient(this.networkMonitor);
	readonly configuration: Configuration;
	readonly fileSystem: NodeFileSystem;
	readonly imageTools: NodeImageTools;
	readonly audioRecorder: FakeAudioRecorder;
	readonly downloader: FakeDownloader;
	readonly databasePath: string;
	musicStorage: NodeMusicStorage;
	clock = new FakeClock();
	audioEngine = this.createAudioEngine();
	mediaSession = new FakeMediaSession();
	createBilling: BillingFactory = (accountApi) => new FakeBilling(accountApi);
	process = new AppProcess();
	private sqlDatabase: NodeSqlDatabase | null = null;
	private launchedServices: Services | null = null;

	private constructor(
		readonly directory: string,
		readonly server: FakeProvidersServer,
	) {
		this.configuration = createDevConfiguration({
			fakeProvidersUrl: server.url,
			apiUrl: null,
			redirectUri: "tunebrook://oauth2redirect",
		});
		this.fileSystem = new NodeFileSystem(join(directory, "app"));
		this.imageTools = new NodeImageTools(this.fileSystem);
		this.audioRecorder = new FakeAudioRecorder(this.fileSystem);
		this.musicStorage = new NodeMusicStorage(join(directory, "phone"), "Music");
		this.downloader = new FakeDownloader({
			fileSystem: this.fileSystem,
			networkMonitor: this.networkMonitor,
			sendRequest: sendNodeRequest,
		});
		redirectStationPlaylists(this.httpClient, server.radio.url);
		this.databasePath = join(directory, "library.db");
	}

	static async create(): Promise<TestDevice> {
		const directory = await mkdtemp(join(tmpdir(), "tunebrook-"));
		await mkdir(join(directory, "app"));
		await mkdir(join(directory, "phone/Music"), { recursive: true });
		return new TestDevice(directory, await FakeProvidersServer.start());
	}

	/** The services of the running launch. */
	get services(): Services {
		if (!this.launchedServices) {
			throw new Error("TestDevice.services was read before launch() finished.");
		}
		return this.launchedServices;
	}

	/** `path` is from the phone's storage root, such as "Music/song.mp3". */
	async writePhoneFile(path: string, content: Uint8Array | string): Promise<void> {
		const filePath = this.musicStorage.resolvePath(path);
		await mkdir(dirname(filePath), { recursive: true });
		await writeFile(filePath, content);
	}

	createPlatform(): Platform {
		this.sqlDatabase ??= new NodeSqlDatabase(this.databasePath);
		const adapters: Omit<Platform, "configuration"> = {
			sqlDatabase: this.sqlDatabase,
			keyValueStore: this.keyValueStore,
			secureStore: this.secureStore,
			fileSystem: this.fileSystem,
			musicStorage: this.musicStorage,
			imageTools: this.imageTools,
			audioEngine: redirectStationStreams(this.audioEngine, this.server.radio.url),
			audioDecoder: new NodeAudioDecoder(),
			audioRecorder: this.audioRecorder,
			mediaSession: this.mediaSession,
			downloader: this.downloader,
			httpClient: this.httpClient,
			clock: this.clock,
			randomSource: { getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
			networkMonitor: this.networkMonitor,
			appLifecycle: this.appLifecycle,
			systemAppearance: this.systemAppearance,
			permissions: this.permissions,
			stationLogos: nodeStationLogos,
			createBilling: this.createBilling,
			oauthBrowser: this.oauthBrowser,
		};
		const guardedAdapters = Object.fromEntries(
			Object.entries(adapters).map(([name, adapter]) => [name, this.process.guardAdapter(adapter)]),
		) as typeof adapters;
		return { ...guardedAdapters, configuration: this.configuration };
	}

	async launch(): Promise<Services> {
		this.launchedServices = await createServices(this.createPlatform());
		return this.launchedServices;
	}

	kill(): void {
		this.process.isKilled = true;
		this.process = new AppProcess();
		this.downloader.handleAppKill();
		this.clock.stopTimers();
		const elapsedMs = this.clock.now() - Date.now();
		this.clock = new FakeClock();
		this.clock.advance(elapsedMs);
		this.audioEngine.releaseAllPlayers();
		this.audioEngine = this.createAudioEngine();
		this.mediaSession = new FakeMediaSession();
		this.sqlDatabase?.close();
		this.sqlDatabase = null;
		this.launchedServices = null;
	}

	/** Kills the app in place of its `writeNumber`th write from now, and then resolves. */
	killAtWrite(writeNumber: number): Promise<void> {
		const { process } = this;
		const fatalWriteCount = process.writeCount + writeNumber;
		return new Promise((resolve) => {
			process.beforeWrite = () => {
				if (process.writeCount === fatalWriteCount) {
					this.kill();
					resolve();
				}
			};
		});
	}

	relaunch(): Promise<Services> {
		this.kill();
		return this.launch();
	}

	async dispose(): Promise<void> {
		this.kill();
		await this.downloader.stopAllTasks();
		await this.server.close();
		await rm(this.directory, { recursive: true, force: true, maxRetries: 5 });
	}

	private createAudioEngine(): FakeAudioEngine {
		return new FakeAudioEngine({ clock: this.clock, networkMonitor: this.networkMonitor });
	}
}
