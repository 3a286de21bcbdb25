import { useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";

const getFixture = useCloudFixture();

test("a file that answers 202 is read after its Retry-After delay", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("box");
	fixture.interceptOnce("-link-", (_request, response) =>
		response.status(202).set("Retry-After", "5").end(),
	);
	expect(new TextDecoder().decode(await driver.readFile("1"))).toBe("song.mp3");
});

test("a web link is left out, and an empty marker ends the listing", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("box");
	const entries = [{ type: "web_link", id: "7", name: "bookmark.mp3" }];
	fixture.respondOnce("/items", 200, { entries, next_marker: "" });
	expect(await listRoot()).toEqual([]);
});
