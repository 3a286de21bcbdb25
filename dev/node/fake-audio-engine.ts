import type {
	AudioEngine,
	AudioPlayer,
	AudioPlayerEvent,
	AudioPlayerListener,
	AudioSource,
} from "~/core/platform/audio-engine";
import type { NetworkMonitor } from "~/core/platform/device";
import type { FakeClock } from "../fakes/fake-clock";
import { FakeAudioPlayer } from "./fake-audio-player";

/** react-native-video's interval on Android. */
const PROGRESS_INTERVAL_MS = 250;

/**
 * Reproduces react-native-video on Android: errors have no HTTP status, a stall sends no progress,
 * and unplugging the headphones does not pause.
 */
export class FakeAudioEngine implements AudioEngine {
	/** Every player so far, the released ones included. */
	readonly players: FakeAudioPlayer[] = [];

	constructor(private readonly device: { clock: FakeClock; networkMonitor: NetworkMonitor }) {}

	get openPlayers(): FakeAudioPlayer[] {
		return this.players.filter((player) => player.state !== "released");
	}

	/** Null during a pause, a load or a stall. */
	get audiblePlayer(): FakeAudioPlayer | null {
		const [player = null, otherPlayer] = this.players.filter(({ isAudible }) => isAudible);
		if (otherPlayer) {
			throw new Error("Two players are audible at once.");
		}
		return player;
	}

	createPlayer(source: AudioSource, listener: AudioPlayerListener): AudioPlayer {
		const player = new FakeAudioPlayer(source, listener, this.device.networkMonitor);
		this.players.push(player);
		return player;
	}

	/** Moves the audible player and the clock forward, and stops early when that player does. */
	advance(durationMs: number): void {
		const player = this.audiblePlayer;
		if (player === null) {
			throw new Error(`No player is audible, so durationMs=${durationMs} cannot be played.`);
		}
		for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= PROGRESS_INTERVAL_MS) {
			const stepMs = Math.min(remainingMs, PROGRESS_INTERVAL_MS);
			this.device.clock.advance(stepMs);
			if (!player.isAudible) {
				return;
			}
			player.advance(stepMs);
		}
	}

	/** A call or another app takes the audio output, and the system pauses the player. */
	interrupt(): void {
		this.audiblePlayer?.pause();
		this.emitToOpenPlayers({ type: "interrupted" });
	}

	endInterruption(): void {
		this.emitToOpenPlayers({ type: "interruptionEnded" });
	}

	unplugHeadphones(): void {
		this.emitToOpenPlayers({ type: "becameNoisy" });
	}

	/** Closes every connection without an event, as the end of the process does. */
	releaseAllPlayers(): void {
		for (const player of this.openPlayers) {
			player.release();
		}
	}

	private emitToOpenPlayers(event: AudioPlayerEvent): void {
		for (const player of this.openPlayers) {
			player.emit(event);
		}
	}
}
