import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { ZodType } from "zod";
import type { Platform } from "../platform";
import { sleep, throwIfCancelled } from "../utilities/async";
import { SourceError } from "./source-error";

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 4;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;
/** Matches the TLS failure messages of OkHttp, URLSession and Node. */
const CERTIFICATE_ERROR_PATTERN = /certificate|certpath|trust anchor|\bssl|\btls/i;

export interface SourceRequest extends Omit<AxiosRequestConfig, "signal"> {
	signal?: AbortSignal;
}

/**
 * Returns the error that a provider reports in its own way, such as inside HTTP 200, or null to
 * classify the response by its status. The body of a binary request arrives as bytes.
 */
export type ResponseClassifier = (response: AxiosResponse) => SourceError | null;

export function getRetryAfterMs(response: AxiosResponse, now: number): number | undefined {
	const header = String(response.headers["retry-after"] ?? "");
	const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
	return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}

function classifyStatus(response: AxiosResponse, now: number): SourceError | null {
	const { status } = response;
	const message = `The source answered with HTTP status ${status}.`;
	const retryAfterMs = getRetryAfterMs(response, now);
	if (status === 429 || (status === 202 && retryAfterMs !== undefined)) {
		return new SourceError("rateLimited", message, { retryAfterMs });
	}
	if (status >= 200 && status < 300) {
		return null;
	}
	if (status === 401) {
		return new SourceError("unauthorized", message);
	}
	if (status === 404 || status === 410) {
		return new SourceError("notFound", message);
	}
	// A reverse proxy answers 502 to 504 while the server behind it is down.
	const code = status >= 502 && status <= 504 ? "unreachable" : "invalidResponse";
	return new SourceError(code, message, { retryAfterMs, isTransient: status >= 500 });
}

function convertTransportError(error: unknown): SourceError {
	const { code, message, request } = error as {
		code?: string;
		message?: string;
		request?: { responseType?: string; responseText?: string };
	};
	// React Native reports the platform's error text as the response text of a text request.
	const isTextRequest = request?.responseType === "" || request?.responseType === "text";
	const description = `${code} ${message} ${isTextRequest ? request?.responseText : ""}`;
	return new SourceError("unreachable", `The request failed with code ${code}.`, {
		isCertificateError: CERTIFICATE_ERROR_PATTERN.test(description),
		isTransient: code === "ECONNRESET",
	});
}

/** The one retry policy and error mapping for requests to sources. */
export class SourceHttp {
	constructor(
		private readonly platform: Pick<Platform, "httpClient" | "clock">,
		private readonly classifyResponse: ResponseClassifier = () => null,
	) {}

	async send<Body = unknown>(request: SourceRequest): Promise<AxiosResponse<Body>> {
		for (let attemptCount = 1; ; attemptCount++) {
			const outcome = await this.sendOnce<Body>(request);
			if (!(outcome instanceof SourceError)) {
				return outcome;
			}
			const isRetryable = outcome.code === "rateLimited" || outcome.details.isTransient;
			const delayMs =
				outcome.details.retryAfterMs ?? FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
			if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT || delayMs > MAX_RETRY_DELAY_MS) {
				throw outcome;
			}
			await sleep(this.platform.clock, delayMs, request.signal);
		}
	}

	async requestJson<Body>(request: SourceRequest, schema: ZodType<Body>): Promise<Body> {
		const result = schema.safeParse((await this.send(request)).data);
		if (!result.success) {
			const field = result.error.issues[0]?.path.join(".");
			throw new SourceError("invalidResponse", `The response is invalid at field "${field}".`);
		}
		return result.data;
	}

	async requestBytes(request: SourceRequest): Promise<Uint8Array> {
		const response = await this.send<ArrayBuffer>({ ...request, responseType: "arraybuffer" });
		return new Uint8Array(response.data);
	}

	private async sendOnce<Body>(request: SourceRequest): Promise<AxiosResponse<Body> | SourceError> {
		let response: AxiosResponse<Body>;
		try {
			response = await this.platform.httpClient.request<Body>({
				timeout: REQUEST_TIMEOUT_MS,
				validateStatus: null,
				...request,
			});
		} catch (error) {
			throwIfCancelled(request.signal);
			return convertTransportError(error);
		}
		const now = this.platform.clock.now();
		return this.classifyResponse(response) ?? classifyStatus(response, now) ?? response;
	}
}
