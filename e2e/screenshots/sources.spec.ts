import { writeFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures";
import { allowCloudDrive, submitServerForm } from "../support/sources-driver";
import { captureScreen } from "./capture-screen";

test("onboarding", async ({ app, page }) => {
	await app.launchUnprepared();
	await expect(app.getButton("Not now")).toBeVisible();
	await captureScreen(page, "onboarding-welcome");
	await app.getButton("Find music on this phone").click();
	await expect(page.getByText(/^Found \d+ songs/)).toBeVisible();
	await captureScreen(page, "onboarding-sources");
});

test("denied permission", async ({ app, page }) => {
	await app.launch("/sources/local");
	await expect(app.getButton("Grant access")).toBeVisible();
	await captureScreen(page, "sources-permission-denied");
});

test("changing a source", async ({ app, page }) => {
	await app.launch();
	await app.addSource("navidrome");
	await app.chooseMenuAction("Brackish", "Download");
	await expect(app.getTrackRow("Brackish")).toHaveAccessibleName(/Downloaded/);
	await app.getButton("Sources").click();
	await page.getByRole("button", { name: /^Navidrome/ }).click();
	await app.getButton("Rename source").click();
	await app.sheet
		.getByLabel("Name")
		.fill("The old Navidrome server in the cupboard under the stairs");
	await captureScreen(page, "sources-rename");
	await app.getButton("Save").click();
	await app.getButton("Remove").click();
	await captureScreen(page, "sources-remove-with-downloads");
});

test("adding sources", async ({ app, backend, page }) => {
	await app.launch("/sources");
	await captureScreen(page, "sources-first");
	await page.getByRole("button", { name: /^Cloud drive/ }).click();
	await captureScreen(page, "sources-add-cloud");
	await allowCloudDrive(app, "Dropbox");
	await app.getButton("Open Music").click();
	await page.getByRole("checkbox", { name: "Moss & Marrow" }).click();
	await captureScreen(page, "sources-directories");
	await app.getButton("Save and scan").click();

	await page.getByRole("button", { name: /^Media server/ }).click();
	await captureScreen(page, "sources-add-server");
	await submitServerForm(app, "Jellyfin", `${backend.server.url}/jellyfin`, "wrong");
	await expect(page.getByText("The username or password is wrong.")).toBeVisible();
	await captureScreen(page, "sources-add-server-error");
	await app.getButton("Use Quick Connect").click();
	await expect(app.sheet.getByText(/^\d{6}$/)).toBeVisible();
	await captureScreen(page, "sources-quick-connect");
	await app.getButton("Cancel").click();
	await submitServerForm(app, "Subsonic", `${backend.server.url}/subsonic`);
	await expect(app.getButton("Connect anyway")).toBeVisible();
	await captureScreen(page, "sources-plain-password");
});

test("connected sources", async ({ app, backend, page }) => {
	await writeFile(backend.musicStorage.resolvePath("Music/notes.txt"), "Notes");
	await writeFile(backend.musicStorage.resolvePath("Music/damaged.mp3"), "Not audio");
	await app.launch("/sources");
	await app.scanPhone();
	const serverId = await app.addSource("jellyfin");
	const driveId = await app.addSource("dropbox");
	await app.addSource("googleDrive");
	backend.server.getProvider("dropbox").revokeAccess();
	await page.evaluate((id) => window.tunebrook.services.scanner.scan(id), driveId);
	backend.server.faults.latencyMs = 25_000;
	await page.evaluate((id) => void window.tunebrook.services.scanner.scan(id), serverId);
	await captureScreen(page, "sources-list");

	await page.getByRole("button", { name: /^This phone/ }).click();
	await captureScreen(page, "sources-phone");
	await page.evaluate((id) => window.tunebrook.services.scanner.cancel(id), serverId);
	backend.server.faults.isUnreachable = true;
	backend.server.faults.latencyMs = 0;
	await app.launch(`/sources/${serverId}`);
	await app.getButton("Rescan").click();
	await expect(page.getByText(/^Unreachable/)).toBeVisible();
	await captureScreen(page, "sources-unreachable");
	await app.getButton("Remove").click();
	await captureScreen(page, "sources-remove");
	await app.getButton("Cancel").click();
	await page.getByRole("button", { name: /^Choose folders/ }).click();
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "sources-directories-error");
});
