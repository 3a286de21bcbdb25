import { z } from "zod";
import { LOCAL_SOURCE_ID, type SourceDirectory } from "../../models/source";
import type { Platform } from "../../platform";
import type { PermissionStatus } from "../../platform/device";
import type { StorageDirectory } from "../../platform/music-storage";
import type { KeyValueStore } from "../../platform/stores";
import { runInBackground } from "../../utilities/async";
import { ObservableValue } from "../../utilities/observable-value";
import { createStoredValue } from "../../utilities/stored-value";
import type { Scanner } from "../scanner/scanner";
import type { SourceService } from "../source-service";
import { convertStorageDirectory } from "./local-driver";

const pickedDirectoriesSchema = z.array(z.object({ location: z.string(), name: z.string() }));

export function createPickedDirectories(store: KeyValueStore): ObservableValue<StorageDirectory[]> {
	return createStoredValue(store, "pickedDirectories", pickedDirectoriesSchema, []);
}

/** A top directory's name starts its tracks' paths, so "Music" on an SD card needs its own. */
function createUniqueName(name: string, knownDirectories: StorageDirectory[]): string {
	const knownNames = new Set(knownDirectories.map((directory) => directory.name));
	let uniqueName = name;
	for (let suffix = 2; knownNames.has(uniqueName); suffix++) {
		uniqueName = `${name} (${suffix})`;
	}
	return uniqueName;
}

interface LocalLibraryDependencies {
	platform: Pick<Platform, "permissions" | "musicStorage">;
	sources: SourceService;
	scanner: Scanner;
	pickedDirectories: ObservableValue<StorageDirectory[]>;
}

/** The audio-files permission and the directories of the phone's source. */
export class LocalLibrary {
	readonly permission = new ObservableValue<PermissionStatus>("denied");

	constructor(private readonly dependencies: LocalLibraryDependencies) {}

	/** Reads the permission, which the user can change in the system settings. */
	async refreshPermission(): Promise<void> {
		this.permission.set(await this.dependencies.platform.permissions.check("audioFiles"));
	}

	/** Asks for the permission, or opens the system settings when the system no longer asks. */
	async requestAccess(): Promise<PermissionStatus> {
		const { permissions } = this.dependencies.platform;
		if (this.permission.get() === "blocked") {
			await permissions.openSystemSettings();
			return "blocked";
		}
		this.permission.set(await permissions.request("audioFiles"));
		await this.includeDefaultDirectories();
		return this.permission.get();
	}

	/** With the permission, includes and scans the default directories that have no choice yet. */
	async includeDefaultDirectories(): Promise<void> {
		const { platform, sources } = this.dependencies;
		if (this.permission.get() !== "granted") {
			return;
		}
		const chosenDirectories = await sources.getScanDirectories(LOCAL_SOURCE_ID);
		const newDirectories = (await platform.musicStorage.listDefaultDirectories())
			.map(convertStorageDirectory)
			.filter((directory) => !chosenDirectories.some((chosen) => chosen.id === directory.id));
		if (newDirectories.length > 0) {
			await this.includeDirectories(newDirectories);
		}
	}

	/** Opens the system picker, then includes and scans the directory. Null means cancelled. */
	async pickDirectory(): Promise<SourceDirectory | null> {
		const { platform, pickedDirectories } = this.dependencies;
		const picked = await platform.musicStorage.pickDirectory();
		if (!picked) {
			return null;
		}
		const defaultDirectories = await platform.musicStorage.listDefaultDirectories();
		const knownDirectories = [...defaultDirectories, ...pickedDirectories.get()];
		let root = knownDirectories.find((known) => known.location === picked.location);
		if (!root) {
			root = { ...picked, name: createUniqueName(picked.name, knownDirectories) };
			pickedDirectories.set([...pickedDirectories.get(), root]);
		}
		const directory = convertStorageDirectory(root);
		await this.includeDirectories([directory]);
		return directory;
	}

	private async includeDirectories(directories: SourceDirectory[]): Promise<void> {
		const { sources, scanner } = this.dependencies;
		const otherDirectories = (await sources.getScanDirectories(LOCAL_SOURCE_ID)).filter(
			(chosen) => !directories.some((directory) => directory.id === chosen.id),
		);
		await sources.saveScanDirectories(LOCAL_SOURCE_ID, [
			...otherDirectories,
			...directories.map((directory) => ({ ...directory, isIncluded: true })),
		]);
		runInBackground("Scanning the phone", scanner.scan(LOCAL_SOURCE_ID));
	}
}
