import { z } from "zod";
import type { SourceDirectory } from "~/core/models/source";
import { joinPath } from "~/core/utilities/paths";
import { collectPages } from "../../paging";
import type { ListingOptions, ListingPage } from "../../source-client";
import { convertTrackPages, idSchema, itemListSchema, parseValidItems } from "../listing-items";
import { type DirectoryContent, walkDirectories } from "../walk-directories";
import type { PlexApi } from "./plex-api";
import { convertPlexTrack, plexAlbumSchema, plexTrackSchema } from "./plex-track";

const ALBUM_TYPE = 9;
const TRACK_TYPE = 10;
const PARENT_ID_PATTERN = /[?&]parent=([^&]+)/;

const sectionsSchema = z.object({ MediaContainer: z.object({ Directory: itemListSchema }) });
const musicSectionSchema = z.object({
	key: idSchema,
	title: z.string(),
	type: z.literal("artist"),
});
const directorySchema = z.object({ key: z.string(), title: z.string() });

/** A directory's id is "sectionKey" for a library, and "sectionKey/parentId" below it. */
function parseDirectoryId(id: string): { sectionKey: string; parentId?: string } {
	const [sectionKey = "", parentId] = id.split("/");
	return { sectionKey, parentId };
}

export async function listMusicSections(api: PlexApi): Promise<SourceDirectory[]> {
	const { MediaContainer } = await api.getJson("/library/sections", {}, sectionsSchema);
	const sections = parseValidItems(MediaContainer.Directory, musicSectionSchema);
	return sections.map(({ key, title }) => ({ id: key, name: title, path: title }));
}

export async function readPlexDirectory(
	api: PlexApi,
	directory: SourceDirectory,
	signal?: AbortSignal,
): Promise<DirectoryContent> {
	const { sectionKey, parentId } = parseDirectoryId(directory.id);
	const path = `/library/sections/${sectionKey}/folder`;
	const content: DirectoryContent = { directories: [], items: [] };
	for (const item of await collectPages(api.iterateItems(path, { parent: parentId }, signal))) {
		const { key = "", title = "" } = directorySchema.safeParse(item).data ?? {};
		const childId = PARENT_ID_PATTERN.exec(key)?.[1];
		if (childId === undefined) {
			content.items.push(item);
		} else {
			const id = `${sectionKey}/${childId}`;
			content.directories.push({ id, name: title, path: joinPath(directory.path, title) });
		}
	}
	return content;
}

export async function* listPlexTracks(
	api: PlexApi,
	directory: SourceDirectory,
	options: ListingOptions,
): AsyncGenerator<ListingPage> {
	const { signal } = options;
	const { sectionKey, parentId } = parseDirectoryId(directory.id);
	const path = `/library/sections/${sectionKey}/all`;
	// Plex keeps the year and the genre on the album.
	const albumItems = await collectPages(api.iterateItems(path, { type: ALBUM_TYPE }, signal));
	const albums = parseValidItems(albumItems, plexAlbumSchema);
	const albumsByKey = new Map(albums.map((album) => [album.ratingKey, album]));
	const pages =
		parentId === undefined && options.excludedDirectories.length === 0
			? api.iterateItems(path, { type: TRACK_TYPE }, signal)
			: walkDirectories(directory, options, (child) => readPlexDirectory(api, child, signal));
	yield* convertTrackPages(
		pages,
		plexTrackSchema,
		(track) => convertPlexTrack(track, albumsByKey),
		signal,
	);
}
