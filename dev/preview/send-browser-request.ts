import type { SendRawRequest } from "../fakes/fake-downloader";

async function* readChunks(response: Response): AsyncGenerator<Uint8Array> {
	const reader = response.body?.getReader();
	for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
		yield result.value;
	}
}

/** A browser hides redirects and follows them itself, so `location` is always null. */
export const sendBrowserRequest: SendRawRequest = async ({ url, headers }, signal) => {
	const response = await fetch(url, { headers, signal, cache: "no-store" });
	return {
		status: response.status,
		location: null,
		contentLength: Number(response.headers.get("content-length") ?? -1),
		chunks: readChunks(response),
	};
};
