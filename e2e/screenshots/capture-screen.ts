import { resolve } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = resolve(__dirname, "../../screenshots");
const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 568 };
/** Covers fade in and sheets spring into place after a change of size or theme. */
const ANIMATION_DURATION_MS = 600;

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

/** Saves the current screen in both themes and sizes, and fails on serious accessibility violations. */
export async function captureScreen(page: Page, name: string): Promise<void> {
	for (const colorScheme of ["dark", "light"] as const) {
		await page.emulateMedia({ colorScheme });
		for (const size of [SMALL_PHONE_SIZE, PHONE_SIZE]) {
			await page.setViewportSize(size);
			await page.waitForTimeout(ANIMATION_DURATION_MS);
			await page.screenshot({
				path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${size.width}.png`,
			});
		}
		expect.soft(await listSeriousViolations(page), `${name} (${colorScheme})`).toEqual([]);
	}
}
