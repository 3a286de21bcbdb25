import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, listSongs } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();

async function connectSource(provider) {
	await getDevice().launch();
	getDevice().clock.skipDelays();
	const files = [await createFakeFile("Music/Song.mp3")];
	const sourceId = await connectFakeSource(getDevice(), provider, files);
	const { sources, scanner } = getDevice().services;
	return {
		files,
		sourceId,
		getStatus: () => sources.getSource(sourceId).status,
		rescan: () => scanner.scan(sourceId),
	};
}

test("a rescan of an unreachable server sets its status and keeps its tracks", async () => {
	const source = await connectSource("navidrome");
	getDevice().server.faults.isUnreachable = true;
	await source.rescan();
	expect(source.getStatus()).toBe("unreachable");
	expect(await listSongs(getDevice().services)).toHaveLength(1);
});

test.each(["navidrome", "dropbox"])(
	"an unreachable %s source is retried on the next foreground",
	async (provider) => {
		const source = await connectSource(provider);
		const { server, services, appLifecycle } = getDevice();
		server.faults.isUnreachable = true;
		await services.streams.verify(await findSong(services, "Song")).catch(() => undefined);
		expect(source.getStatus()).toBe("unreachable");
		server.faults.isUnreachable = false;
		appLifecycle.enterForeground();
		await waitUntil(() => source.getStatus() === "connected");
	},
);

test("a phone without a network does not mark the source unreachable", async () => {
	const source = await connectSource("navidrome");
	getDevice().networkMonitor.networkType.set("none");
	await source.rescan();
	expect(source.getStatus()).toBe("connected");
});

test.each(["navidrome", "dropbox", "googleDrive"])(
	"a stream that %s refuses after a revocation sets needsAuth",
	async (provider) => {
		const source = await connectSource(provider);
		const { server, services } = getDevice();
		server.getProvider(provider).revokeAccess();
		await expect(services.streams.verify(await findSong(services, "Song"))).rejects.toMatchObject({
			code: "unauthorized",
		});
		expect(source.getStatus()).toBe("needsAuth");
	},
);

test("an expired token is renewed when a stream is verified", async () => {
	const source = await connectSource("googleDrive");
	const { server, services } = getDevice();
	server.getProvider("googleDrive").expireTokens();
	const stream = await services.streams.verify(await findSong(services, "Song"));
	expect(stream.sizeBytes).toBe(source.files[0].bytes.length);
});

test("reconnecting keeps the library", async () => {
	const source = await connectSource("dropbox");
	const tracksBefore = await listSongs(getDevice().services);
	getDevice().server.getProvider("dropbox").revokeAccess();
	await source.rescan();
	await connectFakeSource(getDevice(), "dropbox", source.files);
	expect(source.getStatus()).toBe("connected");
	expect(await listSongs(getDevice().services)).toEqual(tracksBefore);
});

test("removing a source deletes its tracks", async () => {
	const { sourceId } = await connectSource("dropbox");
	await getDevice().services.sources.remove(sourceId, { shouldKeepDownloads: false });
	expect(await listSongs(getDevice().services)).toEqual([]);
});

test("removing a source deletes its credential", async () => {
	const { sourceId } = await connectSource("dropbox");
	await getDevice().services.sources.remove(sourceId, { shouldKeepDownloads: false });
	expect([...getDevice().secureStore.values.keys()]).toEqual([]);
});

test("a kept download rejoins its source when the source is added again", async () => {
	const { sourceId, files } = await connectSource("dropbox");
	const { services } = getDevice();
	const { id } = await findSong(services, "Song");
	await services.downloads.enqueue([id]);
	await waitUntil(async () => (await services.library.getTrack(id)).downloadState === "done");
	await services.sources.remove(sourceId, { shouldKeepDownloads: true });
	await connectFakeSource(getDevice(), "dropbox", files);
	expect(await listSongs(services)).toMatchObject([{ id, sourceId, downloadState: "done" }]);
});
