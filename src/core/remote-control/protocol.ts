import { z } from "zod";

/** Kotlin and Swift repeat the names in this file. native-tests holds them equal. */
export const ROOT_MEDIA_ID = "root";
export const MEDIA_KINDS = ["playlist", "artist", "song", "album", "station"] as const;

const voiceRequestSchema = z.object({
	query: z.string().default(""),
	/** The assistant's interpretation of `query`, where it has one. */
	kind: z.enum(MEDIA_KINDS).optional(),
	artist: z.string().optional(),
	isShuffled: z.boolean().optional(),
});

export const remoteCommandSchema = z.discriminatedUnion("type", [
	z.object({ type: z.enum(["play", "pause", "next", "previous", "getSnapshot"]) }),
	z.object({ type: z.literal("setVolume"), volume: z.number() }),
	z.object({ type: z.literal("browse"), mediaId: z.string(), maxItemCount: z.int().optional() }),
	z.object({ type: z.literal("search"), query: z.string() }),
	z.object({ type: z.literal("loadArtwork"), artworkId: z.string() }),
	z.object({ type: z.literal("playMedia"), mediaId: z.string() }),
	voiceRequestSchema.extend({ type: z.enum(["resolveVoice", "playVoice"]) }),
]);

export type MediaKind = (typeof MEDIA_KINDS)[number];
export type VoiceRequest = z.infer<typeof voiceRequestSchema>;
export type RemoteCommand = z.infer<typeof remoteCommandSchema>;

export type BrowseIcon = "library" | "playlists" | "radio";

export interface BrowseItem {
	mediaId: string;
	title: string;
	subtitle: string | null;
	/** An item that is not playable has children. */
	isPlayable: boolean;
	/** For the loadArtwork command, so that a list never waits for a cover. */
	artworkId: string | null;
	/** Set on the tabs. */
	icon: BrowseIcon | null;
}

export interface NowPlayingSnapshot {
	/** While false, `title` and `subtitle` say that nothing plays. */
	hasContent: boolean;
	title: string;
	subtitle: string;
	isPlaying: boolean;
	canSkip: boolean;
	/** From 0 to 1. */
	volume: number;
	/** A local file. */
	artworkUri: string | null;
}

export interface RemoteResponse {
	items?: BrowseItem[];
	snapshot?: NowPlayingSnapshot;
	/** A local file. */
	artworkUri?: string | null;
	/** A sentence to show or speak. */
	errorMessage?: string;
}
