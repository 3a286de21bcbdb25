import type { Track } from "../models/track";
import { TrackPlayer, type TrackPlayerDependencies } from "./track-player";

/** Creates track players, and keeps at most one loaded ahead of its use. */
export class TrackPreloader {
	private preloaded: { player: TrackPlayer; startMs: number } | null = null;

	constructor(private readonly dependencies: TrackPlayerDependencies) {}

	preload(track: Track, startMs: number): void {
		const player = this.takePlayer(track, startMs);
		this.preloaded = { player, startMs };
		player.preload();
	}

	/** Returns the preloaded player when it matches, else a new one. The caller releases it. */
	takePlayer(track: Track, startMs: number): TrackPlayer {
		const { preloaded } = this;
		if (preloaded?.player.track.id === track.id && preloaded.startMs === startMs) {
			this.preloaded = null;
			return preloaded.player;
		}
		this.release();
		return new TrackPlayer(this.dependencies, track, startMs);
	}

	release(): void {
		this.preloaded?.player.release();
		this.preloaded = null;
	}
}
