import type { Page } from "@playwright/test";

/** Covers fade in and sheets spring into place after a change of size or theme. */
const ANIMATION_DURATION_MS = 600;
/** On a busy machine a layout can take several slow frames to start its animation. */
const LAYOUT_FRAME_COUNT = 8;

export async function waitForAnimations(page: Page): Promise<void> {
	await page.evaluate(async (frameCount) => {
		for (let frame = 0; frame < frameCount; frame++) {
			await new Promise(requestAnimationFrame);
		}
	}, LAYOUT_FRAME_COUNT);
	await page.waitForTimeout(ANIMATION_DURATION_MS);
}
