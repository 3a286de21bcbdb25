import { type ApiClient, ApiError } from "../api/api-client";
import type { Platform } from "../platform";
import { sleep } from "../utilities/async";
import { type LookupQuery, type LookupResult, lookUpRecording } from "./catalog-match";

export const LOOKUP_INTERVAL_MS = 1000;
const MAX_RATE_LIMITED_ATTEMPTS = 3;

export interface PacedLookupDependencies {
	platform: Pick<Platform, "clock">;
	api: Pick<ApiClient, "send">;
}

/** Sends one look-up a second, waits for Retry-After, and waits while the phone is offline. */
export class PacedLookup {
	private nextRequestAt = 0;

	constructor(private readonly dependencies: PacedLookupDependencies) {}

	async lookUpRecording(query: LookupQuery, signal: AbortSignal): Promise<LookupResult> {
		const { platform, api } = this.dependencies;
		let rateLimitedCount = 0;
		while (true) {
			await sleep(platform.clock, Math.max(this.nextRequestAt - platform.clock.now(), 0), signal);
			let delayMs = LOOKUP_INTERVAL_MS;
			try {
				return await lookUpRecording(api, query, signal);
			} catch (error) {
				if (!(error instanceof ApiError)) {
					throw error;
				}
				delayMs = Math.max(delayMs, error.rejection?.retryAfterMs ?? 0);
				const shouldRetry =
					error.rejection?.status === 429
						? ++rateLimitedCount < MAX_RATE_LIMITED_ATTEMPTS
						: error.reason === "offline";
				if (!shouldRetry) {
					throw error;
				}
			} finally {
				// Counted from the response, so that network jitter cannot bring two requests closer.
				this.nextRequestAt = platform.clock.now() + delayMs;
			}
		}
	}
}
