import { useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";
import { CLOUD_PROVIDERS } from "../../models/source";
import { isCloudDriveAvailable } from "./cloud-drives";
import { signInToCloudDrive } from "./sign-in-to-cloud-drive";

const getFixture = useCloudFixture();

describe.each(CLOUD_PROVIDERS)("signing in to %s", (provider) => {
	test("gives the account's email address as the username", async () => {
		expect(await signInToCloudDrive(provider, getFixture().platform)).toMatchObject({
			provider,
			username: "demo@example.com",
			baseUrl: null,
		});
	});

	test("gives the same account id each time, and another for another account", async () => {
		const { platform, server } = getFixture();
		const first = await signInToCloudDrive(provider, platform);
		const second = await signInToCloudDrive(provider, platform);
		server.login.username = "zoë";
		const other = await signInToCloudDrive(provider, platform);
		expect(second?.accountId).toBe(first?.accountId);
		expect(other?.accountId).not.toBe(first?.accountId);
	});

	test.each(["deny", "close"] as const)("gives null for the decision %s", async (decision) => {
		const { platform, browser } = getFixture();
		browser.decision = decision;
		expect(await signInToCloudDrive(provider, platform)).toBeNull();
	});

	test.each([
		["another state", "state=other"],
		["no state", ""],
	])("refuses a redirect with %s and sends no further request", async (_title, replacement) => {
		const fixture = getFixture();
		fixture.rewriteRedirect((url) => url.replace(/state=\w+/, replacement));
		await expect(signInToCloudDrive(provider, fixture.platform)).rejects.toMatchObject({
			code: "invalidResponse",
		});
		expect(fixture.findRequests("response_type=")).toEqual(fixture.server.requests);
	});

	test("is unavailable without an OAuth client", async () => {
		const { platform, browser } = getFixture();
		expect(isCloudDriveAvailable(provider, platform.configuration)).toBe(true);
		platform.configuration.oauthClients = {};
		expect(isCloudDriveAvailable(provider, platform.configuration)).toBe(false);
		await expect(signInToCloudDrive(provider, platform)).rejects.toThrow("no OAuth client");
		expect(browser.authorizationUrls).toEqual([]);
	});
});

describe.each(["googleDrive", "dropbox", "oneDrive"] as const)("PKCE with %s", (provider) => {
	test("uses a new S256 challenge and state for each sign-in", async () => {
		const { platform, browser } = getFixture();
		await signInToCloudDrive(provider, platform);
		await signInToCloudDrive(provider, platform);
		const [first, second] = browser.authorizationUrls.map((url) => new URL(url).searchParams);
		expect(first?.get("code_challenge_method")).toBe("S256");
		expect(first?.get("code_challenge")).not.toBe(second?.get("code_challenge"));
		expect(first?.get("state")).not.toBe(second?.get("state"));
	});

	test("cannot redeem a code that was issued for another challenge", async () => {
		const { platform, browser } = getFixture();
		platform.oauthBrowser = {
			authorize: (url, redirectUri) =>
				browser.authorize(url.replace("code_challenge=", "code_challenge=x"), redirectUri),
		};
		await expect(signInToCloudDrive(provider, platform)).rejects.toThrow("invalid_grant");
	});
});

test("an authorization error other than a denial is reported", async () => {
	const fixture = getFixture();
	fixture.rewriteRedirect((url) => url.replace(/code=[\w-]+/, "error=invalid_scope"));
	await expect(signInToCloudDrive("dropbox", fixture.platform)).rejects.toThrow("invalid_scope");
});

test("Box's secret goes to the token endpoint and not to the browser", async () => {
	const { platform, browser } = getFixture();
	expect(await signInToCloudDrive("box", platform)).not.toBeNull();
	expect(browser.authorizationUrls[0]).not.toContain("secret");
});

test("pCloud's token is not sent to a hostname outside its regions", async () => {
	const fixture = getFixture();
	fixture.rewriteRedirect((url) => url.replace("eapi.pcloud.com", "eapi.pcloud.com.invalid"));
	await expect(signInToCloudDrive("pCloud", fixture.platform)).rejects.toThrow("region");
	expect(fixture.findRequests("/userinfo")).toEqual([]);
});
