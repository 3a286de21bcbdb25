import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AlbumTile, AlbumTileSkeleton } from "~/components/library/album-tile";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { useSetting } from "~/state/device";
import { formatArtist } from "~/state/format";
import { isOfflineOnlyAtom } from "~/state/library";
import { useServices } from "~/state/services";
import { SCREEN_MARGIN } from "~/theme/themes";
import { LibraryEmptyState } from "./library-empty-state";
import { LibraryListHeader } from "./library-list-header";
import { getScrollLabel } from "./scroll-label";

const MIN_COLUMN_WIDTH = 180;

export function AlbumsTab(): ReactElement {
	const { library } = useServices();
	const list = {
		sort: useSetting("tabSorts").albums,
		isOfflineOnly: useAtomValue(isOfflineOnlyAtom),
	};
	const { width } = useWindowDimensions();
	const columnCount = Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));
	const tileSize = (width - SCREEN_MARGIN * (columnCount + 1)) / columnCount;
	// Cells are equally wide, so each column's padding differs to give equal gaps and margins.
	const renderCell = (index: number, tile: ReactNode): ReactElement => (
		<View
			style={{
				paddingLeft: SCREEN_MARGIN * (1 - (index % columnCount) / columnCount),
				paddingBottom: SCREEN_MARGIN,
			}}
		>
			{tile}
		</View>
	);
	return (
		<PagedFlashList
			source={{
				topics: ["tracks"],
				key: ["albumList", list],
				countItems: () => library.countAlbums(list),
				listItems: (page) => library.listAlbums(list, page),
			}}
			columnCount={columnCount}
			renderHeader={(itemCount) => <LibraryListHeader tab="albums" itemCount={itemCount} />}
			renderRow={(album, index) =>
				renderCell(
					index,
					<AlbumTile album={album} subtitle={formatArtist(album.albumArtist)} size={tileSize} />,
				)
			}
			renderSkeleton={(index) => renderCell(index, <AlbumTileSkeleton size={tileSize} />)}
			getScrollLabel={(album) =>
				getScrollLabel(list.sort.field, { ...album, artist: album.albumArtist })
			}
			emptyState={<LibraryEmptyState tab="albums" />}
		/>
	);
}
