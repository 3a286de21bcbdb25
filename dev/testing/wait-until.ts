import { performance } from "node:perf_hooks";
import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

/** Polls in real time, so it also works under Jest's fake timers. Returns the truthy value. */
export async function waitUntil<Value>(
	getValue: () => Value | Promise<Value>,
	timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
	const deadline = performance.now() + timeoutMs;
	while (performance.now() < deadline) {
		const value = await getValue();
		if (value) {
			return value;
		}
		await delay(POLL_INTERVAL_MS);
	}
	throw new Error(`The condition was not met within timeoutMs=${timeoutMs}: ${getValue}`);
}
