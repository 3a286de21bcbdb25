/**
 * A location on a storage volume is the system's document id, such as "primary:Music/a.mp3". It is
 * the same through the audio permission and through any tree grant, so overlapping directories give
 * no duplicates. A location in another document provider is its content URI.
 */
import type { StorageDirectory } from "~/core/platform/music-storage";
import { getFileName } from "~/core/utilities/paths";
import { encodePath, getPathSuffix } from "../file-paths";

const VOLUME_TREE_PREFIX = "content://com.android.externalstorage.documents/tree/";
const PRIMARY_VOLUME_PREFIX = "primary:";

export const MUSIC_DIRECTORY: StorageDirectory = {
	location: `${PRIMARY_VOLUME_PREFIX}Music`,
	name: "Music",
};

/** A tree URI ends with the id of its directory, and a document URI with the id of its document. */
function getDocumentId(contentUri: string): string {
	return decodeURIComponent(getFileName(contentUri));
}

function createDocumentUri(treeUri: string, documentId: string): string {
	return `${treeUri}/document/${encodeURIComponent(documentId)}`;
}

function isCoveredByTree(location: string, treeUri: string): boolean {
	const treeId = getDocumentId(treeUri);
	const isVolumeRoot = treeId.endsWith(":");
	return (
		treeUri.startsWith(VOLUME_TREE_PREFIX) &&
		(isVolumeRoot ? location.startsWith(treeId) : getPathSuffix(treeId, location) !== null)
	);
}

export function describeTree(pickedUri: string): StorageDirectory {
	// expo-file-system appends a slash to the URI of a directory.
	const treeUri = pickedUri.replace(/\/$/, "");
	const treeId = getDocumentId(treeUri);
	const path = treeId.slice(treeId.indexOf(":") + 1);
	return {
		location: treeUri.startsWith(VOLUME_TREE_PREFIX) ? treeId : createDocumentUri(treeUri, treeId),
		name: getFileName(path) || treeId.replace(":", ""),
	};
}

export function getEntryLocation(
	directoryLocation: string,
	entry: { uri: string; name: string },
): string {
	if (entry.uri.startsWith("file:")) {
		return `${directoryLocation}/${entry.name}`;
	}
	return entry.uri.startsWith(VOLUME_TREE_PREFIX) ? getDocumentId(entry.uri) : entry.uri;
}

/** Prefers a tree grant, which unlike the audio permission covers images and allows writing. */
export function resolveLocationUri(
	location: string,
	grantedTreeUris: string[],
	primaryVolumePath: string,
): string {
	if (location.startsWith("content://")) {
		return location;
	}
	const treeUri = grantedTreeUris.find((uri) => isCoveredByTree(location, uri));
	if (treeUri !== undefined) {
		return createDocumentUri(treeUri, location);
	}
	if (!location.startsWith(PRIMARY_VOLUME_PREFIX)) {
		throw new Error(`No tree grant covers location "${location}".`);
	}
	const relativePath = location.slice(PRIMARY_VOLUME_PREFIX.length);
	return `file://${encodePath(`${primaryVolumePath}/${relativePath}`)}`;
}
