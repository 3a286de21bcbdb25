import { getPartialPath } from "~/core/downloads/transfer-task";
import type { NetworkMonitor, NetworkType } from "~/core/platform/device";
import type {
	Downloader,
	ExistingTask,
	HttpTarget,
	TaskFailure,
	TaskListener,
	TaskRequest,
} from "~/core/platform/downloader";
import type { FileSystem } from "~/core/platform/file-system";

export interface RawResponse {
	status: number;
	location: string | null;
	/** -1 when the response has no length. */
	contentLength: number;
	chunks: AsyncIterable<Uint8Array>;
}

/** Sends one GET. It follows no redirect where the environment allows that. */
export type SendRawRequest = (target: HttpTarget, signal: AbortSignal) => Promise<RawResponse>;

interface FakeTask extends ExistingTask {
	request: TaskRequest;
	listener: TaskListener | null;
	controller: AbortController;
	chunks: Uint8Array[];
	completion: Promise<void>;
	isWaitingForNetwork: boolean;
}

class TaskError extends Error implements TaskFailure {
	constructor(
		readonly code: number,
		message: string,
	) {
		super(message);
	}
}

function countBytes(chunks: Uint8Array[]): number {
	return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
	const bytes = new Uint8Array(countBytes(chunks));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
}

/**
 * The background downloader with the defects of both platforms at once: headers follow redirects,
 * any 200 body is saved, partial data stays at the destination, events without a listener are
 * dropped, and setCellularAccess cancels running tasks silently. One instance outlives launches.
 */
export class FakeDownloader implements Downloader {
	readonly startedRequests: TaskRequest[] = [];
	/** The tasks whose end was reported to a listener, but not acknowledged. */
	readonly unacknowledgedTaskIds = new Set<string>();
	hasCellularAccess = true;
	/** Tasks fail with ENOSPC once they have written this many more bytes. */
	writableBytes = Number.POSITIVE_INFINITY;
	/** Whether running tasks go on after a kill, as on iOS, or wait to be resumed, as on Android. */
	killBehavior: "continue" | "pause" = "continue";
	/** Whether a task that loses its network waits for it, or fails, as it can on Android. */
	networkLossBehavior: "wait" | "fail" = "wait";
	private readonly tasksById = new Map<string, FakeTask>();

	constructor(
		private readonly dependencies: {
			fileSystem: Pick<FileSystem, "writeBytes">;
			networkMonitor: NetworkMonitor;
			sendRequest: SendRawRequest;
		},
	) {
		dependencies.networkMonitor.subscribe((networkType) => this.handleNetworkChange(networkType));
	}

	get taskCount(): number {
		return this.tasksById.size;
	}

	startTask(request: TaskRequest, listener: TaskListener): void {
		this.startedRequests.push(request);
		const task: FakeTask = {
			id: request.id,
			state: "running",
			totalBytes: -1,
			request,
			listener,
			controller: new AbortController(),
			chunks: [],
			completion: Promise.resolve(),
			isWaitingForNetwork: false,
		};
		this.tasksById.set(task.id, task);
		task.completion = this.runTask(task);
	}

	async listTasks(): Promise<ExistingTask[]> {
		return [...this.tasksById.values()].map(({ id, state, totalBytes }) => ({
			id,
			state,
			totalBytes,
		}));
	}

	attachListener(id: string, listener: TaskListener): void {
		const task = this.tasksById.get(id);
		if (task) {
			task.listener = listener;
		}
	}

	async resumeTask(id: string): Promise<void> {
		const task = this.tasksById.get(id);
		if (task?.state === "paused") {
			task.state = "running";
			this.continueTask(task);
		}
	}

	async stopTask(id: string): Promise<void> {
		const task = this.tasksById.get(id);
		this.tasksById.delete(id);
		task?.controller.abort();
		await task?.completion;
	}

	async acknowledgeTask(id: string): Promise<void> {
		this.unacknowledgedTaskIds.delete(id);
	}

	setCellularAccess(isAllowed: boolean): void {
		this.hasCellularAccess = isAllowed;
		this.pauseTasks();
	}

