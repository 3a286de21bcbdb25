import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AlbumCover } from "~/components/cover/library-covers";
import { CollectionDownloadButton } from "~/components/library/collection-download-button";
import { CollectionHeader, PlayButtons } from "~/components/library/collection-header";
import { CollectionScreen, type ScrollHandler } from "~/components/library/collection-screen";
import { AlbumTrackRow } from "~/components/library/track-row";
import { showAlbumMenu } from "~/components/menus/album-menu";
import { getArtistHref } from "~/components/screen/navigation";
import { SectionHeader } from "~/components/section-header";
import type { Album, Track } from "~/core/models/track";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { formatCollectionSize, joinDetails } from "~/state/format";
import { useListPadding } from "~/state/layout";
import { useServices } from "~/state/services";
import { createListCollection } from "~/state/track-collection";
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { useRouteAlbum } from "./use-route-album";

export function AlbumPage(): ReactElement {
	const services = useServices();
	const query = useRouteAlbum();
	const album = query.data?.album;
	return (
		<CollectionScreen
			query={query}
			name={album?.title}
			coverRef={album?.coverRef}
			onOpenMenu={(data) => showAlbumMenu(services, data.album)}
		>
			{(data, onScroll) => <AlbumContent {...data} onScroll={onScroll} />}
		</CollectionScreen>
	);
}

function getDiscNumber(track: Track): number {
	return track.discNumber ?? 1;
}

interface AlbumContentProps {
	album: Album;
	tracks: Track[];
	onScroll: ScrollHandler;
}

function AlbumContent({ album, tracks, onScroll }: AlbumContentProps): ReactElement {
	const { t } = useTranslation("library");
	const listPadding = useListPadding();
	const collection = createListCollection(
		useServices(),
		{ kind: "album", albumKey: album.key },
		album.title,
	);
	const formats = new Set(tracks.map((track) => track.format.toUpperCase()));
	const hasSeveralDiscs = new Set(tracks.map(getDiscNumber)).size > 1;
	return (
		<FlashList
			data={tracks}
			onScroll={onScroll}
			keyExtractor={(track) => String(track.id)}
			contentContainerStyle={listPadding}
			ListHeaderComponent={
				<CollectionHeader
					renderCover={(size) => <AlbumCover album={album} size={size} hasShadow />}
					title={album.title}
					byline={
						album.artistKey !== "" && (
							<Pressable
								role="link"
								onPress={() => router.push(getArtistHref(album.artistKey))}
								style={styles.artistLink}
							>
								<Text isCentered numberOfLines={2}>
									{album.albumArtist}
								</Text>
							</Pressable>
						)
					}
					details={joinDetails(
						album.year,
						formatCollectionSize(album),
						formats.size === 1 && [...formats][0],
					)}
				>
					<PlayButtons collection={collection}>
						<CollectionDownloadButton name={album.title} tracks={tracks} />
					</PlayButtons>
				</CollectionHeader>
			}
			renderItem={({ item: track, index }) => {
				const previousTrack = tracks[index - 1];
				const isFirstOfDisc =
					!previousTrack || getDiscNumber(previousTrack) !== getDiscNumber(track);
				return (
					<>
						{hasSeveralDiscs && isFirstOfDisc && (
							<SectionHeader isInList title={t("album.disc", { number: getDiscNumber(track) })} />
						)}
						{!isFirstOfDisc && <View style={styles.divider} />}
						<AlbumTrackRow
							track={track}
							index={index}
							collection={collection}
							albumArtist={album.albumArtist}
							menuOptions={{ currentPage: "album" }}
						/>
					</>
				);
			}}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The target overlaps the lines around it, which are not controls.
	artistLink: {
		zIndex: 1,
		minHeight: TOUCH_TARGET_SIZE,
		justifyContent: "center",
		marginVertical: -theme.space(1.25),
		paddingVertical: theme.space(1.25),
	},
	divider: { height: 1, marginHorizontal: SCREEN_MARGIN, backgroundColor: theme.colors.divider },
}));
