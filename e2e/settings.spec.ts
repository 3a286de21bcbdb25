import { expect, test } from "./support/fixtures";

const LIGHT_THEME_TEXT_COLOR = "rgb(31, 28, 27)";
const DARK_THEME_TEXT_COLOR = "rgb(255, 255, 255)";

test("the chosen theme overrides the phone's, and holds after a relaunch", async ({
	app,
	page,
}) => {
	const title = page.getByRole("heading", { name: "Settings" });
	await page.emulateMedia({ colorScheme: "light" });
	await app.launch("/settings");
	await expect(title).toHaveCSS("color", LIGHT_THEME_TEXT_COLOR);

	await page.getByRole("button", { name: /^Theme/ }).click();
	await page.getByRole("radio", { name: "Dark" }).click();

	await expect(title).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
	await app.launch("/settings");
	await expect(title).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
});
