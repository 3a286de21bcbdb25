import type { PlaybackController } from "../playback/playback-controller";
import type { PlaybackMode } from "../playback/playback-mode";
import { runInBackground } from "../utilities/async";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import { SampleFeed, type SampleFeedDependencies } from "./sample-feed";
import { SamplesMode, type SamplesModeDependencies, type SamplesState } from "./samples-mode";

const CLIP_BATCH_SIZE = 10;
/** More clips are drawn when fewer than this follow the current one. */
const MIN_UPCOMING_CLIP_COUNT = 3;
const CLOSED_STATE: SamplesState = { status: "closed", clips: [], currentIndex: 0 };

export type SamplesServiceDependencies = SampleFeedDependencies &
	Pick<SamplesModeDependencies, "preloader" | "notice"> & { playback: PlaybackController };

/** An endless feed of clips, which borrows the player and returns it as it was. */
export class SamplesService {
	readonly state: ReadonlyValue<SamplesState>;
	private readonly feedState = new ObservableValue(CLOSED_STATE);
	private readonly mode: SamplesMode;
	private feed: SampleFeed | null = null;
	private isDrawing = false;
	private suspended: { mode: PlaybackMode; wasPlaying: boolean } | null = null;

	constructor(private readonly dependencies: SamplesServiceDependencies) {
		this.state = this.feedState;
		this.mode = new SamplesMode({
			...dependencies,
			state: this.feedState,
			shouldPauseAfterClip: () => dependencies.playback.sleepTimer.cancelEndOfTrack(),
		});
		this.feedState.subscribe(() => runInBackground("Drawing samples", this.extendFeed()));
	}

	/** Starts a new feed and plays its first clip. With no playable track, playback continues. */
	async open(): Promise<void> {
		const feed = new SampleFeed(this.dependencies);
		this.feed = feed;
		this.feedState.set({ ...CLOSED_STATE, status: "loading" });
		const clips = await feed.drawClips(CLIP_BATCH_SIZE);
		if (this.feed === feed) {
			this.feedState.set({ status: "ready", clips, currentIndex: 0 });
			this.playClip(0);
		}
	}

	/** For the card that the user swiped to. */
	selectClip(index: number): void {
		if (index !== this.state.get().currentIndex || !this.isActive) {
			this.playClip(index);
		}
	}

	/** Plays the current clip's track from its start, in the queue after the current entry. */
	playFullTrack(): void {
		const { clips, currentIndex } = this.state.get();
		const clip = clips[currentIndex];
		if (clip) {
			this.dependencies.playback.playNow(clip.track.id);
		}
	}

	/** Resumes what played before the feed, unless something else has been started since. */
	close(): void {
		const { playback } = this.dependencies;
		if (this.suspended && this.isActive) {
			const { mode, wasPlaying } = this.suspended;
			// A feed that was paused, by a call or the sleep timer too, must stay silent.
			const shouldResume = wasPlaying && playback.status.get() !== "paused";
			playback.activateMode(mode);
			if (shouldResume) {
				playback.play();
			}
		}
		this.suspended = null;
		this.feed = null;
		this.feedState.set(CLOSED_STATE);
	}

	private get isActive(): boolean {
		return this.dependencies.playback.mode.get() === this.mode;
	}

	private playClip(index: number): void {
		const { playback } = this.dependencies;
		if (!this.state.get().clips[index]) {
			return;
		}
		if (!this.isActive) {
			this.suspended = {
				mode: playback.mode.get(),
				wasPlaying: playback.status.get() !== "paused",
			};
		}
		this.mode.playClip(index);
		playback.activateMode(this.mode);
	}

	private async extendFeed(): Promise<void> {
		const { feed } = this;
		const { clips, currentIndex } = this.state.get();
		const upcomingCount = clips.length - currentIndex - 1;
		if (!feed || this.isDrawing || clips.length === 0 || upcomingCount >= MIN_UPCOMING_CLIP_COUNT) {
			return;
		}
		this.isDrawing = true;
		const drawnClips = await feed.drawClips(CLIP_BATCH_SIZE).finally(() => {
			this.isDrawing = false;
		});
		if (this.feed === feed && drawnClips.length > 0) {
			this.feedState.set({ ...this.state.get(), clips: [...clips, ...drawnClips] });
		}
	}
}
