import { resolve } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { runWithLargeText } from "./large-text";
import { waitForAnimations } from "./wait-for-animations";

const OUTPUT_DIRECTORY = resolve(__dirname, "../../screenshots");
const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 568 };

type ThemeName = "light" | "dark";

/** Uses the app's setting, because Chromium can drop the event of an emulated color scheme. */
function setTheme(page: Page, theme: ThemeName): Promise<void> {
	return page.evaluate((name) => {
		const { settings } = window.tunebrook.services;
		settings.set({ ...settings.get(), theme: name });
	}, theme);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
	const { violations } = await new AxeBuilder({ page })
		.include("#root")
		// These rules are about keyboard focus in a browser, which a phone's screen reader does not use.
		.disableRules(["aria-hidden-focus", "scrollable-region-focusable"])
		.analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) =>
			nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
		);
}

async function saveScreenshot(page: Page, fileStem: string): Promise<void> {
	await waitForAnimations(page);
	await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileStem}.png` });
}

/**
 * Saves the current screen in both themes and sizes, and with large text.
 * Fails on serious accessibility violations.
 */
export async function captureScreen(
	page: Page,
	name: string,
	applyTheme = (theme: ThemeName): Promise<void> => setTheme(page, theme),
): Promise<void> {
	for (const theme of ["dark", "light"] as const) {
		await applyTheme(theme);
		for (const size of [SMALL_PHONE_SIZE, PHONE_SIZE]) {
			await page.setViewportSize(size);
			await saveScreenshot(page, `${name}-${theme}-${size.width}`);
		}
		expect.soft(await listSeriousViolations(page), `${name} (${theme})`).toEqual([]);
	}
	await runWithLargeText(page, () => saveScreenshot(page, `${name}-large-text`));
}
