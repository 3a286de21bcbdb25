import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { useIsShortWindow } from "~/theme/use-is-short-window";

interface LyricsMessageProps {
	icon: IconComponent;
	title: string;
	message: string;
	/** Buttons. */
	children: ReactNode;
}

/** The counterpart of EmptyState on a cover's gradient. */
export function LyricsMessage({
	icon,
	title,
	message,
	children,
}: LyricsMessageProps): ReactElement {
	const isShortWindow = useIsShortWindow();
	useAnnouncement(title);
	return (
		<ScrollView contentContainerStyle={{ flexGrow: 1 }}>
			<View style={styles.content(isShortWindow)}>
				<View style={styles.badge(isShortWindow ? 56 : 96)}>
					<Icon icon={icon} size={isShortWindow ? 28 : 44} color="onCover" />
				</View>
				<View style={styles.texts}>
					<Text
						role="heading"
						variant={isShortWindow ? "section" : "resourceTitle"}
						color="onCover"
						isCentered
					>
						{title}
					</Text>
					<Text variant={isShortWindow ? "callout" : "body"} color="onCoverSecondary" isCentered>
						{message}
					</Text>
				</View>
				<View style={styles.actions}>{children}</View>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: (isShortWindow: boolean) => ({
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(isShortWindow ? 2 : 3),
		paddingHorizontal: theme.space(3),
		paddingVertical: theme.space(1),
	}),
	badge: (diameter: number) => ({
		width: diameter,
		height: diameter,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.onCoverTonal,
	}),
	texts: { maxWidth: 320, gap: theme.space(1) },
	actions: { gap: theme.space(1) },
}));
