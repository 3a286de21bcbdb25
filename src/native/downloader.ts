import {
	completeHandler,
	createDownloadTask,
	getExistingDownloadTasks,
	setConfig,
} from "@kesha-antonov/react-native-background-downloader";
import { fetch } from "expo/fetch";
import type {
	Downloader,
	ExistingTask,
	HttpTarget,
	TaskListener,
	TaskRequest,
} from "~/core/platform/downloader";

type DownloadTask = ReturnType<typeof createDownloadTask>;

/** setConfig resets every option that it is not given. */
const PROGRESS_CONFIG = { progressInterval: 500, progressMinBytes: 64_000 };

const TASK_STATES: Partial<Record<DownloadTask["state"], ExistingTask["state"]>> = {
	PAUSED: "paused",
	DONE: "done",
};

export class NativeDownloader implements Downloader {
	private readonly tasksById = new Map<string, DownloadTask>();

	constructor() {
		setConfig(PROGRESS_CONFIG);
	}

	startTask({ destinationUri, ...request }: TaskRequest, listener: TaskListener): void {
		// The library removes the file:// scheme, but does not percent-decode the path.
		const task = createDownloadTask({ ...request, destination: decodeURI(destinationUri) });
		this.tasksById.set(task.id, task);
		this.attachListener(task.id, listener);
		task.start();
	}

	async listTasks(): Promise<ExistingTask[]> {
		const tasks = await getExistingDownloadTasks();
		for (const task of tasks) {
			this.tasksById.set(task.id, task);
		}
		return tasks.map((task) => ({
			id: task.id,
			state: TASK_STATES[task.state] ?? "running",
			totalBytes: task.bytesTotal,
		}));
	}

	attachListener(id: string, listener: TaskListener): void {
		this.tasksById
			.get(id)
			?.progress(({ bytesDownloaded, bytesTotal }) =>
				listener.onProgress(bytesDownloaded, bytesTotal),
			)
			.done(({ bytesTotal }) => listener.onComplete(bytesTotal))
			.error(({ errorCode, error }) => listener.onFailure({ code: errorCode, message: error }));
	}

	async resumeTask(id: string): Promise<void> {
		await this.tasksById.get(id)?.resume();
	}

	async stopTask(id: string): Promise<void> {
		await this.tasksById.get(id)?.stop();
	}

	async acknowledgeTask(id: string): Promise<void> {
		this.tasksById.delete(id);
		await completeHandler(id);
	}

	setCellularAccess(isAllowed: boolean): void {
		setConfig({ ...PROGRESS_CONFIG, allowsCellularAccess: isAllowed });
	}

	/** React Native's XMLHttpRequest always follows redirects; Expo's fetch can refuse to. */
	async fetchRedirectLocation(target: HttpTarget, signal: AbortSignal): Promise<string | null> {
		const response = await fetch(target.url, {
			headers: { ...target.headers, Range: "bytes=0-0" },
			redirect: "manual",
			signal,
		});
		await response.body?.cancel();
		return response.headers.get("location");
	}
}
