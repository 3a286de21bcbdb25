import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "~/components/banner";
import { Card } from "~/components/card";
import { ScrollScreen } from "~/components/screen/screen";
import { SectionHeader } from "~/components/section-header";
import { SettingRow } from "~/components/setting-row";
import { AddSourceCards } from "~/components/sources/add-source-cards";
import { GrantAccessBanner, ReconnectBanners } from "~/components/sources/source-banners";
import { SOURCE_ICONS } from "~/components/sources/source-icons";
import { Spinner } from "~/primitives/spinner";
import { formatSourceName } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SourceStatus } from "./source-status";

export function SourcesPage(): ReactElement {
	const { t } = useTranslation("sources");
	const sources = useObservable(useServices().sources.list);
	return (
		<ScrollScreen title={t("title")}>
			<OfflineBanner />
			<GrantAccessBanner />
			<ReconnectBanners />
			<Card>
				{sources.map((source) => (
					<SettingRow
						key={source.id}
						icon={SOURCE_ICONS[source.kind]}
						title={formatSourceName(source)}
						subtitle={<SourceStatus source={source} />}
						trailing={source.status === "scanning" ? <Spinner /> : undefined}
						onPress={() =>
							router.push({ pathname: "/sources/[sourceId]", params: { sourceId: source.id } })
						}
					/>
				))}
			</Card>
			<SectionHeader title={t("add.title")} />
			<AddSourceCards onOpen={(href) => router.push(href)} />
		</ScrollScreen>
	);
}
