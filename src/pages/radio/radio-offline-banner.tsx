import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OfflineBanner } from "~/components/banner";
import { useIsOnline } from "~/state/device";
import { SCREEN_MARGIN } from "~/theme/themes";

export function RadioOfflineBanner(): ReactElement | null {
	const { t } = useTranslation("radio");
	return useIsOnline() ? null : (
		<View style={styles.banner}>
			<OfflineBanner message={t("offlineBanner")} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	banner: {
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: theme.space(0.5),
		paddingBottom: theme.space(1),
	},
}));
