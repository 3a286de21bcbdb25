import type { Track } from "../models/track";
import { ObservableValue } from "../utilities/observable-value";

export interface DownloadJob {
	readonly track: Track;
	readonly controller: AbortController;
	/** Its task was started by an earlier launch. */
	readonly isRecovered: boolean;
	/** Its task is running, and the system holds that task to the current Wi-Fi-only rule. */
	canWaitForNetwork: boolean;
}

/** The jobs of the tracks that are `downloading`, and their progress. */
export class DownloadJobs {
	readonly progress = new ObservableValue<ReadonlyMap<number, number>>(new Map());
	private readonly jobsByTrackId = new Map<number, DownloadJob>();

	listJobs(): DownloadJob[] {
		return [...this.jobsByTrackId.values()];
	}

	hasJob(trackId: number): boolean {
		return this.jobsByTrackId.has(trackId);
	}

	addJob(track: Track, isRecovered: boolean): DownloadJob {
		const job = { track, controller: new AbortController(), isRecovered, canWaitForNetwork: false };
		this.jobsByTrackId.set(track.id, job);
		this.setProgress(job, 0);
		return job;
	}

	/** Aborts the job. A job that has ended is ignored, since its track can have a newer one. */
	endJob({ track, controller }: DownloadJob): void {
		if (!controller.signal.aborted) {
			controller.abort();
			this.jobsByTrackId.delete(track.id);
			const progress = new Map(this.progress.get());
			progress.delete(track.id);
			this.progress.set(progress);
		}
	}

	endJobs(shouldEnd: (job: DownloadJob) => boolean): void {
		for (const job of this.listJobs().filter(shouldEnd)) {
			this.endJob(job);
		}
	}

	setProgress({ track, controller }: DownloadJob, fraction: number): void {
		if (!controller.signal.aborted) {
			this.progress.set(new Map(this.progress.get()).set(track.id, fraction));
		}
	}
}
