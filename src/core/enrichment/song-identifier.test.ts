import { FAKE_RECORDING_CONTENT } from "@dev/node/fake-audio-recorder";
import {
	type FakeCatalogApi,
	FIXED_MATCH_TAGS,
	mountFakeCatalogApi,
} from "@dev/servers/backend/fake-catalog-api";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { CancelledError } from "../utilities/async";
import { classifyFailure } from "./catalog-failure";
import { RECORDING_DURATION_MS, RECORDING_PATH } from "./song-identifier";

const getDevice = useTestDevice();
let api: FakeCatalogApi;

beforeEach(async () => {
	api = await mountFakeCatalogApi(getDevice());
	await getDevice().launch();
});

function startAttempt(signal = new AbortController().signal, onLevel = jest.fn()) {
	return getDevice().services.songIdentifier.identifySong({
		signal,
		onLevel,
		onRecorded: jest.fn(),
	});
}

function waitUntilRecording() {
	return waitUntil(() => getDevice().audioRecorder.activePath);
}

async function finishRecording<Result>(attempt: Promise<Result>): Promise<Result> {
	await waitUntilRecording();
	getDevice().clock.advance(RECORDING_DURATION_MS);
	return attempt;
}

function readRecordingInfo() {
	return getDevice().fileSystem.getFileInfo(RECORDING_PATH);
}

test("the recording is uploaded as the field audio and then deleted", async () => {
	expect(await finishRecording(startAttempt())).toMatchObject(FIXED_MATCH_TAGS);
	expect(api.uploads).toEqual([expect.stringContaining('name="audio"')]);
	expect(api.uploads[0]).toContain(FAKE_RECORDING_CONTENT);
	expect(await readRecordingInfo()).toBeNull();
});

test.each([
	[0.49, false],
	[0.5, true],
])("a confidence of %s is accepted: %s", async (confidence, isAccepted) => {
	api.confidence = confidence;
	expect((await finishRecording(startAttempt())) !== null).toBe(isAccepted);
});

test("decibels become levels from 0 to 1", async () => {
	const onLevel = jest.fn();
	const attempt = startAttempt(undefined, onLevel);
	await waitUntilRecording();
	for (const decibels of [Number.NEGATIVE_INFINITY, -30, 3]) {
		getDevice().audioRecorder.emitLevel(decibels);
	}
	await finishRecording(attempt);
	expect(onLevel.mock.calls.map(([sample]) => sample.level)).toEqual([0, 0.5, 1]);
});

test("a cancel releases the microphone, deletes the recording and uploads nothing", async () => {
	const abortController = new AbortController();
	const attempt = startAttempt(abortController.signal);
	await waitUntilRecording();
	abortController.abort();
	await expect(attempt).rejects.toThrow(CancelledError);
	expect(getDevice().audioRecorder.activePath).toBeNull();
	expect(await readRecordingInfo()).toBeNull();
	expect(api.uploads).toEqual([]);
});

test.each([
	[422, "UNDECODABLE_AUDIO", "undecodableAudio"],
	[429, "TOO_MANY_REQUESTS", "rateLimited"],
	[500, "INTERNAL_SERVER_ERROR", "serverError"],
	[503, "IDENTIFICATION_BUSY", "busy"],
	[503, "IDENTIFICATION_UNAVAILABLE", "identificationUnavailable"],
])("status %s with %s is %s, and the recording is deleted", async (status, code, failure) => {
	api.rejections.push({ status, code });
	const error = await finishRecording(startAttempt()).catch((reason) => reason);
	expect(classifyFailure(error)).toBe(failure);
	expect(await readRecordingInfo()).toBeNull();
});

test("offline, the microphone permission is not requested", async () => {
	getDevice().networkMonitor.networkType.set("none");
	await expect(startAttempt()).rejects.toMatchObject({ reason: "offline" });
	expect(getDevice().permissions.statuses.microphone).toBe("denied");
});

test("a microphone in use fails with recordingFailed", async () => {
	getDevice().audioRecorder.isMicrophoneAvailable = false;
	await expect(startAttempt()).rejects.toMatchObject({ failure: "recordingFailed" });
});

test("the next launch deletes a recording that a kill left", async () => {
	startAttempt();
	await waitUntilRecording();
	expect(await readRecordingInfo()).not.toBeNull();
	await getDevice().relaunch();
	expect(await waitUntil(async () => (await readRecordingInfo()) === null)).toBe(true);
});

test("playback pauses for the recording and resumes after it", async () => {
	const device = getDevice();
	const { playback } = device.services;
	await scanPhoneFiles(device, [await createFakeFile("Music/Song.mp3", { durationMs: 30_000 })]);
	playback.playNow((await findSong(device.services, "Song")).id);
	await waitUntil(() => playback.status.get() === "playing");
	const attempt = startAttempt();
	await waitUntilRecording();
	expect(playback.status.get()).toBe("paused");
	await finishRecording(attempt);
	expect(playback.status.get()).not.toBe("paused");
});
