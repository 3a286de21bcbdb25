import mitt from "mitt";
import type {
	AudioEngine,
	AudioPlayer,
	AudioPlayerListener,
	AudioSource,
} from "../platform/audio-engine";
import { ObservableValue } from "../utilities/observable-value";

export type OutputPlayer = Omit<AudioPlayer, "setVolume">;

/** The engine as every playback mode sees it: one volume, and no event after a release. */
export class AudioOutput {
	/** "interrupted" is a call, another app or unplugged headphones. */
	readonly events = mitt<{ progress: undefined; interrupted: undefined }>();
	/** The user's volume, from 0 to 1. */
	readonly volume = new ObservableValue(1);
	/** Multiplies `volume`, so a fade leaves the user's value unchanged. */
	readonly fadeGain = new ObservableValue(1);
	private readonly players = new Set<AudioPlayer>();

	constructor(private readonly audioEngine: AudioEngine) {
		this.volume.subscribe(() => this.applyVolume());
		this.fadeGain.subscribe(() => this.applyVolume());
	}

	createPlayer(source: AudioSource, listener: AudioPlayerListener): OutputPlayer {
		const player = this.audioEngine.createPlayer(source, (event) => {
			if (!this.players.has(player)) {
				return;
			}
			listener(event);
			if (event.type === "progress") {
				this.events.emit("progress");
			} else if (event.type === "interrupted" || event.type === "becameNoisy") {
				this.events.emit("interrupted");
			}
		});
		this.players.add(player);
		this.applyVolume();
		return {
			play: () => player.play(),
			pause: () => player.pause(),
			seek: (positionMs) => player.seek(positionMs),
			release: () => {
				this.players.delete(player);
				player.release();
			},
		};
	}

	private applyVolume(): void {
		for (const player of this.players) {
			player.setVolume(this.volume.get() * this.fadeGain.get());
		}
	}
}
