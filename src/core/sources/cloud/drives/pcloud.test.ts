import { createLocator, useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";
import { createMp3 } from "@dev/testing/audio-fixtures";

const getFixture = useCloudFixture();

test.each([
	[2095, "unauthorized"],
	[2003, "notFound"],
	[2010, "invalidResponse"],
])("result %d inside HTTP 200 is %s", async (result, code) => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("pCloud");
	fixture.respondOnce("/listfolder", 200, { result, error: "Failed." });
	await expect(listRoot()).rejects.toMatchObject({ code });
});

test.each([4000, 5002])("result %d inside HTTP 200 is retried", async (result) => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("pCloud");
	fixture.respondOnce("/listfolder", 200, { result, error: "Try again later." });
	expect(await listRoot()).toHaveLength(1);
});

test("a transcode begins at the whole second before startMs", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("pCloud");
	for (const file of fixture.server.getLibrary("pCloud").files) {
		file.bytes = await createMp3({ durationMs: 63_000 });
	}
	const options = { maxBitrateKbps: 128, startMs: 61_900 };
	const request = await driver.resolveStreamRequest(createLocator("1"), options);
	expect(request).toMatchObject({ isTranscoded: true, startMs: 61_000 });
	expect(new URL(request.url).searchParams.get("start")).toBe("61");
	expect(fixture.findRequests("abitrate=128")).toHaveLength(1);
	expect((await fetch(request.url)).headers.get("content-type")).toBe("audio/mpeg");
});

test("a bitrate above pCloud's range is lowered to 320", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("pCloud");
	await driver.resolveStreamRequest(createLocator("1"), { maxBitrateKbps: 512 });
	expect(fixture.findRequests("abitrate=320")).toHaveLength(1);
});
