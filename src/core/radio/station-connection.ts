import type { AxiosInstance } from "axios";
import type { AudioPlayerEvent, StreamMetadata } from "../platform/audio-engine";
import type { Clock, NetworkType } from "../platform/device";
import type { AudioOutput } from "../playback/audio-output";
import { waitForRetry } from "../playback/retry-policy";
import { StallDetector } from "../playback/stall-detector";
import { throwIfCancelled } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import { resolveStreamUrls } from "./resolve-stream-urls";

/** About two minutes in total, which bridges a tunnel or a station's restart. */
const RECONNECT_DELAYS_MS = [0, 1000, 2000, 4000, 8000, 15_000, 30_000, 30_000, 30_000];
/** A connection that lasts this long shows that the station has recovered. */
const STABLE_CONNECTION_MS = 20_000;

export type StationProblem = "unavailable" | "offline";

export interface StationConnectionDependencies {
	httpClient: AxiosInstance;
	clock: Clock;
	networkType: ReadonlyValue<NetworkType>;
	output: AudioOutput;
}

export interface StationListener {
	onBufferingChanged(isBuffering: boolean): void;
	onMetadata(metadata: StreamMetadata): void;
}

/** One listening session of one station, from its first connection through every reconnection. */
export class StationConnection {
	constructor(
		private readonly dependencies: StationConnectionDependencies,
		private readonly listener: StationListener,
		private readonly signal: AbortSignal,
	) {}

	/**
	 * Plays until no retry remains, and returns the problem. Only a station that has played
	 * is retried. Rejects with CancelledError when the signal aborts.
	 */
	async playStation(stationUrl: string): Promise<StationProblem> {
		let retryDelaysMs: number[] = [];
		let hasPlayed = false;
		for (;;) {
			const playedMs = this.isOffline() ? null : await this.playFirstWorkingMirror(stationUrl);
			if (playedMs !== null && (!hasPlayed || playedMs >= STABLE_CONNECTION_MS)) {
				hasPlayed = true;
				retryDelaysMs = [...RECONNECT_DELAYS_MS];
			}
			const delayMs = retryDelaysMs.shift();
			if (delayMs === undefined) {
				return this.isOffline() ? "offline" : "unavailable";
			}
			this.listener.onBufferingChanged(true);
			if (delayMs > 0) {
				await waitForRetry(this.dependencies, delayMs, this.signal);
			}
			throwIfCancelled(this.signal);
		}
	}

	private isOffline(): boolean {
		return this.dependencies.networkType.get() === "none";
	}

	/** Returns how long the stream played, or null when no address loaded. */
	private async playFirstWorkingMirror(stationUrl: string): Promise<number | null> {
		const urls = await resolveStreamUrls(this.dependencies, stationUrl, this.signal);
		for (const url of urls) {
			throwIfCancelled(this.signal);
			const playedMs = await this.playUntilDropped(url);
			throwIfCancelled(this.signal);
			if (playedMs !== null) {
				return playedMs;
			}
		}
		return null;
	}

	private playUntilDropped(url: string): Promise<number | null> {
		const { output, clock } = this.dependencies;
		return new Promise((resolve) => {
			let loadedAt: number | null = null;
			const closePlayer = (): void => {
				this.signal.removeEventListener("abort", closePlayer);
				stallDetector.setBuffering(false);
				player.release();
				resolve(loadedAt === null ? null : clock.now() - loadedAt);
			};
			const setBuffering = (isBuffering: boolean): void => {
				stallDetector.setBuffering(isBuffering);
				this.listener.onBufferingChanged(isBuffering);
			};
			const handleEvent = (event: AudioPlayerEvent): void => {
				if (event.type === "loaded" && loadedAt === null) {
					loadedAt = clock.now();
					player.play();
					setBuffering(false);
				} else if (event.type === "bufferingChanged" && loadedAt !== null) {
					setBuffering(event.isBuffering);
				} else if (event.type === "metadata") {
					this.listener.onMetadata(event.metadata);
				} else if (event.type === "ended" || event.type === "failed") {
					closePlayer();
				}
			};
			const stallDetector = new StallDetector(this.dependencies, closePlayer);
			const player = output.createPlayer({ url, headers: {}, isLive: true }, handleEvent);
			stallDetector.setBuffering(true);
			this.signal.addEventListener("abort", closePlayer);
		});
	}
}
