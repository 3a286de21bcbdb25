import { expect, test } from "../support/fixtures";
import { captureScreen } from "./capture-screen";

test("failed start", async ({ app: { page }, backend }) => {
	await page.route(`${backend.url}/**`, (route) => route.abort());
	await captureScreen(page, "startup-error", async (colorScheme) => {
		// No settings exist before the services start, so the page loads with the system's theme.
		await page.emulateMedia({ colorScheme });
		await page.goto("/", { timeout: 120_000 });
		await expect(page.getByRole("heading", { name: "Tunebrook couldn't start" })).toBeVisible();
	});
});
