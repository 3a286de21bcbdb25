import { join } from "node:path";
import { loadFakeFiles } from "@dev/demo/load-fake-files";
import type { FakeFile } from "@dev/servers/fake-library";
import type { RemoteProvider } from "@dev/servers/fake-providers-server";
import { createMp3 } from "@dev/testing/audio-fixtures";
import { connectFakeSource, listSongs } from "@dev/testing/connect-fake-source";
import {
	downloadTracks,
	findFailureCause,
	interceptTransfers,
	readDownload,
} from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { SERVER_PROVIDERS } from "../models/source";
import type { Track } from "../models/track";
import { updateSettings } from "../settings/settings";
import type { DownloadQuality } from "./choose-bitrate";

const getDevice = useTestDevice();
let demoFiles: FakeFile[];

beforeAll(async () => {
	const directory = join(__dirname, "../../../dev/demo-library/providers");
	demoFiles = [
		...(await loadFakeFiles(join(directory, "box"))),
		...(await loadFakeFiles(join(directory, "oneDrive"))),
	];
});

async function connectDemoFile(
	provider: RemoteProvider,
	extension: string,
	downloadQuality: DownloadQuality,
): Promise<{ track: Track; file: FakeFile }> {
	const demoFile = demoFiles.find(({ path }) => path.endsWith(extension)) as FakeFile;
	const file = { ...demoFile, path: `Music/Song${extension}` };
	const services = await getDevice().launch();
	await connectFakeSource(getDevice(), provider, [file]);
	updateSettings(services.settings, { downloadQuality });
	return { track: (await listSongs(services))[0] as Track, file };
}

async function downloadTrack({ id }: Track): Promise<Track | null> {
	await downloadTracks(getDevice().services, [id]);
	return getDevice().services.library.getTrack(id);
}

test.each(SERVER_PROVIDERS)("low quality downloads a smaller MP3 from %s", async (provider) => {
	const { track, file } = await connectDemoFile(provider, ".wav", "low");

	expect((await downloadTrack(track))?.localPath).toMatch(/\.mp3$/);
	expect((await readDownload(getDevice(), track.id))?.length).toBeLessThan(file.bytes.length);
});

test("a cloud drive sends the original at any quality", async () => {
	const { track, file } = await connectDemoFile("dropbox", ".wav", "low");

	expect((await downloadTrack(track))?.localPath).toMatch(/\.wav$/);
	expect(await readDownload(getDevice(), track.id)).toHaveLength(file.bytes.length);
});

test("a format that the phone cannot decode is transcoded even at original quality", async () => {
	const { track } = await connectDemoFile("navidrome", ".wma", "original");

	expect((await downloadTrack(track))?.localPath).toMatch(/\.mp3$/);
});

test("without a transcoder, such a format keeps its extension for the decoder", async () => {
	const { track } = await connectDemoFile("oneDrive", ".wma", "original");

	expect((await downloadTrack(track))?.localPath).toMatch(/\.wma$/);
});

test("an original that answers a transcode request is stored under its own extension", async () => {
	const { track, file } = await connectDemoFile("navidrome", ".wav", "low");
	interceptTransfers(getDevice(), (_request, response) => response.send(Buffer.from(file.bytes)));

	expect((await downloadTrack(track))?.localPath).toMatch(/\.wav$/);
});

test.each([
	["ends early", () => createMp3({ durationMs: 500 }), "incomplete"],
	["is an error text", async () => Buffer.from("The transcoder failed."), "notAudio"],
])(
	"a transcode without a length that %s fails",
	async (_description, createBody, expectedCause) => {
		const { track } = await connectDemoFile("navidrome", ".wav", "low");
		const body = await createBody();
		interceptTransfers(getDevice(), (_request, response) => {
			response.write(body);
			response.end();
		});

		await downloadTrack(track);

		expect(await findFailureCause(getDevice().services.downloads, track.id)).toBe(expectedCause);
	},
);
