import type { CoverService } from "../covers/cover-service";
import { editableTagsSchema } from "../library/editable-tags-schema";
import type { LibraryService } from "../library/library-service";
import type { LyricsService } from "../lyrics/lyrics-service";
import type { Track } from "../models/track";
import type { TagFileWriter } from "../tags/tag-file-writer";
import { TAG_NAMES } from "../tags/tag-names";
import { getCustomCoverRef, type TagEdit } from "./tag-form";

interface TagEditDependencies {
	library: Pick<LibraryService, "saveTags" | "setCustomCover" | "listTrackIds">;
	lyrics: Pick<LyricsService, "saveLyrics">;
	covers: Pick<CoverService, "readCoverBytes">;
	tagFileWriter: Pick<TagFileWriter, "write">;
}

/** Writes only the library. Unchanged tags are not saved, so that they keep following the source. */
export async function saveTagEdit(
	{ library, lyrics }: TagEditDependencies,
	track: Track,
	edit: TagEdit,
): Promise<void> {
	// The cover comes first, because new tags can move the track out of its album.
	if (edit.isCoverForAlbum && track.albumKey !== null) {
		const trackIds = await library.listTrackIds({ kind: "album", albumKey: track.albumKey });
		await library.setCustomCover([track.id, ...trackIds], edit.customCoverRef);
	} else if (edit.customCoverRef !== getCustomCoverRef(track)) {
		await library.setCustomCover([track.id], edit.customCoverRef);
	}
	if (TAG_NAMES.some((name) => edit[name] !== track[name])) {
		await library.saveTags(track.id, edit);
	}
	if (edit.onlineLyricsText !== null) {
		await lyrics.saveLyrics(track.id, "online", edit.onlineLyricsText);
	}
}

/** Writes the tags and the custom cover of `edit` into the file. Rejects with TagWriteError. */
export async function writeTagEditToFile(
	{ covers, tagFileWriter }: TagEditDependencies,
	track: Track,
	edit: TagEdit,
): Promise<void> {
	const cover =
		edit.customCoverRef === null ? null : await covers.readCoverBytes(edit.customCoverRef);
	await tagFileWriter.write(track, editableTagsSchema.parse(edit), cover ?? undefined);
}
