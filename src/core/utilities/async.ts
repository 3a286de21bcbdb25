import type { Clock } from "../platform/device";

export class CancelledError extends Error {
	constructor() {
		super("The operation was cancelled through its abort signal.");
		this.name = "CancelledError";
	}
}

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
	if (signal?.aborted) {
		throw new CancelledError();
	}
}

/** Rejects with CancelledError as soon as `signal` aborts. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
	return new Promise((resolve, reject) => {
		throwIfCancelled(signal);
		const handleAbort = (): void => {
			cancelTimer();
			reject(new CancelledError());
		};
		const cancelTimer = clock.setTimer(() => {
			signal?.removeEventListener("abort", handleAbort);
			resolve();
		}, delayMs);
		signal?.addEventListener("abort", handleAbort, { once: true });
	});
}

/** Starts work that no caller awaits. Only the error's message is logged: its fields can hold URLs. */
export function runInBackground(description: string, work: Promise<unknown>): void {
	work.catch((error: unknown) => {
		if (!(error instanceof CancelledError)) {
			console.warn(`${description} failed: ${error instanceof Error ? error.message : error}`);
		}
	});
}
