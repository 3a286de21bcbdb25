import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { RequestHandler } from "express";
import type { Services } from "~/core/create-services";
import { TITLE_SORT } from "~/core/models/sort";
import { type FakeAccount, FakeBackupApi } from "../servers/backend/fake-backup-api";
import type { FakeFile } from "../servers/fake-library";
import type { RecordedRequest } from "../servers/fake-providers-server";
import { type AudioFixtureOptions, createFakeFile } from "./audio-fixtures";
import { connectFakeSource, findSong } from "./connect-fake-source";
import type { TestDevice } from "./test-device";

export const TEST_EMAIL = "listener@tunebrook.test";
export const DAY_MS = 24 * 60 * 60_000;

/** A device with a fake backend on which TEST_EMAIL is a subscriber. */
export class BackupFixture {
	readonly api: FakeBackupApi;
	readonly account: FakeAccount;

	constructor(readonly device: TestDevice) {
		this.api = new FakeBackupApi(() => device.clock.now());
		this.account = this.api.getAccount(TEST_EMAIL);
		this.account.subscriptionExpiresAt = device.clock.now() + 365 * DAY_MS;
		device.server.mountRouter("api", this.api.router);
		device.configuration.apiUrl = `${device.server.url}/api`;
	}

	static async launchSignedIn(device: TestDevice): Promise<BackupFixture> {
		const fixture = new BackupFixture(device);
		await device.launch();
		await fixture.signIn();
		return fixture;
	}

	get services(): Services {
		return this.device.services;
	}

	async signIn(email = TEST_EMAIL): Promise<void> {
		await this.services.account.requestCode(email);
		await this.services.account.verifyCode(email, this.api.getAccount(email).code ?? "");
	}

	/** Erases all of the app's data, launches it and signs in. */
	async reinstall(): Promise<void> {
		const { device } = this;
		device.kill();
		device.keyValueStore.values.clear();
		device.secureStore.values.clear();
		const appDirectory = join(device.directory, "app");
		const databasePaths = ["", "-wal", "-shm", "-journal"].map((end) => device.databasePath + end);
		for (const path of [appDirectory, ...databasePaths]) {
			await rm(path, { recursive: true, force: true });
		}
		await mkdir(appDirectory);
		await device.launch();
		await this.signIn();
	}

	/** Returns the source id. */
	connectSource(
		files: FakeFile[],
		provider: "navidrome" | "jellyfin" = "navidrome",
	): Promise<string> {
		return connectFakeSource(this.device, provider, files);
	}

	storeDocument(document: unknown): void {
		this.api.storeBackup(this.account, JSON.stringify(document));
	}

	async createPlaylist(name: string, titles: string[]): Promise<string> {
		const tracks = await Promise.all(titles.map((title) => findSong(this.services, title)));
		return this.services.playlists.createPlaylist(
			name,
			tracks.map((track) => track.id),
		);
	}

	async addFavorite(title: string): Promise<void> {
		await this.services.library.setFavorite((await findSong(this.services, title)).id, true);
	}

	/** Each playlist as its name followed by its titles, sorted by name. */
	async readPlaylists(): Promise<string[][]> {
		const { playlists } = this.services;
		return Promise.all(
			(await playlists.listPlaylists(TITLE_SORT)).map(async ({ id, name }) => {
				const items = await playlists.listItems(id, { offset: 0, limit: 1000 });
				return [name, ...items.map((item) => item.track.title)];
			}),
		);
	}

	async readFavorites(): Promise<string[]> {
		const list = { kind: "favorites", sort: TITLE_SORT, isOfflineOnly: false } as const;
		return (await this.services.library.listTracks(list)).map((track) => track.title);
	}

	/** `route` is a method and a path, such as "PUT /backup". */
	listRequests(route: string): RecordedRequest[] {
		return this.device.server.requests.filter((request) => formatRoute(request) === route);
	}

	/** Passes the next `requestCount` requests of `route` to `handler`. */
	interceptRequests(route: string, requestCount: number, handler: RequestHandler): void {
		let remainingCount = requestCount;
		this.device.server.interceptor = (request, response, next) =>
			formatRoute(request) === route && remainingCount-- > 0
				? handler(request, response, next)
				: next();
	}
}

function formatRoute({ method, url }: { method: string; url: string }): string {
	return `${method} ${url.replace(/^\/api/, "")}`;
}

/** Creates one album's songs. Each call gives them new remote ids. */
export function createSongFiles(
	titles: string[],
	options: AudioFixtureOptions = {},
): Promise<FakeFile[]> {
	const tags = { artist: "Moss & Marrow", album: "Undergrowth", ...options };
	return Promise.all(titles.map((title) => createFakeFile(`Music/${title}.mp3`, tags)));
}
