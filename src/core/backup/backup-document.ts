import { z } from "zod";
import type { ApiSchemas } from "../api/api-client";
import { PLAYLIST_SORT_MODES, playlistNameSchema } from "../playlists/playlist";
import { stationSchema } from "../radio/station";
import { settingsSchema } from "../settings/settings";
import { BackupError } from "./backup-error";

export const BACKUP_FORMAT_VERSION = 1;

const trackIndexesSchema = z.array(z.int().min(0));

const sourceSchema = z.object({ id: z.string(), provider: z.string(), displayName: z.string() });

/** An unknown artist or album is the empty string. */
const trackSchema = z.object({
	sourceId: z.string(),
	remoteId: z.string(),
	title: z.string(),
	artist: z.string(),
	album: z.string(),
	durationMs: z.number().min(0),
});

const playlistSchema = z.object({
	id: z.guid(),
	name: playlistNameSchema,
	sortMode: z.enum(PLAYLIST_SORT_MODES).catch("custom"),
	createdAt: z.int().min(0),
	updatedAt: z.int().min(0),
	trackIndexes: trackIndexesSchema,
});

const coverSchema = z.object({ trackIndexes: trackIndexesSchema, base64: z.string() });

const documentSchema = z
	.object({
		formatVersion: z.literal(BACKUP_FORMAT_VERSION),
		createdAt: z.int().min(0),
		sources: z.array(sourceSchema),
		tracks: z.array(trackSchema),
		playlists: z.array(playlistSchema),
		favoriteTrackIndexes: trackIndexesSchema,
		stations: z.array(stationSchema),
		settings: z.record(z.string(), z.unknown()),
		covers: z.array(coverSchema),
	})
	.refine(
		({ tracks, playlists, covers, favoriteTrackIndexes }) =>
			[...playlists, ...covers, { trackIndexes: favoriteTrackIndexes }].every(({ trackIndexes }) =>
				trackIndexes.every((trackIndex) => trackIndex < tracks.length),
			),
		"A track index is not below the length of tracks",
	)
	.refine(
		({ playlists }) => new Set(playlists.map(({ id }) => id)).size === playlists.length,
		"Two playlists have the same id",
	) satisfies z.ZodType<ApiSchemas["BackupDocumentDto"]>;

const newerFormatSchema = z.object({ formatVersion: z.int().gt(BACKUP_FORMAT_VERSION) });

/** Leaves out the state of the phone, which must not carry over to another. */
export const backupSettingsSchema = settingsSchema.omit({ hasCompletedOnboarding: true });

export type BackupDocument = z.infer<typeof documentSchema>;
export type BackupSource = z.infer<typeof sourceSchema>;
export type BackupTrack = z.infer<typeof trackSchema>;
export type BackupPlaylist = z.infer<typeof playlistSchema>;
export type BackupCover = z.infer<typeof coverSchema>;

/** Throws a BackupError with the code "newerFormat" or "invalidDocument". */
export function parseBackupDocument(value: unknown): BackupDocument {
	const newerFormat = newerFormatSchema.safeParse(value).data;
	if (newerFormat) {
		throw new BackupError(
			"newerFormat",
			`formatVersion=${newerFormat.formatVersion} is above the supported ${BACKUP_FORMAT_VERSION}.`,
		);
	}
	const { data, error } = documentSchema.safeParse(value);
	if (error) {
		const [issue] = error.issues;
		throw new BackupError(
			"invalidDocument",
			`document/${issue?.path.join("/")}: ${issue?.message}`,
		);
	}
	return data;
}
