import { z } from "zod";
import type { Database } from "../database/database";
import type { CoreEvents } from "../events";
import type { LyricLine, Lyrics, LyricsOrigin } from "../models/lyrics";
import type { Track } from "../models/track";
import type { NetworkType } from "../platform/device";
import type { SourceClient } from "../sources/source-client";
import { hasSourceErrorCode, SourceError } from "../sources/source-error";
import type { ReadonlyValue } from "../utilities/observable-value";
import { parseStoredJson } from "../utilities/stored-value";
import { findUntimedRow, MAX_LYRICS_LENGTH, parseLyricsWithinLimit } from "./parse-lyrics";

/** A rescan rewrites the "file" row, so its deletion is recorded in a row of its own. */
const DELETED_FILE_ORIGIN = "deletedFile";
/** A sibling file's or a server's lyrics, kept apart from the embedded ones in the "file" row. */
const FETCHED_FILE_ORIGIN = "fetchedFile";

const LINES_SCHEMA = z.array(z.object({ timeMs: z.number().nullable(), text: z.string() }));

type StoredOrigin = LyricsOrigin | typeof DELETED_FILE_ORIGIN | typeof FETCHED_FILE_ORIGIN;

interface LyricsRow {
	origin: StoredOrigin;
	lines: string;
	lyricsId: string | null;
}

export interface LyricsServiceDependencies {
	database: Database;
	events: CoreEvents;
	sources: {
		useClient<Result>(
			sourceId: string,
			work: (client: SourceClient) => Promise<Result>,
		): Promise<Result>;
	};
	networkType: ReadonlyValue<NetworkType>;
}

export class InvalidLyricsError extends Error {
	constructor(readonly code: "empty" | "tooLong") {
		super(`Lyrics text must hold 1 to ${MAX_LYRICS_LENGTH} characters (${code}).`);
		this.name = "InvalidLyricsError";
	}
}

export class UntimedLyricsRowError extends Error {
	constructor(readonly row: string) {
		super(`The row "${row}" of synced lyrics has no timestamp.`);
		this.name = "UntimedLyricsRowError";
	}
}

export class LyricsService {
	constructor(private readonly dependencies: LyricsServiceDependencies) {}

	/**
	 * Returns the user's lyrics, else the file's, else the online ones. Lyrics that the source holds
	 * are fetched on first use and kept; if that fails and nothing is stored, it rejects.
	 */
	async getLyrics(track: Track): Promise<Lyrics | null> {
		const rows = await this.dependencies.database.queryAll<LyricsRow>(
			"SELECT origin, lines, lyrics_id AS lyricsId FROM lyrics WHERE track_id = ?",
			[track.id],
		);
		const findRow = (origin: StoredOrigin): LyricsRow | undefined =>
			rows.find((row) => row.origin === origin);
		const readLyrics = (origin: LyricsOrigin, row = findRow(origin)): Lyrics | null =>
			createLyrics(origin, parseStoredJson(row?.lines ?? null, LINES_SCHEMA) ?? []);

		const userLyrics = readLyrics("user");
		if (userLyrics || findRow(DELETED_FILE_ORIGIN)) {
			return userLyrics ?? readLyrics("online");
		}
		// Fetched lyrics go when the source no longer has them, unless they belong to a download.
		const isFetchedRowValid = track.lyricsId !== null || track.localPath !== null;
		const fetchedRow = isFetchedRowValid ? findRow(FETCHED_FILE_ORIGIN) : undefined;
		const storedLyrics = readLyrics("file", fetchedRow ?? findRow("file")) ?? readLyrics("online");
		const isOffline =
			track.sourceKind !== "local" && this.dependencies.networkType.get() === "none";
		if (track.lyricsId === null || track.lyricsId === fetchedRow?.lyricsId || isOffline) {
			return storedLyrics;
		}
		try {
			return (await this.fetchSourceLyrics(track, track.lyricsId)) ?? storedLyrics;
		} catch (error) {
			if (hasSourceErrorCode(error, "notFound") || (storedLyrics && error instanceof SourceError)) {
				return storedLyrics;
			}
			throw error;
		}
	}

	/**
	 * Stores LRC or plain `text`. Rejects with InvalidLyricsError, or with UntimedLyricsRowError
	 * instead of dropping a row that the user typed, and then changes nothing.
	 */
	async saveLyrics(trackId: number, origin: "user" | "online", text: string): Promise<void> {
		const lines = parseLyricsWithinLimit(text);
		if (lines === null || lines.length === 0) {
			throw new InvalidLyricsError(lines === null ? "tooLong" : "empty");
		}
		const untimedRow = origin === "user" ? findUntimedRow(text) : undefined;
		if (untimedRow !== undefined) {
			throw new UntimedLyricsRowError(untimedRow);
		}
		await this.writeRow(trackId, origin, lines, null);
		this.dependencies.events.emit("dataChanged", "lyrics");
	}

	/** Deletes the lyrics of one origin, which uncovers the next. The audio file is not changed. */
	async deleteLyrics(trackId: number, origin: LyricsOrigin): Promise<void> {
		const { database, events } = this.dependencies;
		if (origin === "file") {
			await this.writeRow(trackId, DELETED_FILE_ORIGIN, [], null);
		} else {
			await database.run("DELETE FROM lyrics WHERE track_id = ? AND origin = ?", [trackId, origin]);
		}
		events.emit("dataChanged", "lyrics");
	}

	private async fetchSourceLyrics(track: Track, lyricsId: string): Promise<Lyrics | null> {
		const lines = await this.dependencies.sources.useClient(track.sourceId, (client) =>
			client.fetchLyrics(lyricsId),
		);
		// An empty answer is not stored, so that lyrics added to the server later are found.
		if (lines.length > 0) {
			await this.writeRow(track.id, FETCHED_FILE_ORIGIN, lines, lyricsId);
		}
		return createLyrics("file", lines);
	}

	/** Does nothing when the track was removed in the meantime. */
	private async writeRow(
		trackId: number,
		origin: StoredOrigin,
		lines: LyricLine[],
		lyricsId: string | null,
	): Promise<void> {
		await this.dependencies.database.run(
			`INSERT OR REPLACE INTO lyrics (track_id, origin, lines, lyrics_id)
			SELECT id, ?, ?, ? FROM tracks WHERE id = ?`,
			[origin, JSON.stringify(lines), lyricsId, trackId],
		);
	}
}

function createLyrics(origin: LyricsOrigin, lines: LyricLine[]): Lyrics | null {
	if (lines.length === 0) {
		return null;
	}
	return { kind: lines.some(({ timeMs }) => timeMs !== null) ? "synced" : "plain", origin, lines };
}
