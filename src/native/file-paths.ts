export function encodePath(path: string): string {
	return path.split("/").map(encodeURIComponent).join("/");
}

/** Returns the rest of `path` after `directoryPath`: "" when they are equal, null when outside. */
export function getPathSuffix(directoryPath: string, path: string): string | null {
	const isInside = path === directoryPath || path.startsWith(`${directoryPath}/`);
	return isInside ? path.slice(directoryPath.length) : null;
}
