import pLimit from "p-limit";
import type { Track } from "../models/track";
import { hasSourceErrorCode } from "../sources/source-error";
import { runInBackground } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { DownloadDependencies } from "./dependencies";
import type { DownloadFiles } from "./download-files";
import type { DownloadJob, DownloadJobs } from "./download-jobs";
import type { DownloadRepository } from "./download-repository";
import type { WaitReason } from "./network-policy";
import { type RecoveredTransfer, runDownload } from "./run-download";
import { getFailureCause } from "./transfer-error";
import type { TransferOptions, TransferService } from "./transfer-service";

const MAX_CONCURRENT_DOWNLOADS = 3;

export interface DownloadQueueDependencies extends DownloadDependencies {
	repository: DownloadRepository;
	files: DownloadFiles;
	jobs: DownloadJobs;
	transfers: TransferService;
	waitReason: ReadonlyValue<WaitReason | null>;
}

/** Runs one job for each track that is `downloading`, and starts `queued` tracks as slots free up. */
export class DownloadQueue {
	private readonly limitUpdates = pLimit(1);

	constructor(private readonly dependencies: DownloadQueueDependencies) {}

	/** Serializes changes of download state and files. Afterwards the jobs follow the new state. */
	update(changeState?: () => Promise<unknown>): Promise<void> {
		return this.limitUpdates(async () => {
			try {
				await changeState?.();
			} finally {
				await this.synchronizeJobs();
			}
		});
	}

	updateInBackground(changeState?: () => Promise<unknown>): void {
		runInBackground("Updating downloads", this.update(changeState));
	}

	/** A running task keeps its partial data: the system pauses it, and resumes it with the network. */
	handleWaitReasonChange(): void {
		const { jobs, streams, waitReason } = this.dependencies;
		if (waitReason.get() === null) {
			// The next network may not reach the source, and a task would wait for it without an error.
			for (const job of jobs.listJobs()) {
				streams.verify(job.track).catch(() => this.requeueJob(job));
			}
		} else {
			jobs.endJobs((job) => !job.canWaitForNetwork);
		}
		this.updateInBackground();
	}

	/** Re-attaches the transfers of the previous launch. It runs inside `update`. */
	async recoverJobs(): Promise<void> {
		const { repository, transfers, library, platform, waitReason } = this.dependencies;
		const startedTasks = await repository.listStartedTasks();
		const tracks = await library.getTracks(startedTasks.map(({ trackId }) => trackId));
		const existingTasks = await platform.downloader.listTasks();
		const keptTaskIds: string[] = [];
		for (const { trackId, task } of startedTasks) {
			const track = tracks.find(({ id }) => id === trackId);
			const existingTask = existingTasks.find(({ id }) => id === task?.id);
			const needsNetwork = existingTask !== undefined && existingTask.state !== "done";
			if (track && task && !(needsNetwork && waitReason.get() !== null)) {
				keptTaskIds.push(task.id);
				this.startJob(track, { task, existingTask });
			}
		}
		await transfers.removeOrphans(existingTasks, keptTaskIds);
	}

	private async synchronizeJobs(): Promise<void> {
		const { repository, library, transfers, jobs, waitReason } = this.dependencies;
		const startedIds = (await repository.listStartedTasks()).map(({ trackId }) => trackId);
		jobs.endJobs(({ track }) => !startedIds.includes(track.id));
		const idsWithoutJob = startedIds.filter((trackId) => !jobs.hasJob(trackId));
		await repository.applyEvent("suspend", idsWithoutJob);

		const nextIds = await repository.listTrackIds("queued", { limit: this.countFreeSlots() });
		await repository.applyEvent("start", nextIds);
		const tracks = nextIds.length > 0 ? await library.getTracks(nextIds) : [];
		// A network change during the queries has queued an update, which suspends these tracks.
		for (const track of waitReason.get() === null ? tracks : []) {
			this.startJob(track);
		}
		if (nextIds.length === 0) {
			transfers.acknowledgeEndedTasks();
		}
	}

	/** The first new task of a launch can set cellular access, which would cancel recovered ones. */
	private countFreeSlots(): number {
		const jobs = this.dependencies.jobs.listJobs();
		const mustWait =
			this.dependencies.waitReason.get() !== null || jobs.some((job) => job.isRecovered);
		return mustWait ? 0 : MAX_CONCURRENT_DOWNLOADS - jobs.length;
	}

	private startJob(track: Track, recovered?: RecoveredTransfer): void {
		const job = this.dependencies.jobs.addJob(track, recovered !== undefined);
		runInBackground("A download", this.runJob(job, recovered));
	}

	private requeueJob(job: DownloadJob): void {
		this.dependencies.jobs.endJob(job);
		this.updateInBackground();
	}

	private createTransferOptions(job: DownloadJob): TransferOptions {
		const { repository, jobs, settings, waitReason } = this.dependencies;
		const { signal } = job.controller;
		return {
			quality: settings.get().downloadQuality,
			isUrgent: false,
			signal,
			onTaskCreated: async (task) => {
				if (!signal.aborted) {
					await repository.saveTask(job.track.id, task);
				}
			},
			onTaskStarted: () => {
				job.canWaitForNetwork = true;
			},
			onAttemptFailed: () => {
				job.canWaitForNetwork = false;
				if (waitReason.get() !== null) {
					this.requeueJob(job);
				}
			},
			onProgress: (fraction) => jobs.setProgress(job, fraction),
		};
	}

	private async runJob(job: DownloadJob, recovered: RecoveredTransfer | undefined): Promise<void> {
		const { files, jobs, platform } = this.dependencies;
		const { track, controller } = job;
		const [outcome] = await Promise.allSettled([
			runDownload(this.dependencies, track, this.createTransferOptions(job), recovered),
		]);
		const file = outcome.status === "fulfilled" ? outcome.value : null;
		await this.update(async () => {
			try {
				if (controller.signal.aborted) {
					return;
				}
				if (outcome.status === "rejected") {
					await this.recordFailure(track, outcome.reason);
				} else if (file) {
					await files.storeFile(track.id, file).catch((error) => this.recordFailure(track, error));
				}
			} finally {
				jobs.endJob(job);
				if (file) {
					await platform.fileSystem.deleteFile(file.path);
				}
			}
		});
	}

	/** A full disk fails every waiting track, and a source that is down fails its own. */
	private async recordFailure(track: Track, error: unknown): Promise<void> {
		const { repository } = this.dependencies;
		const failureCause = getFailureCause(error);
		await repository.applyEvent("fail", [track.id], { failureCause });
		const isSourceDown = hasSourceErrorCode(error, "unauthorized", "unreachable");
		if (isSourceDown || failureCause === "storageFull") {
			const sourceId = isSourceDown ? track.sourceId : undefined;
			const waitingIds = await repository.listTrackIds("queued", { sourceId });
			await repository.applyEvent("reject", waitingIds, { failureCause });
		}
	}
}
