import { RepeateMusic, RepeateOne, Shuffle } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isQueueShuffled } from "~/core/playback/queue";
import { playHaptic } from "~/primitives/haptics";
import { IconButton, type IconButtonProps } from "~/primitives/icon-button";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";

interface ModeButtonProps extends Pick<IconButtonProps, "icon" | "label"> {
	isActive: boolean;
	onPress: () => void;
}

function ModeButton({ isActive, onPress, ...props }: ModeButtonProps): ReactElement {
	return (
		<IconButton
			{...props}
			color={isActive ? "onCover" : "onCoverSecondary"}
			fill={isActive ? "onCoverTonal" : undefined}
			onPress={() => {
				playHaptic("selection");
				onPress();
			}}
		/>
	);
}

export function ShuffleButton(): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const isShuffled = useObservable(playback.queue, isQueueShuffled);
	return (
		<ModeButton
			icon={Shuffle}
			label={t(isShuffled ? "shuffle.on" : "shuffle.off")}
			isActive={isShuffled}
			onPress={() => playback.setShuffled(!isShuffled)}
		/>
	);
}

export function RepeatButton(): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const repeatMode = useObservable(playback.repeatMode);
	return (
		<ModeButton
			icon={repeatMode === "one" ? RepeateOne : RepeateMusic}
			label={t(`repeat.${repeatMode}`)}
			isActive={repeatMode !== "off"}
			onPress={() => playback.cycleRepeatMode()}
		/>
	);
}
