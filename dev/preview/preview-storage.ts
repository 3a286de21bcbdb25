import type { FileSystem } from "~/core/platform/file-system";
import type { ImageTools } from "~/core/platform/image-tools";
import type { MusicStorage } from "~/core/platform/music-storage";
import type { SecureStore } from "~/core/platform/stores";
import { createUuid } from "~/core/utilities/identifiers";
import { getFileName } from "~/core/utilities/paths";
import { backendUrl, createRemoteAdapter } from "./backend-client";
import { APP_FILES_ROUTE, encodePath, PHONE_FILES_ROUTE } from "./preview-protocol";

export const previewFileSystem = createRemoteAdapter<FileSystem>("fileSystem", {
	getUri: (path) => backendUrl + APP_FILES_ROUTE + encodePath(path),
});

export const previewMusicStorage = createRemoteAdapter<MusicStorage>("musicStorage", {
	getUri: async (location) => backendUrl + PHONE_FILES_ROUTE + encodePath(location),
	async pickDirectory() {
		const location = window.prompt("Folder, from the phone's storage root", "Download");
		return location ? { location, name: getFileName(location) } : null;
	},
});

function pickImageFile(): Promise<File | null> {
	return new Promise((resolve) => {
		const input = Object.assign(document.createElement("input"), {
			type: "file",
			accept: "image/*",
		});
		input.onchange = () => resolve(input.files?.[0] ?? null);
		input.oncancel = () => resolve(null);
		input.click();
	});
}

async function cropToCenterSquare(file: File): Promise<Uint8Array> {
	const image = await createImageBitmap(file);
	const side = Math.min(image.width, image.height);
	const canvas = new OffscreenCanvas(side, side);
	canvas.getContext("2d")?.drawImage(image, (side - image.width) / 2, (side - image.height) / 2);
	const blob = await canvas.convertToBlob({ type: "image/png" });
	return new Uint8Array(await blob.arrayBuffer());
}

export const previewImageTools = createRemoteAdapter<ImageTools>("imageTools", {
	async pickSquareImage() {
		const file = await pickImageFile();
		if (!file) {
			return null;
		}
		const path = `picked-${createUuid()}.png`;
		await previewFileSystem.writeBytes(path, await cropToCenterSquare(file));
		return previewFileSystem.getUri(path);
	},
});

export const previewSecureStore: SecureStore = {
	get: async (key) => localStorage.getItem(`keychain.${key}`),
	set: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
	remove: async (key) => localStorage.removeItem(`keychain.${key}`),
};
