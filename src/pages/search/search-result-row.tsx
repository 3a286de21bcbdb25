import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlbumCover, ArtistCover } from "~/components/cover/library-covers";
import { TrackRow } from "~/components/library/track-row";
import { ListRow, MenuButton } from "~/components/list-row";
import { showAlbumMenu } from "~/components/menus/album-menu";
import { showArtistMenu } from "~/components/menus/artist-menu";
import { getAlbumHref, getArtistHref } from "~/components/screen/navigation";
import { SectionHeader } from "~/components/section-header";
import { Button } from "~/primitives/button";
import { formatArtist, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import type { TrackCollection } from "~/state/track-collection";
import type { SearchGroup, SearchRow } from "./search-rows";

interface SearchResultRowProps {
	row: SearchRow;
	/** The matching tracks. */
	collection: TrackCollection;
	onSelectGroup: (group: SearchGroup) => void;
}

export function SearchResultRow({
	row,
	collection,
	onSelectGroup,
}: SearchResultRowProps): ReactElement {
	const { t } = useTranslation(["search", "common"]);
	const services = useServices();
	switch (row.type) {
		case "header": {
			const title = t(`groups.${row.group}`);
			return (
				<SectionHeader
					isInList
					title={title}
					action={
						row.hasMore && (
							<Button
								variant="text"
								isCompact
								label={t("seeAll")}
								accessibilityLabel={t("seeAllOf", { group: title })}
								onPress={() => onSelectGroup(row.group)}
								style={{ marginVertical: -8, marginRight: -16 }}
							/>
						)
					}
				/>
			);
		}
		case "track":
			return <TrackRow track={row.track} index={row.index} collection={collection} />;
		case "album": {
			const { album } = row;
			const openMenu = (): Promise<void> => showAlbumMenu(services, album);
			return (
				<ListRow
					title={album.title}
					subtitle={joinDetails(formatArtist(album.albumArtist), album.year)}
					leading={<AlbumCover album={album} />}
					trailing={<MenuButton name={album.title} onPress={openMenu} />}
					onPress={() => router.push(getAlbumHref(album.key))}
					onLongPress={openMenu}
				/>
			);
		}
		case "artist": {
			const { artist } = row;
			const openMenu = (): void => showArtistMenu(services, artist);
			return (
				<ListRow
					title={artist.name}
					subtitle={t("common:songCount", { count: artist.trackCount })}
					leading={<ArtistCover artist={artist} />}
					trailing={<MenuButton name={artist.name} onPress={openMenu} />}
					onPress={() => router.push(getArtistHref(artist.key))}
					onLongPress={openMenu}
				/>
			);
		}
	}
}
