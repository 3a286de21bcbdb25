import { Clock, Musicnote, Setting4 } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SheetHeader, SheetRow } from "~/components/sheets/sheet-parts";
import { SLEEP_TIMER_PRESET_MINUTES } from "~/core/playback/sleep-timer";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useCurrentStation } from "~/state/radio";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { CustomSleepTimerForm } from "./custom-sleep-timer-form";
import { useSleepCountdown } from "./use-sleep-countdown";

export function SleepTimerSheet({ onClose }: { onClose: () => void }): ReactElement {
	const { t } = useTranslation("player");
	const { sleepTimer } = useServices().playback;
	const isActive = useObservable(sleepTimer.state, (state) => state !== null);
	const isLive = useCurrentStation() !== null;
	const [isCustom, setIsCustom] = useState(false);
	const startTimer = (minutes: number): void => {
		sleepTimer.start(minutes);
		onClose();
	};
	if (isCustom) {
		return <CustomSleepTimerForm onStart={startTimer} />;
	}
	return (
		<>
			<SheetHeader
				title={t("sleepTimer.title")}
				subtitle={isActive ? undefined : t("sleepTimer.description")}
			/>
			{isActive && (
				<ActiveTimerCard
					onCancel={() => {
						sleepTimer.cancel();
						onClose();
					}}
				/>
			)}
			{SLEEP_TIMER_PRESET_MINUTES.map((minutes) => (
				<SheetRow
					key={minutes}
					icon={Clock}
					label={t("sleepTimer.minutes", { count: minutes })}
					onPress={() => startTimer(minutes)}
				/>
			))}
			{!isLive && (
				<SheetRow
					icon={Musicnote}
					label={t("sleepTimer.endOfTrack")}
					onPress={() => {
						sleepTimer.startUntilEndOfTrack();
						onClose();
					}}
				/>
			)}
			<SheetRow icon={Setting4} label={t("sleepTimer.custom")} onPress={() => setIsCustom(true)} />
		</>
	);
}

function ActiveTimerCard({ onCancel }: { onCancel: () => void }): ReactElement {
	const { t } = useTranslation("player");
	const countdown = useSleepCountdown();
	return (
		<View style={styles.card}>
			<View accessible role="timer">
				<Text variant={countdown ? "screenTitle" : "resourceTitle"} isTabular isCentered>
					{countdown ?? t("sleepTimer.endOfTrack")}
				</Text>
				<Text variant="secondary" isCentered>
					{t(countdown ? "sleepTimer.remaining" : "sleepTimer.endOfTrackActive")}
				</Text>
			</View>
			<Button label={t("sleepTimer.cancel")} isCompact onPress={onCancel} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		alignItems: "center",
		gap: theme.space(1.5),
		marginHorizontal: theme.space(2.5),
		marginBottom: theme.space(1),
		padding: theme.space(2),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.tonal,
	},
}));
