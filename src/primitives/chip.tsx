import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View, type ViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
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

interface ChipRowProps extends Omit<ViewProps, "style"> {
	/** Scrolls an overflowing row whenever it changes: 0 to the start, 1 to the end. */
	scrollFraction?: number;
}

/** A full-width row that scrolls sideways when its chips overflow. */
export function ChipRow({ scrollFraction = 0, ...props }: ChipRowProps): ReactElement {
	const scrollRef = useRef<ScrollView>(null);
	const [contentWidth, setContentWidth] = useState(0);
	const offset = Math.max(contentWidth - useWindowDimensions().width, 0) * scrollFraction;
	const isMotionReduced = useReducedMotion();
	useEffect(() => {
		scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
	}, [offset, isMotionReduced]);
	const isNarrow = useIsNarrowScreen();
	return (
		<View>
			<ScrollView
				ref={scrollRef}
				horizontal
				onContentSizeChange={(width) => setContentWidth(width)}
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
		<ChipRow {...TAB_LIST_PROPS} scrollFraction={tabs.indexOf(selectedTab) / (tabs.length - 1)}>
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
