import { statSync } from "node:fs";
import { resolve } from "node:path";
import type { Services } from "~/core/create-services";
import { LOCAL_SOURCE_ID } from "~/core/models/source";
import type { Track } from "~/core/models/track";
import { NodeMusicStorage } from "../node/node-music-storage";
import { listSongs } from "../testing/connect-fake-source";
import { TestDevice } from "../testing/test-device";

/** A phone track's remote id is its location, which is its path from the scanned directory. */
function getRelativePath(track: Track): string {
	return track.remoteId;
}

async function describeTrack(services: Services, track: Track): Promise<object> {
	const { title, artist, album, albumArtist, genre, year, trackNumber, discNumber } = track;
	const lyrics = await services.lyrics.getLyrics(track);
	return {
		path: getRelativePath(track),
		...{ title, artist, album, albumArtist, genre, year, trackNumber, discNumber },
		durationMs: track.durationMs,
		format: track.format,
		hasCover: track.coverRef !== null,
		lyrics: lyrics?.lines ?? [],
	};
}

async function describeAlbums({ library }: Services): Promise<object[]> {
	const sort = { field: "title", isDescending: false } as const;
	const albums = await library.listAlbums({ sort, isOfflineOnly: false });
	return Promise.all(
		albums.map(async ({ key, title, albumArtist }) => {
			const tracks = await library.listTracks({ kind: "album", albumKey: key });
			return { title, albumArtist, trackPaths: tracks.map(getRelativePath) };
		}),
	);
}

async function createReport(services: Services, query: string | undefined): Promise<object> {
	await services.localLibrary.requestAccess();
	await services.scanner.scan(LOCAL_SOURCE_ID);
	const source = services.sources.getSource(LOCAL_SOURCE_ID);
	if (!source || source.hasScanError) {
		throw new Error("The scan did not complete.");
	}
	const { importedCount, unsupportedCount, unreadableCount } = source.scanCounts;
	const tracks =
		query === undefined
			? await listSongs(services)
			: (await services.search.search(query, { limit: importedCount })).tracks;
	const trackReports: object[] = [];
	for (const track of tracks) {
		trackReports.push(await describeTrack(services, track));
	}
	return {
		tracks: trackReports,
		albums: await describeAlbums(services),
		skippedCount: unsupportedCount + unreadableCount,
	};
}

async function printReport(directoryArgument?: string, query?: string): Promise<void> {
	if (!directoryArgument) {
		throw new Error("Usage: npm run --silent scan:report -- DIRECTORY [QUERY]");
	}
	const directory = resolve(process.env.INIT_CWD ?? "", directoryArgument);
	if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
		throw new Error(`DIRECTORY "${directoryArgument}" is not a directory.`);
	}
	const device = await TestDevice.create();
	try {
		device.musicStorage = new NodeMusicStorage(directory, ".");
		console.log(JSON.stringify(await createReport(await device.launch(), query), null, 2));
	} finally {
		await device.dispose();
	}
}

printReport(process.argv[2], process.argv[3]).catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
