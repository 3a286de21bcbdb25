import type { PlaybackStatus } from "../platform/media-session";
import type { NowPlaying, PlaybackMode } from "../playback/playback-mode";
import { runInBackground } from "../utilities/async";
import { ObservableValue } from "../utilities/observable-value";
import { type OnAir, parseStreamMetadata } from "./parse-stream-metadata";
import type { Station } from "./station";
import {
	StationConnection,
	type StationConnectionDependencies,
	type StationListener,
	type StationProblem,
} from "./station-connection";

export interface RadioState {
	station: Station;
	/** Null while stopped, during an advertisement, and for a stream without metadata. */
	onAir: OnAir | null;
	/** Why nothing is audible. While the status is "buffering", a reconnection is still to come. */
	problem: StationProblem | null;
	/** Whether next and previous lead to another station. */
	canSkip: boolean;
}

export interface RadioModeDependencies extends StationConnectionDependencies {
	getLogoUri(station: Station): Promise<string>;
}

/** Plays live stations. A pause closes the connection, so playback never resumes with old audio. */
export class RadioMode implements PlaybackMode {
	readonly kind = "radio";
	readonly state = new ObservableValue<RadioState | null>(null);
	readonly nowPlaying = new ObservableValue<NowPlaying | null>(null);
	readonly status = new ObservableValue<PlaybackStatus>("paused");
	readonly positionMs = new ObservableValue(0);
	private stations: readonly Station[] = [];
	private logoUri: string | null = null;
	private session: AbortController | null = null;

	constructor(private readonly dependencies: RadioModeDependencies) {
		this.state.subscribe(() => this.publishNowPlaying());
		dependencies.networkType.subscribe(() => this.updateOfflineProblem());
	}

	/** Plays `station`. `stations` is the list that next and previous step through. */
	playStation(station: Station, stations: readonly Station[]): void {
		this.stations = stations;
		const canSkip = stations.some(({ id }) => id !== station.id);
		if (station.id === this.state.get()?.station.id) {
			this.updateState({ station, canSkip });
		} else {
			this.closeSession();
			this.logoUri = null;
			this.state.set({ station, onAir: null, problem: null, canSkip });
			runInBackground("Loading a station's logo", this.loadLogo(station));
		}
		this.play();
	}

	play(): void {
		const station = this.state.get()?.station;
		if (station && this.session === null) {
			this.session = new AbortController();
			this.updateState({ problem: null });
			this.status.set("buffering");
			runInBackground("Playing a station", this.runSession(station, this.session.signal));
		}
	}

	pause(): void {
		this.stop(null);
	}

	next(): void {
		this.skip(1);
	}

	previous(): void {
		this.skip(-1);
	}

	deactivate(): void {
		this.stop(null);
	}

	private skip(step: 1 | -1): void {
		const state = this.state.get();
		if (state?.canSkip) {
			const index = this.stations.findIndex(({ id }) => id === state.station.id);
			const station = this.stations.at((index + step) % this.stations.length) as Station;
			this.playStation(station, this.stations);
		}
	}

	private async runSession(station: Station, signal: AbortSignal): Promise<void> {
		const listener: StationListener = {
			onBufferingChanged: (isBuffering) => {
				this.status.set(isBuffering ? "buffering" : "playing");
				this.updateOfflineProblem();
			},
			onMetadata: (metadata) =>
				this.updateState({ onAir: parseStreamMetadata(metadata, this.state.get()?.onAir ?? null) }),
		};
		const connection = new StationConnection(this.dependencies, listener, signal);
		const problem = await connection.playStation(station.streamUrl);
		if (!signal.aborted) {
			this.stop(problem);
		}
	}

	private closeSession(): void {
		this.session?.abort();
		this.session = null;
	}

	private stop(problem: StationProblem | null): void {
		this.closeSession();
		this.status.set("paused");
		this.updateState({ onAir: null, problem });
	}

	private updateOfflineProblem(): void {
		const isOffline = this.dependencies.networkType.get() === "none";
		if (isOffline && this.status.get() === "buffering") {
			this.updateState({ problem: "offline" });
		} else if (!isOffline && this.state.get()?.problem === "offline") {
			this.updateState({ problem: null });
		}
	}

	private updateState(changes: Partial<RadioState>): void {
		const state = this.state.get();
		const nextState = state && { ...state, ...changes };
		// Stations repeat an unchanged title every few seconds.
		if (JSON.stringify(nextState) !== JSON.stringify(state)) {
			this.state.set(nextState);
		}
	}

	private async loadLogo(station: Station): Promise<void> {
		const logoUri = await this.dependencies.getLogoUri(station);
		if (station.id === this.state.get()?.station.id) {
			this.logoUri = logoUri;
			this.publishNowPlaying();
		}
	}

	private publishNowPlaying(): void {
		const { station, onAir } = this.state.get() as RadioState;
		this.nowPlaying.set({
			mode: "radio",
			track: null,
			title: onAir?.title ?? station.name,
			artist: onAir && (onAir.artist ?? station.name),
			album: onAir?.artist ? station.name : null,
			coverRef: null,
			artworkUri: onAir?.coverUrl ?? this.logoUri,
			durationMs: null,
		});
	}
}
