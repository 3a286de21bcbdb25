import mitt from "mitt";
import type {
	AudioEngine,
	AudioPlayer,
	AudioPlayerEvent,
	AudioPlayerListener,
	AudioSource,
} from "../platform/audio-engine";
import { ObservableValue } from "../utilities/observable-value";

export type OutputPlayer = Omit<AudioPlayer, "setVolume">;

/** The engine as every playback mode sees it: one volume, and no event after a release. */
export class AudioOutput {
	/** The type of each event of any player, after that player's listener has run. */
	readonly events = mitt<Record<AudioPlayerEvent["type"], undefined>>();
	/** The user's volume, from 0 to 1. */
	readonly volume = new ObservableValue(1);
	/** Multiplies `volume`, so a fade leaves the user's value unchanged. */
	readonly fadeGain = new ObservableValue(1);
	private readonly players = new Set<AudioPlayer>();
	/**
	 * Only a player can report the end of an interruption, and radio releases its player to pause.
	 * This one's release therefore waits for `clearInterruption`.
	 */
	private interruptedPlayer: AudioPlayer | null = null;

	constructor(private readonly audioEngine: AudioEngine) {
		this.volume.subscribe(() => this.applyVolume());
		this.fadeGain.subscribe(() => this.applyVolume());
	}

	createPlayer(source: AudioSource, listener: AudioPlayerListener): OutputPlayer {
		const player = this.audioEngine.createPlayer(source, (event) => {
			if (this.players.has(player)) {
				if (event.type === "interrupted") {
					this.interruptedPlayer ??= player;
				}
				listener(event);
				this.events.emit(event.type);
			} else if (player === this.interruptedPlayer) {
				this.events.emit(event.type);
			}
		});
		this.players.add(player);
		this.applyVolume();
		return {
			play: () => player.play(),
			pause: () => player.pause(),
			seek: (positionMs) => player.seek(positionMs),
			release: () => this.releasePlayer(player),
		};
	}

	clearInterruption(): void {
		const player = this.interruptedPlayer;
		this.interruptedPlayer = null;
		if (player && !this.players.has(player)) {
			player.release();
		}
	}

	private releasePlayer(player: AudioPlayer): void {
		this.players.delete(player);
		if (player === this.interruptedPlayer) {
			player.pause();
		} else {
			player.release();
		}
	}

	private applyVolume(): void {
		for (const player of this.players) {
			player.setVolume(this.volume.get() * this.fadeGain.get());
		}
	}
}
