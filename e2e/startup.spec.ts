import { expect, test } from "./support/fixtures";

test("a failed start offers Retry, which starts the app", async ({ app, backend, page }) => {
	const errorHeading = page.getByRole("heading", { name: "Tunebrook couldn't start" });
	await page.route(`${backend.url}/**`, (route) => route.abort());
	await page.goto("/", { timeout: 120_000 });
	await expect(errorHeading).toBeVisible();
	await page.unrouteAll();

	await app.getButton("Retry").click();

	await page.waitForFunction(() => window.tunebrook !== undefined, null, { timeout: 120_000 });
	await expect(errorHeading).toBeHidden();
});
