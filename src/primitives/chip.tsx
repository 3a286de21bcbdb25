import type { ReactElement } from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type ColorName, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { useIsNarrowScreen } from "~/theme/use-is-narrow-screen";
import { Icon, type IconComponent } from "./icon";
import { Pressable } from "./pressable";
import { TAB_LIST_PROPS, TAB_ROLE } from "./tab-roles";
import { Text } from "./text";

interface ChipProps {
	label: string;
	onPress: () => void;
	/** "tab" switches a view, "filter" is an outlined toggle, and "menu" opens a sheet. */
	variant: "tab" | "filter" | "menu";
	isSelected?: boolean;
	icon?: IconComponent;
}

export function Chip({
	label,
	onPress,
	variant,
	isSelected = false,
	icon,
}: ChipProps): ReactElement {
	const isNarrow = useIsNarrowScreen();
	const isTab = variant === "tab";
	const selectedColor: ColorName = isTab ? "onFilled" : "accent";
	const color = isSelected ? selectedColor : "text";
	const accessibilityProps = {
		tab: { role: TAB_ROLE, "aria-selected": isSelected },
		filter: { role: "checkbox", "aria-checked": isSelected },
		menu: { role: "button" },
	} as const;
	return (
		<Pressable {...accessibilityProps[variant]} onPress={onPress} style={styles.target}>
			<View
				style={[
					styles.chip,
					isTab ? styles.tab(isSelected, isNarrow) : styles.outlined(isSelected),
				]}
			>
				{icon && <Icon icon={icon} size={16} color={color} />}
				<Text variant="label" color={color} numberOfLines={1}>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}

/** A full-width row that scrolls sideways when its chips overflow. */
export function ChipRow(props: Omit<ViewProps, "style">): ReactElement {
	const isNarrow = useIsNarrowScreen();
	return (
		<View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
			>
				<View {...props} collapsable={false} style={styles.row(isNarrow)} />
			</ScrollView>
		</View>
	);
}

interface TabChipsProps<Tab extends string> {
	tabs: readonly Tab[];
	selectedTab: Tab;
	getLabel: (tab: Tab) => string;
	onSelect: (tab: Tab) => void;
}

export function TabChips<Tab extends string>({
	tabs,
	selectedTab,
	getLabel,
	onSelect,
}: TabChipsProps<Tab>): ReactElement {
	return (
		<ChipRow {...TAB_LIST_PROPS}>
			{tabs.map((tab) => (
				<Chip
					key={tab}
					variant="tab"
					label={getLabel(tab)}
					isSelected={tab === selectedTab}
					onPress={() => onSelect(tab)}
				/>
			))}
		</ChipRow>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: (isNarrow: boolean) => ({
		flexDirection: "row",
		gap: theme.space(isNarrow ? 0.5 : 1),
		paddingHorizontal: SCREEN_MARGIN,
	}),
	// The padding keeps two rows apart when large text makes a chip taller than the target.
	target: {
		minHeight: TOUCH_TARGET_SIZE,
		justifyContent: "center",
		paddingVertical: theme.space(0.5),
	},
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(0.75),
		borderRadius: theme.radius.full,
	},
	tab: (isSelected: boolean, isNarrow: boolean) => ({
		minWidth: 52,
		justifyContent: "center",
		paddingHorizontal: theme.space(isNarrow ? 1 : 1.75),
		paddingVertical: theme.space(1),
		backgroundColor: isSelected ? theme.colors.text : theme.colors.tonal,
	}),
	outlined: (isSelected: boolean) => ({
		paddingHorizontal: theme.space(1.5),
		paddingVertical: theme.space(0.625),
		borderWidth: 1,
		borderColor: isSelected ? theme.colors.accent : theme.colors.outline,
	}),
}));
