import { format } from "date-fns/format";
import type { Source } from "~/core/models/source";
import { i18n } from "~/i18n";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** "4:07", or "1:02:03" from one hour. */
export function formatDuration(durationMs: number): string {
	const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
	const hours = Math.floor(totalSeconds / 3600);
	const minutes = Math.floor(totalSeconds / 60) % 60;
	const padNumber = (value: number): string => String(value).padStart(2, "0");
	const seconds = padNumber(totalSeconds % 60);
	return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "41 min" or "2 h 5 min", for albums and playlists. */
export function formatTotalDuration(durationMs: number): string {
	if (durationMs < MINUTE_MS) {
		return i18n.t("units.seconds", { seconds: Math.floor(durationMs / 1000) });
	}
	const totalMinutes = Math.round(durationMs / MINUTE_MS);
	const hours = Math.floor(totalMinutes / 60);
	const minutes = totalMinutes % 60;
	if (hours === 0) {
		return i18n.t("units.minutes", { minutes });
	}
	return minutes === 0
		? i18n.t("units.hours", { hours })
		: i18n.t("units.hoursAndMinutes", { hours, minutes });
}

/** Decimal units, as the phone's storage settings show them. */
export function formatBytes(byteCount: number): string {
	const roundValue = (value: number): number => Number(value.toFixed(value < 10 ? 1 : 0));
	const kilobytes = Math.ceil(byteCount / 1e3);
	if (kilobytes < 1000) {
		return i18n.t("units.kilobytes", { value: kilobytes });
	}
	const megabytes = roundValue(byteCount / 1e6);
	return megabytes < 1000
		? i18n.t("units.megabytes", { value: megabytes })
		: i18n.t("units.gigabytes", { value: roundValue(byteCount / 1e9) });
}

/** "12,408". */
export function formatCount(count: number): string {
	return i18n.t("units.number", { value: count });
}

export function formatDate(timestamp: number): string {
	return format(timestamp, "PP");
}

/** "just now" or "2 h ago", and the date after a week. */
export function formatRelativeTime(timestamp: number, now: number): string {
	const elapsedMs = now - timestamp;
	if (elapsedMs < MINUTE_MS) {
		return i18n.t("time.justNow");
	}
	if (elapsedMs < HOUR_MS) {
		return i18n.t("time.minutesAgo", { count: Math.floor(elapsedMs / MINUTE_MS) });
	}
	if (elapsedMs < DAY_MS) {
		return i18n.t("time.hoursAgo", { count: Math.floor(elapsedMs / HOUR_MS) });
	}
	return elapsedMs < 7 * DAY_MS
		? i18n.t("time.daysAgo", { count: Math.floor(elapsedMs / DAY_MS) })
		: formatDate(timestamp);
}

/** "2021 • 9 songs • FLAC". Absent parts are left out. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
	return parts.filter(Boolean).join(" • ");
}

export function formatArtist(artist: string | null): string {
	return artist ?? i18n.t("unknownArtist");
}

/** The phone's source has no name of its own. */
export function formatSourceName(source: Source): string {
	return source.kind === "local" ? i18n.t("thisPhone") : source.displayName;
}

/** "9 songs • 41 min". */
export function formatCollectionSize({
	trackCount,
	durationMs,
}: {
	trackCount: number;
	durationMs: number;
}): string {
	return joinDetails(
		i18n.t("songCount", { count: trackCount }),
		durationMs > 0 && formatTotalDuration(durationMs),
	);
}
