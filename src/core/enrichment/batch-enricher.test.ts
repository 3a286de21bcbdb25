import {
	type FakeCatalogApi,
	FIXED_MATCH_LYRIC,
	FIXED_MATCH_TAGS,
	mountFakeCatalogApi,
} from "@dev/servers/backend/fake-catalog-api";
import { type AudioFixtureOptions, createCoverImage, createMp3 } from "@dev/testing/audio-fixtures";
import { listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();
let api: FakeCatalogApi;

beforeEach(async () => {
	api = await mountFakeCatalogApi(getDevice());
	await getDevice().launch();
});

async function addTracks(...tagSets: AudioFixtureOptions[]): Promise<number[]> {
	const files = await Promise.all(
		tagSets.map(async (tags, index) => ({
			path: `Music/track${index}.mp3`,
			bytes: await createMp3(tags),
		})),
	);
	await scanPhoneFiles(getDevice(), files);
	return (await listSongs(getDevice().services)).map((track) => track.id);
}

function runBatch(trackIds: number[], shouldOverwrite = false) {
	getDevice().clock.skipDelays();
	return getDevice().services.batchEnricher.runBatch({
		collectionKey: "test",
		name: "Test",
		trackIds,
		shouldOverwrite,
	});
}

async function readSong() {
	const { services } = getDevice();
	const [track] = await listSongs(services);
	return { ...track, lyric: (await services.lyrics.getLyrics(track))?.lines[0].text };
}

function listLookupIntervals(): number[] {
	return api.lookups
		.slice(1)
		.map(({ receivedAt }, index) => receivedAt - api.lookups[index].receivedAt);
}

test("an untagged track gets every tag, the cover and the lyrics", async () => {
	await runBatch(await addTracks({}));
	expect(await readSong()).toMatchObject({
		...FIXED_MATCH_TAGS,
		hasCustomCover: true,
		lyric: FIXED_MATCH_LYRIC,
	});
});

test("without overwrite only empty fields are filled", async () => {
	const tags = { title: "Mine", artist: "Me", genre: "Folk" };
	const cover = await createCoverImage("blue");
	const { results } = await runBatch(await addTracks({ ...tags, cover, lyricsText: "Own words" }));
	expect(results).toEqual([
		{ outcome: "updated", fields: ["album", "albumArtist", "year", "trackNumber"] },
	]);
	expect(await readSong()).toMatchObject({ ...tags, hasCustomCover: false, lyric: "Own words" });
});

test("a title that the user typed for an untagged file is not empty", async () => {
	const trackIds = await addTracks({});
	await getDevice().services.library.saveTags(trackIds[0], {
		...(await readSong()),
		title: "Typed",
	});
	await runBatch(trackIds);
	expect(await readSong()).toMatchObject({ title: "Typed", genre: FIXED_MATCH_TAGS.genre });
});

test("a match from another album does not supply album artist, number, year or cover", async () => {
	const { results } = await runBatch(await addTracks({ title: "Faro", album: "Summer Mix" }));
	expect(results).toEqual([{ outcome: "updated", fields: ["artist", "genre", "lyrics"] }]);
});

test("overwrite replaces tags and the cover, but not the user's lyrics", async () => {
	const trackIds = await addTracks({
		title: "Mine",
		album: "Other",
		cover: await createCoverImage("blue"),
	});
	await getDevice().services.lyrics.saveLyrics(trackIds[0], "user", "Own words");
	await runBatch(trackIds, true);
	expect(await readSong()).toMatchObject({
		...FIXED_MATCH_TAGS,
		hasCustomCover: true,
		lyric: "Own words",
	});
});

test("overwrite keeps a value that the match lacks", async () => {
	api.matches[0].genre = null;
	await runBatch(await addTracks({ title: "Mine", genre: "Folk" }), true);
	expect((await readSong()).genre).toBe("Folk");
});

test("a complete track is skipped without a look-up", async () => {
	const trackIds = await addTracks({});
	await runBatch(trackIds);
	expect((await runBatch(trackIds)).results).toEqual([{ outcome: "skipped", reason: "complete" }]);
	expect(api.lookups).toHaveLength(1);
});

test("a repeated overwrite reports nothing new", async () => {
	const trackIds = await addTracks({});
	await runBatch(trackIds, true);
	expect((await runBatch(trackIds, true)).results).toEqual([
		{ outcome: "skipped", reason: "nothingNew" },
	]);
});

test("an ambiguous match changes nothing", async () => {
	api.isAmbiguous = true;
	const trackIds = await addTracks({});
	const originalSong = await readSong();
	expect((await runBatch(trackIds, true)).results).toEqual([
		{ outcome: "skipped", reason: "ambiguous" },
	]);
	expect(await readSong()).toEqual(originalSong);
});

test("a failure skips only its track", async () => {
	api.rejections.push({ status: 503 });
	const { results } = await runBatch(await addTracks({ title: "A" }, { title: "B" }));
	expect(results).toMatchObject([{ outcome: "failed", reason: "busy" }, { outcome: "updated" }]);
});

test("look-ups are at least a second apart", async () => {
	await runBatch(await addTracks({ title: "A" }, { title: "B" }, { title: "C" }));
	expect(api.lookups).toHaveLength(3);
	expect(Math.min(...listLookupIntervals())).toBeGreaterThanOrEqual(1000);
});

test("a rate-limited look-up is repeated after Retry-After", async () => {
	api.rejections.push({ status: 429, retryAfterSeconds: 40 });
	expect((await runBatch(await addTracks({}))).results).toMatchObject([{ outcome: "updated" }]);
	expect(listLookupIntervals()[0]).toBeGreaterThanOrEqual(40_000);
});

test("a track fails after three rate-limited look-ups", async () => {
	api.rejections.push({ status: 429 }, { status: 429 }, { status: 429 });
	expect((await runBatch(await addTracks({}))).results).toEqual([
		{ outcome: "failed", reason: "rateLimited" },
	]);
});

test("a batch waits while the phone is offline", async () => {
	const { networkMonitor, clock } = getDevice();
	const trackIds = await addTracks({});
	networkMonitor.networkType.set("none");
	const reconnectAt = clock.now() + 60_000;
	const batch = runBatch(trackIds);
	await waitUntil(() => clock.now() > reconnectAt);
	networkMonitor.networkType.set("wifi");
	expect((await batch).results).toMatchObject([{ outcome: "updated" }]);
});

test("a cancel keeps the results so far and sends no further look-up", async () => {
	const { batchEnricher } = getDevice().services;
	batchEnricher.batch.subscribe(
		(batch) => batch?.results.length === 1 && batchEnricher.cancelBatch(),
	);
	const batch = await runBatch(await addTracks({ title: "A" }, { title: "B" }));
	expect(batch).toMatchObject({ status: "cancelled", results: [{ outcome: "updated" }] });
	expect(api.lookups).toHaveLength(1);
});

test("a batch of 10,000 tracks has a result for each", async () => {
	const [trackId] = await addTracks({});
	const { status, results } = await runBatch(Array(10_000).fill(trackId));
	expect([status, results.length]).toEqual(["finished", 10_000]);
});
