import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Album } from "~/core/models/track";
import { Pressable } from "~/primitives/pressable";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useServices } from "~/state/services";
import { AlbumCover } from "../cover/library-covers";
import { showAlbumMenu } from "../menus/album-menu";
import { getAlbumHref } from "../screen/navigation";

interface AlbumTileProps {
	album: Album;
	subtitle: string;
	size: number;
}

export function AlbumTile({ album, subtitle, size }: AlbumTileProps): ReactElement {
	const services = useServices();
	return (
		<Pressable
			aria-label={`${album.title}, ${subtitle}`}
			onPress={() => router.push(getAlbumHref(album.key))}
			onLongPress={() => showAlbumMenu(services, album)}
			style={{ width: size }}
		>
			<AlbumCover album={album} size={size} />
			<View style={styles.texts}>
				<Text variant="label" numberOfLines={1}>
					{album.title}
				</Text>
				<Text variant="secondary" numberOfLines={1}>
					{subtitle}
				</Text>
			</View>
		</Pressable>
	);
}

export function AlbumTileSkeleton({ size }: { size: number }): ReactElement {
	return (
		<View style={{ width: size }}>
			<Skeleton width={size} radius={12} />
			<View style={[styles.texts, styles.skeletonTexts]}>
				<Skeleton width="70%" height={16} />
				<Skeleton width="45%" height={14} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	texts: { marginTop: theme.space(1) },
	skeletonTexts: { gap: theme.space(1) },
}));
