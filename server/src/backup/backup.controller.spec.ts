import { beforeEach, describe, expect, it } from "vitest";
import { createBackupDocument, getBackup, putBackup } from "../../test/backup-fixtures.js";
import { countStatuses, startUpload, waitForStatus } from "../../test/http-helpers.js";
import { signIn, signInSubscriber, type TestUser } from "../../test/sign-in.js";
import { useTestServer } from "../../test/use-test-server.js";
import { BACKUP_LIMIT_BYTES } from "./backup.controller.js";

const server = useTestServer();
const original = createBackupDocument("Original");
let user: TestUser;

beforeEach(async () => {
	user = await signInSubscriber(server);
	await putBackup(server, user, original).expect(200);
});

describe("round trip", () => {
	it("returns the stored document with its version", async () => {
		await getBackup(server, user).expect("ETag", '"1"').expect(200, original);
	});

	it("reports the same version, byte size and time from PUT and from meta", async () => {
		const document = createBackupDocument("夜のドライブ");
		const { body } = await putBackup(server, user, document, 1).expect(200);
		expect(body).toEqual({
			version: 2,
			sizeBytes: Buffer.byteLength(JSON.stringify(document)),
			lastBackupAt: expect.stringMatching(/^\d{4}-.*Z$/),
		});
		await server.http.get("/backup/meta").set(user.headers).expect(200, body);
	});

	it("preserves NUL characters, unpaired surrogates and SQL in text", async () => {
		const document = createBackupDocument("a\0b \ud83c '); DROP TABLE backups; --");
		await putBackup(server, user, document, 1).expect(200);
		await getBackup(server, user).expect(200, document);
	});

	it("stores a library of 100,000 tracks", async () => {
		await putBackup(server, user, createBackupDocument("All", 100_000), 1).expect(200);
		expect((await getBackup(server, user)).body.tracks).toHaveLength(100_000);
	});
});

describe("another account", () => {
	it.each(["/backup", "/backup/meta"])("cannot read the backup through %s", async (path) => {
		const other = await signInSubscriber(server);
		const response = await server.http.get(path).query({ email: user.email }).set(other.headers);
		expect(response.body).toMatchObject({ statusCode: 404, code: "BACKUP_NOT_FOUND" });
	});

	it("cannot replace the backup", async () => {
		const other = await signInSubscriber(server);
		await putBackup(server, other, createBackupDocument("Other"), 1).expect(412);
		await putBackup(server, other, createBackupDocument("Other")).expect(200);
		await getBackup(server, user).expect(200, original);
	});
});

describe("version precondition", () => {
	it.each([undefined, 0, 2])("keeps version 1 when If-Match is %s", async (version) => {
		const response = await putBackup(server, user, createBackupDocument("New phone"), version);
		expect(response.body).toMatchObject({ statusCode: 412, code: "BACKUP_VERSION_CONFLICT" });
		await getBackup(server, user).expect(200, original);
	});

	it.each(["*", "latest", "-1", "99999999999"])("rejects If-Match: %s", async (ifMatch) => {
		await putBackup(server, user, original).set("If-Match", ifMatch).expect(400);
	});

	it("accepts the retry of an upload that was already stored", async () => {
		const first = await putBackup(server, user, createBackupDocument("Retried"), 1).expect(200);
		await putBackup(server, user, createBackupDocument("Retried"), 1).expect(200, first.body);
	});

	it("lets exactly one of several concurrent replacements win, across instances", async () => {
		const other = await server.startInstance();
		const documents = [...Array(10).keys()].map((index) => createBackupDocument(`Phone ${index}`));
		const responses = await Promise.all(
			documents.map((document, index) => putBackup(index % 2 ? server : other, user, document, 1)),
		);
		const statuses = responses.map((response) => response.status);
		expect(statuses.toSorted()).toEqual([200, ...Array(9).fill(412)]);
		const stored = await getBackup(other, user).expect("ETag", '"2"');
		expect(stored.body).toEqual(documents[statuses.indexOf(200)]);
	});

	it("lets exactly one of several concurrent first backups win", async () => {
		const newUser = await signInSubscriber(server);
		const statuses = await countStatuses(10, (index) =>
			putBackup(server, newUser, createBackupDocument(`Phone ${index}`)),
		);
		expect(statuses).toEqual({ 200: 1, 412: 9 });
	});
});

describe("validation", () => {
	const [playlist] = original.playlists;

	it.each<[string, object | string]>([
		["not valid UTF-8 JSON", '{"formatVersion":1,"tra'],
		["document must be object", ""],
		["document must be object", []],
		["property 'tracks'", { ...original, tracks: undefined }],
		["document/formatVersion", { ...original, formatVersion: 2 }],
		["document/tracks/0", { ...original, tracks: [null] }],
		["document/settings", { ...original, settings: [] }],
		["document/favoriteTrackIndexes/0", { ...original, favoriteTrackIndexes: [-1] }],
		["document/favoriteTrackIndexes contains 3", { ...original, favoriteTrackIndexes: [3] }],
		["document/playlists/0/id", { ...original, playlists: [{ ...playlist, id: "1" }] }],
		["playlists/0/trackIndexes", { ...original, playlists: [{ ...playlist, trackIndexes: [9] }] }],
		["covers/0/base64", { ...original, covers: [{ trackIndexes: [0], base64: "<svg>" }] }],
		["covers/0/trackIndexes", { ...original, covers: [{ trackIndexes: [9], base64: "AAAA" }] }],
	])("reports %j and keeps the previous backup", async (message, body) => {
		const response = await putBackup(server, user, body, 1).expect(400);
		expect(response.body.message).toContain(message);
		await getBackup(server, user).expect(200, original);
	});
});

describe("size limit", () => {
	function startBackupUpload(headers: Record<string, string | number>) {
		return startUpload(`${server.url}/backup`, { "If-Match": '"1"', ...headers });
	}

	it("accepts a document of exactly 64 MB", async () => {
		const covers = [{ trackIndexes: [0], base64: "A".repeat(BACKUP_LIMIT_BYTES - 4096) }];
		const json = JSON.stringify({ ...original, covers });
		const padding = " ".repeat(BACKUP_LIMIT_BYTES - Buffer.byteLength(json));
		const response = await putBackup(server, user, json + padding, 1).expect(200);
		expect(response.body.sizeBytes).toBe(BACKUP_LIMIT_BYTES);
	});

	it("gives 413 for a larger Content-Length before the body is sent", async () => {
		const upload = startBackupUpload({ ...user.headers, "Content-Length": BACKUP_LIMIT_BYTES + 1 });
		expect(await waitForStatus(upload)).toBe(413);
	});

	it("gives 413 for a chunked body before it ends", async () => {
		const upload = startBackupUpload(user.headers);
		upload.write(Buffer.alloc(BACKUP_LIMIT_BYTES + 1, " "));
		expect(await waitForStatus(upload)).toBe(413);
		await getBackup(server, user).expect(200, original);
	});

	it("checks the token before reading the body", async () => {
		expect(await waitForStatus(startBackupUpload({ "Content-Length": 1000 }))).toBe(401);
	});

	it("checks the entitlement before reading the body", async () => {
		const { headers } = await signIn(server);
		expect(await waitForStatus(startBackupUpload({ ...headers, "Content-Length": 1000 }))).toBe(
			403,
		);
	});
});
