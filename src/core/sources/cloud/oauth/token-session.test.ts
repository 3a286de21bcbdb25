import { useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";
import { CLOUD_PROVIDERS } from "../../../models/source";

const TOKEN_PATH = "/oauth2/token";
const HOUR_MS = 3_600_000;
const getFixture = useCloudFixture();

test("ten parallel requests that meet an expired token share one single-use refresh", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("box");
	fixture.server.getProvider("box").expireTokens();
	const listings = await Promise.all(Array.from({ length: 10 }, listRoot));
	expect(listings.map((entries) => entries.length)).toEqual(Array(10).fill(1));
	expect(fixture.findRequests(TOKEN_PATH)).toHaveLength(1);
});

test("a 401 that arrives after the refresh causes no second refresh", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("box");
	fixture.server.getProvider("box").expireTokens();
	fixture.interceptOnce("/items", (_request, _response, next) => listRoot().then(() => next()));
	expect(await listRoot()).toHaveLength(1);
	expect(fixture.findRequests(TOKEN_PATH)).toHaveLength(1);
});

test("a token near its expiry is refreshed before the request", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("box");
	fixture.clock.advance(HOUR_MS - 60_000);
	await listRoot();
	expect(fixture.server.requests).toMatchObject([
		{ url: expect.stringContaining(TOKEN_PATH) },
		{ url: expect.stringContaining("/items") },
	]);
});

test("a refreshed token is not used before it is stored, and survives a failed write", async () => {
	const fixture = getFixture();
	const { listRoot, credentialStore } = await fixture.connect("box");
	jest.spyOn(credentialStore, "write").mockRejectedValueOnce(new Error("The keychain is locked."));
	fixture.clock.advance(HOUR_MS);
	await expect(listRoot()).rejects.toThrow("keychain");
	expect(fixture.findRequests("/items")).toEqual([]);
	expect(await listRoot()).toHaveLength(1);
	expect(fixture.findRequests(TOKEN_PATH)).toHaveLength(1);
});

test("the rotated refresh token works after a relaunch", async () => {
	const fixture = getFixture();
	const { listRoot, recreateDriver } = await fixture.connect("box");
	fixture.server.getProvider("box").expireTokens();
	await listRoot();
	fixture.server.getProvider("box").expireTokens();
	expect(await recreateDriver().listEntries("0")).toHaveLength(1);
});

test.each(CLOUD_PROVIDERS)("%s keeps working through repeated expiries", async (provider) => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect(provider);
	for (let expiryCount = 0; expiryCount < 3; expiryCount++) {
		fixture.server.getProvider(provider).expireTokens();
		expect(await listRoot()).toHaveLength(1);
	}
});

test.each(CLOUD_PROVIDERS)("revoked access to %s is unauthorized", async (provider) => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect(provider);
	fixture.server.getProvider(provider).revokeAccess();
	await expect(listRoot()).rejects.toMatchObject({ code: "unauthorized" });
});

test("a 401 for the refreshed token is unauthorized after one refresh", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("box");
	fixture.server.interceptor = (request, response, next) =>
		request.url.includes("/items") ? response.sendStatus(401) : next();
	await expect(listRoot()).rejects.toMatchObject({ code: "unauthorized" });
	expect(fixture.findRequests(TOKEN_PATH)).toHaveLength(1);
});

test("a network failure during the refresh is unreachable and keeps the tokens", async () => {
	const fixture = getFixture();
	const { listRoot, credentialStore } = await fixture.connect("box");
	const credential = await credentialStore.read();
	fixture.clock.advance(HOUR_MS);
	fixture.server.faults.isUnreachable = true;
	await expect(listRoot()).rejects.toMatchObject({ code: "unreachable" });
	expect(await credentialStore.read()).toBe(credential);
	fixture.server.faults.isUnreachable = false;
	expect(await listRoot()).toHaveLength(1);
});

test("a captive portal's page in place of the tokens does not ask for a sign-in", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("box");
	fixture.clock.advance(HOUR_MS);
	fixture.interceptOnce(TOKEN_PATH, (_request, response) => response.send("<h1>Hotel Wi-Fi</h1>"));
	await expect(listRoot()).rejects.toMatchObject({ code: "invalidResponse" });
	expect(await listRoot()).toHaveLength(1);
});

test("a corrupt stored credential is unauthorized", async () => {
	const { listRoot, credentialStore } = await getFixture().connect("dropbox");
	await credentialStore.write("{");
	await expect(listRoot()).rejects.toMatchObject({ code: "unauthorized" });
});
