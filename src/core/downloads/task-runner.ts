import type { Downloader, TaskListener, TaskRequest } from "../platform/downloader";
import { CancelledError, runInBackground, throwIfCancelled } from "../utilities/async";
import { convertTaskFailure, TransferError } from "./transfer-error";

export interface TaskObserver {
	signal: AbortSignal;
	onProgress(receivedBytes: number, contentLength: number | null): void;
}

export function getContentLength(totalBytes: number): number | null {
	return totalBytes > 0 ? totalBytes : null;
}

/** Runs downloader tasks as promises of their content length, which is null when unknown. */
export class TaskRunner {
	private readonly interruptersByTaskId = new Map<string, (error: Error) => void>();
	private unacknowledgedTaskIds: string[] = [];
	private hasCellularAccess = true;

	constructor(private readonly downloader: Downloader) {}

	startTask(request: TaskRequest, observer: TaskObserver): Promise<number | null> {
		return this.watchTask(request.id, observer, async (listener) => {
			this.downloader.startTask(request, listener);
			this.acknowledgeEndedTasks();
		});
	}

	attachTask(id: string, isPaused: boolean, observer: TaskObserver): Promise<number | null> {
		return this.watchTask(id, observer, async (listener) => {
			this.downloader.attachListener(id, listener);
			if (isPaused) {
				await this.downloader.resumeTask(id);
			}
		});
	}

	/** A change cancels the running tasks without an event, so they are failed here to be retried. */
	setCellularAccess(isAllowed: boolean): void {
		if (isAllowed === this.hasCellularAccess) {
			return;
		}
		this.hasCellularAccess = isAllowed;
		for (const interruptTask of [...this.interruptersByTaskId.values()]) {
			interruptTask(new TransferError("incomplete", `Cellular access changed to ${isAllowed}.`));
		}
		this.downloader.setCellularAccess(isAllowed);
	}

	/** iOS suspends the app after this, so it waits until the next task has started or none is left. */
	acknowledgeEndedTasks(): void {
		for (const id of this.unacknowledgedTaskIds) {
			runInBackground("Acknowledging a task", this.downloader.acknowledgeTask(id));
		}
		this.unacknowledgedTaskIds = [];
	}

	private watchTask(
		id: string,
		{ signal, onProgress }: TaskObserver,
		connectListener: (listener: TaskListener) => Promise<void>,
	): Promise<number | null> {
		return new Promise((resolve, reject) => {
			throwIfCancelled(signal);
			const stopWatching = (): void => {
				this.interruptersByTaskId.delete(id);
				signal.removeEventListener("abort", handleAbort);
				this.unacknowledgedTaskIds.push(id);
			};
			const interruptTask = (error: Error): void => {
				stopWatching();
				// The caller deletes the partial file, which a task that still runs would write again.
				this.downloader.stopTask(id).then(() => reject(error), reject);
			};
			const handleAbort = (): void => interruptTask(new CancelledError());
			this.interruptersByTaskId.set(id, interruptTask);
			signal.addEventListener("abort", handleAbort);
			connectListener({
				onProgress: (receivedBytes, totalBytes) =>
					onProgress(receivedBytes, getContentLength(totalBytes)),
				onComplete: (totalBytes) => {
					stopWatching();
					resolve(getContentLength(totalBytes));
				},
				onFailure: (failure) => {
					stopWatching();
					reject(convertTaskFailure(failure));
				},
			}).catch(interruptTask);
		});
	}
}
