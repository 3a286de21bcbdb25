import { ArrowLeft2 } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CloseGlyph } from "~/primitives/glyphs";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { goBack } from "./navigation";

/** A larger title runs under the buttons beside it. */
const MAXIMUM_TITLE_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
	title?: string;
	/** "large" for the first screen of a tab, "back" for a pushed one, "close" for a modal. */
	header?: "large" | "back" | "close" | "none";
	/** Buttons at the trailing edge. */
	actions?: ReactNode;
	onBack?: () => void;
}

export function ScreenHeader({
	title,
	header = "back",
	actions,
	onBack = goBack,
}: ScreenHeaderProps): ReactElement | null {
	const { t } = useTranslation();
	if (header === "none") {
		return null;
	}
	if (header === "large") {
		return (
			<View style={styles.largeHeader}>
				<Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.largeTitle}>
					{title}
				</Text>
				{actions}
			</View>
		);
	}
	return (
		<View style={styles.header}>
			<View style={styles.side}>
				<IconButton
					icon={header === "back" ? ArrowLeft2 : CloseGlyph}
					label={t(`actions.${header}`)}
					onPress={onBack}
				/>
			</View>
			{title !== undefined && (
				<Text
					role="heading"
					variant="section"
					numberOfLines={1}
					maxFontSizeMultiplier={MAXIMUM_TITLE_FONT_SCALE}
					isCentered
					style={styles.title}
				>
					{title}
				</Text>
			)}
			<View style={[styles.side, styles.trailingSide]}>{actions}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	largeHeader: {
		minHeight: 64,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SCREEN_MARGIN,
		paddingRight: theme.space(0.75),
	},
	largeTitle: { flex: 1 },
	header: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: theme.space(0.5),
	},
	title: { maxWidth: "64%" },
	side: {
		flexGrow: 1,
		flexBasis: 0,
		minWidth: TOUCH_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
	},
	trailingSide: { justifyContent: "flex-end" },
}));
