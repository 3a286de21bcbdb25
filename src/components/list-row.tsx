import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MoreGlyph } from "~/primitives/glyphs";
import { IconButton } from "~/primitives/icon-button";
import { Pressable, type PressableProps } from "~/primitives/pressable";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { type ColorName, SCREEN_MARGIN } from "~/theme/themes";
import { useIsLargeText } from "~/theme/use-is-large-text";
import { ROW_COVER_SIZE } from "./cover/cover";

export interface ListRowProps extends Omit<PressableProps, "style" | "children"> {
	title: string;
	subtitle?: string;
	subtitleColor?: ColorName;
	/** A small icon before the subtitle. */
	subtitleIcon?: ReactNode;
	/** Usually a Cover. */
	leading?: ReactNode;
	/** Text before the title, such as a number. */
	prefix?: ReactNode;
	/** After the texts, inside the pressable area. */
	detail?: ReactNode;
	/** Controls after the pressable area. */
	trailing?: ReactNode;
	/** Gives the title the accent of what is playing. */
	isActive?: boolean;
	/** Fades the cover and greys the title. The text stays legible. */
	isDimmed?: boolean;
	/** Keeps each text on one line with large text too, for a list whose rows have a fixed height. */
	isSingleLine?: boolean;
}

/** A full-width row with the screen margin. */
export function ListRow({
	title,
	subtitle,
	subtitleColor,
	subtitleIcon,
	leading,
	prefix,
	detail,
	trailing,
	isActive = false,
	isDimmed = false,
	isSingleLine = false,
	...pressableProps
}: ListRowProps): ReactElement {
	const lineCount = useIsLargeText() && !isSingleLine ? 2 : 1;
	const inactiveColor = isDimmed ? "secondaryText" : "text";
	return (
		<View style={styles.row(Boolean(trailing))}>
			<Pressable {...pressableProps} style={styles.main}>
				{leading && <View style={isDimmed ? styles.dimmed : undefined}>{leading}</View>}
				{prefix}
				<View style={styles.texts}>
					<Text
						variant={isDimmed ? "body" : "rowTitle"}
						color={isActive ? "accent" : inactiveColor}
						numberOfLines={lineCount}
					>
						{title}
					</Text>
					{subtitle !== undefined && (
						<View style={styles.subtitleLine}>
							{subtitleIcon && <View>{subtitleIcon}</View>}
							<Text
								variant="secondary"
								color={subtitleColor}
								numberOfLines={subtitleColor === "error" ? undefined : lineCount}
								style={styles.subtitle}
							>
								{subtitle}
							</Text>
						</View>
					)}
				</View>
				{detail}
			</Pressable>
			{trailing}
		</View>
	);
}

/** Opens the menu of the row or page called `name`. */
export function MenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
	const { t } = useTranslation();
	return (
		<IconButton
			icon={MoreGlyph}
			size={20}
			color="secondaryText"
			label={t("actions.moreFor", { name })}
			onPress={onPress}
		/>
	);
}

export function ListRowSkeleton(): ReactElement {
	return (
		<View style={styles.row(false)}>
			<View style={styles.main}>
				<Skeleton width={ROW_COVER_SIZE} radius={8} />
				<View style={[styles.texts, styles.skeletonTexts]}>
					<Skeleton width="55%" height={14} />
					<Skeleton width="35%" height={11} />
				</View>
			</View>
		</View>
	);
}

const SKELETON_ROW_KEYS = Array.from({ length: 8 }, (_, index) => index);

export function ListSkeleton(): ReactElement {
	const { t } = useTranslation();
	return (
		<View accessible role="progressbar" aria-label={t("loading")} style={styles.skeletonList}>
			{SKELETON_ROW_KEYS.map((key) => (
				<ListRowSkeleton key={key} />
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: (hasTrailing: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		paddingRight: hasTrailing ? theme.space(0.5) : SCREEN_MARGIN,
	}),
	main: {
		flex: 1,
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		paddingLeft: SCREEN_MARGIN,
		paddingVertical: 7,
	},
	texts: { flex: 1, gap: 2 },
	subtitleLine: { flexDirection: "row", alignItems: "center", gap: theme.space(0.625) },
	subtitle: { flexShrink: 1 },
	dimmed: { opacity: 0.35 },
	skeletonTexts: { gap: theme.space(1) },
	skeletonList: { flexShrink: 1, overflow: "hidden" },
}));
