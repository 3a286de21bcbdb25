import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet as NativeStyleSheet, Pressable, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useKeyboardHeight } from "~/primitives/use-keyboard-height";
import { FADE_DURATION_MS, SNAP_SPRING } from "~/theme/motion";
import { closeSheet, dismissSheet, removeSheet, type Sheet } from "./sheet-stack";

const TOP_CLEARANCE = 24;

interface SheetViewProps {
	sheet: Sheet;
	isTopSheet: boolean;
}

export function SheetView({ sheet, isTopSheet }: SheetViewProps): ReactElement {
	const { id, isClosing, isPersistent = false } = sheet;
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const sheetRef = useRef<BottomSheet>(null);
	const animatedIndex = useSharedValue(-1);
	const keyboard = useReanimatedKeyboardAnimation();
	const backdropStyle = useAnimatedStyle(() => ({
		opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], "clamp"),
	}));
	// The keyboard's height is negative, and it covers the bottom safe area.
	const keyboardStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: Math.min(0, keyboard.height.value + insets.bottom) }],
	}));
	const topInset = insets.top + TOP_CLEARANCE;
	const frameHeight = useSafeAreaFrame().height;
	const keyboardHeight = useKeyboardHeight();
	// A sheet that the keyboard lifts must scroll instead of passing the top of the screen.
	const maximumHeight =
		keyboardHeight > insets.bottom
			? frameHeight - topInset - (keyboardHeight - insets.bottom)
			: undefined;
	const close = (): void => closeSheet(id);

	useEffect(() => {
		if (!isClosing) {
			return;
		}
		sheetRef.current?.forceClose({ duration: FADE_DURATION_MS });
		// BottomSheet reports no close for a sheet that it has not measured yet.
		const timer = setTimeout(() => removeSheet(id), FADE_DURATION_MS);
		return () => clearTimeout(timer);
	}, [id, isClosing]);

	useEffect(() => {
		if (!isTopSheet || process.env.EXPO_OS !== "android") {
			return;
		}
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			void dismissSheet(sheet);
			return true;
		});
		return () => subscription.remove();
	}, [sheet, isTopSheet]);

	return (
		<View
			role="dialog"
			aria-label={sheet.label}
			aria-modal={isTopSheet}
			aria-hidden={!isTopSheet}
			onAccessibilityEscape={() => dismissSheet(sheet)}
			pointerEvents={isClosing ? "none" : "auto"}
			style={styles.container}
		>
			<Animated.View style={[NativeStyleSheet.absoluteFill, backdropStyle]}>
				<Pressable
					role="button"
					aria-label={t("actions.close")}
					disabled={isPersistent}
					onPress={close}
					style={styles.backdrop}
				/>
			</Animated.View>
			<Animated.View
				pointerEvents="box-none"
				style={[NativeStyleSheet.absoluteFill, keyboardStyle]}
			>
				<BottomSheet
					ref={sheetRef}
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					animatedIndex={animatedIndex}
					animationConfigs={SNAP_SPRING}
					topInset={topInset}
					maxDynamicContentSize={maximumHeight}
					enablePanDownToClose={!isPersistent}
					backgroundComponent={SheetBackground}
					handleComponent={SheetHandle}
					onClose={close}
				>
					<BottomSheetScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
					>
						{sheet.content}
					</BottomSheetScrollView>
				</BottomSheet>
			</Animated.View>
		</View>
	);
}

function SheetBackground(): ReactElement {
	return <View style={styles.background} />;
}

function SheetHandle(): ReactElement {
	return <View style={styles.handle} />;
}

const styles = StyleSheet.create((theme) => ({
	container: { ...StyleSheet.absoluteFillObject, overflow: "hidden" },
	backdrop: { flex: 1, backgroundColor: "rgba(0, 0, 0, 0.5)" },
	background: {
		...StyleSheet.absoluteFillObject,
		borderTopLeftRadius: theme.radius.sheet,
		borderTopRightRadius: theme.radius.sheet,
		backgroundColor: theme.colors.surface,
	},
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginVertical: theme.space(1.25),
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.outline,
	},
}));
