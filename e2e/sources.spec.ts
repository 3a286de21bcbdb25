import { writeFile } from "node:fs/promises";
import { createMp3 } from "@dev/testing/audio-fixtures";
import { expect, test } from "./support/fixtures";
import { allowCloudDrive, submitServerForm } from "./support/sources-driver";

const CLOUD_DRIVES = {
	googleDrive: "Google Drive",
	dropbox: "Dropbox",
	oneDrive: "OneDrive",
	box: "Box",
	pCloud: "pCloud",
};
const MEDIA_SERVERS = {
	jellyfin: "Jellyfin",
	emby: "Emby",
	plex: "Plex",
	navidrome: "Navidrome",
	subsonic: "Subsonic",
};

/** Saves the open checklist, and plays one of the provider's MP3 files from the Library. */
async function scanAndPlay(app, backend, provider) {
	const { tags } = backend.server
		.getLibrary(provider)
		.files.find(({ path }) => /\.mp3$/.test(path));
	await app.getButton("Save and scan").click();
	await app.page.getByRole("button", { name: /scanned just now/ }).waitFor();
	await app.getButton("Back").click();
	await app.getTrackRow(tags.title).click();
	await app.expectPlaying(tags.title);
}

async function openAddPage(app, kind: RegExp) {
	await app.launch();
	await app.getButton("Add music").click();
	await app.page.getByRole("button", { name: kind }).click();
}

for (const [provider, name] of Object.entries(CLOUD_DRIVES)) {
	test(`${name} is added through the screens and plays a track`, async ({ app, backend, page }) => {
		await openAddPage(app, /^Cloud drive/);
		await allowCloudDrive(app, name);
		await page.getByRole("checkbox", { name: "Music", exact: true }).click();
		await scanAndPlay(app, backend, provider);
	});
}

for (const [provider, name] of Object.entries(MEDIA_SERVERS)) {
	test(`${name} is added through the screens and plays a track`, async ({ app, backend }) => {
		await openAddPage(app, /^Media server/);
		await submitServerForm(app, name, `${backend.server.url}/${provider}`);
		if (provider === "subsonic") {
			await app.getButton("Connect anyway").click();
		}
		await scanAndPlay(app, backend, provider);
	});
}

test("Jellyfin is added with an approved Quick Connect code", async ({ app, backend, page }) => {
	await openAddPage(app, /^Media server/);
	await page.getByLabel("Server address").fill(`${backend.server.url}/jellyfin`);
	await app.getButton("Use Quick Connect").click();
	const code = await app.sheet.getByText(/^\d{6}$/).innerText();
	await page.request.post(`${backend.server.url}/jellyfin/quick-connect`, { form: { code } });
	await scanAndPlay(app, backend, "jellyfin");
});

test("an unticked subfolder leaves the library", async ({ app, page }) => {
	await app.launch("/sources/local");
	await app.scanPhone();
	await page.getByRole("button", { name: /^Choose folders/ }).click();
	await page.getByRole("checkbox", { name: "Nordlys Trio" }).click();
	await app.getButton("Save and scan").click();
	await expect(page.getByText("Music, except Nordlys Trio")).toBeVisible();
	await app.getButton("Back").click();
	await expect(app.getTrackRow("Apogee")).toBeVisible();
	await expect(app.getTrackRow("Above the Treeline")).toBeHidden();
});

test("a drive that signed the user out reconnects from its banner", async ({
	app,
	backend,
	page,
}) => {
	await app.launch("/sources");
	const sourceId = await app.addSource("dropbox");
	backend.server.getProvider("dropbox").revokeAccess();
	await page.evaluate((id) => window.tunebrook.services.scanner.scan(id), sourceId);
	await allowCloudDrive(app, "Reconnect");
	await expect(page.getByRole("button", { name: /^Dropbox.*scanned just now/ })).toBeVisible();
});

test("Acceptance check 12: a rescan of an unreachable server keeps its tracks listed", async ({
	app,
	backend,
	page,
}) => {
	await app.launch();
	await app.addSource("navidrome");
	backend.server.faults.isUnreachable = true;
	await app.getButton("Sources").click();
	await page.getByRole("button", { name: /^Navidrome/ }).click();
	await app.getButton("Rescan").click();
	await expect(page.getByText(/^Unreachable/).filter({ visible: true })).toBeVisible();
	await app.getTab("Library").click();
	await expect(app.getTrackRow("Brackish")).toBeVisible();
});

test.describe("on a new phone", () => {
	test.use({ hasDemoLibrary: false });

	test("Acceptance check 1: three MP3s in an included folder are exactly three songs", async ({
		app,
		backend,
		page,
	}) => {
		for (const title of ["One", "Three", "Two"]) {
			await writeFile(
				backend.musicStorage.resolvePath(`Music/${title}.mp3`),
				await createMp3({ title }),
			);
		}
		await app.launchUnprepared();
		await app.getButton("Find music on this phone").click();
		await app.getButton("Go to Library").click();
		await expect(page.getByText("3 songs", { exact: true })).toBeVisible();
		await expect.poll(() => app.listRowNames()).toEqual(["One", "Three", "Two"]);
	});

	test("the onboarding opens the media server form", async ({ app, page }) => {
		await app.launchUnprepared();
		await app.getButton("Not now").click();
		await page.getByRole("button", { name: /^Media server/ }).click();
		await expect(page.getByLabel("Server address")).toBeVisible();
	});
});
