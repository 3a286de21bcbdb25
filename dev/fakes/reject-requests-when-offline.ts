import type { AxiosInstance } from "axios";
import type { NetworkMonitor } from "~/core/platform/device";

export function rejectRequestsWhenOffline(
	httpClient: AxiosInstance,
	networkMonitor: NetworkMonitor,
): void {
	httpClient.interceptors.request.use(async (request) => {
		if ((await networkMonitor.getNetworkType()) === "none") {
			throw Object.assign(new Error("Network Error"), { isAxiosError: true, code: "ERR_NETWORK" });
		}
		return request;
	});
}
