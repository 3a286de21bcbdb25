import { createFakeFile } from "@dev/testing/audio-fixtures";
import { scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { renderApp } from "@dev/testing/render-app";
import { pressControl, pressTab } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

beforeEach(async () => {
	const device = getDevice();
	await device.launch();
	await scanPhoneFiles(device, [
		await createFakeFile("Music/a.mp3", {
			title: "Anchor",
			artist: "Salt Choir",
			album: "Estuaries",
		}),
		await createFakeFile("Music/b.mp3", { title: "Café del Mar", artist: "Inés", album: "Marea" }),
		await createFakeFile("Music/c.mp3", {
			title: "Marzipan",
			artist: "Marlowe",
			album: "100% Sugar/Salt",
		}),
	]);
	renderApp(device.services, "/search");
});

async function typeQuery(query: string): Promise<void> {
	fireEvent.changeText(await screen.findByLabelText("Songs, albums and artists"), query);
}

it("groups the matches by songs, albums and artists", async () => {
	await typeQuery("mar");

	await screen.findByText("Café del Mar");
	expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
		"Search",
		"Songs",
		"Albums",
		"Artists",
	]);
});

it("shows No matches for a query that matches nothing", async () => {
	await typeQuery("zzz");

	expect(await screen.findByText("No matches")).toBeTruthy();
});

it("leads from a group without matches to the other results", async () => {
	await typeQuery("anchor");
	await pressTab("Artists");

	await pressControl("Show all results");

	expect(await screen.findByText("Anchor")).toBeTruthy();
});

it("plays the tapped result, not the library's track at its index", async () => {
	const { playback } = getDevice().services;
	await typeQuery("mar");

	fireEvent.press(await screen.findByText("Marzipan"));

	await waitUntil(() => playback.nowPlaying.get() !== null);
	expect(playback.nowPlaying.get()?.title).toBe("Marzipan");
	expect(playback.queue.get().trackIds).toHaveLength(2);
});

it("opens an album whose title holds URL syntax", async () => {
	await typeQuery("sugar");

	fireEvent.press(await screen.findByText("100% Sugar/Salt"));

	expect(await screen.findByRole("heading", { name: "100% Sugar/Salt" })).toBeTruthy();
});
