import { addTracks, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

beforeEach(() => getDevice().launch());

async function renderPlaying(): Promise<void> {
	const device = getDevice();
	device.services.playback.playTracks(await addTracks(device, "local", "AB"));
	await waitUntilPlaying(device, "A");
	renderApp(device.services);
}

it("skips to the next track", async () => {
	await renderPlaying();

	await pressControl("Next");

	expect(await screen.findByLabelText("Open player: B, Unknown artist")).toBeOnTheScreen();
});

it("pauses", async () => {
	await renderPlaying();

	await pressControl("Pause");

	expect(getDevice().services.playback.status.get()).toBe("paused");
});

it("moves to the top through its accessibility action", async () => {
	await renderPlaying();

	fireEvent(await screen.findByRole("button", { name: /^Open player/ }), "accessibilityAction", {
		nativeEvent: { actionName: "move" },
	});

	expect(getDevice().services.settings.get().miniPlayerEdge).toBe("top");
});

it("explains why a track was skipped", async () => {
	const device = getDevice();
	const remoteIds = await addTracks(device, "navidrome", "R");
	const localIds = await addTracks(device, "local", "L");
	device.server.faults.isUnauthorized = true;
	renderApp(device.services);
	await screen.findByText("R");

	act(() => device.services.playback.playTracks([...remoteIds, ...localIds]));

	expect(await screen.findByText("Skipped “R”. Its source signed you out.")).toBeOnTheScreen();
});

it("shows a station's problem in place of LIVE", async () => {
	const device = getDevice();
	const { radio } = device.services;
	for (const station of radio.listCurated().slice(0, 1)) {
		radio.playStation(station);
	}
	await waitUntilPlaying(device);
	renderApp(device.services);
	await screen.findByText("LIVE");

	act(() => {
		device.services.playback.pause();
		device.networkMonitor.networkType.set("none");
		device.services.playback.play();
	});

	await screen.findByRole("button", { name: /^Open player: .+, You're offline$/ });
	expect(screen.queryByText("LIVE")).toBeNull();
});
