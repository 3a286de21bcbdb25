import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { Platform } from "../platform";
import type { NetworkType } from "../platform/device";
import { getRetryAfterMs } from "../sources/source-http";
import { throwIfCancelled } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { components, paths } from "./schema";

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiSchemas = components["schemas"];

/** "offline" means that the phone has no network; "unreachable" that it has one. */
export type ApiErrorReason = "notConfigured" | "offline" | "unreachable" | "timeout" | "rejected";

export interface ApiRejection {
	status: number;
	/** The `code` of the server's error body; null when a proxy answered instead. */
	code: string | null;
	retryAfterMs?: number;
}

export class ApiError extends Error {
	constructor(
		readonly reason: ApiErrorReason,
		readonly rejection: ApiRejection | null = null,
	) {
		super(`The server request failed with reason "${reason}" and status ${rejection?.status}.`);
		this.name = "ApiError";
	}
}

export interface ApiRequest extends Omit<AxiosRequestConfig, "url" | "baseURL" | "signal"> {
	url: keyof paths;
	signal?: AbortSignal;
}

export function hasApiErrorCode(error: unknown, ...codes: string[]): boolean {
	return error instanceof ApiError && codes.some((code) => code === error.rejection?.code);
}

interface ApiDependencies {
	platform: Pick<Platform, "configuration" | "httpClient" | "clock">;
	networkType: ReadonlyValue<NetworkType>;
}

/** Sends requests to the Tunebrook server. It rejects with ApiError or CancelledError. */
export class ApiClient {
	constructor(private readonly dependencies: ApiDependencies) {}

	async send<Body>(request: ApiRequest): Promise<AxiosResponse<Body>> {
		const response = await this.sendRequest<Body>(request);
		if (response.status < 200 || response.status >= 300) {
			const body = response.data as Partial<ApiSchemas["ErrorDto"]> | null;
			throw new ApiError("rejected", {
				status: response.status,
				code: body?.code ?? null,
				retryAfterMs: getRetryAfterMs(response, this.dependencies.platform.clock.now()),
			});
		}
		return response;
	}

	/** Throws the ApiError with which any request would fail now. */
	assertAvailable(): void {
		const { platform, networkType } = this.dependencies;
		if (platform.configuration.apiUrl === null) {
			throw new ApiError("notConfigured");
		}
		if (networkType.get() === "none") {
			throw new ApiError("offline");
		}
	}

	private async sendRequest<Body>(request: ApiRequest): Promise<AxiosResponse<Body>> {
		const { platform } = this.dependencies;
		this.assertAvailable();
		try {
			return await platform.httpClient.request<Body>({
				baseURL: platform.configuration.apiUrl ?? undefined,
				timeout: REQUEST_TIMEOUT_MS,
				transitional: { clarifyTimeoutError: true },
				validateStatus: null,
				...request,
			});
		} catch (error) {
			throwIfCancelled(request.signal);
			// The phone can lose its network during the request.
			this.assertAvailable();
			const isTimeout = (error as { code?: string }).code === "ETIMEDOUT";
			throw new ApiError(isTimeout ? "timeout" : "unreachable");
		}
	}
}
