import { router } from "expo-router";
import { ImportCurve, Sound, Wifi } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/card";
import { SettingRow, SwitchRow } from "~/components/setting-row";
import {
	type DownloadQuality,
	estimateSizeBytes,
	QUALITY_BITRATES_KBPS,
} from "~/core/downloads/choose-bitrate";
import { DOWNLOAD_QUALITIES, updateSettings } from "~/core/settings/settings";
import { useSetting } from "~/state/device";
import { useDownloadSummary } from "~/state/downloads";
import { formatBytes, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { OptionSettingRow } from "./option-setting-row";

const TYPICAL_SONG = { durationMs: 240_000 };

export function DownloadSettings(): ReactElement {
	const { t } = useTranslation(["settings", "common"]);
	const { settings } = useServices();
	const isWifiOnly = useSetting("downloadWifiOnly");
	const { doneCount = 0, usedBytes = 0 } = useDownloadSummary().data ?? {};
	const describeQuality = (quality: DownloadQuality): string => {
		if (quality === "original") {
			return t("quality.originalDescription");
		}
		const bitrate = QUALITY_BITRATES_KBPS[quality];
		const size = formatBytes(estimateSizeBytes(TYPICAL_SONG, bitrate));
		return t("quality.bitrateDescription", { bitrate, size });
	};
	return (
		<Card>
			<SettingRow
				icon={ImportCurve}
				title={t("downloads.title")}
				subtitle={
					doneCount > 0
						? joinDetails(t("common:songCount", { count: doneCount }), formatBytes(usedBytes))
						: t("downloads.none")
				}
				onPress={() => router.push("/downloads")}
			/>
			<SwitchRow
				icon={Wifi}
				title={t("wifiOnly.title")}
				subtitle={t("wifiOnly.subtitle")}
				isChecked={isWifiOnly}
				onChange={(downloadWifiOnly) => updateSettings(settings, { downloadWifiOnly })}
			/>
			<OptionSettingRow
				name="downloadQuality"
				icon={Sound}
				title={t("quality.title")}
				note={t("quality.note")}
				explanation={t("quality.explanation")}
				options={DOWNLOAD_QUALITIES.map((quality) => ({
					value: quality,
					label: t(`quality.options.${quality}`),
					description: describeQuality(quality),
				}))}
			/>
		</Card>
	);
}
