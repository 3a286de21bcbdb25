import { Next, Previous } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "~/primitives/icon-button";
import { useServices } from "~/state/services";
import { PlayPauseButton } from "./play-pause-button";

interface TransportControlsProps {
	isCompact: boolean;
	canSkip?: boolean;
	/** Buttons at the two ends of the row. */
	leading?: ReactNode;
	trailing?: ReactNode;
}

/** Previous, play and next, on a cover's gradient. */
export function TransportControls({
	isCompact,
	canSkip = true,
	leading,
	trailing,
}: TransportControlsProps): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const skipProps = { size: 32, diameter: 56, color: "onCover", isFilled: true } as const;
	return (
		<View style={styles.row}>
			{leading ?? <View />}
			{canSkip && (
				<IconButton
					{...skipProps}
					icon={Previous}
					label={t("previous")}
					onPress={() => playback.previous()}
				/>
			)}
			<PlayPauseButton
				diameter={isCompact ? 60 : 76}
				size={isCompact ? 28 : 34}
				fill="onCover"
				color="coverBackground"
			/>
			{canSkip && (
				<IconButton {...skipProps} icon={Next} label={t("next")} onPress={() => playback.next()} />
			)}
			{trailing ?? <View />}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		marginHorizontal: -theme.space(1.25),
	},
}));
