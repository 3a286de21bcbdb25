import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Pressable, type PressableProps } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

export interface SheetHeaderProps {
	title: string;
	subtitle?: string;
	/** Usually a Cover. */
	leading?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading }: SheetHeaderProps): ReactElement {
	return (
		<View style={[styles.header, Boolean(leading) && styles.dividedHeader]}>
			{leading}
			<View style={styles.texts}>
				<Text role="heading" variant="section" numberOfLines={leading ? 2 : 4}>
					{title}
				</Text>
				{subtitle !== undefined && (
					<Text variant="callout" color="secondaryText" numberOfLines={leading ? 1 : undefined}>
						{subtitle}
					</Text>
				)}
			</View>
		</View>
	);
}

/** Stacks free content, such as fields and buttons, with the sheet's margin. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
	return <View style={styles.body}>{children}</View>;
}

interface SheetRowProps extends Omit<PressableProps, "style" | "children"> {
	label: string;
	description?: string;
	icon?: IconComponent;
	/** Takes the position of `icon`. */
	leading?: ReactNode;
	isDestructive?: boolean;
	trailing?: ReactNode;
}

export function SheetRow({
	label,
	description,
	icon,
	leading,
	isDestructive,
	trailing,
	...props
}: SheetRowProps): ReactElement {
	const color = isDestructive ? "error" : "text";
	return (
		<Pressable {...props} style={styles.row}>
			{icon ? <Icon icon={icon} color={color} /> : leading}
			<View style={styles.texts}>
				<Text color={color}>{label}</Text>
				{description !== undefined && <Text variant="secondary">{description}</Text>}
			</View>
			{trailing}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		marginHorizontal: theme.space(2.5),
		paddingTop: theme.space(0.5),
		paddingBottom: theme.space(1.5),
	},
	dividedHeader: {
		marginBottom: theme.space(0.5),
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.divider,
	},
	texts: { flex: 1, gap: 2 },
	body: {
		gap: theme.space(1.5),
		paddingHorizontal: theme.space(2.5),
		paddingTop: theme.space(0.5),
	},
	row: {
		minHeight: 48,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(2),
		paddingHorizontal: theme.space(2.5),
		paddingVertical: theme.space(1),
	},
}));
