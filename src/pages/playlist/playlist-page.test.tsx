import { createFakeFile } from "@dev/testing/audio-fixtures";
import { listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { renderApp } from "@dev/testing/render-app";
import { chooseMenuAction, listRowNames, pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Services } from "~/core/create-services";

const getDevice = useTestDevice();
let services: Services;
let playlistId: string;

beforeEach(async () => {
	services = await getDevice().launch();
	const files = await Promise.all(
		["A", "B", "C"].map((title) => createFakeFile(`Music/${title}.mp3`, { title })),
	);
	await scanPhoneFiles(getDevice(), files);
	const trackIds = (await listSongs(services)).map((track) => track.id);
	playlistId = await services.playlists.createPlaylist("Mix", trackIds.reverse());
	renderApp(services, `/playlist/${playlistId}`);
	await screen.findByText("A");
});

async function listStoredTitles(): Promise<string[]> {
	const items = await services.playlists.listItems(playlistId, { offset: 0, limit: 10 });
	return items.map((item) => item.track.title);
}

it("restores a deleted song at its position on Undo", async () => {
	await chooseMenuAction("B", "Delete from playlist");
	await waitFor(() => expect(listRowNames()).toEqual(["Mix", "C", "A"]));

	await pressControl("Undo");

	await waitFor(() => expect(listRowNames()).toEqual(["Mix", "C", "B", "A"]));
});

it("says that a playlist of phone songs needs no download", async () => {
	await chooseMenuAction("Mix", "Download");

	expect(await screen.findByText("Already on this phone")).toBeTruthy();
});

it.each([
	["a blank name", "   ", "Give the playlist a name."],
	["a name of 101 characters", "x".repeat(101), "Use 100 characters or fewer."],
])("refuses %s and keeps the text", async (_description, name, message) => {
	await chooseMenuAction("Mix", "Rename");
	fireEvent.changeText(await screen.findByLabelText("Playlist name"), name);

	await pressControl("Save");

	await screen.findByText(message);
	expect(screen.getByLabelText("Playlist name").props.value).toBe(name);
	expect((await services.playlists.getPlaylist(playlistId))?.name).toBe("Mix");
});

it("keeps the playlist when its deletion is cancelled", async () => {
	await chooseMenuAction("Mix", "Delete playlist");

	await pressControl("Cancel");

	expect(await screen.findByRole("heading", { name: "Mix" })).toBeTruthy();
	expect(await services.playlists.getPlaylist(playlistId)).not.toBeNull();
});

it("plays in the chosen sort order", async () => {
	await pressControl("Sort by Custom order");
	await pressControl("Title", "radio");
	await waitFor(() => expect(listRowNames()).toEqual(["Mix", "A", "B", "C"]));

	await pressControl("Play");

	await waitFor(() => expect(services.playback.nowPlaying.get()?.title).toBe("A"));
});

it("moves a song with a screen reader's action", async () => {
	await pressControl("Reorder");

	fireEvent(await screen.findByLabelText("Reorder C"), "accessibilityAction", {
		nativeEvent: { actionName: "moveDown" },
	});

	await waitFor(async () => expect(await listStoredTitles()).toEqual(["B", "C", "A"]));
});

it("says so when the playlist no longer exists", async () => {
	await services.playlists.deletePlaylist(playlistId);

	expect(await screen.findByText("Nothing here")).toBeTruthy();
});
