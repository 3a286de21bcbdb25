import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();
const SLOW_TEST_TIMEOUT_MS = 180_000;

test(
	"with 30,000 stored tracks and a scan that never ends, the list and the restored queue work",
	async () => {
		const device = getDevice();
		await device.launch();
		await scanPhoneFiles(device, [await createFakeFile("Music/Queued.mp3")]);
		device.services.playback.addToQueue([(await findSong(device.services, "Queued")).id]);
		const file = await createFakeFile("Music/Remote.mp3");
		const files = Array.from({ length: 30_000 }, (_, index) => ({ ...file, id: 1000 + index }));
		const sourceId = await connectFakeSource(device, "navidrome", files);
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
	},
	SLOW_TEST_TIMEOUT_MS,
);
