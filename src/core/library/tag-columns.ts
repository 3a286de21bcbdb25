import type { EditableTags } from "../models/track";
import type { SqlValue } from "../platform/sql-database";
import { getFileName, getParentPath } from "../utilities/paths";
import { createSearchKey, createSortKey } from "./search-text";

export const VARIOUS_ARTISTS = "Various Artists";
/** An album key is the artist key, this separator and the album's title key. */
export const KEY_SEPARATOR = "::";

const DISC_DIRECTORY_PATTERN = /(?:^|[\s([_-])(?:cd|dis[ck])[\s._-]*\d+\b/i;

/** The columns of the tracks table that follow from the editable tags. */
export const TAG_COLUMNS = [
	"title",
	"artist",
	"album",
	"album_artist",
	"genre",
	"year",
	"track_number",
	"title_key",
	"artist_key",
	"album_title_key",
	"search_key",
	"group_key",
	"album_key",
	"album_credit",
] as const;

export interface TagContext {
	sourceId: string;
	path: string;
	isCompilation: boolean;
}

export function isDiscDirectory(directoryName: string): boolean {
	return DISC_DIRECTORY_PATTERN.test(directoryName);
}

function getAlbumDirectory(filePath: string): string {
	const directoryPath = getParentPath(filePath);
	return isDiscDirectory(getFileName(directoryPath)) ? getParentPath(directoryPath) : directoryPath;
}

/** Returns the values in the order of TAG_COLUMNS. refreshCollections credits grouped tracks. */
export function createTagValues(tags: EditableTags, context: TagContext): SqlValue[] {
	const albumTitleKey = createSortKey(tags.album);
	const credit = tags.albumArtist ?? (context.isCompilation ? VARIOUS_ARTISTS : null);
	const isCredited = tags.album !== null && credit !== null;
	const isGrouped = tags.album !== null && credit === null;
	return [
		tags.title,
		tags.artist,
		tags.album,
		tags.albumArtist,
		tags.genre,
		tags.year,
		tags.trackNumber,
		createSortKey(tags.title),
		createSortKey(tags.artist),
		albumTitleKey,
		createSearchKey([
			tags.title,
			tags.artist,
			tags.album,
			tags.albumArtist === tags.artist ? null : tags.albumArtist,
		]),
		isGrouped
			? [albumTitleKey, context.sourceId, getAlbumDirectory(context.path)].join(KEY_SEPARATOR)
			: null,
		isCredited ? createSortKey(credit) + KEY_SEPARATOR + albumTitleKey : null,
		isCredited ? credit : null,
	];
}
