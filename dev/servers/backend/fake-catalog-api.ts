import { type Response, Router, raw } from "express";
import type { ApiSchemas } from "~/core/api/api-client";
import type { CatalogMatch } from "~/core/enrichment/catalog-match";
import { createCoverImage } from "../../testing/audio-fixtures";
import type { TestDevice } from "../../testing/test-device";

export const FIXED_MATCH_TAGS = {
	title: "Faro",
	artist: "Inés Valcárcel",
	album: "Costa Lenta",
	albumArtist: "Inés Valcárcel",
	genre: "Bossa Nova",
	year: 2019,
	trackNumber: 5,
};
export const FIXED_MATCH_LYRIC = "The lighthouse turns";

interface FakeRejection {
	status: number;
	code?: string;
	retryAfterSeconds?: number;
}

/** The server's `GET /lookup` and `POST /identify`, which both return one fixed match. */
export class FakeCatalogApi {
	matches: CatalogMatch[];
	confidence = 0.92;
	isAmbiguous = false;
	/** Each request takes the next one, until none is left. */
	readonly rejections: FakeRejection[] = [];
	readonly lookups: { query: unknown; receivedAt: number }[] = [];
	/** The multipart bodies, as text. */
	readonly uploads: string[] = [];
	readonly router = Router();

	constructor(match: CatalogMatch, getTime: () => number) {
		this.matches = [match];
		this.router.get("/lookup", (request, response) => {
			this.lookups.push({ query: { ...request.query }, receivedAt: getTime() });
			this.sendResult(response, {
				matches: this.matches.map((candidate) => ({ ...candidate, score: this.confidence })),
				ambiguous: this.isAmbiguous,
			} satisfies ApiSchemas["LookupResultDto"]);
		});
		this.router.post("/identify", raw({ type: "multipart/form-data" }), (request, response) => {
			this.uploads.push(String(request.body));
			this.sendResult(response, {
				matches: this.matches.map((candidate) => ({ ...candidate, confidence: this.confidence })),
			} satisfies ApiSchemas["IdentificationResultDto"]);
		});
	}

	private sendResult(response: Response, result: object): void {
		const rejection = this.rejections.shift();
		if (!rejection) {
			response.json(result);
			return;
		}
		if (rejection.retryAfterSeconds !== undefined) {
			response.set("Retry-After", String(rejection.retryAfterSeconds));
		}
		response.status(rejection.status).json({ code: rejection.code });
	}
}

/** Makes a new FakeCatalogApi the server of `device`. */
export async function mountFakeCatalogApi(device: TestDevice): Promise<FakeCatalogApi> {
	const coverBytes = await createCoverImage("orange");
	const match: CatalogMatch = {
		...FIXED_MATCH_TAGS,
		durationMs: 3000,
		cover: { mimeType: "image/jpeg", base64: Buffer.from(coverBytes).toString("base64") },
		lyrics: { kind: "synced", text: `[00:01.00]${FIXED_MATCH_LYRIC}` },
	};
	const api = new FakeCatalogApi(match, () => device.clock.now());
	device.server.mountRouter("api", api.router);
	device.configuration.apiUrl = `${device.server.url}/api`;
	return api;
}
