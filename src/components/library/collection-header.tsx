import { Shuffle } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { PlayGlyph } from "~/primitives/glyphs";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useServices } from "~/state/services";
import { playCollection, type TrackCollection } from "~/state/track-collection";
import { SCREEN_MARGIN } from "~/theme/themes";
import { useIsLargeText } from "~/theme/use-is-large-text";
import { useIsNarrowScreen } from "~/theme/use-is-narrow-screen";
import { ListSkeleton } from "../list-row";

const MAX_COVER_SIZE = 240;

/** The size is even, so that a mosaic's halves meet without a seam. */
export function useHeaderCoverSize(): number {
	return Math.min(Math.round(useWindowDimensions().height / 8) * 2, MAX_COVER_SIZE);
}

interface CollectionHeaderProps {
	renderCover: (size: number) => ReactNode;
	title: string;
	/** Between the title and the details, such as a link to the artist. */
	byline?: ReactNode;
	details: string;
	children?: ReactNode;
}

/** The top of an album, artist or playlist page. */
export function CollectionHeader({
	renderCover,
	title,
	byline,
	details,
	children,
}: CollectionHeaderProps): ReactElement {
	const titleLineCount = useIsLargeText() ? 6 : 3;
	return (
		<View style={styles.header}>
			{renderCover(useHeaderCoverSize())}
			<View style={styles.texts}>
				<Text role="heading" variant="resourceTitle" numberOfLines={titleLineCount} isCentered>
					{title}
				</Text>
				{byline}
				<Text variant="secondary" isCentered>
					{details}
				</Text>
			</View>
			{children}
		</View>
	);
}

/** Play and Shuffle, followed by `children`. */
export function PlayButtons({
	collection,
	children,
}: {
	collection: TrackCollection;
	children?: ReactNode;
}): ReactElement {
	const { t } = useTranslation();
	const services = useServices();
	const isCompact = useIsNarrowScreen();
	return (
		<View style={styles.buttons}>
			<Button
				label={t("actions.play")}
				icon={PlayGlyph}
				isCompact={isCompact}
				onPress={() => playCollection(services, collection)}
			/>
			<Button
				label={t("actions.shuffle")}
				icon={Shuffle}
				variant="tonal"
				isCompact={isCompact}
				onPress={() => playCollection(services, collection, true)}
			/>
			{children}
		</View>
	);
}

export function CollectionSkeleton(): ReactElement {
	return (
		<>
			<View style={styles.header}>
				<Skeleton width={useHeaderCoverSize()} radius={18} />
				<Skeleton width="50%" height={24} />
				<Skeleton width="35%" height={14} />
			</View>
			<ListSkeleton />
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: {
		alignItems: "center",
		gap: theme.space(2),
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: theme.space(1),
		paddingBottom: theme.space(1.5),
	},
	texts: { alignSelf: "stretch", alignItems: "center", gap: theme.space(0.5) },
	buttons: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(1.25),
	},
}));
