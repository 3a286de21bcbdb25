import { Command, MediaControl, type MediaControlEvent, PlaybackState } from "expo-media-control";
import pLimit from "p-limit";
import type { Unsubscribe } from "~/core/platform/device";
import type {
	MediaSession,
	MediaSessionCommand,
	MediaSessionMetadata,
	PlaybackStatus,
} from "~/core/platform/media-session";
import { runInBackground } from "~/core/utilities/async";

const PLAYBACK_STATES: Record<PlaybackStatus, PlaybackState> = {
	paused: PlaybackState.PAUSED,
	buffering: PlaybackState.BUFFERING,
	playing: PlaybackState.PLAYING,
};

const COMPACT_CAPABILITIES = [Command.PREVIOUS_TRACK, Command.PLAY, Command.NEXT_TRACK];
const CAPABILITIES = [...COMPACT_CAPABILITIES, Command.PAUSE, Command.SEEK];

function convertCommand({ command, data }: MediaControlEvent): MediaSessionCommand | null {
	switch (command) {
		case Command.PLAY:
			return { type: "play" };
		case Command.PAUSE:
		case Command.STOP:
			return { type: "pause" };
		case Command.NEXT_TRACK:
			return { type: "next" };
		case Command.PREVIOUS_TRACK:
			return { type: "previous" };
		case Command.SEEK:
			return { type: "seek", positionMs: data.position * 1000 };
		default:
			return null;
	}
}

export class NativeMediaSession implements MediaSession {
	/** The library's calls are asynchronous, and overtake each other unless they take turns. */
	private readonly limitCalls = pLimit(1);
	private isEnabled = false;

	setMetadata(metadata: MediaSessionMetadata): void {
		this.enqueueCall(async () => {
			// Enabling takes the audio session on iOS and shows a notification on Android.
			if (!this.isEnabled) {
				await MediaControl.enableMediaControls({
					capabilities: CAPABILITIES,
					compactCapabilities: COMPACT_CAPABILITIES,
				});
				this.isEnabled = true;
			}
			await MediaControl.updateMetadata({
				title: metadata.title,
				artist: metadata.artist ?? undefined,
				album: metadata.album ?? undefined,
				artwork: metadata.artworkUri === null ? undefined : { uri: metadata.artworkUri },
				duration: metadata.durationMs === null ? undefined : metadata.durationMs / 1000,
				isLiveStream: metadata.durationMs === null,
			});
		});
	}

	setPlaybackState(status: PlaybackStatus, positionMs: number): void {
		this.enqueueCall(() =>
			MediaControl.updatePlaybackState(PLAYBACK_STATES[status], positionMs / 1000),
		);
	}

	clear(): void {
		this.enqueueCall(async () => {
			this.isEnabled = false;
			await MediaControl.disableMediaControls();
		});
	}

	subscribe(listener: (command: MediaSessionCommand) => void): Unsubscribe {
		return MediaControl.addListener((event) => {
			const command = convertCommand(event);
			if (command !== null) {
				listener(command);
			}
		});
	}

	private enqueueCall(call: () => Promise<void>): void {
		runInBackground("Updating the media session", this.limitCalls(call));
	}
}
