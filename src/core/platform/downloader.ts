export interface HttpTarget {
	url: string;
	headers: Record<string, string>;
}

export interface TaskRequest extends HttpTarget {
	id: string;
	destinationUri: string;
	/** Android only: the task waits for an unmetered network when this is false. */
	isAllowedOverMetered: boolean;
}

export interface TaskFailure {
	/** An HTTP status, or an error code of the platform. */
	code: number;
	message: string;
}

/** `totalBytes` is zero or negative when the response has no length. */
export interface TaskListener {
	onProgress(receivedBytes: number, totalBytes: number): void;
	/** Any HTTP 200 body that ends without an error completes, whatever it holds. */
	onComplete(totalBytes: number): void;
	/** Android leaves the partial data at the destination. */
	onFailure(failure: TaskFailure): void;
}

export interface ExistingTask {
	id: string;
	/** "paused" is also a task that the system stopped together with the app. */
	state: "running" | "paused" | "done";
	totalBytes: number;
}

/**
 * Transfers that the system continues while the app is in the background or not running. A task that
 * loses its network waits for it and resumes; on Android it can fail instead.
 */
export interface Downloader {
	/** The task sends `request.headers` to every host that it is redirected to. */
	startTask(request: TaskRequest, listener: TaskListener): void;
	/** A task that ended while the app was not running can be absent. */
	listTasks(): Promise<ExistingTask[]>;
	/** For a task from listTasks. Its events are dropped until it has a listener. */
	attachListener(id: string, listener: TaskListener): void;
	resumeTask(id: string): Promise<void>;
	/** Emits no event, and accepts a task that has ended. */
	stopTask(id: string): Promise<void>;
	/** Tells iOS that the app has handled the end of the task and can be suspended again. */
	acknowledgeTask(id: string): Promise<void>;
	/** iOS only: holds for all tasks, is true at launch, and cancels running tasks without an event. */
	setCellularAccess(isAllowed: boolean): void;
	/** Sends one GET that follows no redirect, and returns its Location header or null. */
	fetchRedirectLocation(target: HttpTarget, signal: AbortSignal): Promise<string | null>;
}