	async fetchRedirectLocation(target: HttpTarget, signal: AbortSignal): Promise<string | null> {
		const controller = new AbortController();
		signal.addEventListener("abort", () => controller.abort(), { once: true });
		const headers = { ...target.headers, Range: "bytes=0-0" };
		const response = await this.dependencies.sendRequest({ ...target, headers }, controller.signal);
		controller.abort();
		return response.location;
	}

	handleAppKill(): void {
		this.hasCellularAccess = true;
		this.unacknowledgedTaskIds.clear();
		for (const task of this.tasksById.values()) {
			task.listener = null;
		}
		if (this.killBehavior === "pause") {
			this.pauseTasks();
		}
	}

	async stopAllTasks(): Promise<void> {
		await Promise.all([...this.tasksById.keys()].map((id) => this.stopTask(id)));
	}

	private pauseTasks(): void {
		for (const task of this.tasksById.values()) {
			task.state = "paused";
			task.controller.abort();
		}
	}

	private handleNetworkChange(networkType: NetworkType): void {
		for (const task of this.tasksById.values()) {
			const canTransfer = this.canUseNetwork(task, networkType);
			if (!canTransfer && this.networkLossBehavior === "wait") {
				task.isWaitingForNetwork = true;
				task.controller.abort();
			} else if (canTransfer && task.isWaitingForNetwork && task.state === "running") {
				this.continueTask(task);
			}
		}
	}

	private continueTask(task: FakeTask): void {
		task.isWaitingForNetwork = false;
		task.controller = new AbortController();
		const { signal } = task.controller;
		task.completion = task.completion.then(() => this.runTask(task, signal));
	}

	private async runTask(task: FakeTask, signal = task.controller.signal): Promise<void> {
		const failure = await this.receiveBody(task, signal).then(
			() => null,
			(error: Error) => (error instanceof TaskError ? error : new TaskError(-1, error.message)),
		);
		if (task.chunks.length > 0 && this.tasksById.has(task.id)) {
			const { fileSystem } = this.dependencies;
			await fileSystem.writeBytes(getPartialPath(task.id), joinChunks(task.chunks));
		}
		if (signal.aborted) {
			return;
		}
		this.tasksById.delete(task.id);
		if (task.listener) {
			this.unacknowledgedTaskIds.add(task.id);
		}
		if (failure) {
			task.listener?.onFailure(failure);
		} else {
			task.listener?.onComplete(task.totalBytes);
		}
	}

	private async receiveBody(task: FakeTask, signal: AbortSignal): Promise<void> {
		await this.checkNetwork(task);
		let receivedBytes = countBytes(task.chunks);
		const range = receivedBytes > 0 ? { Range: `bytes=${receivedBytes}-` } : undefined;
		const headers = { ...task.request.headers, ...range };
		let { url } = task.request;
		let response = await this.dependencies.sendRequest({ url, headers }, signal);
		while (response.location !== null) {
			url = new URL(response.location, url).href;
			response = await this.dependencies.sendRequest({ url, headers }, signal);
		}
		if (response.status === 200) {
			task.chunks = [];
			task.totalBytes = response.contentLength;
			receivedBytes = 0;
		} else if (response.status !== 206) {
			throw new TaskError(response.status, `HTTP error: ${response.status}`);
		}
		for await (const chunk of response.chunks) {
			await this.checkNetwork(task);
			if (chunk.length > this.writableBytes) {
				throw new TaskError(-1, "write failed: ENOSPC (No space left on device)");
			}
			this.writableBytes -= chunk.length;
			task.chunks.push(chunk);
			receivedBytes += chunk.length;
			task.listener?.onProgress(receivedBytes, task.totalBytes);
		}
	}

	private async checkNetwork(task: FakeTask): Promise<void> {
		if (!this.canUseNetwork(task, await this.dependencies.networkMonitor.getNetworkType())) {
			throw new TaskError(-1009, `No network is allowed for ${task.request.url}.`);
		}
	}

	private canUseNetwork({ request }: FakeTask, networkType: NetworkType): boolean {
		const canUseCellular = this.hasCellularAccess && request.isAllowedOverMetered;
		return networkType === "wifi" || (networkType === "cellular" && canUseCellular);
	}
}
