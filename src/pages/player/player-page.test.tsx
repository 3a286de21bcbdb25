import { addTracks, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { isQueueShuffled } from "~/core/playback/queue";

const getDevice = useTestDevice();

beforeEach(async () => {
	const device = getDevice();
	const { playback } = await device.launch();
	playback.playTracks(await addTracks(device, "local", "AB", 30_000), {
		context: { kind: "playlist", name: "Road trip" },
	});
	await waitUntilPlaying(device, "A");
	renderApp(device.services, "/player");
});

it("shows where the track plays from and where it is stored", async () => {
	expect(await screen.findByText("Playing from Road trip")).toBeOnTheScreen();
	expect(screen.getByText("MP3 • On this phone")).toBeOnTheScreen();
});

it("cycles the repeat mode from off through all and one to off", async () => {
	for (const name of ["Repeat: off", "Repeat: all", "Repeat: one"]) {
		await pressControl(name);
	}

	expect(getDevice().services.playback.repeatMode.get()).toBe("off");
});

it("shuffles the queue", async () => {
	await pressControl("Shuffle: off");

	expect(isQueueShuffled(getDevice().services.playback.queue.get())).toBe(true);
});

it("marks the track as a favorite", async () => {
	await pressControl("Add to Favorites");

	expect(await screen.findByRole("button", { name: "Remove from Favorites" })).toBeOnTheScreen();
});

it("seeks by 10 seconds through the slider's accessibility action", async () => {
	const slider = await screen.findByLabelText("Song position");

	fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

	expect(slider).toHaveAccessibilityValue({ text: "0:10 of 0:30" });
});

it("counts a preset sleep timer down", async () => {
	await pressControl("Sleep timer");
	await pressControl("30 minutes");
	act(() => getDevice().clock.advance(10 * 60_000));

	expect(await screen.findByLabelText(/^Sleep timer: (20:00|19:\d\d)$/)).toBeOnTheScreen();
});

it("cancels a sleep timer", async () => {
	act(() => getDevice().services.playback.sleepTimer.start(30));

	await pressControl(/^Sleep timer: /);
	await pressControl("Cancel timer");

	expect(getDevice().services.playback.sleepTimer.state.get()).toBeNull();
});

it.each([
	{ hours: "0", minutes: "0", isValid: false },
	{ hours: "", minutes: "1", isValid: true },
	{ hours: "12", minutes: "0", isValid: true },
	{ hours: "12", minutes: "1", isValid: false },
])("validates a custom timer of $hours h $minutes min", async ({ hours, minutes, isValid }) => {
	await pressControl("Sleep timer");
	await pressControl("Custom");
	fireEvent.changeText(screen.getByLabelText("Hours"), hours);
	fireEvent.changeText(screen.getByLabelText("Minutes"), minutes);

	expect(screen.queryByText("Choose a time from 1 minute to 12 hours.") === null).toBe(isValid);
	await pressControl("Start timer");
	expect(getDevice().services.playback.sleepTimer.state.get() !== null).toBe(isValid);
});

async function playStation(): Promise<void> {
	const { radio } = getDevice().services;
	act(() => {
		for (const station of radio.listCurated().slice(0, 1)) {
			radio.playStation(station);
		}
	});
	await screen.findByText("Live radio");
}

it("has no seek bar for radio", async () => {
	await playStation();

	expect(screen.queryByLabelText("Song position")).toBeNull();
});

it("returns from radio to the queue", async () => {
	await playStation();

	await pressControl("Back to your queue");

	expect(await screen.findByText("Playing from Road trip")).toBeOnTheScreen();
});
