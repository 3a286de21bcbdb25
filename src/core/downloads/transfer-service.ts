import { getFileExtension } from "../models/audio-format";
import type { Track } from "../models/track";
import type { ExistingTask } from "../platform/downloader";
import { canPlayFormat, getTrackFormat } from "../playback/format-support";
import type { StreamRequest } from "../sources/source-client";
import { throwIfCancelled } from "../utilities/async";
import { createUuid } from "../utilities/identifiers";
import { getFileName } from "../utilities/paths";
import { chooseBitrateKbps, type DownloadQuality, estimateSizeBytes } from "./choose-bitrate";
import { deleteUnreferencedFiles } from "./delete-unreferenced-files";
import type { DownloadDependencies } from "./dependencies";
import { resolveRedirects } from "./resolve-redirects";
import { getContentLength, type TaskObserver, TaskRunner } from "./task-runner";
import { TransferError } from "./transfer-error";
import { getPartialPath, TRANSFERS_DIRECTORY, type TransferTask } from "./transfer-task";
import { type VerifiedFile, verifyTransfer } from "./verify-transfer";

const MAX_ATTEMPT_COUNT = 3;
/** Left free, so that the database and the rest of the phone can still write. */
const RESERVED_BYTES = 50_000_000;

export interface TransferOptions {
	quality: DownloadQuality;
	/** Playback waits for the file, so Wi-Fi-only does not apply. */
	isUrgent: boolean;
	signal: AbortSignal;
	/** Awaited before each attempt's task starts. */
	onTaskCreated?(task: TransferTask): Promise<void>;
	onTaskStarted?(): void;
	/** Aborting `signal` here prevents the next attempt. */
	onAttemptFailed?(): void;
	onProgress?(fraction: number): void;
}

function getExpectedSizeBytes(track: Track, task: TransferTask): number {
	return task.bitrateKbps === null
		? (task.originalSizeBytes ?? track.sizeBytes ?? 0)
		: estimateSizeBytes(track, task.bitrateKbps);
}

function createObserver(track: Track, task: TransferTask, options: TransferOptions): TaskObserver {
	return {
		signal: options.signal,
		onProgress: (receivedBytes, contentLength) => {
			const totalBytes = contentLength ?? getExpectedSizeBytes(track, task);
			options.onProgress?.(totalBytes > 0 ? Math.min(receivedBytes / totalBytes, 1) : 0);
		},
	};
}

/** Brings a remote track into a verified temporary file, which the caller moves or deletes. */
export class TransferService {
	private readonly runner: TaskRunner;
	/** Starts the name of each task of this launch, which tells it from an earlier launch's. */
	private readonly launchId = createUuid();
	private createdNameCount = 0;

	constructor(private readonly dependencies: DownloadDependencies) {
		this.runner = new TaskRunner(dependencies.platform.downloader);
	}

