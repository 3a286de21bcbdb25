import type { NowPlayingSnapshot, RemoteResponse } from "../remote-control/protocol";

/** `command` is unvalidated, since it comes from another process. The promise never rejects. */
export type RemoteCommandListener = (command: unknown) => Promise<RemoteResponse>;

/** The car, the widgets, the watch and the voice assistant. */
export interface RemoteHost {
	/** Also delivers the commands that arrived before this call, in order. */
	setCommandListener(listener: RemoteCommandListener): void;
	updateWidgets(snapshot: NowPlayingSnapshot): void;
	updateWatch(snapshot: NowPlayingSnapshot): void;
	/** Makes a connected car request its lists again. */
	invalidateLists(): void;
}
