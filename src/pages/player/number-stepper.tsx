import { ArrowDown2, ArrowUp2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { useInputColors } from "~/primitives/use-input-colors";

interface NumberStepperProps {
	label: string;
	/** Digits only, and empty while the user replaces them. */
	text: string;
	/** The buttons move to the adjacent multiple of `step`, and wrap after `maximum`. */
	step: number;
	maximum: number;
	onChangeText: (text: string) => void;
}

export function NumberStepper({
	label,
	text,
	step,
	maximum,
	onChangeText,
}: NumberStepperProps): ReactElement {
	const { t } = useTranslation("player");
	const inputColors = useInputColors();
	const stepCount = Number(text) / step;
	const selectValue = (value: number): void => {
		playHaptic("selection");
		onChangeText(String(value));
	};
	const nextValue = (Math.floor(stepCount) + 1) * step;
	const previousValue = (Math.ceil(stepCount) - 1) * step;
	return (
		<View style={styles.stepper}>
			<Text variant="label" color="secondaryText">
				{label}
			</Text>
			<View style={styles.box}>
				<TextInput
					aria-label={label}
					value={text}
					onChangeText={(typedText) => onChangeText(typedText.replace(/\D/g, ""))}
					inputMode="numeric"
					maxLength={3}
					selectTextOnFocus
					maxFontSizeMultiplier={1.3}
					{...inputColors}
					style={styles.input}
				/>
				<View>
					<IconButton
						icon={ArrowUp2}
						size={20}
						label={t("sleepTimer.increase", { field: label })}
						onPress={() => selectValue(nextValue > maximum ? 0 : nextValue)}
					/>
					<IconButton
						icon={ArrowDown2}
						size={20}
						label={t("sleepTimer.decrease", { field: label })}
						onPress={() => selectValue(previousValue < 0 ? maximum : previousValue)}
					/>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	stepper: { flex: 1, gap: theme.space(0.75) },
	box: {
		flexDirection: "row",
		paddingHorizontal: theme.space(0.5),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.tonal,
	},
	input: {
		flex: 1,
		minWidth: 0,
		padding: 0,
		textAlign: "center",
		fontFamily: theme.fonts.semibold,
		fontSize: theme.typography.screenTitle.fontSize,
		fontVariant: ["tabular-nums"],
		color: theme.colors.text,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
}));
