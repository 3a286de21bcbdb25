import { CloudCross, Wifi } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "~/components/banner";
import { Card } from "~/components/card";
import { ReconnectBanners } from "~/components/sources/source-banners";
import type { DownloadSummary } from "~/core/downloads/download-service";
import { ProgressBar } from "~/primitives/progress";
import { Text } from "~/primitives/text";
import { formatBytes, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SCREEN_MARGIN } from "~/theme/themes";
import { confirmMobileData } from "./download-prompts";

/** A few songs on a large phone would otherwise show an empty bar. */
const MIN_VISIBLE_FRACTION = 0.02;

export function DownloadsHeader({ summary }: { summary: DownloadSummary }): ReactElement {
	return (
		<View style={styles.header}>
			{summary.pendingCount > 0 && <WaitBanner />}
			{summary.failedCount > 0 && <ReconnectBanners />}
			<StorageCard summary={summary} />
		</View>
	);
}

function WaitBanner(): ReactElement | null {
	const { t } = useTranslation("downloads");
	const services = useServices();
	const waitReason = useObservable(services.downloads.waitReason);
	if (waitReason === null) {
		return null;
	}
	return waitReason === "offline" ? (
		<Banner icon={CloudCross} message={t("banner.offline")} />
	) : (
		<Banner
			icon={Wifi}
			message={t("banner.wifiRequired")}
			action={{ label: t("banner.useMobileData"), onPress: () => confirmMobileData(services) }}
		/>
	);
}

function StorageCard({ summary }: { summary: DownloadSummary }): ReactElement {
	const { t } = useTranslation("downloads");
	const { usedBytes, freeBytes, doneCount } = summary;
	const fraction =
		usedBytes === 0 ? 0 : Math.max(usedBytes / (usedBytes + freeBytes), MIN_VISIBLE_FRACTION);
	return (
		<Card isPadded>
			<View style={styles.amounts}>
				<Text variant="resourceTitle" isTabular>
					{formatBytes(usedBytes)}
				</Text>
				<Text variant="callout" color="secondaryText" isTabular>
					{joinDetails(
						t("storage.songs", { count: doneCount }),
						t("storage.free", { size: formatBytes(freeBytes) }),
					)}
				</Text>
			</View>
			<ProgressBar fraction={fraction} label={t("storage.label")} />
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { gap: theme.space(1.5), paddingHorizontal: SCREEN_MARGIN, paddingTop: theme.space(1) },
	amounts: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		columnGap: theme.space(0.75),
	},
}));
