import { ApiClient } from "./api/api-client";
import { type BackupServices, createBackupServices } from "./backup/create-backup-services";
import { createLibraryServices, type LibraryServices } from "./create-library-services";
import {
	createDownloadServices,
	type DownloadServices,
} from "./downloads/create-download-services";
import { startCoverRefresh } from "./downloads/start-cover-refresh";
import { BatchEnricher } from "./enrichment/batch-enricher";
import { SongIdentifier } from "./enrichment/song-identifier";
import type { Platform } from "./platform";
import { createPlayback, type PlaybackServices } from "./playback/create-playback";
import { RadioService } from "./radio/radio-service";
import { startAppearanceSync } from "./settings/start-appearance-sync";
import { startSourceRefresh } from "./sources/source-refresh";
import { runInBackground } from "./utilities/async";

export interface Services
	extends LibraryServices,
		DownloadServices,
		PlaybackServices,
		BackupServices {
	api: ApiClient;
	radio: RadioService;
	songIdentifier: SongIdentifier;
	batchEnricher: BatchEnricher;
}

/** Resolves without any network request, so the app opens even when no source answers. */
export async function createServices(platform: Platform): Promise<Services> {
	const base = await createLibraryServices(platform);
	const api = new ApiClient(base);
	const downloadServices = createDownloadServices(base);
	const playbackServices = await createPlayback({ ...base, ...downloadServices });
	const radio = new RadioService({ ...base, ...playbackServices, api });
	const backupServices = await createBackupServices({ ...base, api });
	const songIdentifier = new SongIdentifier({ ...base, ...playbackServices, api });
	const batchEnricher = new BatchEnricher({ ...base, api });
	runInBackground("Deleting a leftover recording", songIdentifier.deleteLeftoverRecording());
	base.events.on("tracksRemoved", () =>
		runInBackground("Deleting unused covers", base.covers.deleteUnusedCovers()),
	);
	startAppearanceSync(base);
	startCoverRefresh(base);
	startSourceRefresh(base);
	return {
		...base,
		...downloadServices,
		...playbackServices,
		...backupServices,
		api,
		radio,
		songIdentifier,
		batchEnricher,
	};
}
