import { pathToFileURL } from "node:url";
import {
	type FakeCatalogApi,
	FIXED_MATCH_LYRIC,
	FIXED_MATCH_TAGS,
	mountFakeCatalogApi,
} from "@dev/servers/backend/fake-catalog-api";
import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import {
	connectFakeSource,
	findSong,
	listSongs,
	scanPhoneFiles,
} from "@dev/testing/connect-fake-source";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { RECORDING_DURATION_MS } from "~/core/enrichment/song-identifier";

const getDevice = useTestDevice();
let api: FakeCatalogApi;

beforeEach(async () => {
	const device = getDevice();
	api = await mountFakeCatalogApi(device);
	await device.launch();
	const tags = { artist: "Salt Choir", album: "Estuaries" };
	await scanPhoneFiles(device, [
		await createFakeFile("Music/Anchor.mp3", tags),
		await createFakeFile("Music/Brackish.mp3", tags),
	]);
});

async function openEditor(title = "Anchor") {
	const { services } = getDevice();
	const track = await findSong(services, title);
	renderApp(services, `/tags/${track.id}`);
	await screen.findByLabelText("Title");
	return track;
}

function typeInField(label: string, text: string): void {
	fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveToLibrary(): Promise<void> {
	await pressControl("Save");
	await pressControl("Library only");
	await screen.findByText("Saved to your library");
}

async function finishRecording(): Promise<void> {
	await waitUntil(() => getDevice().audioRecorder.activePath);
	getDevice().clock.advance(RECORDING_DURATION_MS);
}

describe("saving", () => {
	it("shows each error under its field and saves nothing", async () => {
		const track = await openEditor();
		typeInField("Title", " ");
		typeInField("Year", "3000");
		typeInField("Track number", "0");
		await pressControl("Save");

		await screen.findByText("Enter a title.");
		await screen.findByText("Enter a year from 1000 to 2100.");
		await screen.findByText("Enter a number from 1 to 999.");
		expect(await getDevice().services.library.getTrack(track.id)).toEqual(track);
	});

	it("leaves the file alone after Library only", async () => {
		const { musicStorage, services } = getDevice();
		const track = await openEditor();
		const originalBytes = await musicStorage.readBytes(track.remoteId);
		typeInField("Title", "Buoy");
		await saveToLibrary();

		expect((await findSong(services, "Buoy")).id).toBe(track.id);
		expect(await musicStorage.readBytes(track.remoteId)).toEqual(originalBytes);
	});

	it("says so when the file cannot be written, and keeps the library's edit", async () => {
		await openEditor();
		await getDevice().writePhoneFile("Music/Anchor.mp3", "not audio");
		typeInField("Title", "Buoy");
		await pressControl("Save");
		await pressControl("Write to file");

		await screen.findByText(/^Saved to your library\. .* it's unchanged\.$/);
		expect(await findSong(getDevice().services, "Buoy")).toBeTruthy();
	});

	it("never offers to write a remote file", async () => {
		await connectFakeSource(getDevice(), "dropbox", [await createFakeFile("Music/Cloud.mp3")]);
		await openEditor("Cloud");
		typeInField("Genre", "Folk");
		await pressControl("Save");

		await screen.findByText("Saved to your library");
		expect(screen.queryByText("Write to file")).toBeNull();
	});

	it("asks before it discards a change", async () => {
		await openEditor();
		typeInField("Genre", "Folk");
		await screen.findByDisplayValue("Folk");
		await pressControl("Close");

		expect(await screen.findByText("Discard your changes?")).toBeTruthy();
	});

	it("uses a chosen cover for the whole album", async () => {
		const device = getDevice();
		await device.writePhoneFile("picture.jpg", await createCoverImage("purple"));
		device.imageTools.pickedImageUri = pathToFileURL(
			device.musicStorage.resolvePath("picture.jpg"),
		).href;
		await openEditor();
		await pressControl("Choose cover");
		await pressControl(/Use for the whole album/, "checkbox");
		await saveToLibrary();

		expect((await listSongs(device.services)).map((track) => track.hasCustomCover)).toEqual([
			true,
			true,
		]);
	});
});

describe("identification", () => {
	it("fills tags, cover and lyrics with Apply", async () => {
		const { services } = getDevice();
		await openEditor();
		await pressControl("Identify by listening");
		await finishRecording();
		await screen.findByText("92% confidence");
		await pressControl("Apply");
		await screen.findByText(/^Filled in from the match/);
		await saveToLibrary();

		const track = await findSong(services, FIXED_MATCH_TAGS.title);
		expect(track).toMatchObject({ ...FIXED_MATCH_TAGS, hasCustomCover: true });
		expect((await services.lyrics.getLyrics(track))?.lines[0].text).toBe(FIXED_MATCH_LYRIC);
	});

	it("shows No confident match below 0.5, and listens again with Retry", async () => {
		api.confidence = 0.4;
		await openEditor();
		await pressControl("Identify by listening");
		await finishRecording();
		await screen.findByText("No confident match");
		await pressControl("Retry");

		expect(await screen.findByText("Listening…")).toBeTruthy();
	});

	it("releases the microphone on Cancel", async () => {
		const { audioRecorder } = getDevice();
		await openEditor();
		await pressControl("Identify by listening");
		await waitUntil(() => audioRecorder.activePath);
		await pressControl("Cancel");

		await waitUntil(() => audioRecorder.activePath === null);
		expect(api.uploads).toEqual([]);
	});

	it("links to the system settings when the microphone is denied", async () => {
		const { permissions } = getDevice();
		permissions.answer = "blocked";
		await openEditor();
		await pressControl("Identify by listening");
		await pressControl("Open settings");

		expect(permissions.systemSettingsOpenCount).toBe(1);
	});
});

describe("look-up", () => {
	it("searches for the typed title and applies the chosen match", async () => {
		api.matches.push({ ...api.matches[0], title: "Faro (Live)" });
		await openEditor();
		typeInField("Title", "Farro");
		await pressControl("Look up online");
		await pressControl(/Faro \(Live\)/);

		await screen.findByDisplayValue("Faro (Live)");
		expect(api.lookups[0].query).toMatchObject({ title: "Farro", artist: "Salt Choir" });
	});

	it("shows No matches", async () => {
		api.matches = [];
		await openEditor();
		await pressControl("Look up online");

		expect(await screen.findByText("No matches")).toBeTruthy();
	});
});

describe.each(["Identify by listening", "Look up online"])("%s", (action) => {
	it("shows You're offline", async () => {
		getDevice().networkMonitor.networkType.set("none");
		await openEditor();
		await pressControl(action);

		expect(await screen.findByText("You're offline")).toBeTruthy();
	});

	it("explains a build without a server", async () => {
		getDevice().configuration.apiUrl = null;
		await openEditor();
		await pressControl(action);

		expect(await screen.findByText("Not available in this version")).toBeTruthy();
	});
});
