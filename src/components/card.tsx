import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconProps } from "~/primitives/icon";

interface CardProps {
	children: ReactNode;
	/** For free content. Setting rows bring their own padding. */
	isPadded?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = false, style }: CardProps): ReactElement {
	return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

/** An icon on a tonal square, which leads a row or card. */
export function IconTile(props: IconProps): ReactElement {
	return (
		<View style={styles.tile}>
			<Icon {...props} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		paddingVertical: theme.space(0.75),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	padded: {
		gap: theme.space(1.5),
		paddingVertical: theme.space(2),
		paddingHorizontal: theme.space(2),
	},
	tile: {
		width: 44,
		height: 44,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.tonal,
	},
}));
