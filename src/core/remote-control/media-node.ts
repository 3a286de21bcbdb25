import { z } from "zod";
import { CURATED_CATEGORIES } from "../radio/station";
import { ROOT_MEDIA_ID } from "./protocol";

const collectionSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.enum(["songs", "favorites", "downloads", "recentlyPlayed"]) }),
	z.object({ kind: z.enum(["album", "artist", "playlist"]), key: z.string() }),
	z.object({ kind: z.literal("song"), trackId: z.int() }),
]);

const rangeSchema = z.object({ offset: z.int().min(0), limit: z.int().min(1) });

const mediaNodeSchema = z.discriminatedUnion("type", [
	z.object({
		type: z.literal("list"),
		name: z.enum([
			"root",
			"library",
			"playlists",
			"radio",
			"albums",
			"artists",
			...CURATED_CATEGORIES,
		]),
		range: rangeSchema.optional(),
	}),
	z.object({
		type: z.literal("trackList"),
		collection: collectionSchema,
		range: rangeSchema.optional(),
	}),
	z.object({
		type: z.literal("tracks"),
		collection: collectionSchema,
		startTrackId: z.int().optional(),
		/** Tells apart two entries of `startTrackId` in a playlist. */
		startIndex: z.int().optional(),
		isShuffled: z.boolean().optional(),
	}),
	z.object({ type: z.literal("station"), stationId: z.string() }),
	z.object({ type: z.literal("resume") }),
]);

export type TrackCollection = z.infer<typeof collectionSchema>;
export type MediaNode = z.infer<typeof mediaNodeSchema>;
export type NodeOfType<Type extends MediaNode["type"]> = Extract<MediaNode, { type: Type }>;
export type BrowsableNode = NodeOfType<"list" | "trackList">;
export type PlayableNode = Exclude<MediaNode, BrowsableNode>;

export function isBrowsableNode(node: MediaNode): node is BrowsableNode {
	return node.type === "list" || node.type === "trackList";
}

/** A media id holds its whole node, so one that a car has cached still works after a restart. */
export function formatMediaId(node: MediaNode): string {
	return JSON.stringify(node);
}

/** Throws when `mediaId` does not come from formatMediaId. */
export function parseMediaId(mediaId: string): MediaNode {
	return mediaId === ROOT_MEDIA_ID
		? { type: "list", name: "root" }
		: mediaNodeSchema.parse(JSON.parse(mediaId));
}
