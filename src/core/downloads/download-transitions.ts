import type { DownloadState } from "../models/track";

interface Transition {
	from: readonly DownloadState[];
	to: DownloadState;
}

/** The download state machine. An event leaves a track in any other state unchanged. */
export const DOWNLOAD_TRANSITIONS = {
	enqueue: { from: ["none", "failed"], to: "queued" },
	start: { from: ["queued"], to: "downloading" },
	suspend: { from: ["downloading"], to: "queued" },
	complete: { from: ["downloading"], to: "done" },
	fail: { from: ["downloading"], to: "failed" },
	/** Fails a waiting track whose transfer is certain to fail like another one's. */
	reject: { from: ["queued"], to: "failed" },
	cancel: { from: ["queued", "downloading", "failed"], to: "none" },
	delete: { from: ["done"], to: "none" },
} as const satisfies Record<string, Transition>;

export type DownloadEvent = keyof typeof DOWNLOAD_TRANSITIONS;
