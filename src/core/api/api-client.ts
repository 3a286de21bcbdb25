import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { Platform } from "../platform";
import type { NetworkType } from "../platform/device";
import { getRetryAfterMs } from "../sources/source-http";
import { throwIfCancelled } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { components, paths } from "./schema";

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiSchemas = components["schemas"];

/** "offline" also covers a server that cannot be reached. */
export type ApiErrorReason = "notConfigured" | "offline" | "timeout" | "rejected";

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

	private async sendRequest<Body>(request: ApiRequest): Promise<AxiosResponse<Body>> {
		const { platform, networkType } = this.dependencies;
		const { apiUrl } = platform.configuration;
		if (apiUrl === null) {
			throw new ApiError("notConfigured");
		}
		if (networkType.get() === "none") {
			throw new ApiError("offline");
		}
		try {
			return await platform.httpClient.request<Body>({
				baseURL: apiUrl,
				timeout: REQUEST_TIMEOUT_MS,
				transitional: { clarifyTimeoutError: true },
				validateStatus: null,
				...request,
			});
		} catch (error) {
			throwIfCancelled(request.signal);
			throw new ApiError((error as { code?: string }).code === "ETIMEDOUT" ? "timeout" : "offline");
		}
	}
}
