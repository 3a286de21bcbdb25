import pLimit from "p-limit";
import type { Track } from "../models/track";
import { hasSourceErrorCode } from "../sources/source-error";
import { runInBackground } from "../utilities/async";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import type { DownloadDependencies } from "./dependencies";
import type { DownloadFiles } from "./download-files";
import type { DownloadRepository } from "./download-repository";
import type { WaitReason } from "./network-policy";
import { type RecoveredTransfer, runDownload } from "./run-download";
import { getFailureCause } from "./transfer-error";
import type { TransferOptions, TransferService } from "./transfer-service";

export const MAX_CONCURRENT_DOWNLOADS = 3;

export interface DownloadQueueDependencies extends DownloadDependencies {
	repository: DownloadRepository;
	files: DownloadFiles;
	transfers: TransferService;
	waitReason: ReadonlyValue<WaitReason | null>;
}

interface Job {
	controller: AbortController;
	isRecovered: boolean;
}

/** Runs one job for each track that is `downloading`, and starts `queued` tracks as slots free up. */
export class DownloadQueue {
	readonly progress = new ObservableValue<ReadonlyMap<number, number>>(new Map());
	private readonly jobsByTrackId = new Map<number, Job>();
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

	/** Takes effect at once, before the update that follows a network change gets its turn. */
	abortAllJobs(): void {
		for (const trackId of [...this.jobsByTrackId.keys()]) {
			this.endJob(trackId);
		}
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
		const { repository, library, transfers, waitReason } = this.dependencies;
		const startedIds = (await repository.listStartedTasks()).map(({ trackId }) => trackId);
		for (const trackId of [...this.jobsByTrackId.keys()]) {
			if (!startedIds.includes(trackId)) {
				this.endJob(trackId);
			}
		}
		const idsWithoutJob = startedIds.filter((trackId) => !this.jobsByTrackId.has(trackId));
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
		const jobs = [...this.jobsByTrackId.values()];
		const mustWait =
			this.dependencies.waitReason.get() !== null || jobs.some((job) => job.isRecovered);
		return mustWait ? 0 : MAX_CONCURRENT_DOWNLOADS - jobs.length;
	}

	private startJob(track: Track, recovered?: RecoveredTransfer): void {
		const controller = new AbortController();
		this.jobsByTrackId.set(track.id, { controller, isRecovered: recovered !== undefined });
		this.setProgress(track.id, 0);
		runInBackground("A download", this.runJob(track, controller.signal, recovered));
	}

	private endJob(trackId: number): void {
		this.jobsByTrackId.get(trackId)?.controller.abort();
		this.jobsByTrackId.delete(trackId);
		this.setProgress(trackId, null);
	}

	private async runJob(
		track: Track,
		signal: AbortSignal,
		recovered: RecoveredTransfer | undefined,
	): Promise<void> {
		const { repository, files, settings, platform } = this.dependencies;
		const options: TransferOptions = {
			quality: settings.get().downloadQuality,
			isUrgent: false,
			signal,
			onTaskCreated: async (task) => {
				if (!signal.aborted) {
					await repository.saveTask(track.id, task);
				}
			},
			onProgress: (fraction) => {
				if (!signal.aborted) {
					this.setProgress(track.id, fraction);
				}
			},
		};
		const [outcome] = await Promise.allSettled([
			runDownload(this.dependencies, track, options, recovered),
		]);
		const file = outcome.status === "fulfilled" ? outcome.value : null;
		await this.update(async () => {
			try {
				if (signal.aborted) {
					return;
				}
				if (outcome.status === "rejected") {
					await this.recordFailure(track, outcome.reason);
				} else if (file) {
					await files.storeFile(track.id, file).catch((error) => this.recordFailure(track, error));
				}
			} finally {
				if (!signal.aborted) {
					this.endJob(track.id);
				}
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

	private setProgress(trackId: number, fraction: number | null): void {
		const progress = new Map(this.progress.get());
		if (fraction === null) {
			progress.delete(trackId);
		} else {
			progress.set(trackId, fraction);
		}
		this.progress.set(progress);
	}
}
