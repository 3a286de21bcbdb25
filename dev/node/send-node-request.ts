import { get } from "node:http";
import type { SendRawRequest } from "../fakes/fake-downloader";

export const sendNodeRequest: SendRawRequest = ({ url, headers }, signal) =>
	new Promise((resolve, reject) => {
		get(url, { headers, signal, agent: false }, (response) => {
			resolve({
				status: response.statusCode ?? 0,
				location: response.headers.location ?? null,
				contentLength: Number(response.headers["content-length"] ?? -1),
				chunks: response,
			});
		}).on("error", reject);
	});
