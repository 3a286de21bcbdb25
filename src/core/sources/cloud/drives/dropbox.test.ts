import { useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";

const getFixture = useCloudFixture();

test("a cursor reset fails the listing instead of ending it early", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("dropbox", ["a.mp3", "b.mp3", "c.mp3", "d.mp3"]);
	fixture.respondOnce("/continue", 409, { error_summary: "reset/..", error: { ".tag": "reset" } });
	await expect(listRoot()).rejects.toMatchObject({ code: "invalidResponse" });
});

test("a deleted entry, which has no id, is left out", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("dropbox");
	const entries = [{ ".tag": "deleted", name: "old.mp3", path_lower: "/old.mp3" }];
	fixture.respondOnce("/list_folder", 200, { entries, cursor: "end", has_more: false });
	expect(await listRoot()).toEqual([]);
});
