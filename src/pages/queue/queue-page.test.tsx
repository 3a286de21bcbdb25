import {
	addTracks,
	getCurrentTitle,
	getQueueTitles,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it, jest } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";

const getDevice = useTestDevice();
let trackIds: number[];

beforeEach(async () => {
	await getDevice().launch();
	trackIds = await addTracks(getDevice(), "local", "ABC");
});

async function renderQueue(queuedIds = trackIds, startIndex = 0): Promise<void> {
	const device = getDevice();
	device.services.playback.playTracks(queuedIds, { startIndex });
	await waitUntilPlaying(device);
	renderApp(device.services, "/queue");
}

async function performAction(name: string | RegExp, actionName: string): Promise<void> {
	const control = await screen.findByRole("button", { name });
	fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } });
}

it("plays the tapped entry", async () => {
	await renderQueue();

	await pressControl(/^C, /);

	await screen.findByText("3 of 3");
	expect(getDevice().services.playback.queue.get().currentIndex).toBe(2);
});

it("moves an entry through the handle's accessibility action", async () => {
	await renderQueue();

	await performAction("Reorder song 3", "moveUp");

	expect(await getQueueTitles(getDevice())).toBe("ACB");
});

it("removes an entry through its accessibility action, and Undo restores its index", async () => {
	await renderQueue();

	await performAction(/^B, /, "remove");
	expect(await getQueueTitles(getDevice())).toBe("AC");
	await pressControl("Undo");

	expect(await getQueueTitles(getDevice())).toBe("ABC");
});

it("moves an earlier entry after the current one from the long-press menu", async () => {
	await renderQueue(trackIds, 1);

	fireEvent(await screen.findByRole("button", { name: /^A, / }), "longPress");
	await pressControl("Play next");

	expect(await getQueueTitles(getDevice())).toBe("BAC");
	expect(getCurrentTitle(getDevice())).toBe("B");
});

it("asks before it clears the queue", async () => {
	await renderQueue();

	await pressControl("Clear");
	expect(await getQueueTitles(getDevice())).toBe("ABC");
	await pressControl("Clear queue");

	expect(await screen.findByText("Your queue is empty")).toBeOnTheScreen();
});

it("opens 100,000 entries at the current one, with one read for its rows", async () => {
	const manyIds = Array.from({ length: 100_000 }, (_, index) => Number(trackIds[index % 3]));
	await renderQueue(manyIds, 60_000);
	const getTracks = jest.spyOn(getDevice().services.library, "getTracks");

	await screen.findByRole("button", { name: "Reorder song 60,001" });

	expect(screen.getAllByLabelText(/^Reorder/).length).toBeLessThan(100);
	expect(getTracks.mock.calls.filter(([ids]) => ids.length === trackIds.length)).toHaveLength(1);
});
