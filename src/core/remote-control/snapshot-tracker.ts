import { runInBackground } from "../utilities/async";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import { formatCoverArtworkId, formatStationArtworkId, loadArtworkUri } from "./artwork";
import type { RemoteDependencies } from "./dependencies";
import type { NowPlayingSnapshot } from "./protocol";

interface Artwork {
	id: string | null;
	uri: string | null;
}

export function areSnapshotsEqual(left: NowPlayingSnapshot, right: NowPlayingSnapshot): boolean {
	return JSON.stringify(left) === JSON.stringify(right);
}

/** Describes what plays for the widgets and the watch. It omits the position, so it rarely changes. */
export class SnapshotTracker {
	readonly snapshot: ReadonlyValue<NowPlayingSnapshot>;
	private readonly value: ObservableValue<NowPlayingSnapshot>;
	private artwork: Artwork = { id: null, uri: null };

	constructor(private readonly dependencies: RemoteDependencies) {
		const { playback, radio } = dependencies;
		this.value = new ObservableValue(this.createSnapshot());
		this.snapshot = this.value;
		for (const input of [playback.nowPlaying, playback.status, playback.volume, radio.current]) {
			input.subscribe(() => this.updateSnapshot());
		}
		this.updateSnapshot();
	}

	private updateSnapshot(): void {
		const artworkId = this.getArtworkId();
		if (artworkId !== this.artwork.id) {
			this.artwork = { id: artworkId, uri: null };
			runInBackground("Loading the widgets' cover", this.loadArtwork(this.artwork));
		}
		const snapshot = this.createSnapshot();
		if (!areSnapshotsEqual(snapshot, this.value.get())) {
			this.value.set(snapshot);
		}
	}

	private async loadArtwork(artwork: Artwork): Promise<void> {
		if (artwork.id !== null) {
			artwork.uri = await loadArtworkUri(this.dependencies, artwork.id);
			this.updateSnapshot();
		}
	}

	private getArtworkId(): string | null {
		const { playback, radio } = this.dependencies;
		const station = radio.current.get()?.station;
		return station
			? formatStationArtworkId(station.id)
			: formatCoverArtworkId(playback.nowPlaying.get()?.coverRef ?? null);
	}

	private createSnapshot(): NowPlayingSnapshot {
		const { playback, radio, labels } = this.dependencies;
		const nowPlaying = playback.nowPlaying.get();
		const hasContent = nowPlaying !== null;
		const defaultSubtitle = nowPlaying?.track ? labels.unknownArtist : labels.getListTitle("radio");
		return {
			hasContent,
			title: nowPlaying?.title ?? labels.nothingPlaying,
			subtitle: hasContent ? (nowPlaying.artist ?? defaultSubtitle) : labels.nothingPlayingHint,
			isPlaying: hasContent && playback.status.get() !== "paused",
			canSkip: hasContent && (radio.current.get()?.canSkip ?? true),
			volume: playback.volume.get(),
			artworkUri: this.artwork.uri,
		};
	}
}
