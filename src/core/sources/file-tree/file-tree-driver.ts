import type { SourceDirectory } from "../../models/source";
import type { SourceTags } from "../../models/track";
import type { SourceClient } from "../source-client";

export interface DirectoryEntry {
	id: string;
	name: string;
	isDirectory: boolean;
	sizeBytes: number;
	modifiedAt: number | null;
	/** Present only where the listing has complete tags, including the duration. */
	tags?: SourceTags;
}

/** The provider-specific part of a source that is a tree of plain files. */
export interface FileTreeDriver
	extends Pick<SourceClient, "canTranscode" | "resolveStreamRequest"> {
	listRootDirectories(): Promise<SourceDirectory[]>;
	/** Returns all direct children of the directory, across the provider's pages. */
	listEntries(directoryId: string, signal?: AbortSignal): Promise<DirectoryEntry[]>;
	/** Reads a whole cover or lyrics file. */
	readFile(fileId: string): Promise<Uint8Array>;
}
