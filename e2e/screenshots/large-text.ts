import type { Page } from "@playwright/test";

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

	for (const element of document.querySelectorAll<HTMLElement>("#root [dir=auto]")) {
		const fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
		const scale = Math.min(fontScale, getMaximumScale(fiber));
		const { fontSize, lineHeight } = getComputedStyle(element);
		element.style.setProperty("--large-font-size", `calc(${fontSize} * ${scale})`);
		element.style.setProperty("--large-line-height", `calc(${lineHeight} * ${scale})`);
	}
}

/**
 * Runs `action` with the rendered text enlarged as by a phone's font scale.
 * `useWindowDimensions().fontScale` stays 1, because a browser has no such setting.
 */
export async function runWithLargeText(page: Page, action: () => Promise<void>): Promise<void> {
	await page.evaluate(setLargeTextSizes, FONT_SCALE);
	const styleElement = await page.addStyleTag({ content: LARGE_TEXT_STYLES });
	await action();
	await styleElement.evaluate((element: Element) => element.remove());
}
