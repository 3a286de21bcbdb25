import { join } from "node:path";
import type { FakeFile } from "@dev/servers/fake-library";
import { AUDIO_FORMATS, getFormatFromFileName } from "~/core/models/audio-format";
import { CLOUD_PROVIDERS, SERVER_PROVIDERS } from "~/core/models/source";
import { loadFakeFiles } from "./load-fake-files";

let files: FakeFile[];

beforeAll(async () => {
	files = await loadFakeFiles(join(__dirname, "../demo-library"));
});

test("the demo library holds at most 8 MB", () => {
	expect(files.reduce((sum, file) => sum + file.bytes.length, 0)).toBeLessThanOrEqual(8_000_000);
});

test("the demo library has all ten formats", () => {
	const formats = files.map(({ path, tags }) =>
		tags?.codec === "alac" ? "alac" : getFormatFromFileName(path),
	);

	expect(formats).toEqual(expect.arrayContaining([...AUDIO_FORMATS]));
});

test.each([...CLOUD_PROVIDERS, ...SERVER_PROVIDERS])("%s has an MP3 with a cover", (provider) => {
	const providerFiles = files.filter(({ path }) => path.startsWith(`providers/${provider}/Music/`));

	expect(providerFiles.some(({ tags, cover }) => tags?.codec === "mp3" && cover)).toBe(true);
});
