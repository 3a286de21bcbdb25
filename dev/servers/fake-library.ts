import type { SourceTags } from "~/core/models/track";

export interface FakeFile {
	/** Stable until a test changes it. Each fake derives its provider's id format from it. */
	id: number;
	/** "/"-separated, from the provider's root, without a leading slash. */
	path: string;
	bytes: Uint8Array;
	modifiedAt: number;
	/** What a media server has indexed from an audio file. Absent for other files. */
	tags?: SourceTags;
	/** The cover that a media server serves for an audio file. */
	cover?: Uint8Array;
	/** The LRC or plain lyrics that a media server serves for an audio file. */
	lyricsText?: string;
}

/** The files of one fake provider. A test may change `files` while the server runs. */
export interface FakeLibrary {
	files: FakeFile[];
}
