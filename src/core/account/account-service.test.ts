import { BackupFixture, DAY_MS, TEST_EMAIL } from "@dev/testing/backup-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { CancelledError } from "../utilities/async";

const getDevice = useTestDevice();
const ENTITLEMENT_REQUEST = { url: "/entitlement" } as const;
const REFRESH_ROUTE = "POST /auth/refresh";

let fixture: BackupFixture;

beforeEach(async () => {
	fixture = await BackupFixture.launchSignedIn(getDevice());
});

/** Returns a function that lets the first request of `route` reach the server. */
function deferRequest(route: string): () => Promise<void> {
	let resume: (() => void) | undefined;
	fixture.interceptRequests(route, 1, (_request, _response, next) => {
		resume = next;
	});
	return async () => (await waitUntil(() => resume))();
}

test("the session survives a relaunch, and its token is only in secure storage", async () => {
	const { device } = fixture;
	const [token = ""] = fixture.account.tokens;

	await device.relaunch();
	await fixture.services.subscription.verify();

	expect(fixture.services.account.email.get()).toBe(TEST_EMAIL);
	expect([...device.secureStore.values.values()].join()).toContain(token);
	expect([...device.keyValueStore.values.values()].join()).not.toContain(token);
});

test("an incorrect code is rejected without counting as an expired session", async () => {
	const { account } = fixture.services;
	await account.signOut();
	await account.requestCode(TEST_EMAIL);

	await expect(account.verifyCode(TEST_EMAIL, "wrong")).rejects.toMatchObject({
		rejection: { code: "INVALID_CODE" },
	});
	expect([account.email.get(), account.expiredEmail.get()]).toEqual([null, null]);
});

test("ten parallel requests with an aging token share one refresh, and all succeed", async () => {
	fixture.device.clock.advance(31 * DAY_MS);

	const responses = await Promise.all(
		Array.from({ length: 10 }, () => fixture.services.account.send(ENTITLEMENT_REQUEST)),
	);

	expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
	expect(fixture.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test("a launch refreshes an aging token and stores the new one", async () => {
	const { device } = fixture;
	const storedSessions = [...device.secureStore.values.values()].join();
	device.clock.advance(31 * DAY_MS);

	await device.relaunch();
	await waitUntil(() => [...device.secureStore.values.values()].join() !== storedSessions);
	await device.relaunch();

	expect((await fixture.services.account.send(ENTITLEMENT_REQUEST)).status).toBe(200);
	expect(fixture.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test("a request that a refresh overtakes is repeated with the new token", async () => {
	const { account } = fixture.services;
	const resumeRequest = deferRequest("GET /entitlement");
	const slowResponse = account.send(ENTITLEMENT_REQUEST);
	await waitUntil(() => fixture.listRequests("GET /entitlement").length === 1);

	fixture.device.clock.advance(31 * DAY_MS);
	await account.refreshIfDue();
	await resumeRequest();

	expect((await slowResponse).status).toBe(200);
	expect(account.email.get()).toBe(TEST_EMAIL);
});

test("a refresh that fails on the network keeps the session", async () => {
	const { device, services } = fixture;
	device.clock.advance(31 * DAY_MS);
	device.server.faults.isUnreachable = true;
	await expect(services.account.send(ENTITLEMENT_REQUEST)).rejects.toMatchObject({
		reason: "unreachable",
	});

	device.server.faults.isUnreachable = false;

	expect((await services.account.send(ENTITLEMENT_REQUEST)).status).toBe(200);
});

test("a refresh that ends after sign-out does not sign in again", async () => {
	const { account } = fixture.services;
	fixture.device.clock.advance(31 * DAY_MS);
	fixture.interceptRequests("POST /auth/sign-out", 1, (_request, response) => {
		response.sendStatus(503);
	});
	const response = account.send(ENTITLEMENT_REQUEST).catch((error: unknown) => error);

	await account.signOut();

	expect(await response).toBeInstanceOf(CancelledError);
	expect(account.email.get()).toBeNull();
	expect(fixture.device.secureStore.values.size).toBe(0);
});

test.each([
	["a request", 0],
	["a refresh", 31 * DAY_MS],
])("a 401 for %s clears the token and remembers the address", async (_name, elapsedMs) => {
	const { account } = fixture.services;
	fixture.account.tokens.clear();
	fixture.device.clock.advance(elapsedMs);

	await expect(account.send(ENTITLEMENT_REQUEST)).rejects.toMatchObject({
		rejection: { status: 401 },
	});

	expect([account.email.get(), account.expiredEmail.get()]).toEqual([null, TEST_EMAIL]);
	expect(fixture.device.secureStore.values.size).toBe(0);
});

test("signing out revokes the token on the server", async () => {
	await fixture.services.account.signOut();

	expect(await waitUntil(() => fixture.account.tokens.size === 0)).toBe(true);
});

test("signing out works offline", async () => {
	fixture.device.networkMonitor.networkType.set("none");

	await fixture.services.account.signOut();

	expect((await fixture.device.relaunch()).account.email.get()).toBeNull();
});

test("deleting the account removes its backup and keeps the phone's playlists", async () => {
	await fixture.createPlaylist("Road trip", []);
	await fixture.services.backup.backUp();

	await fixture.services.account.deleteAccount();

	expect(fixture.account.backup).toBeNull();
	expect(fixture.services.account.email.get()).toBeNull();
	expect(await fixture.readPlaylists()).toEqual([["Road trip"]]);
});

test("a failed deletion leaves the user signed in", async () => {
	fixture.device.networkMonitor.networkType.set("none");

	await expect(fixture.services.account.deleteAccount()).rejects.toMatchObject({
		reason: "offline",
	});
	expect(fixture.services.account.email.get()).toBe(TEST_EMAIL);
});

test("a corrupt stored session launches signed out", async () => {
	fixture.device.secureStore.values.set("account.session", '{"token":');

	expect((await fixture.device.relaunch()).account.email.get()).toBeNull();
});
