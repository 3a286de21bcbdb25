import axios, { type AxiosInstance } from "axios";

export function createHttpClient(): AxiosInstance {
	return axios.create({
		adapter: "xhr",
		// React Native shares one cookie store, in which two accounts on one server would collide.
		withCredentials: false,
		// The system's HTTP cache would write URLs with credentials to disk, and serve stale listings.
		headers: { "Cache-Control": "no-cache, no-store" },
	});
}
