import type { HttpTarget } from "../platform/downloader";
import { resolveRedirects } from "./resolve-redirects";

const HEADERS = { Authorization: "Bearer secret" };
const SOURCE_URL = "http://nas.test/audio";

function resolveWith(
	locationsByUrl: Record<string, string>,
	target: HttpTarget = { url: SOURCE_URL, headers: HEADERS },
): { result: Promise<HttpTarget>; requestedUrls: string[] } {
	const requestedUrls: string[] = [];
	const fetchRedirectLocation = async ({ url }: HttpTarget): Promise<string | null> => {
		requestedUrls.push(url);
		return locationsByUrl[url] ?? null;
	};
	const { signal } = new AbortController();
	return { result: resolveRedirects({ fetchRedirectLocation }, target, signal), requestedUrls };
}

test("makes no request for a link without headers", async () => {
	const target = { url: SOURCE_URL, headers: {} };
	const { result, requestedUrls } = resolveWith({}, target);

	expect(await result).toEqual(target);
	expect(requestedUrls).toEqual([]);
});

test.each([
	["a relative path", "/files/1", "http://nas.test/files/1"],
	["https on the same host", "https://nas.test/audio", "https://nas.test/audio"],
])("keeps the headers for a redirect to %s", async (_description, location, expectedUrl) => {
	const { result } = resolveWith({ [SOURCE_URL]: location });

	expect(await result).toEqual({ url: expectedUrl, headers: HEADERS });
});

test.each(["http://cdn.test/audio", "http://nas.test:8080/audio"])(
	"drops the headers for a redirect to %s, and sends it no request",
	async (location) => {
		const { result, requestedUrls } = resolveWith({ [SOURCE_URL]: location });

		expect(await result).toEqual({ url: location, headers: {} });
		expect(requestedUrls).toEqual([SOURCE_URL]);
	},
);

test("drops the headers for a redirect from https to http", async () => {
	const url = "https://nas.test/audio";
	const { result } = resolveWith({ [url]: SOURCE_URL }, { url, headers: HEADERS });

	expect(await result).toEqual({ url: SOURCE_URL, headers: {} });
});

test("rejects a redirect loop", async () => {
	const { result } = resolveWith({ [SOURCE_URL]: SOURCE_URL });

	await expect(result).rejects.toMatchObject({ code: "invalidResponse" });
});
