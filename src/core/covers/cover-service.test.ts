import { fileURLToPath } from "node:url";
import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { colord } from "colord";
import sharp from "sharp";

const getDevice = useTestDevice();

beforeEach(() => getDevice().launch());

async function getCoverRef() {
	return (await findSong(getDevice().services, "Song")).coverRef;
}

async function connectServerWithCover() {
	const cover = await createCoverImage("red");
	await connectFakeSource(getDevice(), "navidrome", [
		await createFakeFile("Music/Song.mp3", { album: "One", cover }),
	]);
	return getCoverRef();
}

test("an embedded cover wins over the directory's image", async () => {
	await scanPhoneFiles(getDevice(), [
		await createFakeFile("Music/Song.mp3", { cover: await createCoverImage("red") }),
		{ path: "Music/cover.jpg", bytes: await createCoverImage("blue") },
	]);
	const [dominantColor] = await getDevice().services.covers.getCoverColors(await getCoverRef());
	expect(colord(dominantColor).toRgb().r).toBeGreaterThan(200);
});

test("a thumbnail is scaled down", async () => {
	const create = { width: 1500, height: 1500, channels: 3, background: "red" } as const;
	const { covers } = getDevice().services;
	const coverRef = await covers.createCustomCover(await sharp({ create }).jpeg().toBuffer());
	const uri = await covers.getCoverUri(coverRef, "thumbnail");
	expect((await sharp(fileURLToPath(uri)).metadata()).width).toBe(400);
});

test("parallel requests for one cover fetch it once", async () => {
	const coverRef = await connectServerWithCover();
	const { server, services } = getDevice();
	server.requests.length = 0;
	await Promise.all([1, 2, 3].map(() => services.covers.getCoverUri(coverRef, "large")));
	expect(server.requests).toHaveLength(1);
});

test("a cover that was shown once is available offline", async () => {
	const coverRef = await connectServerWithCover();
	await getDevice().services.covers.getCoverUri(coverRef, "thumbnail");
	getDevice().networkMonitor.networkType.set("none");
	expect(await getDevice().services.covers.getCoverUri(coverRef, "large")).toMatch(/large\.jpg$/);
});

test("a corrupt image gives no cover and leaves no file", async () => {
	await scanPhoneFiles(getDevice(), [
		await createFakeFile("Music/Song.mp3"),
		{ path: "Music/cover.jpg", bytes: new Uint8Array(100) },
	]);
	expect(await getDevice().services.covers.getCoverUri(await getCoverRef(), "large")).toBeNull();
	expect(await getDevice().fileSystem.listFiles("covers")).toEqual([]);
});

test("only covers that no track uses are deleted", async () => {
	const { covers, library } = getDevice().services;
	await scanPhoneFiles(getDevice(), [await createFakeFile("Music/Song.mp3")]);
	const usedRef = await covers.createCustomCover(await createCoverImage("red"));
	const unusedRef = await covers.createCustomCover(await createCoverImage("blue"));
	await library.setCustomCover([(await findSong(getDevice().services, "Song")).id], usedRef);
	getDevice().clock.advance(2 * 60 * 60_000);
	await covers.deleteUnusedCovers();
	expect(await covers.getCoverUri(usedRef, "large")).not.toBeNull();
	expect(await covers.getCoverUri(unusedRef, "large")).toBeNull();
});
