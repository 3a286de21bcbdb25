import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { useListPadding, useScreenInsets } from "~/state/layout";
import { SCREEN_MARGIN } from "~/theme/themes";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { ScreenTint } from "./screen-tint";

/** Keeps a field's error message and the next control above the keyboard. */
const KEYBOARD_CLEARANCE = 88;

export interface ScreenProps extends ScreenHeaderProps {
	/** Defaults to the cover of what is playing. */
	tintCoverRef?: string | null;
	children?: ReactNode;
}

/** The frame of a screen that brings its own list, which takes `useListPadding()`. */
export function Screen({ tintCoverRef, children, ...headerProps }: ScreenProps): ReactElement {
	const insets = useScreenInsets();
	return (
		<View style={[styles.screen, { paddingTop: insets.top }]}>
			<ScreenTint coverRef={tintCoverRef} />
			<ScreenHeader {...headerProps} />
			{children}
		</View>
	);
}

/** Stacks its children with the screen margin and a gap, and scrolls. */
export function ScrollScreen({ children, ...props }: ScreenProps): ReactElement {
	const listPadding = useListPadding();
	return (
		<Screen {...props}>
			<ScrollView contentContainerStyle={{ flexGrow: 1, ...listPadding }}>
				<View style={styles.content}>{children}</View>
			</ScrollView>
		</Screen>
	);
}

/** A ScrollScreen that keeps the focused field above the keyboard. */
export function FormScreen({ children, ...props }: ScreenProps): ReactElement {
	const listPadding = useListPadding();
	return (
		<Screen {...props}>
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ flexGrow: 1, ...listPadding }}
			>
				<View style={styles.content}>{children}</View>
			</KeyboardAwareScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.background },
	content: {
		flexGrow: 1,
		gap: theme.space(2),
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: theme.space(1),
	},
}));
