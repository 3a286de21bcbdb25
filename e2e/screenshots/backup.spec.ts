import { BackupDriver, createPlaylist } from "../support/backup-driver";
import { test as testWithoutServer } from "../support/fixtures";
import { expect, test } from "../support/server-fixtures";
import { captureScreen } from "./capture-screen";

testWithoutServer("backup without a server address", async ({ app, page }) => {
	await app.launch("/backup");
	await expect(page.getByText("Backup isn't available")).toBeVisible();
	await captureScreen(page, "backup-not-configured");
});

test("sign-in and paywall", async ({ app, page, apiServer }) => {
	const backup = new BackupDriver(apiServer);
	await app.launch("/backup");
	await captureScreen(page, "backup-sign-in");
	await app.setNetwork("none");
	await page.getByLabel("Email", { exact: true }).fill(backup.email);
	await app.getButton("Send code").click();
	await captureScreen(page, "backup-sign-in-offline");
	await app.setNetwork("wifi");

	const code = await backup.requestCode(app);
	await page.getByLabel("Code", { exact: true }).fill(code === "408215" ? "408216" : "408215");
	await expect(page.getByText(/That code is wrong/)).toBeVisible();
	await captureScreen(page, "backup-code");
	await page.getByLabel("Code", { exact: true }).fill(code);
	await expect(app.getButton("Subscribe")).toBeVisible();
	await captureScreen(page, "backup-paywall");
	await app.getButton("Close").click();
	await captureScreen(page, "backup-not-subscribed");

	await page.evaluate(() => {
		Object.defineProperty(window.tunebrook.services.subscription, "canPurchase", { value: false });
	});
	await app.getButton("Back up now").click();
	await captureScreen(page, "backup-paywall-without-store");
});

test("backup states", async ({ app, page, apiServer }) => {
	const backup = new BackupDriver(apiServer);
	await app.launch();
	await app.scanPhone();
	await app.getTrackRow("Café del Mar").click();
	await app.getTab("Settings").click();
	await page.getByRole("button", { name: /Backup/ }).click();
	await backup.signInAndSubscribe(app);
	await backup.backUp(app);
	await expect(page.getByText("Backup complete")).toBeHidden();
	await captureScreen(page, "backup-saved");

	await page.route(`${apiServer.url}/backup`, () => undefined);
	await app.getButton("Back up now").click();
	await captureScreen(page, "backup-running");
	await app.getButton("Cancel").click();

	await app.setNetwork("none");
	await expect(page.getByText(/You're offline\. Connect/)).toBeVisible();
	await captureScreen(page, "backup-offline");
	await page.route(`${apiServer.url}/entitlement`, (route) => route.abort(), { times: 1 });
	await app.setNetwork("wifi");
	await expect(page.getByText("Couldn't verify your subscription.")).toBeVisible();
	await captureScreen(page, "backup-unverified");

	await backup.expireSubscription(app, 3);
	await app.getButton("Retry").click();
	await expect(page.getByText(/You can restore until/)).toBeVisible();
	await captureScreen(page, "backup-expired");
	await backup.expireSubscription(app, 31);
	await app.launch("/backup");
	await expect(page.getByText("Subscription ended")).toBeVisible();
	await captureScreen(page, "backup-locked");
	await app.getButton("Delete account").click();
	await captureScreen(page, "backup-delete-account");
});

test("restore", async ({ app, page, apiServer }) => {
	const backup = new BackupDriver(apiServer);
	await app.launch("/backup");
	await app.scanPhone();
	await app.addSource("navidrome");
	await app.addSource("dropbox");
	await createPlaylist(app, "Road trip", ["Perigee", "Brackish", "Mudlark", "Lichen"]);
	await backup.signInAndSubscribe(app);
	await backup.backUp(app);

	await backup.reinstallAndSignIn(app);
	await app.getButton("Back up now").click();
	await expect(app.getButton("Replace backup")).toBeVisible();
	await captureScreen(page, "backup-replace");
	await app.getButton("Restore it first").click();
	await expect(page.getByText("Partly restored")).toBeVisible();
	await captureScreen(page, "backup-report-partial");
	await page.mouse.wheel(0, 2000);
	await captureScreen(page, "backup-report-unmatched");

	await app.addSource("navidrome");
	await app.addSource("dropbox");
	await app.getButton("Restore again").click();
	await expect(page.getByText("Everything is back")).toBeVisible();
	await captureScreen(page, "backup-report-complete");
});
