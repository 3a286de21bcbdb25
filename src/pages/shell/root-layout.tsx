import {
	DarkTheme,
	DefaultTheme,
	type ErrorBoundaryProps,
	Stack,
	ThemeProvider,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useMemo } from "react";
import { View } from "react-native";
import { StyleSheet, UnistylesRuntime, useUnistyles } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { OverlayHost } from "~/components/sheets/overlay-host";
import { sheetsAtom } from "~/components/sheets/sheet-stack";
import { ErrorState } from "~/components/states/empty-state";
import { useSetting } from "~/state/device";
import { Onboarding } from "../onboarding/onboarding";

/** Transparent, so that the tabs show behind the Player while it is dragged down. */
const PLAYER_OPTIONS = {
	presentation: "transparentModal",
	animation: "slide_from_bottom",
	contentStyle: { backgroundColor: "transparent" },
} as const;

const FULL_SCREEN_MODAL_OPTIONS = {
	presentation: "fullScreenModal",
	animation: "slide_from_bottom",
} as const;

export function RootLayout(): ReactElement {
	const { theme } = useUnistyles();
	const isSheetOpen = useAtomValue(sheetsAtom).some((sheet) => !sheet.isClosing);
	const isOnboarding = !useSetting("hasCompletedOnboarding");
	const { background } = theme.colors;
	const navigationTheme = useMemo(() => {
		const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
		return { ...baseTheme, colors: { ...baseTheme.colors, background } };
	}, [theme.isDark, background]);
	useEffect(() => UnistylesRuntime.setRootViewBackgroundColor(background), [background]);

	return (
		<ThemeProvider value={navigationTheme}>
			<StatusBar style={theme.isDark ? "light" : "dark"} />
			<View collapsable={false} aria-hidden={isSheetOpen || isOnboarding} style={styles.screens}>
				<Stack screenOptions={{ headerShown: false }}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="player" options={PLAYER_OPTIONS} />
					<Stack.Screen name="queue" options={FULL_SCREEN_MODAL_OPTIONS} />
					<Stack.Screen name="lyrics" options={FULL_SCREEN_MODAL_OPTIONS} />
					<Stack.Screen name="edit-lyrics/[trackId]" options={FULL_SCREEN_MODAL_OPTIONS} />
					<Stack.Screen name="tags/[trackId]" options={FULL_SCREEN_MODAL_OPTIONS} />
				</Stack>
			</View>
			{isOnboarding && <Onboarding />}
			<OverlayHost />
		</ThemeProvider>
	);
}

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
	return (
		<Screen header="none">
			<ErrorState error={error} onRetry={retry} />
		</Screen>
	);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
