import { TITLE_SORT } from "../models/sort";
import { CURATED_CATEGORIES } from "../radio/station";
import {
	createAlbumItem,
	createArtistItem,
	createItem,
	createPlaylistItem,
	createStationItem,
	createTrackItem,
} from "./browse-items";
import { isOffline, type RemoteDependencies } from "./dependencies";
import type { BrowsableNode, NodeOfType } from "./media-node";
import { createFixedList, loadPage, type PagedList } from "./paging";
import type { BrowseItem } from "./protocol";
import { listCollectionTrackIds } from "./track-collections";

/** Android sends a list in one Binder transaction, which fails above 1 MB. */
export const MAX_ITEM_COUNT = 100;
/** The strictest cars show 12 rows. */
const MIN_ITEM_COUNT = 12;

const TAB_NAMES = ["library", "playlists", "radio"] as const;

/** The lists of Android Auto and CarPlay. They come from the database and need no request. */
export class BrowseTree {
	constructor(private readonly dependencies: RemoteDependencies) {}

	async listChildren(node: BrowsableNode, requestedCount = MAX_ITEM_COUNT): Promise<BrowseItem[]> {
		const { labels } = this.dependencies;
		const maxItemCount = Math.max(MIN_ITEM_COUNT, Math.min(requestedCount, MAX_ITEM_COUNT));
		if (node.type === "list") {
			return loadPage(await this.openList(node.name), node, { maxItemCount, labels });
		}
		const { collection, range } = node;
		const list = await this.openTrackList(node);
		if (range || list.itemCount < 2) {
			return loadPage(list, node, { maxItemCount, labels });
		}
		return [
			createItem({ type: "tracks", collection, isShuffled: true }, labels.shuffle),
			...(await loadPage(list, node, { maxItemCount: maxItemCount - 1, labels })),
		];
	}

	private async openList(name: NodeOfType<"list">["name"]): Promise<PagedList> {
		const { library, playlists, radio, labels } = this.dependencies;
		const filter = { isOfflineOnly: isOffline(this.dependencies) };
		switch (name) {
			case "root":
				return createFixedList(
					TAB_NAMES.map((tabName) => ({ ...this.createListItem(tabName), icon: tabName })),
				);
			case "library":
				return createFixedList([
					...(["recentlyPlayed", "favorites", "downloads"] as const).map((kind) =>
						createItem({ type: "trackList", collection: { kind } }, labels.getListTitle(kind)),
					),
					this.createListItem("albums"),
					this.createListItem("artists"),
				]);
			case "albums":
				return {
					itemCount: await library.countAlbums(filter),
					loadItems: async (range) =>
						(await library.listAlbums({ ...filter, sort: TITLE_SORT }, range)).map((album) =>
							createAlbumItem(album, "trackList", labels),
						),
				};
			case "artists":
				return {
					itemCount: await library.countArtists(filter),
					loadItems: async (range) =>
						(await library.listArtists(filter, range)).map((artist) =>
							createArtistItem(artist, "trackList", labels),
						),
				};
			case "playlists":
				return createFixedList(
					(await playlists.listPlaylists(TITLE_SORT)).map((playlist) =>
						createPlaylistItem(playlist, "trackList", labels),
					),
				);
			case "radio":
				return createFixedList([
					...(await radio.listFavorites()).map(createStationItem),
					...CURATED_CATEGORIES.map((category) => this.createListItem(category)),
				]);
			default:
				return createFixedList(radio.listCurated({ category: name }).map(createStationItem));
		}
	}

	private async openTrackList({ collection }: NodeOfType<"trackList">): Promise<PagedList> {
		const { library, labels } = this.dependencies;
		const trackIds = await listCollectionTrackIds(this.dependencies, collection);
		return {
			itemCount: trackIds.length,
			loadItems: async ({ offset, limit }) =>
				(await library.getTracks(trackIds.slice(offset, offset + limit))).map((track, index) =>
					createTrackItem(
						track,
						{ type: "tracks", collection, startTrackId: track.id, startIndex: offset + index },
						labels,
					),
				),
		};
	}

	private createListItem(name: Exclude<NodeOfType<"list">["name"], "root">): BrowseItem {
		return createItem({ type: "list", name }, this.dependencies.labels.getListTitle(name));
	}
}
