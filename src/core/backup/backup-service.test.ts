import { BackupFixture, createSongFiles, DAY_MS } from "@dev/testing/backup-helpers";
import { findSong } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { CancelledError } from "../utilities/async";
import { createBackupDocument, serializeBackupDocument } from "./create-backup-document";

const getDevice = useTestDevice();
const UPLOAD_ROUTE = "PUT /backup";

let fixture: BackupFixture;

beforeEach(async () => {
	fixture = await BackupFixture.launchSignedIn(getDevice());
	await fixture.connectSource(await createSongFiles(["A", "B"]));
	await fixture.createPlaylist("Café 🎧", ["B", "A"]);
});

function failUploads(requestCount: number, status: number): void {
	fixture.interceptRequests(UPLOAD_ROUTE, requestCount, (_request, response) => {
		response.sendStatus(status);
	});
}

describe("the version precondition", () => {
	test("a phone replaces its own backup without a question, also after signing in again", async () => {
		await fixture.services.backup.backUp();
		await fixture.services.account.signOut();
		await fixture.device.relaunch();
		await fixture.signIn();

		expect(await fixture.services.backup.backUp()).toMatchObject({
			status: "saved",
			meta: { version: 2 },
		});
	});

	test("a new phone with an empty library replaces the backup only on the user's choice", async () => {
		await fixture.services.backup.backUp();
		const storedBackup = fixture.account.backup;
		await fixture.reinstall();

		const { status, meta } = await fixture.services.backup.backUp();
		expect(status).toBe("needsConfirmation");
		expect(fixture.account.backup).toBe(storedBackup);

		await fixture.services.backup.backUp(meta);
		expect(JSON.parse(fixture.account.backup?.text ?? "").playlists).toEqual([]);
	});

	test.each([
		["complete", ["A", "B"], "saved"],
		["partial", ["A"], "needsConfirmation"],
	])("after a %s restore of %j the result is %s", async (_name, titles, expectedStatus) => {
		await fixture.services.backup.backUp();
		await fixture.reinstall();
		await fixture.connectSource(await createSongFiles(titles));
		await fixture.services.backup.restore();

		expect((await fixture.services.backup.backUp()).status).toBe(expectedStatus);
	});

	test("a choice does not extend to a backup made after the question", async () => {
		fixture.storeDocument({});
		const { meta } = await fixture.services.backup.backUp();
		fixture.storeDocument({});

		expect((await fixture.services.backup.backUp(meta)).status).toBe("needsConfirmation");
	});

	test("a backup that another phone stores during the upload is not replaced", async () => {
		fixture.interceptRequests(UPLOAD_ROUTE, 1, (_request, _response, next) => {
			fixture.storeDocument({});
			next();
		});

		expect((await fixture.services.backup.backUp()).status).toBe("needsConfirmation");
		expect(fixture.account.backup?.text).toBe("{}");
	});

	test("another account's backup with an equal version is not replaced", async () => {
		await fixture.services.backup.backUp();
		fixture.device.clock.advance(1000);
		fixture.api.storeBackup(fixture.api.getAccount("other@tunebrook.test"), "{}");
		await fixture.services.account.signOut();
		await fixture.signIn("other@tunebrook.test");

		expect((await fixture.services.backup.backUp()).status).toBe("needsConfirmation");
	});
});

