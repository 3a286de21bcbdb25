import type { CoverService } from "../covers/cover-service";
import type { Clock } from "../platform/device";
import type {
	MediaSession,
	MediaSessionCommand,
	MediaSessionMetadata,
} from "../platform/media-session";
import { runInBackground } from "../utilities/async";
import type { PlaybackController } from "./playback-controller";
import type { NowPlaying } from "./playback-mode";

/** The system extrapolates the position, so it is sent again only when it differs by more. */
const MAX_POSITION_DRIFT_MS = 1500;

export interface MediaSessionBridgeDependencies {
	mediaSession: MediaSession;
	clock: Clock;
	playback: PlaybackController;
	covers: Pick<CoverService, "getCoverUri">;
}

/** Shows what plays on the lock screen and in the notification, and runs their commands. */
export class MediaSessionBridge {
	private sentMetadataJson: string | null = null;
	private sentPosition = { positionMs: 0, sentAt: 0 };
	private cover: { coverRef: string; uri: string | null } | null = null;

	constructor(private readonly dependencies: MediaSessionBridgeDependencies) {}

	start(): void {
		const { mediaSession, playback } = this.dependencies;
		mediaSession.subscribe((command) => this.runCommand(command));
		playback.nowPlaying.subscribe(() => this.sendMetadata());
		playback.status.subscribe(() => {
			this.sendMetadata();
			this.sendPlaybackState();
		});
		playback.positionMs.subscribe((positionMs) => {
			if (Math.abs(positionMs - this.getExtrapolatedPositionMs()) > MAX_POSITION_DRIFT_MS) {
				this.sendPlaybackState();
			}
		});
	}

	private runCommand(command: MediaSessionCommand): void {
		if (command.type === "seek") {
			this.dependencies.playback.seek(command.positionMs);
		} else {
			this.dependencies.playback[command.type]();
		}
	}

	private getExtrapolatedPositionMs(): number {
		const { playback, clock } = this.dependencies;
		const { positionMs, sentAt } = this.sentPosition;
		return playback.status.get() === "playing" ? positionMs + clock.now() - sentAt : positionMs;
	}

	private sendMetadata(): void {
		const { mediaSession, playback } = this.dependencies;
		const nowPlaying = playback.nowPlaying.get();
		// A queue that was only restored shows no notification and fetches no cover.
		if (this.sentMetadataJson === null && (!nowPlaying || playback.status.get() === "paused")) {
			return;
		}
		if (nowPlaying === null) {
			this.sentMetadataJson = null;
			mediaSession.clear();
			return;
		}
		const metadata = this.createMetadata(nowPlaying);
		const metadataJson = JSON.stringify(metadata);
		if (metadataJson !== this.sentMetadataJson) {
			this.sentMetadataJson = metadataJson;
			mediaSession.setMetadata(metadata);
			this.sendPlaybackState();
		}
	}

	private createMetadata(nowPlaying: NowPlaying): MediaSessionMetadata {
		const { title, artist, album, durationMs, coverRef } = nowPlaying;
		if (coverRef !== null && coverRef !== this.cover?.coverRef) {
			runInBackground("Loading the lock screen's cover", this.loadCover(coverRef));
		}
		const artworkUri = coverRef === null ? nowPlaying.artworkUri : (this.cover?.uri ?? null);
		return { title, artist, album, durationMs, artworkUri };
	}

	private async loadCover(coverRef: string): Promise<void> {
		const cover: typeof this.cover = { coverRef, uri: null };
		this.cover = cover;
		cover.uri = await this.dependencies.covers.getCoverUri(coverRef, "large");
		this.sendMetadata();
	}

	private sendPlaybackState(): void {
		const { mediaSession, playback, clock } = this.dependencies;
		if (this.sentMetadataJson !== null) {
			this.sentPosition = { positionMs: playback.positionMs.get(), sentAt: clock.now() };
			mediaSession.setPlaybackState(playback.status.get(), this.sentPosition.positionMs);
		}
	}
}
