import { createLocator, useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";
import { CLOUD_PROVIDERS } from "../../models/source";

const getFixture = useCloudFixture();

describe.each(CLOUD_PROVIDERS)("the %s driver", (provider) => {
	test("lists a directory of 5,000 files across pages", async () => {
		const paths = Array.from({ length: 5000 }, (_value, index) => `${index}.mp3`);
		const { listRoot } = await getFixture().connect(provider, paths);
		expect((await listRoot()).map((entry) => entry.name)).toEqual(paths);
	});

	test("lists and reads a file whose names have reserved characters", async () => {
		const path = "Zoë's #1 & co/100% a+b?.lrc";
		const { driver, listRoot } = await getFixture().connect(provider, [path]);
		const [directory] = await listRoot();
		expect(directory).toMatchObject({ name: "Zoë's #1 & co", isDirectory: true });
		const [file] = await driver.listEntries(directory?.id ?? "");
		expect(file).toMatchObject({
			name: "100% a+b?.lrc",
			isDirectory: false,
			sizeBytes: Buffer.byteLength(path),
			modifiedAt: Date.UTC(2024, 0, 2),
		});
		expect(new TextDecoder().decode(await driver.readFile(file?.id ?? ""))).toBe(path);
	});

	test("reports a deleted directory as notFound", async () => {
		const fixture = getFixture();
		const { driver, listRoot } = await fixture.connect(provider, ["Album/song.mp3"]);
		const [directory] = await listRoot();
		fixture.server.getLibrary(provider).files = [];
		await expect(driver.listEntries(directory?.id ?? "")).rejects.toMatchObject({
			code: "notFound",
		});
	});
});

describe.each(["dropbox", "oneDrive", "box", "pCloud"] as const)("a %s link", (provider) => {
	test("receives no Authorization header", async () => {
		const fixture = getFixture();
		const { driver, listRoot } = await fixture.connect(provider);
		const fileId = (await listRoot())[0]?.id ?? "";
		await driver.readFile(fileId);
		const linkRequests = fixture.findRequests("-link-");
		expect(linkRequests.map((request) => request.headers.authorization)).toEqual([undefined]);
		expect((await driver.resolveStreamRequest(createLocator(fileId))).headers).toEqual({});
	});

	test("is replaced by a working one after it expires", async () => {
		const fixture = getFixture();
		const { driver, listRoot } = await fixture.connect(provider);
		const track = createLocator((await listRoot())[0]?.id ?? "");
		const expiredRequest = await driver.resolveStreamRequest(track);
		fixture.server.getProvider(provider).expireTokens();
		expect((await fetch(expiredRequest.url)).ok).toBe(false);
		const { url } = await driver.resolveStreamRequest(track);
		expect(await (await fetch(url, { headers: { Range: "bytes=0-3" } })).text()).toBe("song");
	});
});
