import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ArtistCover } from "~/components/cover/library-covers";
import { AlbumTile } from "~/components/library/album-tile";
import { CollectionHeader, PlayButtons } from "~/components/library/collection-header";
import { CollectionScreen, type ScrollHandler } from "~/components/library/collection-screen";
import { TrackRow } from "~/components/library/track-row";
import { showArtistMenu } from "~/components/menus/artist-menu";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { SectionHeader } from "~/components/section-header";
import { NotFoundState } from "~/components/states/not-found-state";
import type { Album, Artist } from "~/core/models/track";
import { joinDetails } from "~/state/format";
import { createTrackSource } from "~/state/library";
import { useServices } from "~/state/services";
import { createListCollection } from "~/state/track-collection";
import { SCREEN_MARGIN } from "~/theme/themes";
import { useIsLargeText } from "~/theme/use-is-large-text";
import { useRouteArtist } from "./use-route-artist";

const ALBUM_TILE_SIZES = { regular: 132, largeText: 200 };

export function ArtistPage(): ReactElement {
	const services = useServices();
	const query = useRouteArtist();
	const artist = query.data?.artist;
	return (
		<CollectionScreen
			query={query}
			name={artist?.name}
			coverRef={artist?.coverRef}
			onOpenMenu={(data) => showArtistMenu(services, data.artist)}
		>
			{(data, onScroll) => (
				<ArtistContent artist={data.artist} albums={data.albums} onScroll={onScroll} />
			)}
		</CollectionScreen>
	);
}

interface ArtistContentProps {
	artist: Artist;
	albums: Album[];
	onScroll: ScrollHandler;
}

function ArtistContent({ artist, albums, onScroll }: ArtistContentProps): ReactElement {
	const { t } = useTranslation(["common", "library"]);
	const services = useServices();
	const tileSize = ALBUM_TILE_SIZES[useIsLargeText() ? "largeText" : "regular"];
	const list = { kind: "artist", artistKey: artist.key } as const;
	const collection = createListCollection(services, list, artist.name);
	return (
		<PagedFlashList
			source={createTrackSource(services, list)}
			onScroll={onScroll}
			renderHeader={(trackCount = artist.trackCount) => (
				<>
					<CollectionHeader
						renderCover={(size) => <ArtistCover artist={artist} size={size * 0.75} hasShadow />}
						title={artist.name}
						details={joinDetails(
							albums.length > 0 && t("albumCount", { count: albums.length }),
							t("songCount", { count: trackCount }),
						)}
					>
						<PlayButtons collection={collection} />
					</CollectionHeader>
					{albums.length > 0 && (
						<>
							<SectionHeader isInList title={t("library:tabs.albums")} />
							<FlashList
								horizontal
								data={albums}
								keyExtractor={(album) => album.key}
								showsHorizontalScrollIndicator={false}
								contentContainerStyle={{ paddingRight: SCREEN_MARGIN }}
								renderItem={({ item: album }) => (
									<View style={{ paddingLeft: SCREEN_MARGIN }}>
										<AlbumTile
											album={album}
											size={tileSize}
											subtitle={joinDetails(
												album.year,
												t("songCount", { count: album.trackCount }),
											)}
										/>
									</View>
								)}
							/>
						</>
					)}
					<SectionHeader isInList title={t("library:tabs.songs")} />
				</>
			)}
			renderRow={(track, index) => (
				<TrackRow
					track={track}
					index={index}
					collection={collection}
					note={track.album ?? undefined}
					menuOptions={{ currentPage: "artist" }}
				/>
			)}
			emptyState={<NotFoundState />}
		/>
	);
}
