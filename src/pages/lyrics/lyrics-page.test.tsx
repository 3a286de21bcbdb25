import { FakeLyricsApi } from "@dev/servers/backend/fake-lyrics-api";
import { addTracks, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { FOLLOW_RESUME_DELAY_MS } from "./use-follow-suspension";

const SYNCED_TEXT = "[00:01.00]First line\n[00:05.00]Second line";
const getDevice = useTestDevice();
let lyricsApi: FakeLyricsApi;

beforeEach(async () => {
	const device = getDevice();
	lyricsApi = new FakeLyricsApi();
	device.server.mountRouter("api", lyricsApi.router);
	device.configuration.apiUrl = `${device.server.url}/api`;
	await device.launch();
});

async function renderLyrics(userText?: string): Promise<void> {
	const device = getDevice();
	const trackIds = await addTracks(device, "local", "A");
	if (userText) {
		await device.services.lyrics.saveLyrics(Number(trackIds[0]), "user", userText);
	}
	device.services.playback.playTracks(trackIds);
	await waitUntilPlaying(device);
	renderApp(device.services, "/lyrics");
}

async function chooseAction(name: string): Promise<void> {
	await pressControl("Lyrics options");
	await pressControl(name);
}

it("seeks to the tapped line and highlights it", async () => {
	await renderLyrics(SYNCED_TEXT);

	await pressControl("Second line");

	expect(getDevice().services.playback.positionMs.get()).toBe(5000);
	expect(screen.getByRole("button", { name: "Second line" })).toBeSelected();
});

it("stops following during a manual scroll, and resumes after a delay", async () => {
	await renderLyrics(SYNCED_TEXT);
	const scrollView = await screen.findByTestId("synced-lyrics");
	const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
	scrollTo.mockClear();

	fireEvent(scrollView, "scrollBeginDrag");
	act(() => getDevice().services.playback.seek(6000));
	fireEvent(scrollView, "scrollEndDrag");
	expect(scrollTo).not.toHaveBeenCalled();
	act(() => getDevice().clock.advance(FOLLOW_RESUME_DELAY_MS));

	expect(scrollTo).toHaveBeenCalledTimes(1);
});

it("shows progress while it fetches, then the lyrics and their origin", async () => {
	let releaseResponse = (): void => {};
	lyricsApi.responseGate = new Promise((resolve) => {
		releaseResponse = resolve;
	});
	lyricsApi.textByTitle.set("A", "Plain words");
	await renderLyrics();

	await pressControl("Fetch online");
	await screen.findByText("Looking for lyrics…");
	releaseResponse();

	expect(await screen.findByText("Plain words")).toBeOnTheScreen();
	expect(screen.getByText("Lyrics found online")).toBeOnTheScreen();
});

it.each([
	{ expectedTitle: "No lyrics found" },
	{ expectedTitle: "Couldn't fetch lyrics", failureStatus: 500 },
	{ expectedTitle: "Can't reach the server", isUnreachable: true },
	{ expectedTitle: "You're offline", isOffline: true },
])("shows $expectedTitle with Retry", async (scenario) => {
	lyricsApi.failureStatus = scenario.failureStatus ?? null;
	getDevice().server.faults.isUnreachable = scenario.isUnreachable ?? false;
	getDevice().networkMonitor.networkType.set(scenario.isOffline ? "none" : "wifi");
	await renderLyrics();

	await pressControl("Fetch online");

	expect(await screen.findByText(scenario.expectedTitle)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("says that the user's lyrics have priority over fetched ones", async () => {
	lyricsApi.textByTitle.set("A", "Online words");
	await renderLyrics(SYNCED_TEXT);

	await chooseAction("Fetch online");

	expect(await screen.findByText(/Yours come first/)).toBeOnTheScreen();
	expect(screen.queryByText("Online words")).toBeNull();
});

it("refuses empty text", async () => {
	await renderLyrics();
	await pressControl("Add your own");

	await pressControl("Save");

	expect(await screen.findByText("Type or paste the lyrics first.")).toBeOnTheScreen();
});

it("saves timed lines as synced lyrics", async () => {
	await renderLyrics();
	await pressControl("Add your own");

	fireEvent.changeText(await screen.findByLabelText("Lyrics"), SYNCED_TEXT);
	await pressControl("Save");

	expect(await screen.findByRole("button", { name: "Second line" })).toBeOnTheScreen();
});

it("asks before it discards an edit", async () => {
	await renderLyrics(SYNCED_TEXT);
	await chooseAction("Edit");
	fireEvent.changeText(await screen.findByDisplayValue(/Second line/), "Unsaved words");

	await pressControl("Close");
	await pressControl("Keep editing");

	expect(await screen.findByDisplayValue("Unsaved words")).toBeOnTheScreen();
});

it("deletes the lyrics after a confirmation", async () => {
	await renderLyrics(SYNCED_TEXT);

	await chooseAction("Delete");
	await pressControl("Delete lyrics");

	expect(await screen.findByText("No lyrics yet")).toBeOnTheScreen();
});
