import { type FakeCatalogApi, mountFakeCatalogApi } from "@dev/servers/backend/fake-catalog-api";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

const getDevice = useTestDevice();
let api: FakeCatalogApi;

beforeEach(async () => {
	api = await mountFakeCatalogApi(getDevice());
	await getDevice().launch();
	await scanPhoneFiles(getDevice(), [
		await createFakeFile("Music/Anchor.mp3"),
		await createFakeFile("Music/Brackish.mp3"),
	]);
});

/** The playlist holds each song twice. */
async function openPlaylistEnrichment(): Promise<void> {
	const { services } = getDevice();
	const trackIds = (await listSongs(services)).map((track) => track.id);
	const playlistId = await services.playlists.createPlaylist("Mix", [...trackIds, ...trackIds]);
	renderApp(services, `/enrich?playlistId=${playlistId}`);
}

it("shows the progress and a result for each song", async () => {
	api.rejections.push({ status: 503 });
	await openPlaylistEnrichment();
	await pressControl("Start");

	await screen.findByText("2/2");
	await screen.findByText("Failed: The server is busy");
	expect(await screen.findByText(/^Updated artist, album, .*cover, lyrics$/)).toBeTruthy();
});

it("filters the results by outcome", async () => {
	api.rejections.push({ status: 503 });
	await openPlaylistEnrichment();
	await pressControl("Start");
	await screen.findByText("2/2");
	await pressControl("Failed 1", "checkbox");

	await waitUntil(() => screen.queryByText("Brackish") === null);
	expect(screen.getByText("Anchor")).toBeTruthy();
});

it("says so when no song has the filter's outcome", async () => {
	await openPlaylistEnrichment();
	await pressControl("Start");
	await screen.findByText("2/2");
	await pressControl("Failed 0", "checkbox");

	expect(await screen.findByText("No songs failed.")).toBeTruthy();
});

it("replaces existing tags when Overwrite is ticked and confirmed", async () => {
	await openPlaylistEnrichment();
	await pressControl(/Overwrite existing tags/, "checkbox");
	await screen.findByRole("checkbox", { checked: true });
	await pressControl("Start");
	await pressControl("Overwrite");

	await screen.findByText("2/2");
	expect((await listSongs(getDevice().services)).map(({ title }) => title)).toEqual([
		"Faro",
		"Faro",
	]);
});

it("stops on Cancel", async () => {
	api.rejections.push({ status: 429, retryAfterSeconds: 3600 });
	await openPlaylistEnrichment();
	await pressControl("Start");
	await pressControl("Cancel");

	await screen.findByText("Cancelled. The changes so far are kept.");
	expect(screen.getByText("0/2")).toBeTruthy();
});

it("carries on after the screen is left, and announces the end", async () => {
	api.rejections.push({ status: 429, retryAfterSeconds: 3600 });
	await openPlaylistEnrichment();
	await pressControl("Start");
	await waitUntil(() => api.lookups.length === 1);
	await pressControl("Back");
	await waitUntil(() => screen.queryByText("Fill in tags") === null);
	getDevice().clock.skipDelays();
	getDevice().clock.advance(3_600_000);

	expect(await screen.findByText("Finished “Mix”: 2 updated")).toBeTruthy();
});

it("shows You're offline and does not start", async () => {
	getDevice().networkMonitor.networkType.set("none");
	await openPlaylistEnrichment();

	await screen.findByText("You're offline");
	expect(screen.getByRole("button", { name: "Start", disabled: true })).toBeTruthy();
});

it("explains a build without a server", async () => {
	getDevice().configuration.apiUrl = null;
	await openPlaylistEnrichment();

	expect(await screen.findByText("Not available in this version")).toBeTruthy();
});
