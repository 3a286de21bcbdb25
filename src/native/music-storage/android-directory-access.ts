import { Directory } from "expo-file-system";
import type { StorageDirectory } from "~/core/platform/music-storage";
import { DeviceStorage } from "../../../modules/device-storage";
import {
	describeTree,
	getEntryLocation,
	MUSIC_DIRECTORY,
	resolveLocationUri,
} from "./android-locations";
import type { DirectoryAccess } from "./music-storage";

export class AndroidDirectoryAccess implements DirectoryAccess {
	readonly defaultDirectory = MUSIC_DIRECTORY;
	readonly getEntryLocation = getEntryLocation;
	private grantedTreeUris = DeviceStorage.listGrantedTreeUris();

	async pickDirectory(): Promise<StorageDirectory | null> {
		try {
			const directory = await Directory.pickDirectoryAsync();
			this.grantedTreeUris = DeviceStorage.listGrantedTreeUris();
			return describeTree(directory.uri);
		} catch (error) {
			if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED") {
				return null;
			}
			throw error;
		}
	}

	async resolveUri(location: string): Promise<string> {
		const treeUris = await this.grantedTreeUris;
		return resolveLocationUri(location, treeUris, DeviceStorage.primaryVolumePath);
	}
}
