import type { Page } from "@playwright/test";
import { waitForAnimations } from "./wait-for-animations";

/** Android's largest font scale, and the one that WCAG requires. */
const FONT_SCALE = 2;
const LARGE_TEXT_STYLES = `[style*="--large-font-size"] {
	font-size: var(--large-font-size) !important;
	line-height: var(--large-line-height) !important;
}`;

/** The fields of a React fiber that `setLargeTextSizes` reads. */
interface Fiber {
	return: Fiber | null;
	memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Runs in the page. react-native-web drops the scaling props, so they are read from the fibers. */
function setLargeTextSizes(fontScale: number): void {
	function getMaximumScale(fiber: Fiber | null | undefined): number {
		if (!fiber) {
			return fontScale;
		}
		const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
		return allowFontScaling === false
			? 1
			: (maxFontSizeMultiplier ?? getMaximumScale(fiber.return));
	}

	for (const element of Array.from(document.querySelectorAll<HTMLElement>("#root [dir=auto]"))) {
		const fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
		const scale = Math.min(fontScale, getMaximumScale(fiber));
		const { fontSize, lineHeight } = getComputedStyle(element);
		element.style.setProperty("--large-font-size", `calc(${fontSize} * ${scale})`);
		element.style.setProperty("--large-line-height", `calc(${lineHeight} * ${scale})`);
	}
}

/** The controls are absent after a failed start, whose screen does not read the font scale. */
async function setLayoutFontScale(page: Page, fontScale: number): Promise<void> {
	await page.evaluate((scale) => window.tunebrook?.setFontScale(scale), fontScale);
	await waitForAnimations(page);
}

/** Runs `action` with the layouts and the rendered text enlarged as by a phone's font scale. */
export async function runWithLargeText(page: Page, action: () => Promise<void>): Promise<void> {
	await setLayoutFontScale(page, FONT_SCALE);
	await page.evaluate(setLargeTextSizes, FONT_SCALE);
	const styleElement = await page.addStyleTag({ content: LARGE_TEXT_STYLES });
	await action();
	await styleElement.evaluate((element: Element) => element.remove());
	await setLayoutFontScale(page, 1);
}
