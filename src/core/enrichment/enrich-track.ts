import type { CoverService } from "../covers/cover-service";
import type { Database } from "../database/database";
import type { LibraryService } from "../library/library-service";
import { createSortKey } from "../library/search-text";
import type { LyricsService } from "../lyrics/lyrics-service";
import { parseLyrics } from "../lyrics/parse-lyrics";
import type { Lyrics } from "../models/lyrics";
import type { Track } from "../models/track";
import { SourceError } from "../sources/source-error";
import { TAG_NAMES, type TagName } from "../tags/tag-names";
import { getBaseName } from "../utilities/paths";
import type { CatalogFailure } from "./catalog-failure";
import { type CatalogMatch, type LookupResult, storeMatchCover } from "./catalog-match";
import { readSourceValues } from "./read-source-values";

export type EnrichedField = TagName | "cover" | "lyrics";
export type SkipReason = "complete" | "noMatch" | "ambiguous" | "nothingNew" | "removed";

export type TrackResult =
	| { outcome: "updated"; fields: EnrichedField[] }
	| { outcome: "skipped"; reason: SkipReason }
	| { outcome: "failed"; reason: CatalogFailure };

export interface EnrichTrackDependencies {
	database: Database;
	library: Pick<LibraryService, "getTrack" | "saveTags" | "setCustomCover">;
	lyrics: Pick<LyricsService, "getLyrics" | "saveLyrics">;
	covers: Pick<CoverService, "createCustomCover">;
}

interface EnrichTrackOptions {
	shouldOverwrite: boolean;
	lookUpTrack: (track: Track) => Promise<LookupResult>;
}

interface Target {
	track: Track;
	lyrics: Lyrics | null;
	/** The fields that a match may set. */
	fields: EnrichedField[];
}

/** From another album than the track's own, these would be wrong and would split the album. */
const RELEASE_FIELDS: readonly EnrichedField[] = ["albumArtist", "trackNumber", "year", "cover"];

export async function enrichTrack(
	dependencies: EnrichTrackDependencies,
	trackId: number,
	{ shouldOverwrite, lookUpTrack }: EnrichTrackOptions,
): Promise<TrackResult> {
	const initialTarget = await readTarget(dependencies, trackId, shouldOverwrite);
	if (!initialTarget || initialTarget.fields.length === 0) {
		return { outcome: "skipped", reason: initialTarget ? "complete" : "removed" };
	}
	const { matches, ambiguous } = await lookUpTrack(initialTarget.track);
	const [match] = matches;
	if (!match || ambiguous) {
		return { outcome: "skipped", reason: match ? "ambiguous" : "noMatch" };
	}
	// The user can edit or remove the track while its look-up waits.
	const target = await readTarget(dependencies, trackId, shouldOverwrite);
	if (!target) {
		return { outcome: "skipped", reason: "removed" };
	}
	const { album } = target.track;
	const keepsOtherAlbum =
		album !== null &&
		!(shouldOverwrite && match.album !== null) &&
		createSortKey(album) !== createSortKey(match.album);
	const allowedFields = target.fields.filter(
		(field) => !(keepsOtherAlbum && RELEASE_FIELDS.includes(field)),
	);
	const fields = await applyMatch(dependencies, { ...target, fields: allowedFields }, match);
	return fields.length > 0
		? { outcome: "updated", fields }
		: { outcome: "skipped", reason: "nothingNew" };
}

async function readTarget(
	dependencies: EnrichTrackDependencies,
	trackId: number,
	shouldOverwrite: boolean,
): Promise<Target | null> {
	const track = await dependencies.library.getTrack(trackId);
	const sourceValues = await readSourceValues(dependencies.database, trackId);
	if (!track || !sourceValues) {
		return null;
	}
	const lyrics = await readLyrics(dependencies, track);
	const isTitleFromFileName =
		sourceValues.title === null &&
		(!track.hasEditedTags || track.title === getBaseName(track.path));
	const fields: EnrichedField[] = TAG_NAMES.filter(
		(name) => shouldOverwrite || (name === "title" ? isTitleFromFileName : track[name] === null),
	);
	if (shouldOverwrite || track.coverRef === null) {
		fields.push("cover");
	}
	if (lyrics === null || (shouldOverwrite && lyrics.origin === "online")) {
		fields.push("lyrics");
	}
	return { track, lyrics, fields };
}

/** An unreachable source counts as no lyrics: online lyrics never take priority over its own. */
async function readLyrics(
	{ lyrics }: EnrichTrackDependencies,
	track: Track,
): Promise<Lyrics | null> {
	try {
		return await lyrics.getLyrics(track);
	} catch (error) {
		if (error instanceof SourceError) {
			return null;
		}
		throw error;
	}
}

/** Returns the fields that changed. A value that `match` lacks never clears the track's. */
async function applyMatch(
	{ library, lyrics, covers }: EnrichTrackDependencies,
	{ track, lyrics: currentLyrics, fields }: Target,
	match: CatalogMatch,
): Promise<EnrichedField[]> {
	const coverRef = fields.includes("cover") ? await storeMatchCover(covers, match) : null;
	const tagNames = TAG_NAMES.filter(
		(name) => fields.includes(name) && match[name] !== null && match[name] !== track[name],
	);
	const changedFields: EnrichedField[] = [...tagNames];
	if (tagNames.length > 0) {
		const changes = Object.fromEntries(tagNames.map((name) => [name, match[name]]));
		await library.saveTags(track.id, { ...track, ...changes });
	}
	if (coverRef !== null && coverRef !== track.coverRef) {
		await library.setCustomCover([track.id], coverRef);
		changedFields.push("cover");
	}
	if (fields.includes("lyrics") && match.lyrics && isNewLyrics(match.lyrics.text, currentLyrics)) {
		await lyrics.saveLyrics(track.id, "online", match.lyrics.text);
		changedFields.push("lyrics");
	}
	return changedFields;
}

function isNewLyrics(text: string, currentLyrics: Lyrics | null): boolean {
	return JSON.stringify(parseLyrics(text)) !== JSON.stringify(currentLyrics?.lines ?? []);
}
