import { createFakeFile } from "@dev/testing/audio-fixtures";
import { findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { getDownloadStates, launchWithRemoteSongs } from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import type { DownloadState } from "../models/track";
import { DownloadRepository } from "./download-repository";
import type { DownloadEvent } from "./download-transitions";

const getDevice = useTestDevice();
const STATES: DownloadState[] = ["none", "queued", "downloading", "done", "failed"];

/** The state after the event, for each state of STATES. */
const EXPECTED_STATES: Record<DownloadEvent, DownloadState[]> = {
	enqueue: ["queued", "queued", "downloading", "done", "queued"],
	start: ["none", "downloading", "downloading", "done", "failed"],
	suspend: ["none", "queued", "queued", "done", "failed"],
	complete: ["none", "queued", "done", "done", "failed"],
	fail: ["none", "queued", "failed", "done", "failed"],
	reject: ["none", "failed", "downloading", "done", "failed"],
	cancel: ["none", "none", "none", "done", "none"],
	delete: ["none", "queued", "downloading", "none", "failed"],
};

test.each(Object.keys(EXPECTED_STATES) as DownloadEvent[])(
	"event %s changes only the states that it applies to",
	async (event) => {
		const songs = await launchWithRemoteSongs(getDevice(), STATES);
		const { services } = getDevice();
		await services.database.run("UPDATE tracks SET download_state = title");
		const trackIds = songs.map((song) => song.id);

		await new DownloadRepository(services).applyEvent(event, trackIds);

		expect(await getDownloadStates(services, trackIds)).toEqual(EXPECTED_STATES[event]);
	},
);

test("the queue keeps the order of the requests", async () => {
	const [a, b, c] = await launchWithRemoteSongs(getDevice(), ["A", "B", "C"]);
	const repository = new DownloadRepository(getDevice().services);

	await repository.applyEvent("enqueue", [c.id, a.id]);
	await repository.applyEvent("enqueue", [b.id, c.id]);

	expect(await repository.listTrackIds("queued")).toEqual([c.id, a.id, b.id]);
});

test("a phone track is not enqueued", async () => {
	const services = await getDevice().launch();
	await scanPhoneFiles(getDevice(), [await createFakeFile("Music/A.mp3")]);
	const track = await findSong(services, "A");

	expect(await new DownloadRepository(services).applyEvent("enqueue", [track.id])).toBe(0);
});
