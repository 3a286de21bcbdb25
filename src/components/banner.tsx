import { CloudCross } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { useIsOnline } from "~/state/device";
import { type ColorName, TOUCH_TARGET_SIZE } from "~/theme/themes";

const TONES = {
	neutral: { fill: "surface", action: "accent" },
	warning: { fill: "warningSurface", action: "warning" },
	error: { fill: "errorSurface", action: "error" },
} as const;

interface BannerProps {
	message: string;
	/** Without an icon the banner shows a spinner. */
	icon?: IconComponent;
	tone?: keyof typeof TONES;
	action?: { label: string; onPress: () => void };
}

export function Banner({ message, icon, tone = "neutral", action }: BannerProps): ReactElement {
	useAnnouncement(tone === "error" ? message : undefined);
	return (
		<View role={tone === "error" ? "alert" : undefined} style={styles.banner(TONES[tone].fill)}>
			<View style={styles.content}>
				{icon ? <Icon icon={icon} size={20} /> : <Spinner />}
				<Text variant="callout" style={styles.message}>
					{message}
				</Text>
			</View>
			{action && (
				<Pressable onPress={action.onPress} style={styles.action}>
					<Text variant="label" color={TONES[tone].action}>
						{action.label}
					</Text>
				</Pressable>
			)}
		</View>
	);
}

/** Renders only while the phone is offline. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
	const { t } = useTranslation();
	return useIsOnline() ? null : (
		<Banner icon={CloudCross} message={message ?? t("offline.title")} />
	);
}

const styles = StyleSheet.create((theme) => ({
	// An action that would leave the content less than its basis wraps under it.
	banner: (fill: ColorName) => ({
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: theme.space(1.25),
		paddingHorizontal: theme.space(1.75),
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors[fill],
	}),
	content: {
		flexGrow: 1,
		flexBasis: "60%",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.25),
	},
	message: { flex: 1, marginVertical: theme.space(1.5) },
	action: {
		minWidth: TOUCH_TARGET_SIZE,
		minHeight: TOUCH_TARGET_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
	},
}));
