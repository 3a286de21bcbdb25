import type { FakeRemoteHost } from "@dev/fakes/fake-remote-host";
import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import { connectRemoteHost } from "@dev/testing/connect-remote-host";
import { downloadTracks } from "@dev/testing/download-helpers";
import { addFiles, getQueueTitles, waitUntilPlaying } from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, test } from "@jest/globals";
import type { Station } from "../radio/station";
import type { BrowseItem } from "./protocol";

const getDevice = useTestDevice();
let device: TestDevice;
let host: FakeRemoteHost;
let trackIds: [number, number, number];

beforeEach(async () => {
	device = getDevice();
	host = connectRemoteHost(await device.launch());
	const tags = { artist: "Ana", album: "One" };
	const cover = await createCoverImage("red");
	trackIds = (await addFiles(device, "navidrome", [
		await createFakeFile("Music/One/A.mp3", { ...tags, trackNumber: 1 }),
		await createFakeFile("Music/One/B.mp3", { ...tags, trackNumber: 2 }),
		await createFakeFile("Music/Two/C.mp3", { artist: "Bo", album: "Two", cover }),
	])) as typeof trackIds;
});

async function listLeaves(mediaId: string, maxItemCount: number): Promise<BrowseItem[]> {
	const { items = [] } = await host.sendCommand({ type: "browse", mediaId, maxItemCount });
	expect(items.length).toBeLessThanOrEqual(maxItemCount);
	const leaves: BrowseItem[] = [];
	for (const item of items) {
		leaves.push(...(item.isPlayable ? [item] : await listLeaves(item.mediaId, maxItemCount)));
	}
	return leaves;
}

test("the root has three tabs with icons", async () => {
	expect(await host.listItems()).toMatchObject([
		{ title: "Library", icon: "library", isPlayable: false },
		{ title: "Playlists", icon: "playlists", isPlayable: false },
		{ title: "Radio", icon: "radio", isPlayable: false },
	]);
});

test("the library lists albums, artists, favorites and recently played songs", async () => {
	await device.services.library.setFavorite(trackIds[1], true);
	await device.services.history.recordPlay(trackIds[2], 30_000);

	expect(await host.listTitles("Library", "Albums")).toEqual(["One", "Two"]);
	expect(await host.listTitles("Library", "Artists", "Ana")).toEqual(["Shuffle", "A", "B"]);
	expect(await host.listTitles("Library", "Favorites")).toEqual(["B"]);
	expect(await host.listTitles("Library", "Recently played")).toEqual(["C"]);
});

test("a song plays with its album as the queue", async () => {
	await host.playItem("Library", "Albums", "One", "B");

	await waitUntilPlaying(device, "B");
	expect(await getQueueTitles(device)).toBe("AB");
	expect(device.services.playback.queue.get().context).toEqual({ kind: "album", name: "One" });
});

test("two downloads are listed and play with no request while the server is down", async () => {
	await downloadTracks(device.services, trackIds.slice(0, 2));
	device.server.interceptor = (request) => request.socket.destroy();
	host = connectRemoteHost(await device.relaunch());
	device.server.requests.length = 0;

	expect(await host.listTitles("Library", "Downloads")).toEqual(["Shuffle", "A", "B"]);
	await host.playItem("Library", "Downloads", "A");
	await waitUntilPlaying(device, "A");
	await host.sendCommand({ type: "next" });
	await waitUntilPlaying(device, "B");

	expect(device.server.requests).toEqual([]);
});

test("offline lists hold only what can play", async () => {
	await device.services.playlists.createPlaylist("Trip", trackIds);
	await downloadTracks(device.services, [trackIds[1]]);
	device.networkMonitor.networkType.set("none");

	expect(await host.listTitles("Library", "Albums")).toEqual(["One"]);
	expect(await host.listTitles("Library", "Artists")).toEqual(["Ana"]);
	expect(await host.listTitles("Playlists", "Trip")).toEqual(["B"]);
});

test.each([12, 100])("a limit of %i rows still reaches all 300 entries in order", async (limit) => {
	await device.services.playlists.createPlaylist("Long", Array(100).fill(trackIds).flat());

	const leaves = await listLeaves((await host.findItem("Playlists", "Long")).mediaId, limit);

	expect(leaves.map(({ title }) => title).join("")).toBe(`Shuffle${"ABC".repeat(100)}`);
});

test("a repeated playlist entry starts at its own index", async () => {
	await device.services.playlists.createPlaylist("Twice", [...trackIds, ...trackIds]);
	const items = await host.listItems("Playlists", "Twice");

	await host.sendCommand({ type: "playMedia", mediaId: items[4]?.mediaId ?? "" });

	expect(device.services.playback.queue.get().currentIndex).toBe(3);
});

test("a song that left its list gives an error and starts nothing", async () => {
	await device.services.library.setFavorite(trackIds[0], true);
	const { mediaId } = await host.findItem("Library", "Favorites", "A");
	await device.services.library.setFavorite(trackIds[0], false);

	expect(await host.sendCommand({ type: "playMedia", mediaId })).toEqual({
		errorMessage: "That isn't available right now.",
	});
	expect(device.services.playback.nowPlaying.get()).toBeNull();
});

test("an empty list has a message", async () => {
	const { mediaId } = await host.findItem("Playlists");

	expect(await host.sendCommand({ type: "browse", mediaId })).toEqual({
		errorMessage: "Nothing to play here",
	});
});

test("radio lists the favorites before the categories, and plays one", async () => {
	const station = device.services.radio.listCurated()[0] as Station;
	await device.services.radio.setFavorite(station, true);

	expect(await host.listTitles("Radio")).toEqual([
		station.name,
		"Music stations",
		"News stations",
		"Culture stations",
	]);
	await host.playItem("Radio", station.name);
	expect(device.services.radio.current.get()?.station.id).toBe(station.id);
});

test("a station is refused while offline", async () => {
	device.networkMonitor.networkType.set("none");

	expect(await host.playItem("Radio", "News stations", "BBC World Service")).toEqual({
		errorMessage: "You're offline. Radio needs a connection.",
	});
});

test("an item's artwork loads as a local file", async () => {
	const { artworkId } = await host.findItem("Library", "Albums", "Two");

	expect(await host.sendCommand({ type: "loadArtwork", artworkId: artworkId ?? "" })).toEqual({
		artworkUri: expect.stringMatching(/^file:/),
	});
});

test("search returns playable songs and browsable collections", async () => {
	const { items } = await host.sendCommand({ type: "search", query: "bo two" });

	expect(items).toMatchObject([
		{ title: "C", subtitle: "Bo", isPlayable: true },
		{ title: "Two", subtitle: "Bo", isPlayable: false },
	]);
});
