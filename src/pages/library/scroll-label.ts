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

export function getInitial(text: string): string {
	const [initial = "#"] = createSortKey(text);
	return /\d/.test(initial) ? "#" : initial.toUpperCase();
}

/** Returns the fast scroller's label. It is null where the item lacks the sorted value. */
export function getScrollLabel(
	field: SortField,
	{ title, artist, year, addedAt, playCount }: SortedValues,
): string | null {
	switch (field) {
		case "title":
			return getInitial(title);
		case "artist":
			return getInitial(artist ?? "");
		case "year":
			return String(year ?? "–");
		case "dateAdded":
			return addedAt === undefined ? null : formatDate(addedAt);
		case "playCount":
			return playCount === undefined ? null : formatCount(playCount);
	}
}
