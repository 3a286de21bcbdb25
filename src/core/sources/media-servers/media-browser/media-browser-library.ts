import { z } from "zod";
import type { SourceDirectory } from "~/core/models/source";
import { getFileName, joinPath } from "~/core/utilities/paths";
import { collectPages } from "../../paging";
import type { ListingOptions, ListingPage } from "../../source-client";
import {
	convertTrackPages,
	idSchema,
	itemListSchema,
	normalizeServerPath,
	parseValidItems,
} from "../listing-items";
import { iterateOffsetPages } from "../offset-pager";
import { convertNotFoundToEmptyList, type QueryParameters } from "../server-requests";
import type { MediaBrowserApi } from "./media-browser-api";
import { audioItemSchema, convertAudioItem } from "./media-browser-item";

const PAGE_SIZE = 500;
/** Sorted by date, a track that is added during the listing does not shift earlier pages. */
const AUDIO_FILTER = { Recursive: true, IncludeItemTypes: "Audio", SortBy: "DateCreated,SortName" };

const itemPageSchema = z.object({ Items: itemListSchema, TotalRecordCount: z.number() });
const identifiedItemSchema = z.object({ Id: idSchema });
const directorySchema = z.object({
	Id: idSchema,
	Name: z.string(),
	Path: z.string().nullish(),
	CollectionType: z.string().nullish(),
});

/** The music libraries that one user can see on a Jellyfin or Emby server. */
export class MediaBrowserLibrary {
	constructor(
		private readonly api: MediaBrowserApi,
		private readonly userId: string,
	) {}

	async listRoots(): Promise<SourceDirectory[]> {
		const { api, userId } = this;
		const path = api.session.provider === "emby" ? `/Users/${userId}/Views` : "/UserViews";
		const { Items } = await api.getJson(path, { UserId: userId }, itemPageSchema);
		return parseValidItems(Items, directorySchema)
			.filter((view) => view.CollectionType === "music")
			.map(({ Id, Name }) => ({ id: Id, name: Name, path: Name }));
	}

	async listChildren(parent: SourceDirectory): Promise<SourceDirectory[]> {
		const filter = { IsFolder: true, SortBy: "SortName", Fields: "Path" };
		const items = await collectPages(this.iterateItems(parent, filter));
		return parseValidItems(items, directorySchema).map(({ Id, Name, Path }) => {
			// The name of an artist's or album's directory item comes from tags, not from the disk.
			const name = getFileName(normalizeServerPath(Path ?? "")) || Name;
			return { id: Id, name, path: joinPath(parent.path, name) };
		});
	}

	async *listTracks(
		directory: SourceDirectory,
		options: ListingOptions,
	): AsyncGenerator<ListingPage> {
		yield* convertTrackPages(
			this.iterateIncludedAudio(directory, options),
			audioItemSchema,
			(item) => convertAudioItem(item, this.api.session.provider),
			options.signal,
		);
	}

	/** The API cannot leave out a directory, so the ids of the excluded tracks are listed first. */
	private async *iterateIncludedAudio(
		directory: SourceDirectory,
		{ excludedDirectories, signal }: ListingOptions,
	): AsyncGenerator<unknown[]> {
		const getItemId = (item: unknown): string | undefined =>
			identifiedItemSchema.safeParse(item).data?.Id;
		const excludedIds = new Set<string | undefined>();
		for (const excludedDirectory of excludedDirectories) {
			const pages = this.iterateItems(excludedDirectory, AUDIO_FILTER, signal);
			for (const item of await collectPages(pages).catch(convertNotFoundToEmptyList)) {
				excludedIds.add(getItemId(item));
			}
		}
		const filter = { ...AUDIO_FILTER, Fields: "Path,Genres,MediaSources,ProductionYear" };
		for await (const items of this.iterateItems(directory, filter, signal)) {
			yield excludedIds.size > 0
				? items.filter((item) => !excludedIds.has(getItemId(item)))
				: items;
		}
	}

	private iterateItems(
		parent: SourceDirectory,
		filter: QueryParameters,
		signal?: AbortSignal,
	): AsyncGenerator<unknown[]> {
		const { api, userId } = this;
		const path = api.session.provider === "emby" ? `/Users/${userId}/Items` : "/Items";
		const query = { ...filter, UserId: userId, ParentId: parent.id, EnableUserData: false };
		return iterateOffsetPages({
			pageSize: PAGE_SIZE,
			idKey: "Id",
			signal,
			fetchPage: async (StartIndex, Limit, pageSignal) => {
				const parameters = { ...query, StartIndex, Limit };
				const page = await api.getJson(path, parameters, itemPageSchema, pageSignal);
				return { items: page.Items, totalCount: page.TotalRecordCount };
			},
		});
	}
}