	/** Attempts follow without a delay, because Android stops timers in the background. */
	async transferTrack(track: Track, options: TransferOptions): Promise<VerifiedFile> {
		for (let attemptCount = 1; ; attemptCount++) {
			try {
				return await this.attemptTransfer(track, options);
			} catch (error) {
				options.onAttemptFailed?.();
				throwIfCancelled(options.signal);
				const isRetryable = error instanceof TransferError && error.code !== "storageFull";
				if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) {
					throw error;
				}
			}
		}
	}

	/** Finishes an earlier launch's task. Without `existingTask`, only its file can have survived. */
	continueTransfer(
		track: Track,
		task: TransferTask,
		existingTask: ExistingTask | undefined,
		options: TransferOptions,
	): Promise<VerifiedFile> {
		return this.verifyOrDiscard(track, task, async () => {
			if (!existingTask || existingTask.state === "done") {
				await this.dependencies.platform.downloader.stopTask(task.id);
				return getContentLength(existingTask?.totalBytes ?? 0);
			}
			const observer = createObserver(track, task, options);
			return this.runner.attachTask(task.id, existingTask.state === "paused", observer);
		});
	}

	/** Removes the tasks and partial files of earlier launches, apart from `keptTaskIds`. */
	async removeOrphans(existingTasks: ExistingTask[], keptTaskIds: string[]): Promise<void> {
		const { downloader, fileSystem } = this.dependencies.platform;
		const isKept = (id: string): boolean =>
			id.startsWith(this.launchId) || keptTaskIds.includes(id);
		for (const task of existingTasks.filter(({ id }) => !isKept(id))) {
			await downloader.stopTask(task.id);
		}
		await deleteUnreferencedFiles(fileSystem, TRANSFERS_DIRECTORY, (path) =>
			isKept(getFileName(path)),
		);
	}

	/** The name is ASCII, because the downloader does not percent-decode paths. */
	async createTemporaryPath(extension: string): Promise<string> {
		await this.dependencies.platform.fileSystem.createDirectory(TRANSFERS_DIRECTORY);
		return getPartialPath(`${this.launchId}-${++this.createdNameCount}.${extension}`);
	}

	acknowledgeEndedTasks(): void {
		this.runner.acknowledgeEndedTasks();
	}

	private async attemptTransfer(track: Track, options: TransferOptions): Promise<VerifiedFile> {
		const { platform, settings, networkType } = this.dependencies;
		const { task, request } = await this.prepareTask(track, options);
		const requiredBytes = getExpectedSizeBytes(track, task) + RESERVED_BYTES;
		if ((await platform.fileSystem.getFreeBytes()) < requiredBytes) {
			throw new TransferError("storageFull", `Fewer than ${requiredBytes} bytes are free.`);
		}
		const target = await resolveRedirects(platform.downloader, request, options.signal);
		await options.onTaskCreated?.(task);
		throwIfCancelled(options.signal);

		const isWifiOnly = settings.get().downloadWifiOnly;
		// On a cellular network with Wi-Fi-only, this transfer is urgent, and the change ends the others.
		this.runner.setCellularAccess(!isWifiOnly || networkType.get() === "cellular");
		const taskRequest = {
			...target,
			id: task.id,
			destinationUri: platform.fileSystem.getUri(getPartialPath(task.id)),
			isAllowedOverMetered: options.isUrgent || !isWifiOnly,
		};
		options.onTaskStarted?.();
		return this.verifyOrDiscard(track, task, () =>
			this.runner.startTask(taskRequest, createObserver(track, task, options)),
		);
	}

	/**
	 * The source is probed first: that renews an expired credential and updates the source's status,
	 * whereas an iOS task for an unreachable host waits for days without an error.
	 */
	private async prepareTask(
		track: Track,
		{ quality, signal }: TransferOptions,
	): Promise<{ task: TransferTask; request: StreamRequest }> {
		const { streams, platform } = this.dependencies;
		const original = await streams.verify(track);
		throwIfCancelled(signal);
		const isDecodable = canPlayFormat(getTrackFormat(track), platform.configuration);
		const maxBitrateKbps = streams.canTranscode(track)
			? chooseBitrateKbps(track, quality, isDecodable)
			: null;
		const request =
			maxBitrateKbps === null ? original.request : await streams.resolve(track, { maxBitrateKbps });
		const extension = getFileExtension(request.isTranscoded ? "mp3" : track.format);
		const task = {
			id: getFileName(await this.createTemporaryPath(extension)),
			bitrateKbps: request.isTranscoded ? maxBitrateKbps : null,
			originalSizeBytes: original.sizeBytes,
		};
		return { task, request };
	}

	private async verifyOrDiscard(
		track: Track,
		task: TransferTask,
		runTask: () => Promise<number | null>,
	): Promise<VerifiedFile> {
		const { fileSystem } = this.dependencies.platform;
		try {
			return await verifyTransfer(fileSystem, track, task, await runTask());
		} catch (error) {
			await fileSystem.deleteFile(getPartialPath(task.id));
			throw error;
		}
	}
}
