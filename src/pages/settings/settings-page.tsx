import { router } from "expo-router";
import { CloudConnection, Driver, Folder2, InfoCircle, Moon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/card";
import { ScrollScreen } from "~/components/screen/screen";
import { SectionHeader } from "~/components/section-header";
import { SettingRow } from "~/components/setting-row";
import { LOCAL_SOURCE_ID } from "~/core/models/source";
import { THEME_SETTINGS } from "~/core/settings/settings";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { CacheSettings } from "./cache-settings";
import { DownloadSettings } from "./download-settings";
import { OptionSettingRow } from "./option-setting-row";

export function SettingsPage(): ReactElement {
	const { t } = useTranslation("settings");
	return (
		<ScrollScreen header="large" title={t("title")}>
			<MusicSettings />
			<SectionHeader title={t("sections.downloads")} />
			<DownloadSettings />
			<SectionHeader title={t("sections.cache")} />
			<CacheSettings />
			<SectionHeader title={t("sections.app")} />
			<AppSettings />
		</ScrollScreen>
	);
}

function MusicSettings(): ReactElement {
	const { t } = useTranslation("settings");
	const remoteSourceCount = useObservable(
		useServices().sources.list,
		(sources) => sources.filter((source) => source.kind !== "local").length,
	);
	return (
		<Card>
			<SettingRow
				icon={Driver}
				title={t("sources.title")}
				subtitle={
					remoteSourceCount > 0
						? t("sources.connected", { count: remoteSourceCount })
						: t("sources.none")
				}
				onPress={() => router.push("/sources")}
			/>
			<SettingRow
				icon={Folder2}
				title={t("scanDirectories.title")}
				subtitle={t("scanDirectories.subtitle")}
				onPress={() => router.push(`/sources/${LOCAL_SOURCE_ID}`)}
			/>
			<SettingRow
				icon={CloudConnection}
				title={t("backup.title")}
				subtitle={t("backup.subtitle")}
				onPress={() => router.push("/backup")}
			/>
		</Card>
	);
}

function AppSettings(): ReactElement {
	const { t } = useTranslation("settings");
	const { appVersion } = useServices().platform.configuration;
	return (
		<Card>
			<OptionSettingRow
				name="theme"
				icon={Moon}
				title={t("theme.title")}
				options={THEME_SETTINGS.map((theme) => ({
					value: theme,
					label: t(`theme.options.${theme}`),
					description: theme === "auto" ? t("theme.autoDescription") : undefined,
				}))}
			/>
			<SettingRow
				icon={InfoCircle}
				title={t("about.title")}
				subtitle={t("about.version", { version: appVersion })}
				onPress={() => router.push("/about")}
			/>
		</Card>
	);
}
