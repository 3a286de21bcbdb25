import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import type { StationFilter } from "~/core/radio/curated-stations";
import { TabChips } from "~/primitives/chip";
import { CuratedTab } from "./curated-tab";
import { FavoritesTab } from "./favorites-tab";
import { SearchTab } from "./search-tab";

const RADIO_TABS = ["curated", "favorites", "search"] as const;

export function RadioPage(): ReactElement {
	const { t } = useTranslation("radio");
	const params = useLocalSearchParams<{ tab?: string }>();
	const selectedTab = RADIO_TABS.find((tab) => tab === params.tab) ?? "curated";
	const [filter, setFilter] = useState<StationFilter>({ category: "music" });
	const [searchText, setSearchText] = useState("");
	return (
		<Screen header="large" title={t("title")}>
			<TabChips
				tabs={RADIO_TABS}
				selectedTab={selectedTab}
				getLabel={(tab) => t(`tabs.${tab}`)}
				onSelect={(tab) => router.setParams({ tab })}
			/>
			{selectedTab === "curated" && <CuratedTab filter={filter} onChange={setFilter} />}
			{selectedTab === "favorites" && <FavoritesTab />}
			{selectedTab === "search" && <SearchTab text={searchText} onChangeText={setSearchText} />}
		</Screen>
	);
}
