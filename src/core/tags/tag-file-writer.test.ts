import { createFakeFile, createMp3 } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import fc from "fast-check";
import { LOCAL_SOURCE_ID } from "../models/source";
import type { EditableTags, Track } from "../models/track";
import { buildTaggedFile } from "./build-tagged-file";
import { areBytesEqual } from "./bytes";
import { MAX_WRITABLE_FILE_BYTES } from "./tag-file-writer";

const PATH = "Music/song.mp3";
const NEW_TAGS: EditableTags = {
	title: "New",
	artist: "Inés",
	album: null,
	albumArtist: null,
	genre: null,
	year: 2022,
	trackNumber: null,
};

const getDevice = useTestDevice();
let original: Uint8Array;
let track: Track;

beforeEach(async () => {
	original = await createMp3({ title: "Old" });
	await getDevice().launch();
	await scanPhoneFiles(getDevice(), [{ path: PATH, bytes: original }]);
	track = await findSong(getDevice().services, "Old");
});

const writeTags = (): Promise<void> => getDevice().services.tagFileWriter.write(track, NEW_TAGS);

async function hasContent(expectedBytes: Uint8Array): Promise<boolean> {
	return areBytesEqual(await getDevice().musicStorage.readBytes(PATH), expectedBytes);
}

async function countBackupFiles(): Promise<number> {
	return (await getDevice().fileSystem.listFiles("tag-writes")).length;
}

/** Makes the next write of the audio file stop after `byteCount` bytes and end as `finish` does. */
function interruptNextWrite(byteCount: number, finish: () => Promise<void>): void {
	jest.spyOn(getDevice().musicStorage, "writeBytes").mockImplementationOnce(async (path, bytes) => {
		await getDevice().writePhoneFile(path, bytes.subarray(0, byteCount));
		return finish();
	});
}

const failWrite = (): Promise<void> => Promise.reject(new Error("The storage was removed."));

test("a rescan finds the written tags on the same track, and no backup remains", async () => {
	await writeTags();
	await getDevice().services.scanner.scan(LOCAL_SOURCE_ID);

	expect(await findSong(getDevice().services, "New")).toMatchObject({ id: track.id, year: 2022 });
	expect(await countBackupFiles()).toBe(0);
});

test("stores the new size of the file", async () => {
	await writeTags();

	const { length } = await getDevice().musicStorage.readBytes(PATH);
	expect((await getDevice().services.library.getTrack(track.id))?.sizeBytes).toBe(length);
});

test("never writes a remote file", async () => {
	await connectFakeSource(getDevice(), "navidrome", [await createFakeFile("Music/Remote.mp3")]);
	track = await findSong(getDevice().services, "Remote");

	expect(await getDevice().services.tagFileWriter.canWrite(track)).toBe(false);
	await expect(writeTags()).rejects.toMatchObject({ code: "notWritable" });
});

test("refuses a read-only file", async () => {
	getDevice().musicStorage.isReadOnly = true;

	await expect(writeTags()).rejects.toMatchObject({ code: "notWritable" });
});

test("refuses a file above the size limit", async () => {
	track = { ...track, sizeBytes: MAX_WRITABLE_FILE_BYTES + 1 };

	await expect(writeTags()).rejects.toMatchObject({ code: "tooLarge" });
});

test("leaves the file alone when there is no room for its backup", async () => {
	jest.spyOn(getDevice().fileSystem, "getFreeBytes").mockResolvedValue(100);

	await expect(writeTags()).rejects.toMatchObject({ code: "storageFull" });
	expect(await hasContent(original)).toBe(true);
});

test.each([
	["fails", failWrite],
	["reports success", async () => undefined],
])("restores the original when an incomplete write %s", async (_, finish) => {
	interruptNextWrite(500, finish);

	await expect(writeTags()).rejects.toMatchObject({ code: "writeFailed" });
	expect(await hasContent(original)).toBe(true);
	expect(await countBackupFiles()).toBe(0);
});

test("keeps a backup that cannot be restored yet, until a launch can restore it", async () => {
	interruptNextWrite(500, () => {
		getDevice().musicStorage.isReadOnly = true;
		return failWrite();
	});
	await expect(writeTags()).rejects.toMatchObject({ code: "restorePending" });
	const warn = jest.spyOn(console, "warn").mockImplementation();
	await getDevice().relaunch();
	warn.mockRestore();

	getDevice().musicStorage.isReadOnly = false;
	await getDevice().relaunch();

	expect(await hasContent(original)).toBe(true);
});

test.each(fc.sample(fc.nat(12_000), { seed: 5, numRuns: 4 }))(
	"a kill after %d written bytes is undone at launch",
	async (byteCount) => {
		await new Promise<void>((resolve) => {
			interruptNextWrite(byteCount, async () => {
				getDevice().kill();
				resolve();
			});
			void writeTags();
		});

		await getDevice().launch();

		expect(await hasContent(original)).toBe(true);
		expect(await countBackupFiles()).toBe(0);
	},
);

test("a kill at any write leaves the whole old or new file, and the edit can be finished", async () => {
	const updated = await buildTaggedFile(original, "mp3", NEW_TAGS);
	let writeNumber = 0;
	let isKilled = true;
	while (isKilled) {
		await getDevice().writePhoneFile(PATH, original);
		const kill = getDevice().killAtWrite(++writeNumber);
		isKilled = await Promise.race([kill.then(() => true), writeTags().then(() => false)]);
		await getDevice().relaunch();

		expect((await hasContent(original)) || (await hasContent(updated))).toBe(true);
		expect(await countBackupFiles()).toBe(0);
		await writeTags();
		expect(await hasContent(updated)).toBe(true);
	}
	expect(writeNumber).toBeGreaterThan(4);
});
