import { TickCircle, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { i18n } from "~/i18n";
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { useKeyboardHeight } from "./use-keyboard-height";

const CONFIRMATION_DURATION_MS = 3000;
const ACTIONABLE_DURATION_MS = 6000;
const KEYBOARD_GAP = 8;

export interface ToastOptions {
	isError?: boolean;
	action?: { label: string; onPress: () => void };
}

/** Replaces the toast that is showing. */
export function showToast(message: string, options: ToastOptions = {}): void {
	Toast.show({
		type: "message",
		text1: message,
		props: options,
		visibilityTime:
			options.action || options.isError ? ACTIONABLE_DURATION_MS : CONFIRMATION_DURATION_MS,
	});
	AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
	Toast.hide();
}

export function showUndoToast(message: string, onUndo: () => void): void {
	showToast(message, { action: { label: i18n.t("actions.undo"), onPress: onUndo } });
}

function ToastMessage({
	text1,
	isVisible,
	hide,
	props,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
	if (!isVisible) {
		return null;
	}
	const { isError, action } = props;
	const handleActionPress = (): void => {
		hide();
		action?.onPress();
	};
	return (
		<View role="status" style={styles.toast}>
			<Icon icon={isError ? Warning2 : TickCircle} size={20} color="onFilled" />
			<Text variant="callout" color="onFilled" numberOfLines={4} style={styles.message}>
				{text1}
			</Text>
			{action && (
				<Pressable onPress={handleActionPress} style={styles.action}>
					<Text variant="label" color="inverseAccent">
						{action.label}
					</Text>
				</Pressable>
			)}
		</View>
	);
}

const toastConfig: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement {
	// Toast's own `avoidKeyboard` works only on iOS.
	const keyboardHeight = useKeyboardHeight();
	// Toast reads its own offset only in `show`, but the mini-player or the keyboard can appear later.
	const bottom = Math.max(bottomOffset, keyboardHeight + KEYBOARD_GAP);
	return (
		<View pointerEvents="box-none" style={[styles.host, { bottom }]}>
			<Toast
				config={toastConfig}
				type="message"
				position="bottom"
				avoidKeyboard={false}
				bottomOffset={0}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	host: { position: "absolute", top: 0, left: 0, right: 0 },
	toast: {
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.25),
		marginHorizontal: SCREEN_MARGIN,
		paddingHorizontal: theme.space(2),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.text,
		boxShadow: theme.shadow.floating,
	},
	message: { flex: 1, marginVertical: theme.space(1.75) },
	action: {
		minWidth: TOUCH_TARGET_SIZE,
		minHeight: TOUCH_TARGET_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
	},
}));
