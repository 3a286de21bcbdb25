import type { AxiosInstance, AxiosStatic } from "axios";
import type { NetworkMonitor } from "~/core/platform/device";
import { rejectRequestsWhenOffline } from "../fakes/reject-requests-when-offline";

// The React Native presets of Jest resolve "axios" to a build without Node's HTTP adapter.
const axios: AxiosStatic = require("axios/dist/node/axios.cjs");

export function createNodeHttpClient(networkMonitor: NetworkMonitor): AxiosInstance {
	const httpClient = axios.create({ adapter: "http", proxy: false });
	rejectRequestsWhenOffline(httpClient, networkMonitor);
	return httpClient;
}
