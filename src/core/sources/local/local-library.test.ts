import { createMp3 } from "@dev/testing/audio-fixtures";
import { listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();

async function launchWithFile(path: string) {
	await getDevice().writePhoneFile(path, await createMp3());
	return getDevice().launch();
}

function waitForTitles(expectedCount: number) {
	return waitUntil(async () => {
		const songs = await listSongs(getDevice().services);
		return songs.length === expectedCount && songs.map((song) => song.title);
	});
}

test("granting the permission scans the default directory", async () => {
	const { localLibrary } = await launchWithFile("Music/Song.mp3");
	await localLibrary.requestAccess();
	expect(await waitForTitles(1)).toEqual(["Song"]);
});

test("denying the permission includes no directory", async () => {
	const { localLibrary, sources } = await launchWithFile("Music/Song.mp3");
	getDevice().permissions.answer = "denied";
	await localLibrary.requestAccess();
	expect(await sources.getScanDirectories("local")).toEqual([]);
});

test("a blocked permission opens the system settings", async () => {
	getDevice().permissions.statuses.audioFiles = "blocked";
	const { localLibrary } = await launchWithFile("Music/Song.mp3");
	await localLibrary.requestAccess();
	expect(getDevice().permissions.systemSettingsOpenCount).toBe(1);
});

test("a permission granted in the system settings is noticed on the next foreground", async () => {
	await launchWithFile("Music/Song.mp3");
	getDevice().permissions.statuses.audioFiles = "granted";
	getDevice().appLifecycle.enterForeground();
	expect(await waitForTitles(1)).toEqual(["Song"]);
});

test("a picked directory is scanned", async () => {
	const { localLibrary } = await launchWithFile("Download/Picked.mp3");
	getDevice().musicStorage.pickedLocation = "Download";
	await localLibrary.pickDirectory();
	expect(await waitForTitles(1)).toEqual(["Picked"]);
});

test("a picked directory is still offered after a relaunch", async () => {
	const { localLibrary } = await launchWithFile("Download/Picked.mp3");
	getDevice().musicStorage.pickedLocation = "Download";
	await localLibrary.pickDirectory();
	const { sources } = await getDevice().relaunch();
	const directories = await sources.listDirectories("local", null);
	expect(directories.map((directory) => directory.name)).toEqual(["Music", "Download"]);
});

test("a file added later appears on a foreground without a manual rescan", async () => {
	await launchWithFile("Music/First.mp3");
	await scanPhoneFiles(getDevice(), []);
	await getDevice().writePhoneFile("Music/Second.mp3", await createMp3());
	getDevice().clock.advance(11 * 60_000);
	getDevice().appLifecycle.enterForeground();
	expect(await waitForTitles(2)).toEqual(["First", "Second"]);
});

test("a picked directory with the default directory's name gets a name of its own", async () => {
	const { localLibrary } = await launchWithFile("Card/Music/Picked.mp3");
	getDevice().musicStorage.pickedLocation = "Card/Music";
	expect(await localLibrary.pickDirectory()).toMatchObject({ path: "Music (2)" });
});
