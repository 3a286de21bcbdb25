import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import type { RunningServer } from "@dev/servers/listen";
import { fetchStream } from "@dev/servers/media/client-fixture";
import { createCoverImage, createMp3 } from "@dev/testing/audio-fixtures";
import { findSong, listSongs } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { afterAll, beforeAll, describe, expect, it } from "@jest/globals";
import { parseBuffer } from "music-metadata";
import type { Services } from "~/core/create-services";
import { updateSettings } from "~/core/settings/settings";
import type { ServerLogin } from "~/core/sources/media-servers/server-login";
import { signInToServer } from "~/core/sources/media-servers/sign-in-to-server";
import type { SourceConnection } from "~/core/sources/source-client";
import { startSupysonic } from "./supysonic-server";

const LOGIN = { username: "zoë", password: "a&b#c+d%" };
const SONG_PATH = "Music/Dødheim/Tides/01 Été & Co.mp3";
const SONG_TAGS = {
	title: "Été & Co",
	artist: "Guest",
	album: "Tides",
	albumArtist: "Dødheim",
	genre: "Folk",
	year: 2021,
	trackNumber: 1,
	discNumber: 2,
	durationMs: 6000,
};

const getDevice = useTestDevice();
let rootDirectory: string;
let servers: Record<"twoRoots" | "oneRoot", RunningServer>;

async function writeMusicFile(path: string, content: Uint8Array | string): Promise<void> {
	await mkdir(dirname(join(rootDirectory, path)), { recursive: true });
	await writeFile(join(rootDirectory, path), content);
}

async function writeLibrary(): Promise<void> {
	const cover = await createCoverImage("teal");
	await writeMusicFile(SONG_PATH, await createMp3({ ...SONG_TAGS, cover }));
	await writeMusicFile(SONG_PATH.replace(".mp3", ".txt"), "[00:01.00]First line");
	await writeMusicFile("Music/Live/encore.mp3", await createMp3({ title: "Encore" }));
	await writeMusicFile("Podcasts/episode.mp3", await createMp3({ title: "Episode" }));
	await promisify(execFile)("ffmpeg", [
		...["-f", "lavfi", "-i", "anoisesrc=duration=3", "-c:a", "alac"],
		...["-metadata", "title=Lossless", join(rootDirectory, "Music/lossless.m4a")],
	]);
}

async function startServer(rootNames: string[]): Promise<RunningServer> {
	return startSupysonic({
		dataDirectory: await mkdtemp(join(rootDirectory, "data-")),
		musicDirectories: rootNames.map((name) => join(rootDirectory, name)),
		login: LOGIN,
	});
}

beforeAll(async () => {
	rootDirectory = await mkdtemp(join(tmpdir(), "tunebrook-supysonic-"));
	await writeLibrary();
	servers = {
		twoRoots: await startServer(["Music", "Podcasts"]),
		oneRoot: await startServer(["Music"]),
	};
});

afterAll(async () => {
	await Promise.all(Object.values(servers).map((server) => server.close()));
	await rm(rootDirectory, { recursive: true });
});

function signIn(server: RunningServer, changes: Partial<ServerLogin>): Promise<SourceConnection> {
	const login = { address: server.url, ...LOGIN, ...changes };
	return signInToServer("subsonic", login, getDevice().createPlatform());
}

/** Scans the music folder "Music", without its subdirectory `excludedName`. */
async function scanMusic(server = servers.twoRoots, excludedName?: string): Promise<Services> {
	const services = await getDevice().launch();
	const { sources, scanner } = services;
	const sourceId = await sources.connect(await signIn(server, { isPlainPasswordAllowed: true }));
	const roots = await sources.listDirectories(sourceId, null);
	const musicRoot = roots.find(({ name }) => name === "Music") ?? null;
	const children = await sources.listDirectories(sourceId, musicRoot);
	const directories = [...roots, ...children.filter(({ name }) => name === excludedName)];
	await sources.saveScanDirectories(
		sourceId,
		directories.map((directory) => ({ ...directory, isIncluded: directory === musicRoot })),
	);
	await scanner.scan(sourceId);
	expect(sources.getSource(sourceId)).toMatchObject({ status: "connected", hasScanError: false });
	return services;
}

