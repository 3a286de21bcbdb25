import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import type { AppDriver } from "./support/app-driver";
import { BackupDriver, createPlaylist } from "./support/backup-driver";
import { expect, test } from "./support/server-fixtures";

const COVER_PATH = resolve(__dirname, "../assets/icon.png");
const PLAYLISTS = {
	"Road trip": ["Perigee", "Brackish", "Café del Mar"],
	Evening: ["Mudlark", "Cairn"],
};

async function expectPlaylist(app: AppDriver, name: string, titles: string[]): Promise<void> {
	await app.page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
	await expect(
		app.page.getByRole("button", { name: /^More options for (?!Road|Evening)/ }),
	).toHaveCount(titles.length);
	const rowOffsets: number[] = [];
	for (const title of titles) {
		rowOffsets.push((await app.getTrackRow(title).boundingBox())?.y ?? Number.NaN);
	}
	expect(rowOffsets).toEqual([...rowOffsets].sort((left, right) => left - right));
	await app.getButton("Back").click();
}

test("Acceptance check 10: two playlists return after a reinstall", async ({
	app,
	page,
	apiServer,
}) => {
	// Two installations, each with its own scans.
	test.slow();
	const backup = new BackupDriver(apiServer);
	await app.launch();
	await app.scanPhone();
	await app.addSource("navidrome");
	for (const [name, titles] of Object.entries(PLAYLISTS)) {
		await createPlaylist(app, name, titles);
	}
	await app.getTab("Settings").click();
	await page.getByRole("button", { name: /Backup/ }).click();
	await backup.signInAndSubscribe(app);
	await backup.backUp(app);

	await backup.reinstallAndSignIn(app);
	await app.getButton("Back up now").click();
	await app.getButton("Restore it first").click();
	await expect(page.getByText("2 songs weren't found")).toBeVisible();
	await expect(page.getByText("Brackish")).toBeVisible();
	await app.addSource("navidrome");
	await app.getButton("Restore again").click();
	await expect(page.getByText("Everything is back")).toBeVisible();

	await app.getTab("Library").click();
	await app.getTab("Playlists").click();
	for (const [name, titles] of Object.entries(PLAYLISTS)) {
		await expectPlaylist(app, name, titles);
	}
});

test("Acceptance check 11: Back up now shows a non-subscriber the Paywall", async ({
	app,
	page,
	apiServer,
}) => {
	await app.launch("/backup");
	await new BackupDriver(apiServer).signIn(app);
	await app.getButton("Close").click();
	await expect(page.getByText("Not subscribed")).toBeVisible();
	await expect(app.getButton("Subscribe")).toBeHidden();

	await app.getButton("Back up now").click();

	await expect(page.getByText("Never lose a playlist")).toBeVisible();
	await expect(app.getButton("Subscribe")).toBeVisible();
});

test("the server accepts covers, stations and settings, and they return", async ({
	app,
	page,
	apiServer,
}) => {
	const backup = new BackupDriver(apiServer);
	await app.launch("/backup");
	await app.scanPhone();
	const coverBytes = [...(await readFile(COVER_PATH))];
	await page.evaluate(async (imageBytes) => {
		const { library, covers, radio, settings } = window.tunebrook.services;
		await library.setCustomCover([1], await covers.createCustomCover(new Uint8Array(imageBytes)));
		await Promise.all(radio.listCurated().map((station) => radio.setFavorite(station, true)));
		settings.set({ ...settings.get(), theme: "dark" });
	}, coverBytes);
	const readUserData = (): Promise<unknown> =>
		page.evaluate(async () => {
			const { database, radio, settings } = window.tunebrook.services;
			return Promise.all([
				database.queryAll("SELECT title FROM tracks WHERE custom_cover_ref IS NOT NULL"),
				radio.listFavorites(),
				settings.get(),
			]);
		});
	const expectedData = await readUserData();
	await backup.signInAndSubscribe(app);
	await backup.backUp(app);

	await backup.reinstallAndSignIn(app);
	await app.getButton("Restore").click();

	await expect(page.getByText("Everything is back")).toBeVisible();
	expect(await readUserData()).toEqual(expectedData);
});

test("after expiry Restore still works", async ({ app, page, apiServer }) => {
	const backup = new BackupDriver(apiServer);
	await app.launch("/backup");
	await backup.signInAndSubscribe(app);
	await backup.backUp(app);
	await backup.expireSubscription(app, 1);

	await app.getButton("Back up now").click();
	await app.getButton("Close").click();
	await expect(page.getByText(/You can restore until/)).toBeVisible();
	await app.getButton("Restore").click();

	await expect(page.getByText("Everything is back")).toBeVisible();
});

test("deleting the account removes the backup", async ({ app, page, apiServer }) => {
	const backup = new BackupDriver(apiServer);
	await app.launch("/backup");
	await backup.signInAndSubscribe(app);
	await backup.backUp(app);

	await app.getButton("Delete account").click();
	await app.sheet.getByRole("button", { name: "Delete account" }).click();
	await backup.signInAndSubscribe(app);
	await expect(page.getByText("No backup yet")).toBeVisible();
});

test("a server that does not answer shows a spinner and then Retry", async ({
	app,
	page,
	apiServer,
}) => {
	await app.launch("/backup");
	await page.route(`${apiServer.url}/auth/request-code`, () => undefined, { times: 1 });
	await page.getByLabel("Email", { exact: true }).fill(new BackupDriver(apiServer).email);

	await app.getButton("Send code").click();
	await expect(app.getButton("Send code")).toHaveAttribute("aria-busy", "true");
	await expect(page.getByText("The server is taking too long to answer.")).toBeVisible();
	await app.getButton("Retry").click();

	await expect(page.getByText("Check your email")).toBeVisible();
});
