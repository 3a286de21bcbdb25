import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";
import { type ColorName, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { Icon, type IconProps } from "./icon";
import { Pressable, type PressableProps } from "./pressable";

export interface IconButtonProps extends IconProps, Omit<PressableProps, "children" | "disabled"> {
	/** The accessibility label. */
	label: string;
	/** The color of a circle behind the icon. */
	fill?: ColorName;
	diameter?: number;
	isDisabled?: boolean;
}

export function IconButton({
	icon,
	size = 24,
	color,
	isFilled,
	label,
	fill,
	diameter = TOUCH_TARGET_SIZE,
	isDisabled,
	style,
	...props
}: IconButtonProps): ReactElement {
	return (
		<Pressable
			{...props}
			aria-label={label}
			disabled={isDisabled}
			style={[styles.button(diameter, fill), style]}
		>
			<Icon icon={icon} size={size} color={color} isFilled={isFilled} />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: (diameter: number, fill: ColorName | undefined) => ({
		width: diameter,
		height: diameter,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: fill ? theme.colors[fill] : "transparent",
	}),
}));
