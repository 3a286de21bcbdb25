import { z } from "zod";
import type { LibraryServices } from "../create-library-services";
import type { DownloadServices } from "../downloads/create-download-services";
import type { CoreEvents } from "../events";
import { SamplesService } from "../samples/samples-service";
import { runInBackground } from "../utilities/async";
import { ObservableValue } from "../utilities/observable-value";
import { createStoredValue } from "../utilities/stored-value";
import { ActiveMode } from "./active-mode";
import { AudioOutput } from "./audio-output";
import { CurrentTrack } from "./current-track";
import { InterruptionHandler } from "./interruption-handler";
import { MediaSessionBridge } from "./media-session-bridge";
import { PlayableTrackFinder } from "./playable-track-finder";
import { PlaybackController } from "./playback-controller";
import type { PlaybackNotice } from "./playback-mode";
import { ProgressRecorder } from "./progress-recorder";
import { REPEAT_MODES } from "./queue";
import { QueueMode } from "./queue-mode";
import { QueueStore } from "./queue-store";
import { SleepTimer } from "./sleep-timer";
import { TrackPreloader } from "./track-preloader";
import { TrackResolver } from "./track-resolver";
import { UpcomingTracksLoader } from "./upcoming-tracks-loader";

export interface PlaybackServices {
	playback: PlaybackController;
	samples: SamplesService;
}

function followLibraryChanges(queueStore: QueueStore, events: CoreEvents): void {
	events.on("tracksMerged", (survivingIds) =>
		queueStore.dispatch({ type: "mergeTracks", survivingIds }),
	);
	events.on("tracksRemoved", () =>
		runInBackground("Pruning the queue", queueStore.pruneRemovedTracks()),
	);
}

/** Resolves when the saved queue's current track is restored, paused and without a request. */
export async function createPlayback(
	services: LibraryServices & DownloadServices,
): Promise<PlaybackServices> {
	const { audioEngine, mediaSession, clock, keyValueStore } = services.platform;
	const output = new AudioOutput(audioEngine);
	const queueStore = new QueueStore({ keyValueStore, database: services.database });
	followLibraryChanges(queueStore, services.events);
	const repeatMode = createStoredValue(keyValueStore, "repeatMode", z.enum(REPEAT_MODES), "off");
	const notice = new ObservableValue<PlaybackNotice | null>(null);
	const resolver = new TrackResolver(services);
	const shared = { ...services, clock, output, queueStore, repeatMode, notice, resolver };

	const currentTrack = new CurrentTrack(shared);
	const finder = new PlayableTrackFinder(shared);
	const preloader = new TrackPreloader(shared);
	const queueMode: QueueMode = new QueueMode({
		...shared,
		currentTrack,
		finder,
		preloader,
		progress: new ProgressRecorder(shared),
		upcomingTracks: new UpcomingTracksLoader({ ...shared, queue: queueStore, finder, preloader }),
		shouldPauseAfterTrack: () => sleepTimer.cancelEndOfTrack(),
	});
	const activeMode = new ActiveMode(queueMode);
	const sleepTimer: SleepTimer = new SleepTimer({
		...shared,
		keyValueStore,
		status: activeMode.status,
		pause: () => playback.pause(),
	});
	const playback = new PlaybackController({
		...shared,
		activeMode,
		queueMode,
		sleepTimer,
		interruptionHandler: new InterruptionHandler({ output, activeMode, sleepTimer }),
	});
	new MediaSessionBridge({ ...shared, mediaSession, playback }).start();
	const samples = new SamplesService({
		...shared,
		playback,
		preloader: new TrackPreloader(shared),
	});

	await currentTrack.refresh();
	return { playback, samples };
}
