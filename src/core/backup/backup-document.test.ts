import { BackupFixture, createSongFiles } from "@dev/testing/backup-helpers";
import { findSong } from "@dev/testing/connect-fake-source";
import format1Document from "@dev/testing/fixtures/backup-format-1.json";
import { useTestDevice } from "@dev/testing/use-test-device";
import fc from "fast-check";
import { parseBackupDocument } from "./backup-document";
import { BackupError } from "./backup-error";
import { createBackupDocument } from "./create-backup-document";
import { restoreBackupDocument } from "./restore-backup-document";

const SEED = 7;
const TITLES = ["Lichen", "Fern Gully Waltz", "Rain on Bracken"];
const RESTORED_PLAYLISTS = [
	["Café ☕", "Fern Gully Waltz", "Rain on Bracken", "Lichen", "Fern Gully Waltz"],
];
const [playlist] = format1Document.playlists;

const getDevice = useTestDevice();

let fixture: BackupFixture;

beforeEach(async () => {
	fixture = await BackupFixture.launchSignedIn(getDevice());
	await fixture.connectSource(await createSongFiles(TITLES));
});

function listPaths(value: unknown): string[][] {
	return typeof value === "object" && value !== null
		? Object.entries(value).flatMap(([key, child]) => [
				[key],
				...listPaths(child).map((path) => [key, ...path]),
			])
		: [];
}

function replaceValue(root: object, [key = "", ...restPath]: string[], value: unknown): object {
	const child = restPath.length > 0 ? replaceValue(Reflect.get(root, key), restPath, value) : value;
	return Object.assign(Array.isArray(root) ? [...root] : { ...root }, { [key]: child });
}

async function readUserData(): Promise<unknown> {
	const { playlists, favoriteTrackIndexes, stations, covers } = await createBackupDocument(
		fixture.services,
	);
	return { playlists, favoriteTrackIndexes, stations, coverCount: covers.length };
}

test("the committed format 1 document is restored", async () => {
	fixture.storeDocument(format1Document);

	const report = await fixture.services.backup.restore();

	expect(report).toMatchObject({ coverCount: 1, failedCoverCount: 0, unmatchedTracks: [] });
	expect(await fixture.readPlaylists()).toEqual(RESTORED_PLAYLISTS);
	expect(await fixture.readFavorites()).toEqual(["Lichen"]);
	expect((await findSong(fixture.services, "Lichen")).coverRef).toMatch(/^custom:/);
	expect(await fixture.services.radio.listFavorites()).toEqual(format1Document.stations);
	expect(fixture.services.settings.get()).toMatchObject(format1Document.settings);
});

test.each([
	["a newer format", { formatVersion: 2, collections: [] }, "newerFormat"],
	["a proxy's page", "<html>", "invalidDocument"],
	["an index out of range", { ...format1Document, favoriteTrackIndexes: [3] }, "invalidDocument"],
	[
		"a repeated playlist",
		{ ...format1Document, playlists: [playlist, playlist] },
		"invalidDocument",
	],
])("%s is refused and changes nothing", async (_name, document, expectedCode) => {
	fixture.storeDocument(document);

	await expect(fixture.services.backup.restore()).rejects.toMatchObject({ code: expectedCode });
	expect(await fixture.readPlaylists()).toEqual([]);
});

test("the phone's onboarding state is neither backed up nor restored", async () => {
	fixture.storeDocument({ ...format1Document, settings: { hasCompletedOnboarding: true } });

	await fixture.services.backup.restore();

	expect(fixture.services.settings.get().hasCompletedOnboarding).toBe(false);
	const { settings } = await createBackupDocument(fixture.services);
	expect(settings).not.toHaveProperty("hasCompletedOnboarding");
});

test("a cover that is not an image is counted, and the rest is restored", async () => {
	fixture.storeDocument({ ...format1Document, covers: [{ trackIndexes: [0], base64: "AAAA" }] });

	expect((await fixture.services.backup.restore()).failedCoverCount).toBe(1);
	expect(await fixture.readPlaylists()).toEqual(RESTORED_PLAYLISTS);
});

test("a document with any value replaced is restored or refused as invalid", async () => {
	const value = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }), fc.integer(), fc.double());
	await fc.assert(
		fc.asyncProperty(fc.constantFrom(...listPaths(format1Document)), value, async (path, fuzz) => {
			const text = JSON.stringify(replaceValue(format1Document, path, fuzz));
			try {
				await restoreBackupDocument(fixture.services, parseBackupDocument(JSON.parse(text)));
			} catch (error) {
				expect(error).toBeInstanceOf(BackupError);
			}
		}),
		{ seed: SEED, numRuns: 400 },
	);
	const nextDocument = await createBackupDocument(fixture.services);
	expect(() => parseBackupDocument(nextDocument)).not.toThrow();
});

test("any playlists and favorites survive a round trip, and a second restore adds nothing", async () => {
	const name = fc
		.string({ unit: "grapheme", minLength: 1, maxLength: 12 })
		.filter((text) => text.trim() !== "");
	const playlists = fc.array(fc.tuple(name, fc.array(fc.constantFrom(...TITLES))), {
		maxLength: 4,
	});
	await fc.assert(
		fc.asyncProperty(playlists, fc.subarray(TITLES), async (namesAndTitles, favorites) => {
			fixture.account.backup = null;
			for (const [playlistName, titles] of namesAndTitles) {
				await fixture.createPlaylist(playlistName, titles);
			}
			await Promise.all(favorites.map((title) => fixture.addFavorite(title)));
			const expectedData = [await fixture.readPlaylists(), await fixture.readFavorites()];
			await fixture.services.backup.backUp();
			await reinstallWithLibrary();

			await fixture.services.backup.restore();
			await fixture.services.backup.restore();

			expect([await fixture.readPlaylists(), await fixture.readFavorites()]).toEqual(expectedData);
			await reinstallWithLibrary();
		}),
		{ seed: SEED, numRuns: 15 },
	);
});

async function reinstallWithLibrary(): Promise<void> {
	await fixture.reinstall();
	await fixture.connectSource(await createSongFiles(TITLES));
}

test("a restore killed at any write is all or nothing, and can be finished", async () => {
	const { device } = fixture;
	const prepareLibrary = async (): Promise<unknown> => {
		await reinstallWithLibrary();
		return readUserData();
	};
	fixture.storeDocument(format1Document);
	const emptyData = await prepareLibrary();
	const firstWriteCount = device.process.writeCount;
	await fixture.services.backup.restore();
	const writeCount = device.process.writeCount - firstWriteCount;
	const restoredData = await readUserData();

	for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
		await prepareLibrary();
		const killed = device.killAtWrite(writeNumber);
		fixture.services.backup.restore();
		await killed;
		await device.launch();
		expect([emptyData, restoredData]).toContainEqual(await readUserData());

		await fixture.services.backup.restore();
		expect(await readUserData()).toEqual(restoredData);
	}
});
