import type { SearchResults } from "~/core/library/search-service";
import type { Album, Artist, Track } from "~/core/models/track";

export const SEARCH_GROUPS = ["tracks", "albums", "artists"] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

/** Keeps all three groups near the top while they show together. */
const PREVIEW_ROW_COUNT = 4;

export type SearchRow = { key: string } & (
	| { type: "header"; group: SearchGroup; hasMore: boolean }
	| { type: "track"; track: Track; index: number }
	| { type: "album"; album: Album }
	| { type: "artist"; artist: Artist }
);

export function buildSearchRows(
	results: SearchResults,
	selectedGroup: SearchGroup | "all",
): SearchRow[] {
	const rowsByGroup: Record<SearchGroup, SearchRow[]> = {
		tracks: results.tracks.map((track, index) => ({
			type: "track",
			key: `track:${track.id}`,
			track,
			index,
		})),
		albums: results.albums.map((album) => ({ type: "album", key: `album:${album.key}`, album })),
		artists: results.artists.map((artist) => ({
			type: "artist",
			key: `artist:${artist.key}`,
			artist,
		})),
	};
	if (selectedGroup !== "all") {
		return rowsByGroup[selectedGroup];
	}
	const matchedGroups = SEARCH_GROUPS.filter((group) => rowsByGroup[group].length > 0);
	return matchedGroups.flatMap((group): SearchRow[] => {
		const rows = rowsByGroup[group];
		const shownRows = matchedGroups.length > 1 ? rows.slice(0, PREVIEW_ROW_COUNT) : rows;
		return [
			{ type: "header", key: group, group, hasMore: shownRows.length < rows.length },
			...shownRows,
		];
	});
}
