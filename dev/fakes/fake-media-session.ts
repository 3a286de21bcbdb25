import mitt from "mitt";
import type { Unsubscribe } from "~/core/platform/device";
import type {
	MediaSession,
	MediaSessionCommand,
	MediaSessionMetadata,
	PlaybackStatus,
} from "~/core/platform/media-session";

/** Holds what the lock screen would show. */
export class FakeMediaSession implements MediaSession {
	metadata: MediaSessionMetadata | null = null;
	status: PlaybackStatus | null = null;
	positionMs = 0;
	stateUpdateCount = 0;
	private readonly events = mitt<{ command: MediaSessionCommand }>();

	setMetadata(metadata: MediaSessionMetadata): void {
		this.metadata = metadata;
		this.positionMs = 0;
	}

	setPlaybackState(status: PlaybackStatus, positionMs: number): void {
		this.status = status;
		this.positionMs = positionMs;
		this.stateUpdateCount++;
	}

	clear(): void {
		this.metadata = null;
		this.status = null;
	}

	subscribe(listener: (command: MediaSessionCommand) => void): Unsubscribe {
		this.events.on("command", listener);
		return () => this.events.off("command", listener);
	}

	/** The user presses a control. */
	sendCommand(command: MediaSessionCommand): void {
		this.events.emit("command", command);
	}
}
