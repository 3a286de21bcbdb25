import { z } from "zod";
import type { SourceDirectory } from "~/core/models/source";
import { joinPath } from "~/core/utilities/paths";
import { idSchema, itemListSchema } from "../listing-items";
import type { DirectoryContent } from "../walk-directories";
import type { SubsonicApi } from "./subsonic-api";

/** Music folders and directories have separate id spaces on the server. */
const ROOT_ID_PREFIX = "root:";

const nameSchema = z.coerce.string();
const musicFoldersSchema = z.object({
	type: z.string().optional(),
	openSubsonic: z.boolean().optional(),
	musicFolders: z.object({
		musicFolder: z.array(z.object({ id: idSchema, name: nameSchema.optional() })).default([]),
	}),
});
const indexSchema = z.object({
	artist: z.array(z.object({ id: idSchema, name: nameSchema })).default([]),
});
const indexesSchema = z.object({
	indexes: z
		.object({ index: z.array(indexSchema).default([]), child: itemListSchema })
		.default({ index: [], child: [] }),
});
const musicDirectorySchema = z.object({ directory: z.object({ child: itemListSchema }) });
const childDirectorySchema = z.object({ id: idSchema, title: nameSchema, isDir: z.literal(true) });

export interface SubsonicLibrary {
	roots: SourceDirectory[];
	isOpenSubsonic: boolean;
	/** Navidrome builds its directories from tags, so they say nothing about the disk. */
	hasRealDirectories: boolean;
}

/** Returns null for a directory below a music folder. */
export function getMusicFolderId(directory: SourceDirectory): string | null {
	return directory.id.startsWith(ROOT_ID_PREFIX) ? directory.id.slice(ROOT_ID_PREFIX.length) : null;
}

export async function fetchLibrary(
	api: SubsonicApi,
	signal?: AbortSignal,
): Promise<SubsonicLibrary> {
	const body = await api.requestJson("getMusicFolders", {}, musicFoldersSchema, signal);
	return {
		roots: body.musicFolders.musicFolder.map(({ id, name = id }) => ({
			id: ROOT_ID_PREFIX + id,
			name,
			path: name,
		})),
		isOpenSubsonic: body.openSubsonic === true,
		hasRealDirectories: body.type !== "navidrome",
	};
}

export async function readDirectory(
	api: SubsonicApi,
	parent: SourceDirectory,
	signal?: AbortSignal,
): Promise<DirectoryContent> {
	const content: DirectoryContent = { directories: [], items: [] };
	const addDirectory = (id: string, name: string): void => {
		content.directories.push({ id, name, path: joinPath(parent.path, name) });
	};
	const musicFolderId = getMusicFolderId(parent);
	let children: unknown[];
	if (musicFolderId === null) {
		const parameters = { id: parent.id };
		const body = await api.requestJson(
			"getMusicDirectory",
			parameters,
			musicDirectorySchema,
			signal,
		);
		children = body.directory.child;
	} else {
		const body = await api.requestJson("getIndexes", { musicFolderId }, indexesSchema, signal);
		for (const { id, name } of body.indexes.index.flatMap((index) => index.artist)) {
			addDirectory(id, name);
		}
		children = body.indexes.child;
	}
	for (const child of children) {
		const directory = childDirectorySchema.safeParse(child).data;
		if (directory) {
			addDirectory(directory.id, directory.title);
		} else {
			content.items.push(child);
		}
	}
	return content;
}
