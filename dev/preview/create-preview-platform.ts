import axios from "axios";
import type { Platform } from "~/core/platform";
import type { AudioDecoder } from "~/core/platform/audio-decoder";
import { createKeyValueStore } from "~/native/key-value-store";
import { openSqlDatabase } from "~/native/sql-database";
import { stationLogos } from "~/native/station-logos";
import { createDevConfiguration } from "../fakes/create-dev-configuration";
import { FakeBilling } from "../fakes/fake-billing";
import { FakeDownloader } from "../fakes/fake-downloader";
import { FakeMediaSession } from "../fakes/fake-media-session";
import { redirectStationPlaylists, redirectStationStreams } from "../fakes/redirect-stations";
import { rejectRequestsWhenOffline } from "../fakes/reject-requests-when-offline";
import { watchIcyMetadata } from "../fakes/watch-icy-metadata";
import { backendUrl, callBackend, createRemoteAdapter } from "./backend-client";
import { BrowserAudioRecorder } from "./browser-audio-recorder";
import { HtmlAudioEngine } from "./html-audio-engine";
import { popupOAuthBrowser, previewDevice } from "./preview-device";
import { type BackendDescription, OAUTH_REDIRECT_ROUTE } from "./preview-protocol";
import {
	previewFileSystem,
	previewImageTools,
	previewMusicStorage,
	previewSecureStore,
} from "./preview-storage";
import { sendBrowserRequest } from "./send-browser-request";

/** expo-sqlite and MMKV run in a browser, so the preview uses their real adapters. */
export async function createPreviewPlatform(): Promise<Platform> {
	const description = await callBackend<BackendDescription>("backend", "describe");
	const httpClient = axios.create();
	rejectRequestsWhenOffline(httpClient, previewDevice.networkMonitor);
	const fakeRadioUrl = `${description.fakeProvidersUrl}/radio`;
	redirectStationPlaylists(httpClient, fakeRadioUrl);
	const audioEngine = new HtmlAudioEngine({
		networkType: previewDevice.networkMonitor.networkType,
		isLocalUrl: (url) => url.startsWith(backendUrl),
		watchMetadata: watchIcyMetadata,
	});
	return {
		...previewDevice,
		configuration: createDevConfiguration({
			...description,
			redirectUri: backendUrl + OAUTH_REDIRECT_ROUTE,
		}),
		sqlDatabase: await openSqlDatabase(),
		keyValueStore: createKeyValueStore(),
		secureStore: previewSecureStore,
		fileSystem: previewFileSystem,
		musicStorage: previewMusicStorage,
		imageTools: previewImageTools,
		audioEngine: redirectStationStreams(audioEngine, fakeRadioUrl),
		audioDecoder: createRemoteAdapter<AudioDecoder>("audioDecoder", {}),
		audioRecorder: new BrowserAudioRecorder(previewFileSystem),
		mediaSession: new FakeMediaSession(),
		downloader: new FakeDownloader({
			fileSystem: previewFileSystem,
			networkMonitor: previewDevice.networkMonitor,
			sendRequest: sendBrowserRequest,
		}),
		httpClient,
		randomSource: {
			getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
		},
		stationLogos,
		createBilling: (accountApi) => new FakeBilling(accountApi),
		oauthBrowser: popupOAuthBrowser,
	};
}
