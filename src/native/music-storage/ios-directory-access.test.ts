import { MemoryKeyValueStore } from "@dev/fakes/memory-stores";
import { beforeEach, expect, it } from "@jest/globals";
import { IosDirectoryAccess } from "./ios-directory-access";

class FakeBookmarkStorage {
	documentsPath = "/containers/1/Documents";
	pickedBookmark: string | null = null;
	readonly pathsByBookmark = new Map<string, string>();

	async pickDirectory(): Promise<string | null> {
		return this.pickedBookmark;
	}

	async openBookmark(bookmark: string): Promise<{ path: string; bookmark: string }> {
		const path = this.pathsByBookmark.get(bookmark);
		if (path === undefined) {
			throw new Error(`Bookmark "${bookmark}" does not resolve.`);
		}
		return { path, bookmark };
	}
}

let storage: FakeBookmarkStorage;
let keyValueStore: MemoryKeyValueStore;
let access: IosDirectoryAccess;

function launch(): void {
	access = new IosDirectoryAccess(storage, keyValueStore);
}

/** The path is also the bookmark. */
async function pickPath(path: string): Promise<string | undefined> {
	storage.pickedBookmark = path;
	storage.pathsByBookmark.set(path, path);
	return (await access.pickDirectory())?.location;
}

beforeEach(() => {
	storage = new FakeBookmarkStorage();
	keyValueStore = new MemoryKeyValueStore();
	launch();
});

it("returns null when the picker is cancelled", async () => {
	expect(await access.pickDirectory()).toBeNull();
});

it("finds a file in Documents after an update has moved the container", async () => {
	const location = access.getEntryLocation(access.defaultDirectory.location, { name: "a #1.mp3" });
	storage.documentsPath = "/containers/2/Documents";
	launch();
	expect(await access.resolveUri(location)).toBe("file:///containers/2/Documents/a%20%231.mp3");
});

it("follows a picked directory that moved between launches", async () => {
	const location = await pickPath("/drive/Albums");
	storage.pathsByBookmark.set("/drive/Albums", "/drive/Records");
	launch();
	expect(await access.resolveUri(`${location}/a.mp3`)).toBe("file:///drive/Records/a.mp3");
});

it("gives the default directory when Documents is picked", async () => {
	expect(await pickPath(storage.documentsPath)).toBe(access.defaultDirectory.location);
});

it("gives the same location when a directory is picked again after a launch", async () => {
	const location = await pickPath("/drive/Albums");
	launch();
	expect(await pickPath("/drive/Albums")).toBe(location);
});

it.each([
	["before", ["/drive", "/drive/Albums"]],
	["after", ["/drive/Albums", "/drive"]],
])("gives a directory one location when its parent is picked %s it", async (_order, paths) => {
	const locations = new Map<string, string | undefined>();
	for (const path of paths) {
		locations.set(path, await pickPath(path));
	}
	expect(access.getEntryLocation(String(locations.get("/drive")), { name: "Albums" })).toBe(
		locations.get("/drive/Albums"),
	);
});

it("resolves a directory again once its drive is back", async () => {
	const location = String(await pickPath("/drive/Albums"));
	storage.pathsByBookmark.clear();
	launch();
	await expect(access.resolveUri(location)).rejects.toThrow("does not resolve");
	storage.pathsByBookmark.set("/drive/Albums", "/drive/Albums");
	expect(await access.resolveUri(location)).toBe("file:///drive/Albums");
});
