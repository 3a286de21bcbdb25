import axios, { type AxiosInstance } from "axios";
import { getTransportErrorCode } from "./transport-error-code";

export function createHttpClient(): AxiosInstance {
	const httpClient = axios.create({
		adapter: "xhr",
		// React Native shares one cookie store, in which two accounts on one server would collide.
		withCredentials: false,
		// The system's HTTP cache would write URLs with credentials to disk, and serve stale listings.
		headers: { "Cache-Control": "no-cache, no-store" },
	});
	httpClient.interceptors.response.use(undefined, (error: unknown) => {
		if (axios.isAxiosError(error) && error.code === "ERR_NETWORK") {
			error.code = getTransportErrorCode(error.request) ?? error.code;
		}
		throw error;
	});
	return httpClient;
}
