import { router } from "expo-router";
import { ArrowSwapVertical, Sort } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlaylistCover } from "~/components/cover/library-covers";
import { CollectionDownloadButton } from "~/components/library/collection-download-button";
import { CollectionHeader, PlayButtons } from "~/components/library/collection-header";
import { ListToolbar, ToolbarButton } from "~/components/library/list-toolbar";
import { showOptionSheet } from "~/components/sheets/option-sheet";
import { PLAYLIST_SORT_MODES, type Playlist } from "~/core/playlists/playlist";
import { formatCollectionSize } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { createPlaylistCollection } from "~/state/track-collection";
import { useDataQuery } from "~/state/use-data-query";
import { PLAYLIST_TOPICS } from "./use-playlist";

/** The download button reads every track. A longer playlist is downloaded from its menu. */
const MAX_OBSERVED_TRACK_COUNT = 500;

export function PlaylistHeader({ playlist }: { playlist: Playlist }): ReactElement {
	const { t } = useTranslation(["library", "playlists"]);
	const services = useServices();
	const { playlists, library } = services;
	const { id, name, sortMode, trackCount } = playlist;
	const isObserved = trackCount <= MAX_OBSERVED_TRACK_COUNT;
	const { data: tracks } = useDataQuery(
		PLAYLIST_TOPICS,
		["playlistTracks", id],
		async () => library.getTracks(await playlists.listTrackIds(id)),
		{ enabled: isObserved },
	);
	const sortName = t(`sort.fields.${sortMode}`);
	const openSortSheet = (): void =>
		showOptionSheet({
			title: t("sort.title"),
			options: PLAYLIST_SORT_MODES.map((mode) => ({
				value: mode,
				label: t(`sort.fields.${mode}`),
			})),
			selectedValue: sortMode,
			onSelect: (mode) => runAction(() => playlists.setSortMode(id, mode)),
		});
	return (
		<>
			<CollectionHeader
				renderCover={(size) => <PlaylistCover playlist={playlist} size={size} hasShadow />}
				title={name}
				details={formatCollectionSize(playlist)}
			>
				<PlayButtons collection={createPlaylistCollection(services, playlist)}>
					{isObserved && tracks && <CollectionDownloadButton name={name} tracks={tracks} />}
				</PlayButtons>
			</CollectionHeader>
			{trackCount > 1 && (
				<ListToolbar>
					{sortMode === "custom" && (
						<ToolbarButton
							icon={ArrowSwapVertical}
							label={t("playlists:reorder")}
							onPress={() => router.push(`/playlist/${id}/reorder`)}
						/>
					)}
					<ToolbarButton
						icon={Sort}
						label={sortName}
						aria-label={t("sort.button", { field: sortName })}
						onPress={openSortSheet}
					/>
				</ListToolbar>
			)}
		</>
	);
}
