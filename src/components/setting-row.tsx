import { ArrowRight2 } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "~/primitives/haptics";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Pressable, type PressableProps } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { CheckboxIndicator, SwitchIndicator } from "~/primitives/toggles";
import { IconTile } from "./card";

interface RowContentProps {
	title: string;
	subtitle?: string | ReactElement;
	icon?: IconComponent;
	isDestructive?: boolean;
}

interface SettingRowProps extends RowContentProps, Omit<PressableProps, "style" | "children"> {
	/** Replaces the chevron of a pressable row; null removes it. It must not be a control. */
	trailing?: ReactNode;
}

/** A row of a Card. It is a button when it has `onPress`. */
export function SettingRow({
	title,
	subtitle,
	icon,
	isDestructive = false,
	trailing,
	...pressableProps
}: SettingRowProps): ReactElement {
	const color = isDestructive ? "error" : "text";
	const chevron = pressableProps.onPress && (
		<Icon icon={ArrowRight2} size={18} color="secondaryText" />
	);
	const content = (
		<>
			{icon && <IconTile icon={icon} color={color} />}
			<View style={styles.texts}>
				<Text variant="rowTitle" color={color} numberOfLines={2}>
					{title}
				</Text>
				{typeof subtitle === "string" ? <Text variant="secondary">{subtitle}</Text> : subtitle}
			</View>
			{trailing === undefined ? chevron : trailing}
		</>
	);
	return pressableProps.onPress ? (
		<Pressable {...pressableProps} style={styles.row}>
			{content}
		</Pressable>
	) : (
		<View style={styles.row}>{content}</View>
	);
}

interface ToggleRowProps extends RowContentProps {
	isChecked: boolean;
	onChange: (isChecked: boolean) => void;
	disabled?: boolean;
}

export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactElement {
	const handlePress = (): void => {
		playHaptic("selection");
		onChange(!isChecked);
	};
	return (
		<SettingRow
			{...props}
			role="switch"
			aria-checked={isChecked}
			onPress={handlePress}
			trailing={<SwitchIndicator isOn={isChecked} />}
		/>
	);
}

export function CheckboxRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactElement {
	return (
		<SettingRow
			{...props}
			role="checkbox"
			aria-checked={isChecked}
			onPress={() => onChange(!isChecked)}
			trailing={<CheckboxIndicator isChecked={isChecked} />}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		paddingHorizontal: theme.space(2),
		paddingVertical: theme.space(1.25),
	},
	texts: { flex: 1, gap: 2 },
}));
