import type { Test } from "supertest";
import type { BackupDocumentDto } from "../src/backup/backup-document.dto.js";
import type { TestUser } from "./sign-in.js";
import type { TestInstance } from "./test-server.js";

export function createBackupDocument(label = "Evening", trackCount = 3): BackupDocumentDto {
	const trackIndexes = [...Array(trackCount).keys()];
	return {
		formatVersion: 1,
		createdAt: 1_800_000_000_000,
		sources: [{ id: "source-1", provider: "subsonic", displayName: "Home server" }],
		tracks: trackIndexes.map((index) => ({
			sourceId: "source-1",
			remoteId: `track-${index}`,
			title: `Été ${index}`,
			artist: `Artist ${index % 997}`,
			album: `Album ${Math.floor(index / 12)}`,
			durationMs: 180_000 + index,
		})),
		playlists: [
			{
				id: "7d444840-9dc0-41d1-b245-5ffdce74fad2",
				name: label,
				sortMode: "manual",
				createdAt: 1_700_000_000_000,
				updatedAt: 1_700_000_001_000,
				trackIndexes,
			},
		],
		favoriteTrackIndexes: [0],
		stations: [
			{
				id: "brook-fm",
				name: "Brook FM",
				streamUrl: "https://radio.example/brook",
				logoUrl: null,
				country: "FR",
				category: "music",
				origin: "curated",
			},
		],
		settings: { theme: "dark", tabSorts: { songs: "title" } },
		covers: [{ trackIndexes: [0], base64: "Y292ZXI=" }],
	};
}

export function putBackup(
	instance: TestInstance,
	user: TestUser,
	body: object | string,
	expectedVersion?: number,
): Test {
	const precondition = expectedVersion === undefined ? {} : { "If-Match": `"${expectedVersion}"` };
	return instance.http
		.put("/backup")
		.set({ ...user.headers, ...precondition })
		.type("json")
		.send(body);
}

export function getBackup(instance: TestInstance, user: TestUser): Test {
	return instance.http.get("/backup").set(user.headers);
}
