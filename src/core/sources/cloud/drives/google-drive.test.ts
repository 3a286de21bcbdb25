import { createLocator, useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";

const getFixture = useCloudFixture();

function createErrorBody(reason: string): object {
	return { error: { code: 403, errors: [{ domain: "usageLimits", reason }] } };
}

function createShortcut(targetId: string): object {
	const mimeType = "application/vnd.google-apps.shortcut";
	return { id: "shortcut", name: "Shortcut", mimeType, shortcutDetails: { targetId } };
}

test.each(["rateLimitExceeded", "userRateLimitExceeded"])("403 %s is retried", async (reason) => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("googleDrive");
	fixture.respondOnce("/files", 403, createErrorBody(reason));
	expect(await listRoot()).toHaveLength(1);
});

test("a rate limit is recognized in the binary response of a content request", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("googleDrive");
	fixture.respondOnce("alt=media", 403, createErrorBody("userRateLimitExceeded"));
	expect(new TextDecoder().decode(await driver.readFile("1Drive_1"))).toBe("song.mp3");
});

test("403 downloadQuotaExceeded is not a sign-in failure", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("googleDrive");
	fixture.respondOnce("alt=media", 403, createErrorBody("downloadQuotaExceeded"));
	await expect(driver.readFile("1Drive_1")).rejects.toMatchObject({ code: "invalidResponse" });
	expect(fixture.findRequests("/token")).toEqual([]);
});

test("an empty page with a page token does not end the listing", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("googleDrive");
	fixture.respondOnce("/files", 200, { files: [], nextPageToken: "0" });
	expect(await listRoot()).toHaveLength(1);
});

test("a shortcut is listed as its target, and one without a target is left out", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("googleDrive", ["song.mp3", "Album/other.mp3"]);
	const targets = await listRoot();
	const files = [...targets.map((target) => target.id), "deleted"].map(createShortcut);
	fixture.respondOnce("/files", 200, { files });
	expect(await listRoot()).toEqual(targets);
});

test("shouldRenewCredential replaces the bearer token of a stream request", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("googleDrive");
	fixture.server.getProvider("googleDrive").expireTokens();
	const { url, headers } = await driver.resolveStreamRequest(createLocator("1Drive_1"), {
		shouldRenewCredential: true,
	});
	expect(await (await fetch(url, { headers })).text()).toBe("song.mp3");
});
