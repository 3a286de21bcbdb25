import { z } from "zod";

export const CURATED_CATEGORIES = ["music", "news", "culture"] as const;

export const stationSchema = z.object({
	/** A curated station's slug, or a directory station's UUID. */
	id: z.string().min(1),
	name: z.string().min(1),
	streamUrl: z.string(),
	/** Null for a curated station, whose logo is bundled. */
	logoUrl: z.string().nullable(),
	/** An ISO 3166-1 alpha-2 code, or "" when unknown. */
	country: z.string(),
	category: z.enum([...CURATED_CATEGORIES, "other"]),
	origin: z.enum(["curated", "directory"]),
});

export type Station = z.infer<typeof stationSchema>;
export type StationCategory = Station["category"];
