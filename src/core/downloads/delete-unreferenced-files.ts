import type { FileSystem } from "../platform/file-system";

/** Returns the paths of the files that remain in `directoryPath`. */
export async function deleteUnreferencedFiles(
	fileSystem: FileSystem,
	directoryPath: string,
	isReferenced: (path: string) => boolean,
): Promise<Set<string>> {
	const remainingPaths = new Set<string>();
	for (const file of await fileSystem.listFiles(directoryPath)) {
		const path = `${directoryPath}/${file.name}`;
		if (isReferenced(path)) {
			remainingPaths.add(path);
		} else {
			await fileSystem.deleteFile(path);
		}
	}
	return remainingPaths;
}
