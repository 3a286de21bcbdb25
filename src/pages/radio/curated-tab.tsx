import { FlashList } from "@shopify/flash-list";
import { Radio } from "iconsax-react-nativejs";
import { atom, useAtom } from "jotai";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StationTile } from "~/components/radio/station-tile";
import { EmptyState } from "~/components/states/empty-state";
import type { StationFilter } from "~/core/radio/curated-stations";
import { useListPadding } from "~/state/layout";
import { getCountryName } from "~/state/radio";
import { useServices } from "~/state/services";
import { SCREEN_MARGIN } from "~/theme/themes";
import { CuratedFilters } from "./curated-filters";
import { RadioOfflineBanner } from "./radio-offline-banner";

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 130;
const COLUMN_GAP = 12;

/** Outlives the tab, so the filter survives a visit to Favorites or Search. */
const filterAtom = atom<StationFilter>({ category: "music", country: null });

export function CuratedTab(): ReactElement {
	const { t } = useTranslation("radio");
	const { radio } = useServices();
	const [filter, setFilter] = useAtom(filterAtom);
	const stations = useMemo(() => radio.listCurated(filter), [radio, filter]);
	const listPadding = useListPadding();
	const { width } = useWindowDimensions();
	const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH));
	const listMargin = SCREEN_MARGIN - COLUMN_GAP / 2;
	const tileSize = (width - 2 * listMargin) / columnCount - COLUMN_GAP;
	return (
		<>
			<View style={{ paddingBottom: 4 }}>
				<CuratedFilters filter={filter} onChange={setFilter} />
			</View>
			<RadioOfflineBanner />
			{stations.length === 0 ? (
				<EmptyState
					icon={Radio}
					title={t("curated.empty.title")}
					message={t("curated.empty.message", { country: getCountryName(filter.country ?? "") })}
					action={{
						label: t("curated.empty.action"),
						onPress: () => setFilter({ ...filter, category: null }),
					}}
				/>
			) : (
				<FlashList
					// Another filter starts at the top.
					key={`${filter.category}:${filter.country}`}
					data={stations}
					numColumns={columnCount}
					keyExtractor={(station) => station.id}
					renderItem={({ item }) => (
						<View style={{ alignItems: "center", paddingBottom: SCREEN_MARGIN }}>
							<StationTile station={item} stations={stations} size={tileSize} />
						</View>
					)}
					contentContainerStyle={{ ...listPadding, paddingHorizontal: listMargin }}
				/>
			)}
		</>
	);
}
