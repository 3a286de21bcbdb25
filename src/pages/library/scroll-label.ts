import { createSortKey } from "~/core/library/search-text";
import type { SortField } from "~/core/models/sort";
import { formatCount, formatDate } from "~/state/format";

interface SortedValues {
	title: string;
	artist: string | null;
	year: number | null;
	addedAt?: number;
	playCount?: number;
}

function getInitial(text: string): string {
	const [initial = "#"] = createSortKey(text);
	return /\d/.test(initial) ? "#" : initial.toUpperCase();
}

/** Returns the fast scroller's label. Where the sorted value is unknown it is the title's initial. */
export function getScrollLabel(
	field: SortField,
	{ title, artist, year, addedAt, playCount }: SortedValues,
): string {
	switch (field) {
		case "title":
			return getInitial(title);
		case "artist":
			return getInitial(artist ?? "");
		case "year":
			return String(year ?? "–");
		case "dateAdded":
			return addedAt === undefined ? getInitial(title) : formatDate(addedAt);
		case "playCount":
			return playCount === undefined ? getInitial(title) : formatCount(playCount);
	}
}
