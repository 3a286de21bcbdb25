import { editableTagsSchema } from "../library/editable-tags-schema";
import type { EditableTags } from "../models/track";

export type TagName = keyof EditableTags;

export const TAG_NAMES: readonly TagName[] = editableTagsSchema.keyof().options;