async function listTitles(services: Services): Promise<string[]> {
	return (await listSongs(services)).map((track) => track.title);
}

async function downloadSong(services: Services, title: string): Promise<Buffer> {
	await services.downloads.enqueue([(await findSong(services, title)).id]);
	const track = await waitUntil(async () => {
		const song = await findSong(services, title);
		return ["done", "failed"].includes(song.downloadState) ? song : null;
	});
	expect(track.downloadState).toBe("done");
	return Buffer.from(await getDevice().fileSystem.readBytes(track.localPath ?? ""));
}

describe("a real Supysonic", () => {
	it("is found at an address without a scheme", async () => {
		const { url } = servers.twoRoots;
		const changes = { address: ` ${new URL(url).host}/ `, isPlainPasswordAllowed: true };
		expect((await signIn(servers.twoRoots, changes)).baseUrl).toBe(url);
	});

	it("needs consent for the plain password over HTTP", async () => {
		await expect(signIn(servers.twoRoots, {})).rejects.toMatchObject({
			reason: "plainPasswordConsentRequired",
		});
	});

	it("refuses a wrong password", async () => {
		await expect(
			signIn(servers.twoRoots, { password: "wrong", isPlainPasswordAllowed: true }),
		).rejects.toMatchObject({ reason: "wrongCredentials" });
	});

	it.each(["twoRoots", "oneRoot"] as const)(
		"with %s lists only the chosen music folder",
		async (name) => {
			const services = await scanMusic(servers[name]);
			expect(await listTitles(services)).toEqual(["Encore", SONG_TAGS.title, "Lossless"]);
			expect(await findSong(services, SONG_TAGS.title)).toMatchObject({
				...SONG_TAGS,
				path: SONG_PATH,
			});
		},
	);

	it("leaves out an excluded subdirectory", async () => {
		const services = await scanMusic(servers.oneRoot, "Live");
		expect(await listTitles(services)).toEqual([SONG_TAGS.title, "Lossless"]);
	});

	it("reveals ALAC in an M4A file", async () => {
		expect(await findSong(await scanMusic(), "Lossless")).toMatchObject({ codec: "alac" });
	});

	it("has no placeholder for an absent tag", async () => {
		expect(await findSong(await scanMusic(), "Lossless")).toMatchObject({
			artist: null,
			album: null,
		});
	});

	it("streams the original, with ranges", async () => {
		const services = await scanMusic();
		const { request } = await services.streams.verify(await findSong(services, SONG_TAGS.title));
		const bytes = await readFile(join(rootDirectory, SONG_PATH));
		expect(await fetchStream(getDevice(), request)).toEqual({ status: 200, bytes });
		expect(await fetchStream(getDevice(), request, { Range: "bytes=100-" })).toEqual({
			status: 206,
			bytes: bytes.subarray(100),
		});
	});

	it("transcodes ALAC to MP3", async () => {
		const services = await scanMusic();
		const track = await findSong(services, "Lossless");
		const request = await services.streams.resolve(track, { maxBitrateKbps: 128 });
		const { format } = await parseBuffer((await fetchStream(getDevice(), request)).bytes);
		expect(format).toMatchObject({ container: "MPEG", bitrate: 128_000 });
	});

	it("serves the cover", async () => {
		const services = await scanMusic();
		const track = await findSong(services, SONG_TAGS.title);
		expect(await services.covers.getCoverUri(track.coverRef ?? "", "large")).not.toBeNull();
	});

	it("serves the lyrics", async () => {
		const services = await scanMusic();
		const track = await findSong(services, SONG_TAGS.title);
		expect((await services.lyrics.getLyrics(track))?.lines).toEqual([
			{ timeMs: 1000, text: "First line" },
		]);
	});

	it("gives a download that is identical to the file", async () => {
		const services = await scanMusic();
		expect(await downloadSong(services, SONG_TAGS.title)).toEqual(
			await readFile(join(rootDirectory, SONG_PATH)),
		);
	});

	it("gives a transcoded download at low quality", async () => {
		const services = await scanMusic();
		updateSettings(services.settings, { downloadQuality: "low" });
		const { format } = await parseBuffer(await downloadSong(services, "Lossless"));
		expect(format).toMatchObject({ container: "MPEG", bitrate: 128_000 });
	});
});
