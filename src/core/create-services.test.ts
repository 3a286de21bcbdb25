import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();
const COPIED_COLUMNS = `source_id, path, format, duration_ms, source_tags, title, title_key,
	artist_key, album_title_key, search_key, added_at`;

test("with 30,000 stored tracks and a scan that never ends, the list and the restored queue work", async () => {
	const device = getDevice();
	await device.launch();
	await scanPhoneFiles(device, [await createFakeFile("Music/Queued.mp3")]);
	device.services.playback.addToQueue([(await findSong(device.services, "Queued")).id]);
	const file = await createFakeFile("Music/Remote.mp3");
	const sourceId = await connectFakeSource(device, "navidrome", [file]);
	await device.services.library.writeTracks((transaction) =>
		transaction.run(
			`INSERT INTO tracks (remote_id, ${COPIED_COLUMNS})
				SELECT 'copy-' || copies.key, ${COPIED_COLUMNS}
				FROM tracks, (SELECT key FROM json_each(?)) AS copies WHERE source_id = ?`,
			[JSON.stringify(Array(29_999).fill(0)), sourceId],
		),
	);
	device.server.interceptor = () => undefined;

	const { library, playback, scanner, sources } = await device.relaunch();
	scanner.scan(sourceId);
	playback.play();
	await waitUntil(() => device.audioEngine.audiblePlayer);

	const list = {
		kind: "songs",
		sort: { field: "title", isDescending: false },
		isOfflineOnly: false,
	} as const;
	expect(await library.listTracks(list, { offset: 29_951, limit: 100 })).toHaveLength(50);
	expect(playback.nowPlaying.get().title).toBe("Queued");
	expect(sources.getSource(sourceId).status).toBe("scanning");
});
