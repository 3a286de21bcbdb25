import { Pause } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayGlyph } from "~/primitives/glyphs";
import { IconButton, type IconButtonProps } from "~/primitives/icon-button";
import { useIsBuffering, useIsPaused } from "~/state/playback";
import { useServices } from "~/state/services";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";
import { BufferingRing } from "./buffering-ring";

type PlayPauseButtonProps = Pick<IconButtonProps, "size" | "color" | "fill" | "diameter">;

export function PlayPauseButton({
	size = 24,
	color = "text",
	fill,
	diameter = TOUCH_TARGET_SIZE,
}: PlayPauseButtonProps): ReactElement {
	const { t } = useTranslation();
	const { playback } = useServices();
	const isPaused = useIsPaused();
	const isBuffering = useIsBuffering();
	return (
		<View>
			<IconButton
				icon={isPaused ? PlayGlyph : Pause}
				isFilled
				size={isBuffering ? size * 0.75 : size}
				color={color}
				fill={fill}
				diameter={diameter}
				label={t(isPaused ? "actions.play" : "actions.pause")}
				onPress={() => playback.togglePlayback()}
			/>
			{isBuffering && (
				<View style={styles.ring}>
					<BufferingRing diameter={diameter * 0.8} color={color} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	ring: {
		...StyleSheet.absoluteFillObject,
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
	},
});
