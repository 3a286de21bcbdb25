import { keepPreviousData } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { reorderItems } from "react-native-reorderable-list";
import { TrackCover } from "~/components/cover/library-covers";
import { ListRow } from "~/components/list-row";
import { ReorderableList } from "~/components/reorderable-list";
import { goBack } from "~/components/screen/navigation";
import { Screen } from "~/components/screen/screen";
import { QueryView } from "~/components/states/query-view";
import type { PlaylistItem } from "~/core/playlists/playlist";
import { Button } from "~/primitives/button";
import { formatArtist } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";
import { PLAYLIST_TOPICS } from "./use-playlist";

const ITEM_BATCH_SIZE = 200;

export function ReorderPlaylistPage(): ReactElement {
	const { t } = useTranslation(["playlists", "common"]);
	const { playlistId } = useLocalSearchParams<{ playlistId: string }>();
	const { playlists } = useServices();
	const [limit, setLimit] = useState(ITEM_BATCH_SIZE);
	const query = useDataQuery(
		PLAYLIST_TOPICS,
		["playlistOrder", playlistId, limit],
		() => playlists.listItems(playlistId, { offset: 0, limit }),
		{
			placeholderData: keepPreviousData,
		},
	);
	// The moved order shows until the stored order is read again.
	const [move, setMove] = useState<{ items: PlaylistItem[]; readAt: number } | null>(null);
	const items = move?.readAt === query.dataUpdatedAt ? move.items : (query.data ?? []);

	const moveItem = (fromIndex: number, toIndex: number): void => {
		setMove({ items: reorderItems(items, fromIndex, toIndex), readAt: query.dataUpdatedAt });
		runAction(() => playlists.moveItem(playlistId, fromIndex, toIndex).finally(query.refetch));
	};

	return (
		<Screen
			title={t("reorder")}
			actions={
				<Button variant="text" isCompact label={t("common:actions.done")} onPress={goBack} />
			}
		>
			<QueryView query={query}>
				{() => (
					<ReorderableList
						data={items}
						keyExtractor={(item) => String(item.id)}
						getItemName={(item) => item.track.title}
						onMove={moveItem}
						onEndReached={() => items.length === limit && setLimit(limit + ITEM_BATCH_SIZE)}
						renderRow={({ track }, _index, dragHandle) => (
							<ListRow
								role="none"
								focusable={false}
								title={track.title}
								subtitle={formatArtist(track.artist)}
								leading={<TrackCover track={track} />}
								trailing={dragHandle}
							/>
						)}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
