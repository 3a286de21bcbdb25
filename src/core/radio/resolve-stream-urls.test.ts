import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { expect, it } from "@jest/globals";
import { CancelledError } from "../utilities/async";
import { resolveStreamUrls } from "./resolve-stream-urls";

const getDevice = useTestDevice();

function servePlaylists(textsByPath: Record<string, string>): void {
	getDevice().server.interceptor = ({ path }, response, next) =>
		path in textsByPath ? response.type("text").send(textsByPath[path]) : next();
}

/** Returns the resolved addresses as paths on the fake server. */
async function resolvePath(path: string, signal = new AbortController().signal): Promise<string[]> {
	const { server } = getDevice();
	const urls = await resolveStreamUrls(getDevice(), server.url + path, signal);
	return urls.map((url) => url.replace(server.url, ""));
}

it.each(["/live", "/;stream.mp3", "/live.m3u8"])("leaves %s to the player", async (path) => {
	expect(await resolvePath(path)).toEqual([path]);
	expect(getDevice().server.requests).toEqual([]);
});

it("recognizes a playlist's address with a query and in upper case", async () => {
	servePlaylists({ "/tunein.PLS": "File1=/live" });
	expect(await resolvePath("/tunein.PLS?id=1")).toEqual(["/live"]);
});

it("follows a playlist inside a playlist", async () => {
	servePlaylists({ "/outer.m3u": "inner.pls", "/inner.pls": "File1=/live" });
	expect(await resolvePath("/outer.m3u")).toEqual(["/live"]);
});

it("stops at a playlist that lists itself", async () => {
	servePlaylists({ "/loop.m3u": "loop.m3u" });
	expect(await resolvePath("/loop.m3u")).toEqual([]);
	expect(getDevice().server.requests).toHaveLength(2);
});

it("keeps three mirrors", async () => {
	servePlaylists({ "/live.m3u": "/1\n/2\n/3\n/4" });
	expect(await resolvePath("/live.m3u")).toEqual(["/1", "/2", "/3"]);
});

it("gives the player an HLS playlist itself, not its segments", async () => {
	servePlaylists({ "/live.m3u": "#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n1.aac" });
	expect(await resolvePath("/live.m3u")).toEqual(["/live.m3u"]);
});

it("closes an endless stream at a playlist's address, and gives the player that address", async () => {
	const path = "/radio/streams/live.m3u";
	expect(await resolvePath(path)).toEqual([path]);
	await waitUntil(() => getDevice().server.radio.listenerCount === 0);
});

it("aborts the request for a playlist that is incomplete after the timeout", async () => {
	getDevice().server.interceptor = (_request, response) => {
		response.write("/live\n");
		getDevice().clock.advance(10_000);
	};
	expect(await resolvePath("/slow.m3u")).toEqual([]);
});

it("finds nothing in a missing playlist", async () => {
	expect(await resolvePath("/missing.pls")).toEqual([]);
});

it("refuses an address that is not HTTP(S)", async () => {
	const { signal } = new AbortController();
	expect(await resolveStreamUrls(getDevice(), "file:///song.mp3", signal)).toEqual([]);
});

it("rejects with CancelledError when the signal aborts during the request", async () => {
	const controller = new AbortController();
	getDevice().server.interceptor = () => controller.abort();
	await expect(resolvePath("/live.m3u", controller.signal)).rejects.toThrow(CancelledError);
});
