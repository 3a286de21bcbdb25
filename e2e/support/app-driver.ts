import type { PreviewControls } from "@dev/preview/preview-controls";
import { expect, type Locator, type Page } from "@playwright/test";
import type { NetworkType } from "~/core/platform/device";

const LAUNCH_TIMEOUT_MS = 120_000;

/** Arranges the states that a test starts from, and finds the controls that many tests use. */
export class AppDriver {
	constructor(readonly page: Page) {}

	/** Loads the page anew, as a launch after a kill does, and skips the onboarding. */
	async launch(path = "/"): Promise<void> {
		await this.launchUnprepared(path);
		await this.page.evaluate(() => {
			const { settings } = window.tunebrook.services;
			settings.set({ ...settings.get(), hasCompletedOnboarding: true });
		});
	}

	/** Loads the page with only the data that the test has stored so far. */
	async launchUnprepared(path = "/"): Promise<void> {
		await this.page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
		await this.page.waitForFunction(() => window.tunebrook !== undefined, null, {
			timeout: LAUNCH_TIMEOUT_MS,
		});
	}

	/** Grants the permission and waits for the scan of the phone's Music directory. */
	async scanPhone(): Promise<void> {
		await this.page.evaluate(async () => {
			const { localLibrary, scanner } = window.tunebrook.services;
			await localLibrary.requestAccess();
			await scanner.scan("local");
		});
	}

	/** Signs in and waits for the scan. Returns the source id. */
	addSource(provider: Parameters<PreviewControls["addSource"]>[0]): Promise<string> {
		return this.page.evaluate((name) => window.tunebrook.addSource(name), provider);
	}

	setNetwork(networkType: NetworkType): Promise<void> {
		return this.page.evaluate(
			(type) => window.tunebrook.device.networkMonitor.networkType.set(type),
			networkType,
		);
	}

	/** Waits until the track called `title` is current and its position advances. */
	async expectPlaying(title: string): Promise<void> {
		const readPlayback = (): Promise<{ title?: string; status: string; positionMs: number }> =>
			this.page.evaluate(() => {
				const { nowPlaying, status, positionMs } = window.tunebrook.services.playback;
				return {
					title: nowPlaying.get()?.title,
					status: status.get(),
					positionMs: positionMs.get(),
				};
			});
		await expect.poll(readPlayback).toMatchObject({ title, status: "playing" });
		const { positionMs } = await readPlayback();
		await expect.poll(async () => (await readPlayback()).positionMs).toBeGreaterThan(positionMs);
	}

	/** The top bottom sheet. */
	get sheet(): Locator {
		return this.page.getByRole("dialog").last();
	}

	getButton(name: string): Locator {
		return this.page.getByRole("button", { name, exact: true });
	}

	/** A tab of the tab bar or a tab chip. */
	getTab(name: string): Locator {
		return this.page.getByRole("tab", { name, exact: true });
	}

	/** A row's label is "title, artist, state". */
	getTrackRow(title: string): Locator {
		return this.page
			.getByRole("button", { name: `${title}, ` })
			.and(this.page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`));
	}

	/** Returns the names of the visible rows that have a menu, from the top. */
	listRowNames(): Promise<string[]> {
		// FlashList recycles its rows, so the document's order is not the order on screen.
		return this.page
			.getByRole("button", { name: /^More options for / })
			.evaluateAll((buttons) =>
				buttons
					.sort(
						(left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top,
					)
					.map((button) => String(button.ariaLabel).replace("More options for ", "")),
			);
	}

	/** Opens the menu of the row or page called `name`, and presses `action`. */
	async chooseMenuAction(name: string, action: string): Promise<void> {
		await this.getButton(`More options for ${name}`).click();
		await this.sheet.getByRole("button", { name: action, exact: true }).click();
	}

	/** Scrolls the list under the pointer, drags the thumb to `pageY` and keeps it pressed. */
	async holdFastScroller(pageY: number): Promise<void> {
		const { mouse } = this.page;
		await mouse.wheel(0, 20);
		await this.page
			.getByRole("slider", { name: "Scroll through the list" })
			.hover({ timeout: 1000 });
		await mouse.down();
		await mouse.move(375, pageY, { steps: 10 });
	}

	/** Drags in small steps, as a finger does. */
	async drag(control: Locator, offset: { x?: number; y?: number }): Promise<void> {
		await control.hover();
		const box = await control.boundingBox();
		if (!box) {
			throw new Error(`The control ${control} is not visible.`);
		}
		const { mouse } = this.page;
		await mouse.down();
		// A press starts its drag only after the pressed state is rendered.
		await this.page.waitForTimeout(300);
		await mouse.move(
			box.x + box.width / 2 + (offset.x ?? 0),
			box.y + box.height / 2 + (offset.y ?? 0),
			{ steps: 20 },
		);
		await mouse.up();
	}
}
