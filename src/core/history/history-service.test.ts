import { createFakeFile } from "@dev/testing/audio-fixtures";
import { listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";

const getDevice = useTestDevice();

async function recordPlays(titles: string) {
	const services = await getDevice().launch();
	const files = [..."ABC"].map((title) => createFakeFile(`Music/${title}.mp3`));
	await scanPhoneFiles(getDevice(), await Promise.all(files));
	const tracks = await listSongs(services);
	for (const title of titles) {
		getDevice().clock.advance(1000);
		await services.history.recordPlay(tracks.find((track) => track.title === title).id, 3000);
	}
	return services;
}

function joinTitles(tracks) {
	return tracks.map((track) => track.title).join("");
}

test("history lists plays newest first", async () => {
	const { history } = await recordPlays("AAB");
	const events = await history.listPlayEvents({ offset: 0, limit: 10 });
	expect(joinTitles(events.map((event) => event.track))).toBe("BAA");
});

test("history keeps the newest 1,000 plays", async () => {
	const { history, database } = await recordPlays("BA");
	const [{ track }] = await history.listPlayEvents({ offset: 0, limit: 1 });
	await database.run(
		"INSERT INTO play_events (track_id, played_at, listened_ms) SELECT value, 0, 0 FROM json_each(?)",
		[JSON.stringify(Array(998).fill(track.id))],
	);
	expect(await history.countPlayEvents()).toBe(1000);

	await history.recordPlay(track.id, 3000);

	const events = await history.listPlayEvents({ offset: 0, limit: 2000 });
	expect(joinTitles(events.map((event) => event.track))).toBe("A".repeat(1000));
});

test("most played ranks the played tracks by play count", async () => {
	const { library } = await recordPlays("AAB");
	expect(joinTitles(await library.listTracks({ kind: "mostPlayed" }))).toBe("AB");
});

test("recently played lists each track once, by its last play", async () => {
	const { library } = await recordPlays("AAB");
	expect(joinTitles(await library.listTracks({ kind: "recentlyPlayed" }))).toBe("BA");
});
