import { inspect } from "node:util";
import { NodeSqlDatabase } from "@dev/node/node-sql-database";
import { FakeProvidersServer, type RemoteProvider } from "@dev/servers/fake-providers-server";
import { sendContent } from "@dev/servers/send-content";
import { createCoverImage } from "@dev/testing/audio-fixtures";
import {
	downloadTracks,
	findFailureCause,
	launchWithRemoteSongs,
	readDownload,
} from "@dev/testing/download-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { CLOUD_PROVIDERS, SERVER_PROVIDERS } from "../models/source";

const getDevice = useTestDevice();
const PROVIDERS: RemoteProvider[] = [...CLOUD_PROVIDERS, ...SERVER_PROVIDERS];
const LINK_PROVIDERS: RemoteProvider[] = ["dropbox", "oneDrive", "box", "pCloud"];
const PASSWORD = "password-of-this-test";
/** The fields of the stored credentials that are secret; "t" and "p" are Subsonic's. */
const SECRET_FIELD_PATTERN = /"(?:accessToken|refreshToken|t|p)":"([^"]+)"/g;

/** Returns a getter of the password and of every secret that has been stored since this call. */
function recordSecrets(device: TestDevice): () => string[] {
	device.server.login.password = PASSWORD;
	const secureWrites = jest.spyOn(device.secureStore, "set");
	return () => {
		const storedSecrets = secureWrites.mock.calls.flatMap(([, credential]) =>
			[...credential.matchAll(SECRET_FIELD_PATTERN)].map((match) => match[1] as string),
		);
		expect(storedSecrets).not.toEqual([]);
		return [PASSWORD, ...storedSecrets];
	};
}

function findSecrets(secrets: string[], value: unknown): string[] {
	const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
	return secrets.filter((secret) => text.includes(secret));
}

/** Scans, fetches a cover, streams, caches and downloads; then renews tokens, and fails. */
async function exerciseSource(device: TestDevice, provider: RemoteProvider): Promise<void> {
	const cover = await createCoverImage("teal");
	const [a, b, c] = await launchWithRemoteSongs(device, ["A", "B", "C"], { provider, cover });
	const { covers, streams, streamCache, downloads, scanner } = device.services;
	expect(await covers.getCoverUri(a.track.coverRef, "large")).not.toBeNull();
	await streams.verify(a.track);
	await streamCache.fetch(a.track);
	await downloadTracks(device.services, [a.id]);
	expect(await readDownload(device, a.id)).toEqual(a.file.bytes);

	device.server.getProvider(provider).expireTokens();
	await downloadTracks(device.services, [b.id]);
	device.server.getProvider(provider).revokeAccess();
	await downloadTracks(device.services, [c.id]);
	await scanner.scan(a.track.sourceId);
	expect(await findFailureCause(downloads, c.id)).toBe("unauthorized");
}

afterEach(() => jest.restoreAllMocks());

test.each(PROVIDERS)("no credential of %s reaches SQLite, MMKV or a log", async (provider) => {
	const device = getDevice();
	const getSecrets = recordSecrets(device);
	const spies = [
		jest.spyOn(NodeSqlDatabase.prototype, "run"),
		jest.spyOn(NodeSqlDatabase.prototype, "queryAll"),
		jest.spyOn(NodeSqlDatabase.prototype, "executeScript"),
		jest.spyOn(device.keyValueStore, "set"),
		...(["debug", "log", "info", "warn", "error"] as const).map((name) =>
			jest.spyOn(console, name),
		),
	];

	await exerciseSource(device, provider);

	const contentUrls = device.downloader.startedRequests.map((request) => request.url);
	const writtenValues = spies.map((spy) => spy.mock.calls);
	expect(findSecrets([...getSecrets(), ...contentUrls], writtenValues)).toEqual([]);
});

test.each(LINK_PROVIDERS)("a pre-authenticated link of %s gets no credential", async (provider) => {
	const device = getDevice();
	const getSecrets = recordSecrets(device);
	const contentRequests: unknown[] = [];
	device.server.interceptor = (request, response, next) => {
		response.on("finish", () => {
			if (response.get("Accept-Ranges") === "bytes") {
				contentRequests.push([request.originalUrl, request.headers]);
			}
		});
		next();
	};

	await exerciseSource(device, provider);

	expect(contentRequests).not.toEqual([]);
	expect(findSecrets(getSecrets(), contentRequests)).toEqual([]);
});

test.each(PROVIDERS)(
	"no credential of %s follows a download's redirect to another origin",
	async (provider) => {
		const device = getDevice();
		const getSecrets = recordSecrets(device);
		const [song] = await launchWithRemoteSongs(device, ["A"], { provider });
		const contentServer = await FakeProvidersServer.start();
		contentServer.interceptor = (request, response) => sendContent(request, response, song.file);
		const { url } = await device.services.streams.resolve(song.track);
		device.server.interceptor = (request, response, next) =>
			request.headers.range || request.path === new URL(url).pathname
				? response.redirect(`${contentServer.url}/audio`)
				: next();

		await downloadTracks(device.services, [song.id]).finally(() => contentServer.close());

		expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
		expect(contentServer.requests).not.toEqual([]);
		expect(findSecrets(getSecrets(), contentServer.requests)).toEqual([]);
	},
);
