/** Returns the last segment of a "/"-separated path. */
export function getFileName(path: string): string {
	return path.slice(path.lastIndexOf("/") + 1);
}

export function getParentPath(path: string): string {
	return path.slice(0, Math.max(path.lastIndexOf("/"), 0));
}

/** Returns the lowercase extension without its dot, or "" when there is none. */
export function getExtension(path: string): string {
	const fileName = getFileName(path);
	const dotIndex = fileName.lastIndexOf(".");
	return dotIndex > 0 ? fileName.slice(dotIndex + 1).toLowerCase() : "";
}

/** Returns the file name without its extension. */
export function getBaseName(path: string): string {
	const fileName = getFileName(path);
	const dotIndex = fileName.lastIndexOf(".");
	return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

export function joinPath(parentPath: string, name: string): string {
	return parentPath === "" ? name : `${parentPath}/${name}`;
}
