import { z } from "zod";
import type { StorageDirectory } from "~/core/platform/music-storage";
import type { KeyValueStore } from "~/core/platform/stores";
import type { ObservableValue } from "~/core/utilities/observable-value";
import { getFileName } from "~/core/utilities/paths";
import { createStoredValue } from "~/core/utilities/stored-value";
import type { DeviceStorage } from "../../../modules/device-storage";
import { encodePath, getPathSuffix } from "../file-paths";
import type { DirectoryAccess } from "./music-storage";

const DOCUMENTS_ROOT_ID = "documents";

type BookmarkStorage = Pick<
	typeof DeviceStorage,
	"documentsPath" | "pickDirectory" | "openBookmark"
>;

function getRootId(location: string): string {
	return location.replace(/\/.*/s, "");
}

/**
 * Absolute paths change on an app update, so a location is the id of a root and a path below it.
 * The roots are Documents and the bookmarked directories.
 */
export class IosDirectoryAccess implements DirectoryAccess {
	readonly defaultDirectory: StorageDirectory = { location: DOCUMENTS_ROOT_ID, name: "Tunebrook" };
	private readonly bookmarksByRootId: ObservableValue<Record<string, string>>;
	private readonly pathsByRootId = new Map<string, string>();

	constructor(
		private readonly storage: BookmarkStorage,
		keyValueStore: KeyValueStore,
	) {
		const schema = z.record(z.string(), z.string());
		this.bookmarksByRootId = createStoredValue(keyValueStore, "directoryBookmarks", schema, {});
		this.pathsByRootId.set(DOCUMENTS_ROOT_ID, storage.documentsPath);
	}

	async pickDirectory(): Promise<StorageDirectory | null> {
		const pickedBookmark = await this.storage.pickDirectory();
		if (!pickedBookmark) {
			return null;
		}
		const { path, bookmark } = await this.storage.openBookmark(pickedBookmark);
		await this.openBookmarks();
		let location = this.findLocation(path);
		if (location === null) {
			location = `picked-${Object.keys(this.bookmarksByRootId.get()).length}`;
			this.saveRoot(location, path, bookmark);
		}
		return location === DOCUMENTS_ROOT_ID
			? this.defaultDirectory
			: { location, name: getFileName(path) };
	}

	async resolveUri(location: string): Promise<string> {
		if (!this.pathsByRootId.has(getRootId(location))) {
			await this.openBookmarks();
		}
		return `file://${encodePath(this.getPath(location))}`;
	}

	getEntryLocation(directoryLocation: string, { name }: { name: string }): string {
		const location = `${directoryLocation}/${name}`;
		return this.findLocation(this.getPath(location)) ?? location;
	}

	private getPath(location: string): string {
		const rootId = getRootId(location);
		const rootPath = this.pathsByRootId.get(rootId);
		if (rootPath === undefined) {
			throw new Error(`The bookmark of root "${rootId}" does not resolve.`);
		}
		return rootPath + location.slice(rootId.length);
	}

	/** Uses the innermost root, so that picking a parent directory later changes no location. */
	private findLocation(path: string): string | null {
		const roots = [...this.pathsByRootId].sort(([, left], [, right]) => right.length - left.length);
		for (const [rootId, rootPath] of roots) {
			const suffix = getPathSuffix(rootPath, path);
			if (suffix !== null) {
				return rootId + suffix;
			}
		}
		return null;
	}

	/** A bookmark on a disconnected drive fails, and is tried again on its next use. */
	private async openBookmarks(): Promise<void> {
		await Promise.allSettled(
			Object.entries(this.bookmarksByRootId.get())
				.filter(([rootId]) => !this.pathsByRootId.has(rootId))
				.map(async ([rootId, storedBookmark]) => {
					const { path, bookmark } = await this.storage.openBookmark(storedBookmark);
					this.saveRoot(rootId, path, bookmark);
				}),
		);
	}

	private saveRoot(rootId: string, path: string, bookmark: string): void {
		this.pathsByRootId.set(rootId, path);
		this.bookmarksByRootId.set({ ...this.bookmarksByRootId.get(), [rootId]: bookmark });
	}
}
