import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";

const getDevice = useTestDevice();

async function connectServer(answerStream) {
	const { streams } = await getDevice().launch();
	const file = await createFakeFile("Music/Song.mp3");
	await connectFakeSource(getDevice(), "navidrome", [file]);
	getDevice().server.interceptor = (request, response, next) =>
		request.path.includes("/stream") ? answerStream(response.type("mp3"), file.bytes) : next();
	return { streams, file, track: await findSong(getDevice().services, "Song") };
}

test("verifying does not wait for the whole file from a server that ignores Range", async () => {
	const { streams, track } = await connectServer((response) => {
		const timer = setInterval(() => response.write(Buffer.alloc(50_000)), 20);
		response.on("close", () => clearInterval(timer));
	});
	expect((await streams.verify(track)).request.url).toContain("/stream");
});

test("a range read from a server that ignores Range returns the requested bytes", async () => {
	const { streams, file, track } = await connectServer((response, bytes) => response.end(bytes));
	const bytes = await streams.openFile(track).read({ offset: 100, length: 20 });
	expect([...bytes]).toEqual([...file.bytes.subarray(100, 120)]);
});

test("an HTML page in place of audio fails the verification", async () => {
	const { streams, track } = await connectServer((response) => response.type("html").send("<p>"));
	await expect(streams.verify(track)).rejects.toMatchObject({ code: "invalidResponse" });
});
