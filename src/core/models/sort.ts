import { z } from "zod";

export const SORT_FIELDS = ["title", "artist", "dateAdded", "playCount", "year"] as const;

export const sortSchema = z.object({ field: z.enum(SORT_FIELDS), isDescending: z.boolean() });

export type Sort = z.infer<typeof sortSchema>;
export type SortField = Sort["field"];

export const TITLE_SORT: Sort = { field: "title", isDescending: false };

export interface PageRange {
	offset: number;
	limit: number;
}
