import mitt from "mitt";
import { CoverService } from "./covers/cover-service";
import type { Database } from "./database/database";
import { openDatabase } from "./database/open-database";
import type { CoreEventMap, CoreEvents } from "./events";
import { HistoryService } from "./history/history-service";
import { LibraryService } from "./library/library-service";
import { SearchService } from "./library/search-service";
import { LyricsService } from "./lyrics/lyrics-service";
import type { Platform } from "./platform";
import type { NetworkMonitor, NetworkType } from "./platform/device";
import { PlaylistService } from "./playlists/playlist-service";
import { createSettings, type Settings } from "./settings/settings";
import { createPickedDirectories, LocalLibrary } from "./sources/local/local-library";
import { Scanner } from "./sources/scanner/scanner";
import { SourceService } from "./sources/source-service";
import { StreamService } from "./sources/stream-service";
import { TagFileWriter } from "./tags/tag-file-writer";
import { ObservableValue, type ReadonlyValue } from "./utilities/observable-value";

/** The stored library and its sources, on which every feature builds. */
export interface LibraryServices {
	platform: Platform;
	database: Database;
	events: CoreEvents;
	settings: ObservableValue<Settings>;
	networkType: ReadonlyValue<NetworkType>;
	library: LibraryService;
	search: SearchService;
	playlists: PlaylistService;
	history: HistoryService;
	sources: SourceService;
	streams: StreamService;
	scanner: Scanner;
	localLibrary: LocalLibrary;
	covers: CoverService;
	lyrics: LyricsService;
	tagFileWriter: TagFileWriter;
}

async function observeNetworkType(monitor: NetworkMonitor): Promise<ReadonlyValue<NetworkType>> {
	const networkType = new ObservableValue(await monitor.getNetworkType());
	monitor.subscribe((nextType) => networkType.set(nextType));
	return networkType;
}

export async function createLibraryServices(platform: Platform): Promise<LibraryServices> {
	const base = {
		platform,
		database: await openDatabase(platform.sqlDatabase),
		events: mitt<CoreEventMap>(),
		settings: createSettings(platform.keyValueStore),
		networkType: await observeNetworkType(platform.networkMonitor),
	};
	const pickedDirectories = createPickedDirectories(platform.keyValueStore);
	const library = new LibraryService(base);
	const sources = new SourceService({ ...base, library, pickedDirectories });
	const streams = new StreamService({ platform, sources });
	const scanner = new Scanner({ ...base, library, sources, streams });
	const localLibrary = new LocalLibrary({ platform, sources, scanner, pickedDirectories });
	const tagFileWriter = new TagFileWriter({ platform, library });
	await Promise.all([
		sources.load(),
		localLibrary.refreshPermission(),
		tagFileWriter.recoverInterruptedWrites(),
	]);
	return {
		...base,
		library,
		sources,
		streams,
		scanner,
		localLibrary,
		tagFileWriter,
		search: new SearchService(base),
		playlists: new PlaylistService(base),
		history: new HistoryService({ ...base, library }),
		covers: new CoverService({ ...base, sources, streams }),
		lyrics: new LyricsService({ ...base, sources }),
	};
}
