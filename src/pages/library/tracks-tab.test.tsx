import { addTracks, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { expect, it, jest } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { AppProviders } from "~/components/app-providers";
import { TracksTab } from "./tracks-tab";

const getDevice = useTestDevice();

it("renders no row again for a position update, unlike for a track change", async () => {
	const device = getDevice();
	const services = await device.launch();
	const { playback } = services;
	playback.playTracks(await addTracks(device, "local", "AB"));
	await waitUntilPlaying(device, "A");
	const onRender = jest.fn();
	// Without the tab shell, whose mini-player does render for each position.
	render(
		<AppProviders services={services}>
			<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
				<Profiler id="songs" onRender={onRender}>
					<TracksTab tab="songs" />
				</Profiler>
			</SafeAreaInsetsContext>
		</AppProviders>,
	);
	await screen.findByLabelText(/^A, .*Now playing$/);
	await screen.findByText("B");
	act(() => {});
	onRender.mockClear();

	// Synchronous, so that no query can settle and render in between.
	act(() => device.audioEngine.advance(3000));

	expect(playback.positionMs.get()).toBe(3000);
	expect(onRender).not.toHaveBeenCalled();

	playback.next();

	await screen.findByLabelText(/^B, .*Now playing$/);
	expect(onRender).toHaveBeenCalled();
});