describe("the upload", () => {
	test("succeeds on its third retry, after delays of 1, 2 and 4 seconds", async () => {
		const setTimer = jest.spyOn(fixture.device.clock, "setTimer");
		fixture.device.clock.skipDelays();
		failUploads(3, 503);

		expect((await fixture.services.backup.backUp()).status).toBe("saved");
		expect(setTimer.mock.calls.map(([, delayMs]) => delayMs)).toEqual([1000, 2000, 4000]);
	});

	test("fails after three retries, and the previous backup stays", async () => {
		const { meta } = await fixture.services.backup.backUp();
		fixture.device.clock.skipDelays();
		failUploads(10, 503);

		await expect(fixture.services.backup.backUp()).rejects.toMatchObject({ reason: "rejected" });
		expect(fixture.listRequests(UPLOAD_ROUTE)).toHaveLength(1 + 4);
		expect(fixture.services.backup.latestBackup.get()).toEqual(meta);
	});

	test("is stored once when its response is lost", async () => {
		fixture.device.clock.skipDelays();
		fixture.interceptRequests(UPLOAD_ROUTE, 1, (request, response, next) => {
			response.json = () => {
				request.socket.destroy();
				return response;
			};
			next();
		});

		expect(await fixture.services.backup.backUp()).toMatchObject({
			status: "saved",
			meta: { version: 1 },
		});
	});

	test("is not retried after a 401, which signs the user out", async () => {
		failUploads(10, 401);

		await expect(fixture.services.backup.backUp()).rejects.toMatchObject({
			rejection: { status: 401 },
		});
		expect(fixture.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
		expect(fixture.services.account.email.get()).toBeNull();
	});

	test("can be cancelled", async () => {
		const { backup } = fixture.services;
		fixture.interceptRequests(UPLOAD_ROUTE, 1, () => undefined);
		const result = backup.backUp();
		await waitUntil(() => fixture.listRequests(UPLOAD_ROUTE).length === 1);

		backup.cancel();

		await expect(result).rejects.toThrow(CancelledError);
		expect(backup.operation.get()).toBeNull();
	});

	test("refuses a second operation while it runs", async () => {
		const { backup } = fixture.services;
		const result = backup.backUp();

		await expect(backup.restore()).rejects.toMatchObject({ code: "busy" });
		expect((await result).status).toBe("saved");
	});

	test("contains no credential", async () => {
		await fixture.services.backup.backUp();

		const secrets = [...fixture.device.secureStore.values.values(), ...fixture.account.tokens];
		for (const secret of [...secrets, fixture.device.server.login.password]) {
			expect(fixture.account.backup?.text).not.toContain(secret);
		}
	});
});

describe("the size limit", () => {
	test("covers above 64 MB are refused before all are read", async () => {
		const { library } = fixture.services;
		await library.setCustomCover([(await findSong(fixture.services, "A")).id], "custom:a");
		await library.setCustomCover([(await findSong(fixture.services, "B")).id], "custom:b");
		const readCoverBytes = jest.fn(async () => new Uint8Array(49 * 1024 * 1024));

		await expect(
			createBackupDocument({ ...fixture.services, covers: { readCoverBytes } }),
		).rejects.toMatchObject({ code: "tooLarge" });
		expect(readCoverBytes).toHaveBeenCalledTimes(1);
	});

	test("counts UTF-8 bytes, not characters", async () => {
		const document = await createBackupDocument(fixture.services);
		const settings = { text: "夜".repeat(23 * 1024 * 1024) };

		expect(() => serializeBackupDocument({ ...document, settings })).toThrow(/exceeds/);
	});
});

test("an expired subscription blocks a backup, and a restore only after 30 days", async () => {
	const { backup } = fixture.services;
	const expiredError = { rejection: { code: "SUBSCRIPTION_EXPIRED" } };
	await backup.backUp();

	fixture.account.subscriptionExpiresAt = Date.now() - 29 * DAY_MS;
	await expect(backup.backUp()).rejects.toMatchObject(expiredError);
	expect((await backup.restore()).playlistCount).toBe(1);

	fixture.account.subscriptionExpiresAt = Date.now() - 30 * DAY_MS;
	await expect(backup.restore()).rejects.toMatchObject(expiredError);
});

test.each(["backUp", "restore"] as const)(
	"offline, %s leaves local data untouched",
	async (name) => {
		fixture.device.networkMonitor.networkType.set("none");
		const { writeCount } = fixture.device.process;

		await expect(fixture.services.backup[name]()).rejects.toMatchObject({ reason: "offline" });
		expect(fixture.device.process.writeCount).toBe(writeCount);
	},
);

test("a restore without a backup says so", async () => {
	await expect(fixture.services.backup.restore()).rejects.toMatchObject({ code: "notFound" });
});
