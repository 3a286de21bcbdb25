import { z } from "zod";
import { sortSchema, TITLE_SORT } from "../models/sort";
import type { KeyValueStore } from "../platform/stores";
import type { ObservableValue } from "../utilities/observable-value";
import { createStoredValue } from "../utilities/stored-value";

export const THEME_SETTINGS = ["light", "dark", "auto"] as const;
export const LIBRARY_TABS = ["songs", "albums", "playlists", "favorites"] as const;
export const DOWNLOAD_QUALITIES = ["original", "high", "medium", "low"] as const;
export const CACHE_LIMITS_MEGABYTES = [250, 500, 1000, 2000] as const;

const tabSortSchema = sortSchema.catch(TITLE_SORT);
const tabSortsSchema = z.object({
	songs: tabSortSchema,
	albums: tabSortSchema,
	playlists: tabSortSchema,
	favorites: tabSortSchema,
});

/** Each field has its own default, so one invalid stored value does not reset the others. */
export const settingsSchema = z.object({
	theme: z.enum(THEME_SETTINGS).catch("auto"),
	tabSorts: tabSortsSchema.catch(() => tabSortsSchema.parse({})),
	downloadWifiOnly: z.boolean().catch(true),
	downloadQuality: z.enum(DOWNLOAD_QUALITIES).catch("original"),
	cacheLimitMegabytes: z.literal(CACHE_LIMITS_MEGABYTES).catch(500),
	hasCompletedOnboarding: z.boolean().catch(false),
	miniPlayerEdge: z.enum(["top", "bottom"]).catch("bottom"),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LibraryTab = (typeof LIBRARY_TABS)[number];

export function createSettings(store: KeyValueStore): ObservableValue<Settings> {
	return createStoredValue(store, "settings", settingsSchema, settingsSchema.parse({}));
}

export function updateSettings(
	settings: ObservableValue<Settings>,
	changes: Partial<Settings>,
): void {
	settings.set({ ...settings.get(), ...changes });
}
