import { once } from "node:events";
import { type ClientRequest, type OutgoingHttpHeaders, request } from "node:http";

/** Sends the headers of a JSON PUT and leaves its body to the caller. */
export function startUpload(url: string, headers: OutgoingHttpHeaders): ClientRequest {
	const upload = request(url, {
		method: "PUT",
		headers: { "Content-Type": "application/json", ...headers },
	});
	// Tests interrupt these connections on purpose.
	upload.on("error", () => {});
	upload.flushHeaders();
	return upload;
}

export async function waitForStatus(upload: ClientRequest): Promise<number> {
	const [response] = await once(upload, "response");
	upload.destroy();
	return response.statusCode;
}

/** Sends `count` requests at once and counts the responses by status. */
export async function countStatuses(
	count: number,
	sendRequest: (index: number) => PromiseLike<{ status: number }>,
): Promise<Record<number, number>> {
	const responses = await Promise.all([...Array(count).keys()].map(sendRequest));
	const counts: Record<number, number> = {};
	for (const { status } of responses) {
		counts[status] = (counts[status] ?? 0) + 1;
	}
	return counts;
}
