import type { SourceDirectory } from "../../models/source";
import type { MusicStorage, StorageDirectory } from "../../platform/music-storage";
import type { ReadonlyValue } from "../../utilities/observable-value";
import { createOriginalRequest } from "../create-original-request";
import type { FileTreeDriver } from "../file-tree/file-tree-driver";
import { SourceError } from "../source-error";

export function convertStorageDirectory(directory: StorageDirectory): SourceDirectory {
	return { id: directory.location, name: directory.name, path: directory.name };
}

/** The platforms do not tell an absent file from a revoked grant, so both are "notFound". */
export async function mapStorageError<Result>(operation: Promise<Result>): Promise<Result> {
	try {
		return await operation;
	} catch (error) {
		throw new SourceError("notFound", `The phone's storage refused the request: ${error}`);
	}
}

export function createLocalDriver(
	musicStorage: MusicStorage,
	pickedDirectories: ReadonlyValue<StorageDirectory[]>,
): FileTreeDriver {
	return {
		canTranscode: false,
		async listRootDirectories() {
			const defaultDirectories = await musicStorage.listDefaultDirectories();
			return [...defaultDirectories, ...pickedDirectories.get()].map(convertStorageDirectory);
		},
		async listEntries(directoryId) {
			const entries = await mapStorageError(musicStorage.listEntries(directoryId));
			return entries.map(({ location, ...entry }) => ({ ...entry, id: location }));
		},
		readFile: (fileId) => mapStorageError(musicStorage.readBytes(fileId)),
		async resolveStreamRequest(track) {
			return createOriginalRequest(await mapStorageError(musicStorage.getUri(track.remoteId)));
		},
	};
}
