import { router } from "expo-router";
import { MusicPlaylist } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CollectionScreen, type ScrollHandler } from "~/components/library/collection-screen";
import { TrackRow } from "~/components/library/track-row";
import { showPlaylistMenu } from "~/components/menus/playlist-menu";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { goBack } from "~/components/screen/navigation";
import { EmptyState } from "~/components/states/empty-state";
import type { Playlist, PlaylistItem } from "~/core/playlists/playlist";
import { showUndoToast } from "~/primitives/toast";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { createPlaylistCollection } from "~/state/track-collection";
import { PlaylistHeader } from "./playlist-header";
import { PLAYLIST_TOPICS, useRoutePlaylist } from "./use-playlist";

export function PlaylistPage(): ReactElement {
	const services = useServices();
	const query = useRoutePlaylist();
	const playlist = query.data;
	return (
		<CollectionScreen
			query={query}
			name={playlist?.name}
			coverRef={playlist?.coverRefs[0]}
			hasListHeader={playlist?.trackCount !== 0}
			onOpenMenu={(data) => showPlaylistMenu(services, data, goBack)}
		>
			{(data, onScroll) => <PlaylistContent playlist={data} onScroll={onScroll} />}
		</CollectionScreen>
	);
}

interface PlaylistContentProps {
	playlist: Playlist;
	onScroll: ScrollHandler;
}

function PlaylistContent({ playlist, onScroll }: PlaylistContentProps): ReactElement {
	const { t } = useTranslation("playlists");
	const services = useServices();
	const { playlists } = services;
	const { id } = playlist;
	const collection = createPlaylistCollection(services, playlist);
	const deleteItem = async (item: PlaylistItem): Promise<void> => {
		await playlists.removeItem(id, item.id);
		showUndoToast(t("itemDeleted"), () => runAction(() => playlists.restoreItem(id, item)));
	};
	return (
		<PagedFlashList
			source={{
				topics: PLAYLIST_TOPICS,
				key: ["playlistItems", id],
				countItems: async () => (await playlists.getPlaylist(id))?.trackCount ?? 0,
				listItems: (page) => playlists.listItems(id, page),
			}}
			onScroll={onScroll}
			renderHeader={
				playlist.trackCount > 0 ? () => <PlaylistHeader playlist={playlist} /> : undefined
			}
			renderRow={(item, index) => (
				<TrackRow
					track={item.track}
					index={index}
					collection={collection}
					menuOptions={{ onDeleteFromPlaylist: () => deleteItem(item) }}
				/>
			)}
			emptyState={
				<EmptyState
					isInline
					icon={MusicPlaylist}
					title={t("empty.title")}
					message={t("empty.message")}
					action={{ label: t("empty.action"), onPress: () => router.navigate("/search") }}
				/>
			}
		/>
	);
}
