import { Router } from "express";
import type { ApiSchemas } from "~/core/api/api-client";

/** The server's `GET /lyrics`. */
export class FakeLyricsApi {
	/** LRC or plain text. */
	readonly textByTitle = new Map<string, string>();
	readonly receivedQueries: unknown[] = [];
	/** Answers every request with this status and no error code, as a proxy does. */
	failureStatus: number | null = null;
	/** Delays every response until it resolves. */
	responseGate: Promise<void> = Promise.resolve();

	readonly router = Router().get("/lyrics", async (request, response) => {
		this.receivedQueries.push({ ...request.query });
		await this.responseGate;
		const text = this.textByTitle.get(String(request.query.title));
		if (this.failureStatus !== null) {
			response.sendStatus(this.failureStatus);
		} else if (text === undefined) {
			response.status(404).json({ code: "LYRICS_NOT_FOUND", message: "No lyrics match." });
		} else {
			const lyrics: ApiSchemas["LyricsDto"] = {
				kind: text.startsWith("[") ? "synced" : "plain",
				text,
			};
			response.json(lyrics);
		}
	});
}
