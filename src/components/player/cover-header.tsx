import { ArrowDown2 } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";
import { useIsShortWindow } from "~/theme/use-is-short-window";
import { goBack } from "../screen/navigation";

/** Larger text is truncated between the two buttons. */
const MAXIMUM_FONT_SCALE = 1.4;

interface CoverHeaderProps {
	title?: string;
	caption: string;
	closeLabel: string;
	menuButton?: ReactNode;
}

/** The counterpart of ScreenHeader on a cover's gradient. */
export function CoverHeader({
	title,
	caption,
	closeLabel,
	menuButton,
}: CoverHeaderProps): ReactElement {
	const isShortWindow = useIsShortWindow();
	const textProps = {
		numberOfLines: 1,
		maxFontSizeMultiplier: MAXIMUM_FONT_SCALE,
		isCentered: true,
	};
	return (
		<View style={styles.header(isShortWindow)}>
			<IconButton icon={ArrowDown2} color="onCover" label={closeLabel} onPress={goBack} />
			<View style={styles.texts}>
				{title !== undefined && (
					<Text {...textProps} role="heading" variant="rowTitle" color="onCover">
						{title}
					</Text>
				)}
				<Text
					{...textProps}
					variant={title === undefined ? "label" : "secondary"}
					color="onCoverSecondary"
				>
					{caption}
				</Text>
			</View>
			<View style={styles.menu}>{menuButton}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: (isShortWindow: boolean) => ({
		minHeight: isShortWindow ? 48 : 56,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: theme.space(1.5),
	}),
	texts: { flex: 1 },
	menu: { width: TOUCH_TARGET_SIZE },
}));
