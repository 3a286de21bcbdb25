import { Image } from "expo-image";
import { router } from "expo-router";
import { DocumentText } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/components/card";
import { ScrollScreen } from "~/components/screen/screen";
import { SectionHeader } from "~/components/section-header";
import { SettingRow } from "~/components/setting-row";
import { Text } from "~/primitives/text";
import { useServices } from "~/state/services";

const APP_ICON = require("../../../assets/icon.png");
const APP_ICON_STYLE = { width: 80, height: 80, borderRadius: 18 };
const PRIVACY_STATEMENTS = ["tracking", "music", "credentials", "server", "backup"] as const;

export function AboutPage(): ReactElement {
	const { t } = useTranslation(["settings", "common"]);
	const { appVersion } = useServices().platform.configuration;
	return (
		<ScrollScreen title={t("about.title")}>
			<View style={styles.identity}>
				<Image source={APP_ICON} accessibilityLabel={t("about.icon")} style={APP_ICON_STYLE} />
				<View>
					<Text variant="resourceTitle" isCentered>
						{t("common:appName")}
					</Text>
					<Text variant="secondary" isCentered selectable>
						{t("about.version", { version: appVersion })}
					</Text>
				</View>
			</View>
			<SectionHeader title={t("about.privacy")} />
			<Card>
				{PRIVACY_STATEMENTS.map((name) => (
					<SettingRow
						key={name}
						title={t(`about.statements.${name}.title`)}
						subtitle={t(`about.statements.${name}.text`)}
					/>
				))}
			</Card>
			<Card>
				<SettingRow
					icon={DocumentText}
					title={t("about.licenses")}
					onPress={() => router.push("/licenses")}
				/>
			</Card>
		</ScrollScreen>
	);
}

const styles = StyleSheet.create((theme) => ({
	identity: { alignItems: "center", gap: theme.space(1.5) },
}));
