import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BottomControls } from "~/components/player/bottom-controls";
import { CoverHeader } from "~/components/player/cover-header";
import { NowPlayingArtwork } from "~/components/player/now-playing-artwork";
import { SquareSlot } from "~/components/player/square-slot";
import { useIsShortWindow } from "~/theme/use-is-short-window";

interface PlayerLayoutProps {
	caption: string;
	backdrop: ReactNode;
	menuButton?: ReactNode;
	/** The rows under the artwork, which shrinks to leave them room. */
	children: ReactNode;
}

export function PlayerLayout({
	caption,
	backdrop,
	menuButton,
	children,
}: PlayerLayoutProps): ReactElement {
	const { t } = useTranslation("player");
	const insets = useSafeAreaInsets();
	const isShortWindow = useIsShortWindow();
	return (
		<View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
			{backdrop}
			<CoverHeader caption={caption} closeLabel={t("close")} menuButton={menuButton} />
			<View style={styles.body(isShortWindow)}>
				<SquareSlot>{(size) => <NowPlayingArtwork size={size} hasShadow />}</SquareSlot>
				<BottomControls style={styles.controls(isShortWindow)}>{children}</BottomControls>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.coverBackground },
	body: (isShortWindow: boolean) => ({
		flex: 1,
		gap: theme.space(isShortWindow ? 1.5 : 2),
		paddingHorizontal: theme.space(3),
	}),
	controls: (isShortWindow: boolean) => ({
		gap: theme.space(isShortWindow ? 1 : 3),
		paddingBottom: theme.space(isShortWindow ? 1 : 3),
	}),
}));
