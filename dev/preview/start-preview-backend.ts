import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { CLOUD_PROVIDERS, SERVER_PROVIDERS } from "~/core/models/source";
import { loadFakeFiles } from "../demo/load-fake-files";
import { FakeOAuthBrowser } from "../node/fake-oauth-browser";
import { NodeAudioDecoder } from "../node/node-audio-decoder";
import { NodeFileSystem } from "../node/node-file-system";
import { NodeImageTools } from "../node/node-image-tools";
import { NodeMusicStorage } from "../node/node-music-storage";
import { FakeProvidersServer } from "../servers/fake-providers-server";
import { listenOnLoopback } from "../servers/listen";
import { createDeviceServer } from "./device-server";
import type { BackendDescription, ProviderFaults } from "./preview-protocol";

const DEMO_LIBRARY_DIRECTORY = resolve(__dirname, "../demo-library");

export interface PreviewBackendOptions {
	apiUrl?: string | null;
	/** Both ports default to free ones. */
	port?: number;
	providersPort?: number;
	/** Holds the app's files and the phone's storage. The default is a temporary directory. */
	dataDirectory?: string;
	/** A real directory to use as the phone's storage. */
	musicDirectory?: string;
	/** False leaves the phone and the providers empty. */
	hasDemoLibrary?: boolean;
	hasDeveloperPanel?: boolean;
}

export interface PreviewBackend {
	url: string;
	server: FakeProvidersServer;
	fileSystem: NodeFileSystem;
	musicStorage: NodeMusicStorage;
	close(): Promise<void>;
}

/** The demo files are copied, because the tag editor can write to them. */
async function createPhoneStorage(
	phoneDirectory: string,
	hasDemoLibrary: boolean,
): Promise<NodeMusicStorage> {
	if (hasDemoLibrary && !existsSync(phoneDirectory)) {
		await cp(join(DEMO_LIBRARY_DIRECTORY, "phone"), phoneDirectory, { recursive: true });
	}
	await mkdir(join(phoneDirectory, "Music"), { recursive: true });
	return new NodeMusicStorage(phoneDirectory, "Music");
}

async function loadDemoProviders(server: FakeProvidersServer): Promise<void> {
	for (const provider of [...CLOUD_PROVIDERS, ...SERVER_PROVIDERS]) {
		const directory = join(DEMO_LIBRARY_DIRECTORY, "providers", provider);
		server.getLibrary(provider).files = await loadFakeFiles(directory);
	}
}

/** Starts what the preview needs outside the browser: the phone's storage and the providers. */
export async function startPreviewBackend(
	options: PreviewBackendOptions = {},
): Promise<PreviewBackend> {
	const { apiUrl = null, hasDemoLibrary = true, hasDeveloperPanel = false } = options;
	const dataDirectory = options.dataDirectory ?? (await mkdtemp(join(tmpdir(), "tunebrook-")));
	const fileSystem = new NodeFileSystem(join(dataDirectory, "app"));
	await fileSystem.createDirectory("");
	const musicStorage = options.musicDirectory
		? new NodeMusicStorage(options.musicDirectory, ".")
		: await createPhoneStorage(join(dataDirectory, "phone"), hasDemoLibrary);
	const server = await FakeProvidersServer.start(options.providersPort);
	if (hasDemoLibrary) {
		await loadDemoProviders(server);
	}
	const backend = {
		describe: (): BackendDescription => ({
			fakeProvidersUrl: server.url,
			apiUrl,
			login: server.login,
			hasDeveloperPanel,
		}),
		updateFaults: (changes: Partial<ProviderFaults>): ProviderFaults =>
			Object.assign(server.faults, changes),
	};
	const deviceServer = await listenOnLoopback(
		createDeviceServer({
			backend,
			fileSystem,
			musicStorage,
			imageTools: new NodeImageTools(fileSystem),
			oauthBrowser: new FakeOAuthBrowser(),
			audioDecoder: new NodeAudioDecoder(),
		}),
		options.port,
	);
	return {
		url: deviceServer.url,
		server,
		fileSystem,
		musicStorage,
		async close() {
			await Promise.all([deviceServer.close(), server.close()]);
			if (!options.dataDirectory) {
				await rm(dataDirectory, { recursive: true, force: true, maxRetries: 5 });
			}
		},
	};
}
