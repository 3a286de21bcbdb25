import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SheetBody, SheetHeader } from "~/components/sheets/sheet-parts";
import { MAX_SLEEP_TIMER_MINUTES, MIN_SLEEP_TIMER_MINUTES } from "~/core/playback/sleep-timer";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { NumberStepper } from "./number-stepper";

const MINUTE_STEP = 5;

interface CustomSleepTimerFormProps {
	onStart: (minutes: number) => void;
}

export function CustomSleepTimerForm({ onStart }: CustomSleepTimerFormProps): ReactElement {
	const { t } = useTranslation("player");
	const [hoursText, setHoursText] = useState("0");
	const [minutesText, setMinutesText] = useState("45");
	const totalMinutes = Number(hoursText) * 60 + Number(minutesText);
	const isValid =
		totalMinutes >= MIN_SLEEP_TIMER_MINUTES && totalMinutes <= MAX_SLEEP_TIMER_MINUTES;
	useAnnouncement(isValid ? undefined : t("sleepTimer.outOfRange"));
	return (
		<>
			<SheetHeader title={t("sleepTimer.customTitle")} />
			<SheetBody>
				<View style={styles.steppers}>
					<NumberStepper
						label={t("sleepTimer.hoursField")}
						text={hoursText}
						step={1}
						maximum={MAX_SLEEP_TIMER_MINUTES / 60}
						onChangeText={setHoursText}
					/>
					<NumberStepper
						label={t("sleepTimer.minutesField")}
						text={minutesText}
						step={MINUTE_STEP}
						maximum={60 - MINUTE_STEP}
						onChangeText={setMinutesText}
					/>
				</View>
				<Text variant="secondary" color={isValid ? "secondaryText" : "error"}>
					{t(isValid ? "sleepTimer.customDescription" : "sleepTimer.outOfRange")}
				</Text>
				<Button
					label={t("sleepTimer.start")}
					isDisabled={!isValid}
					onPress={() => onStart(totalMinutes)}
				/>
			</SheetBody>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	steppers: { flexDirection: "row", gap: theme.space(1.5) },
}));
