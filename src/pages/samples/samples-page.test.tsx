import { addTracks } from "@dev/testing/playback-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl, pressTab } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

beforeEach(() => getDevice().launch());

async function renderFeed(): Promise<void> {
	await addTracks(getDevice(), "local", "ABC", 30_000);
	renderApp(getDevice().services, "/samples");
	await screen.findByRole("button", { name: /^Pause sample/ });
}

it("offers to add music when the library is empty", async () => {
	renderApp(getDevice().services, "/samples");

	expect(await screen.findByRole("button", { name: "Add music" })).toBeOnTheScreen();
});

it("says that it is offline when only remote tracks exist", async () => {
	await addTracks(getDevice(), "navidrome", "A");
	getDevice().networkMonitor.networkType.set("none");

	renderApp(getDevice().services, "/samples");

	expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it("offers the feed when the network returns", async () => {
	const { networkType } = getDevice().networkMonitor;
	await addTracks(getDevice(), "navidrome", "A", 30_000);
	networkType.set("none");
	renderApp(getDevice().services, "/samples");
	await screen.findByText("You're offline");

	act(() => networkType.set("wifi"));
	await pressControl("Play samples");

	expect(await screen.findByRole("button", { name: /^Pause sample/ })).toBeOnTheScreen();
});

it("pauses on a tap", async () => {
	await renderFeed();

	await pressControl(/^Pause sample/);

	expect(getDevice().services.playback.status.get()).toBe("paused");
});

it("steps through the clips with its buttons", async () => {
	await renderFeed();
	const { state } = getDevice().services.samples;

	await pressControl("Next sample");
	expect(state.get().currentIndex).toBe(1);
	await pressControl("Previous sample");
	expect(state.get().currentIndex).toBe(0);
});

it("keeps the full track playing after a visit to the Player", async () => {
	await renderFeed();
	const { playback } = getDevice().services;
	const sampledTitle = playback.nowPlaying.get()?.title;

	await pressControl("Play full");
	await pressControl("Show the player");
	await pressControl("Close player");

	await screen.findByRole("button", { name: "Show the player" });
	expect(playback.nowPlaying.get()).toMatchObject({ mode: "queue", title: sampledTitle });
});

it("closes the feed when another tab opens", async () => {
	await renderFeed();

	await pressTab("Library");

	expect(getDevice().services.samples.state.get().status).toBe("closed");
});
