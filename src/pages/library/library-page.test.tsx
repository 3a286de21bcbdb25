import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { renderApp } from "@dev/testing/render-app";
import {
	chooseMenuAction,
	listRowNames,
	pressControl,
	pressTab,
} from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import type { Services } from "~/core/create-services";
import { isOfflineOnlyAtom } from "~/state/library";

const getDevice = useTestDevice();
let services: Services;

beforeEach(async () => {
	services = await getDevice().launch();
	getDefaultStore().set(isOfflineOnlyAtom, false);
});

describe("without music", () => {
	it("offers Add music", async () => {
		renderApp(services);

		expect(await screen.findByRole("button", { name: "Add music" })).toBeTruthy();
	});

	it("lists the phone's songs after Grant access", async () => {
		const file = await createFakeFile("Music/a.mp3", { title: "Anchor" });
		await getDevice().writePhoneFile(file.path, file.bytes);
		renderApp(services);

		await pressControl("Grant access");

		await screen.findByText("Anchor");
		expect(screen.queryByText("Grant access")).toBeNull();
	});

	it("offers Retry when the database cannot be read", async () => {
		jest.spyOn(services.library, "countTracks").mockRejectedValue(new Error("disk I/O error"));
		renderApp(services);
		await screen.findByText("Something went wrong");
		jest.mocked(services.library.countTracks).mockRestore();

		await pressControl("Retry");

		expect(await screen.findByText("Add music")).toBeTruthy();
	});
});

describe("with a phone song and a server song", () => {
	let sourceId: string;

	beforeEach(async () => {
		await scanPhoneFiles(getDevice(), [
			await createFakeFile("Music/a.mp3", { title: "Anchor", artist: "Zed", album: "Harbor" }),
		]);
		sourceId = await connectFakeSource(getDevice(), "navidrome", [
			await createFakeFile("Music/b.mp3", { title: "Brackish", artist: "Abe", album: "Estuaries" }),
		]);
		renderApp(services);
		await screen.findByText("Brackish");
	});

	it("queues the list and marks the tapped song as playing", async () => {
		fireEvent.press(screen.getByText("Brackish"));

		await screen.findByLabelText("Brackish, Abe, On a server, Now playing");
		expect(services.playback.queue.get()).toMatchObject({
			currentIndex: 1,
			context: { kind: "songs" },
		});
	});

	it("sorts one tab without changing the others", async () => {
		await pressControl("Sort by Title, A to Z");
		await pressControl("Artist", "radio");

		await waitFor(() => expect(listRowNames()).toEqual(["Brackish", "Anchor"]));
		expect(services.settings.get().tabSorts.albums.field).toBe("title");
	});

	it("shuffles only what plays offline under the Downloaded filter", async () => {
		await pressControl("Downloaded", "checkbox");
		await screen.findByText("1 song");

		await pressControl("Shuffle all");

		const anchor = await findSong(services, "Anchor");
		await waitFor(() => expect(services.playback.queue.get().trackIds).toEqual([anchor.id]));
	});

	it("applies the Downloaded filter to Search", async () => {
		await pressControl("Downloaded", "checkbox");
		await pressTab("Search");

		fireEvent.changeText(await screen.findByLabelText("Songs, albums and artists"), "brack");

		expect(await screen.findByText("No matches")).toBeTruthy();
	});

	it("explains why a remote song does not play offline", async () => {
		act(() => getDevice().networkMonitor.networkType.set("none"));

		fireEvent.press(await screen.findByLabelText("Brackish, Abe, Not available offline"));

		await screen.findByText("You're offline, and “Brackish” isn't downloaded.");
		expect(services.playback.nowPlaying.get()).toBeNull();
	});

	it("shows a reconnect banner for a source that signed the user out", async () => {
		await services.sources.saveStatus(sourceId, "needsAuth");

		expect(await screen.findByRole("button", { name: "Reconnect" })).toBeTruthy();
	});

	it("marks a song as downloaded after Download", async () => {
		await chooseMenuAction("Brackish", "Download");

		expect(await screen.findByLabelText("Brackish, Abe, Downloaded")).toBeTruthy();
	});

	it("warns that deleting a kept download removes its song", async () => {
		await chooseMenuAction("Brackish", "Download");
		await screen.findByLabelText("Brackish, Abe, Downloaded");
		await act(() => services.sources.remove(sourceId, { shouldKeepDownloads: true }));
		await pressControl("Downloads");
		await screen.findByRole("heading", { name: "On this phone" });

		await chooseMenuAction("Brackish", "Delete download");

		expect(await screen.findByText(/it leaves your library too/)).toBeTruthy();
	});

	it("cancels a waiting download from its ring", async () => {
		act(() => getDevice().networkMonitor.networkType.set("cellular"));
		await chooseMenuAction("Brackish", "Download");
		await screen.findByText("Downloads when you're on Wi-Fi");

		await pressControl("Cancel download of Brackish");

		await screen.findByLabelText("More options for Brackish");
		expect((await findSong(services, "Brackish")).downloadState).toBe("none");
	});

	it("offers no download for a phone song", async () => {
		fireEvent(screen.getByText("Anchor"), "longPress");

		await screen.findByText("Play next");
		expect(screen.queryByText("Download")).toBeNull();
	});

	it("shows the source, format and size under Details", async () => {
		await chooseMenuAction("Anchor", "Details");

		await screen.findByText("This phone");
		expect(screen.getByText("MP3")).toBeTruthy();
		expect(screen.getByText(/^\d+ KB$/)).toBeTruthy();
	});

	it("leads from a song to its album, and on to the artist", async () => {
		await chooseMenuAction("Brackish", "Go to album");
		await screen.findByRole("heading", { name: "Estuaries" });

		await pressControl("Abe", "link");

		expect(await screen.findByText("1 album • 1 song")).toBeTruthy();
	});

	it.each([
		["album", { album: "Deltas" }],
		["artist", { artist: "Deltas", albumArtist: "Deltas" }],
	])("keeps showing an %s that a tag edit renames", async (pageName, tags) => {
		const track = await findSong(services, "Brackish");
		await chooseMenuAction("Brackish", `Go to ${pageName}`);
		await screen.findByRole("button", { name: "Shuffle" });

		await act(() => services.library.saveTags(track.id, { ...track, ...tags }));

		expect(await screen.findByRole("heading", { name: "Deltas" })).toBeTruthy();
	});

	it("ranks Most played by play count", async () => {
		const [anchor, brackish] = [
			await findSong(services, "Anchor"),
			await findSong(services, "Brackish"),
		];
		for (const track of [brackish, brackish, anchor]) {
			await services.history.recordPlay(track.id, 3000);
		}

		await pressTab("Playlists");
		fireEvent.press(await screen.findByText("Most played"));

		await screen.findByText("Abe • 2 plays");
		expect(listRowNames()).toEqual(["Brackish", "Anchor"]);
	});
});
