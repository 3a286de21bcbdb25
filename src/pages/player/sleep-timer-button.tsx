import { Moon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openSheet } from "~/components/sheets/sheet-stack";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { ShortcutButton } from "./player-shortcuts";
import { SleepTimerSheet } from "./sleep-timer-sheet";
import { useSleepCountdown } from "./use-sleep-countdown";

export function SleepTimerButton(): ReactElement {
	const { t } = useTranslation("player");
	const { sleepTimer } = useServices().playback;
	const isActive = useObservable(sleepTimer.state, (state) => state !== null);
	const state = useSleepCountdown() ?? t("sleepTimer.endOfTrack");
	const title = t("sleepTimer.title");
	return (
		<ShortcutButton
			icon={Moon}
			label={isActive ? state : t("sleepTimer.short")}
			accessibilityLabel={isActive ? t("sleepTimer.activeLabel", { state }) : title}
			isActive={isActive}
			onPress={() => openSheet(title, (close) => <SleepTimerSheet onClose={close} />)}
		/>
	);
}
