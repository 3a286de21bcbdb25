import { router } from "expo-router";
import { MusicPlaylist } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CollectionSkeleton } from "~/components/library/collection-header";
import { TrackRow } from "~/components/library/track-row";
import {
	type ScrollHandler,
	useCollectionScroll,
} from "~/components/library/use-collection-scroll";
import { MenuButton } from "~/components/list-row";
import { showPlaylistMenu } from "~/components/menus/playlist-menu";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { goBack } from "~/components/screen/navigation";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { NotFoundState } from "~/components/states/not-found-state";
import { QueryView } from "~/components/states/query-view";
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
	const { isTitleHidden, handleScroll } = useCollectionScroll();

	return (
		<Screen
			title={isTitleHidden || playlist?.trackCount === 0 ? playlist?.name : undefined}
			tintCoverRef={playlist?.coverRefs[0]}
			actions={
				playlist && (
					<MenuButton
						name={playlist.name}
						onPress={() => showPlaylistMenu(services, playlist, goBack)}
					/>
				)
			}
		>
			<QueryView query={query} skeleton={<CollectionSkeleton />}>
				{() =>
					playlist ? (
						<PlaylistContent playlist={playlist} onScroll={handleScroll} />
					) : (
						<NotFoundState />
					)
				}
			</QueryView>
		</Screen>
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
