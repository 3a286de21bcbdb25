import { attachTracks } from "../library/library-rows";
import type { PageRange } from "../models/sort";
import type { DownloadState, Track } from "../models/track";
import { subscribeToSetting } from "../settings/subscribe-to-setting";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { DownloadDependencies } from "./dependencies";
import { DownloadFiles } from "./download-files";
import { DownloadJobs } from "./download-jobs";
import { DownloadQueue } from "./download-queue";
import { DownloadRepository, type DownloadRow, type IdFilter } from "./download-repository";
import type { WaitReason } from "./network-policy";
import type { TransferService } from "./transfer-service";

export interface DownloadItem extends Omit<DownloadRow, "trackId"> {
	track: Track;
}

export interface DownloadSummary {
	/** Queued and downloading tracks. */
	pendingCount: number;
	failedCount: number;
	doneCount: number;
	usedBytes: number;
	freeBytes: number;
}

export interface DownloadServiceDependencies extends DownloadDependencies {
	transfers: TransferService;
	waitReason: ReadonlyValue<WaitReason | null>;
}

/** Each command resolves when the new state is stored, and ignores tracks that it does not apply to. */
export class DownloadService {
	/** The fraction from 0 to 1 of each track that is downloading, by track id. */
	readonly progress: ReadonlyValue<ReadonlyMap<number, number>>;
	/** Why queued tracks do not start. */
	readonly waitReason: ReadonlyValue<WaitReason | null>;
	private readonly repository: DownloadRepository;
	private readonly files: DownloadFiles;
	private readonly jobs = new DownloadJobs();
	private readonly queue: DownloadQueue;

	constructor(private readonly dependencies: DownloadServiceDependencies) {
		this.repository = new DownloadRepository(dependencies);
		this.files = new DownloadFiles(dependencies, this.repository);
		this.queue = new DownloadQueue({
			...dependencies,
			repository: this.repository,
			files: this.files,
			jobs: this.jobs,
		});
		this.progress = this.jobs.progress;
		this.waitReason = dependencies.waitReason;
	}

	/** Continues the work of the previous launch in the background. */
	start(): void {
		const { events, networkType, settings } = this.dependencies;
		const { queue } = this;
		queue.updateInBackground(() => queue.recoverJobs());
		queue.updateInBackground(() => this.files.reconcile());
		events.on("tracksRemoved", () => queue.updateInBackground(() => this.files.reconcile()));
		this.waitReason.subscribe(() => queue.handleWaitReasonChange());
		// The system enforces the rule that a task started under, so running tasks start again.
		subscribeToSetting(settings, "downloadWifiOnly", () => {
			this.jobs.endJobs(() => true);
			queue.updateInBackground();
		});
		// A request can fail before the loss of its network is reported.
		networkType.subscribe(() =>
			queue.updateInBackground(() => this.enqueueFailed({ failureCause: "unreachable" })),
		);
		events.on("sourceConnected", (sourceId) =>
			queue.updateInBackground(() =>
				this.enqueueFailed({ sourceId, failureCause: "unauthorized" }),
			),
		);
	}

	/** Also retries a failed track. */
	enqueue(trackIds: number[]): Promise<void> {
		return this.queue.update(() => this.repository.applyEvent("enqueue", trackIds));
	}

	retryFailed(): Promise<void> {
		return this.queue.update(() => this.enqueueFailed());
	}

	/** Stops queued and running downloads, and dismisses failed ones. */
	cancel(trackIds: number[]): Promise<void> {
		return this.queue.update(() => this.repository.applyEvent("cancel", trackIds));
	}

	cancelPending(): Promise<void> {
		return this.queue.update(() => this.cancelInStates(["queued", "downloading"]));
	}

	dismissFailed(): Promise<void> {
		return this.queue.update(() => this.cancelInStates(["failed"]));
	}

	/** Deletes finished downloads. */
	delete(trackIds: number[]): Promise<void> {
		return this.queue.update(() => this.files.deleteFiles(trackIds));
	}

	/** Deletes every finished download. */
	deleteAll(): Promise<void> {
		return this.queue.update(async () => {
			const files = await this.repository.listFiles();
			await this.files.deleteFiles(files.map((file) => file.trackId));
		});
	}

	/** Resets the track to `none` if its file is really gone. */
	reportMissingFile(trackId: number): Promise<void> {
		return this.queue.update(() => this.files.resetIfMissing(trackId));
	}

	async getSummary(): Promise<DownloadSummary> {
		const totals = await this.repository.listStateTotals();
		const countTracks = (state: DownloadState): number =>
			totals.find((total) => total.state === state)?.trackCount ?? 0;
		return {
			pendingCount: countTracks("queued") + countTracks("downloading"),
			failedCount: countTracks("failed"),
			doneCount: countTracks("done"),
			usedBytes: totals.reduce((sum, total) => sum + total.sizeBytes, 0),
			freeBytes: await this.dependencies.platform.fileSystem.getFreeBytes(),
		};
	}

	/** Lists pending, then failed, then finished downloads. */
	async listItems(page: PageRange): Promise<DownloadItem[]> {
		return attachTracks(this.dependencies.database, await this.repository.listRows(page));
	}

	private async enqueueFailed(filter?: IdFilter): Promise<void> {
		const trackIds = await this.repository.listTrackIds("failed", filter);
		await this.repository.applyEvent("enqueue", trackIds);
	}

	private async cancelInStates(states: Exclude<DownloadState, "none">[]): Promise<void> {
		for (const state of states) {
			await this.repository.applyEvent("cancel", await this.repository.listTrackIds(state));
		}
	}
}
