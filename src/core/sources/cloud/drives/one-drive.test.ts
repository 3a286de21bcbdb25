import { FAKE_DRIVE_ID } from "@dev/servers/cloud/fake-one-drive";
import { useCloudFixture } from "@dev/servers/cloud/use-cloud-fixture";

const getFixture = useCloudFixture();

test.each(["other.invalid", "graph.microsoft.com.invalid"])(
	"a next-page link on %s is not followed",
	async (hostname) => {
		const fixture = getFixture();
		const { listRoot } = await fixture.connect("oneDrive");
		const nextLink = `${fixture.platform.configuration.getProviderBaseUrl(hostname)}/v1.0/next`;
		fixture.respondOnce("/children", 200, { value: [], "@odata.nextLink": nextLink });
		await expect(listRoot()).rejects.toMatchObject({ code: "invalidResponse" });
		expect(fixture.findRequests(hostname)).toEqual([]);
	},
);

test("a remote item and its children are read from the drive that owns them", async () => {
	const fixture = getFixture();
	const { driver, listRoot } = await fixture.connect("oneDrive", ["Album/song.mp3"]);
	const [album] = await listRoot();
	const remoteItem = { id: album?.id, folder: {}, parentReference: { driveId: FAKE_DRIVE_ID } };
	fixture.respondOnce("/children", 200, { value: [{ id: "link", name: "Shared", remoteItem }] });
	const [sharedDirectory] = await listRoot();
	expect(sharedDirectory).toMatchObject({ name: "Shared", isDirectory: true });
	const [file] = await driver.listEntries(sharedDirectory?.id ?? "");
	expect(new TextDecoder().decode(await driver.readFile(file?.id ?? ""))).toBe("Album/song.mp3");
	expect(fixture.findRequests(`/drives/${FAKE_DRIVE_ID}/`)).toHaveLength(2);
});

test("a directory that denies access is notFound", async () => {
	const fixture = getFixture();
	const { listRoot } = await fixture.connect("oneDrive");
	fixture.respondOnce("/children", 403, { error: { code: "accessDenied" } });
	await expect(listRoot()).rejects.toMatchObject({ code: "notFound" });
});

test("a refused link is not a sign-in failure", async () => {
	const fixture = getFixture();
	const { driver } = await fixture.connect("oneDrive");
	fixture.respondOnce("-link-", 401, {});
	await expect(driver.readFile(`${FAKE_DRIVE_ID}!1`)).rejects.toMatchObject({
		code: "invalidResponse",
	});
});
