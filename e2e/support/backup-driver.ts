import { randomUUID } from "node:crypto";
import type { FakeBilling } from "@dev/fakes/fake-billing";
import { expect } from "@playwright/test";
import type { ApiServer } from "./api-server";
import type { AppDriver } from "./app-driver";

/** Operates the Backup screens for one new account. */
export class BackupDriver {
	readonly email = `listener-${randomUUID().slice(0, 8)}@tunebrook.test`;

	constructor(private readonly apiServer: ApiServer) {}

	async requestCode(app: AppDriver): Promise<string> {
		await app.page.getByLabel("Email", { exact: true }).fill(this.email);
		await app.getButton("Send code").click();
		await expect(app.page.getByText("Check your email")).toBeVisible();
		return this.apiServer.readSignInCode(this.email);
	}

	async signIn(app: AppDriver): Promise<void> {
		const code = await this.requestCode(app);
		await app.page.getByLabel("Code", { exact: true }).fill(code);
	}

	async signInAndSubscribe(app: AppDriver): Promise<void> {
		await this.signIn(app);
		await app.getButton("Subscribe").click();
		await expect(app.page.getByText(/Active until/)).toBeVisible();
	}

	async backUp(app: AppDriver): Promise<void> {
		await app.getButton("Back up now").click();
		await expect(app.page.getByText("Last backup just now")).toBeVisible();
	}

	async reinstallAndSignIn(app: AppDriver): Promise<void> {
		await eraseAppData(app);
		await app.launch("/backup");
		await app.scanPhone();
		await this.signIn(app);
	}

	async expireSubscription(app: AppDriver, elapsedDays: number): Promise<void> {
		await app.page.evaluate(async (days) => {
			const { platform, account } = window.tunebrook.services;
			const billing = platform.createBilling(account) as FakeBilling;
			await billing.setExpiry(Date.now() - days * 24 * 60 * 60_000);
		}, elapsedDays);
	}
}

export function createPlaylist(app: AppDriver, name: string, titles: string[]): Promise<void> {
	return app.page.evaluate(
		async (playlist) => {
			const { library, playlists } = window.tunebrook.services;
			const sort = { field: "title", isDescending: false } as const;
			const tracks = await library.listTracks({ kind: "songs", sort, isOfflineOnly: false });
			const trackIds = playlist.titles.flatMap(
				(title) => tracks.find((track) => track.title === title)?.id ?? [],
			);
			await playlists.createPlaylist(playlist.name, trackIds);
		},
		{ name, titles },
	);
}

/** Erases the origin's storage, which holds the database, the settings and the secure store. */
async function eraseAppData({ page }: AppDriver): Promise<void> {
	const { origin } = new URL(page.url());
	// The running app holds the database open, so an empty page replaces it first.
	await page.route("**/uninstalled", (route) => route.fulfill({ contentType: "text/html" }));
	await page.goto("/uninstalled");
	const session = await page.context().newCDPSession(page);
	await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
}
