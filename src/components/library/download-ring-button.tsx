import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { StopGlyph } from "~/primitives/glyphs";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { ProgressRing } from "~/primitives/progress";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";

interface DownloadRingButtonProps {
	name: string;
	/** The queued and running downloads, which a press cancels. */
	trackIds: number[];
	/** Downloads of the same album or playlist that are finished. */
	doneCount?: number;
}

/** Subscribes to the progress itself, so that the row or page around it does not render again. */
export function DownloadRingButton({
	name,
	trackIds,
	doneCount = 0,
}: DownloadRingButtonProps): ReactElement {
	const { t } = useTranslation("library");
	const { downloads } = useServices();
	const completedCount = useObservable(downloads.progress, (progress) =>
		trackIds.reduce((sum, trackId) => sum + (progress.get(trackId) ?? 0), doneCount),
	);
	return (
		<Pressable
			aria-label={t("cancelDownloadOf", { name })}
			onPress={() => runAction(() => downloads.cancel(trackIds))}
			style={styles.button}
		>
			<ProgressRing fraction={completedCount / (trackIds.length + doneCount)}>
				<Icon icon={StopGlyph} size={11} color="accent" />
			</ProgressRing>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
});
