import type { Emitter } from "mitt";

/** A kind of stored data. "tracks" includes albums and artists. */
export type DataTopic =
	"tracks" | "playlists" | "history" | "lyrics" | "downloads" | "stations" | "scanDirectories";

export type CoreEventMap = {
	/** Emitted after the change is committed. */
	dataChanged: DataTopic;
	/** Rows were deleted from the tracks table, so files and queue items can refer to nothing. */
	tracksRemoved: undefined;
	/** Precedes `tracksRemoved`. Maps each deleted duplicate's id to the id of the surviving track. */
	tracksMerged: ReadonlyMap<number, number>;
	/** The id of a source that has a new credential. */
	sourceConnected: string;
};

export type CoreEvents = Emitter<CoreEventMap>;
