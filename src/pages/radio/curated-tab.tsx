import { FlashList } from "@shopify/flash-list";
import { Radio } from "iconsax-react-nativejs";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { StationTile } from "~/components/radio/station-tile";
import { EmptyState } from "~/components/states/empty-state";
import { useListPadding } from "~/state/layout";
import { getCountryName } from "~/state/radio";
import { useServices } from "~/state/services";
import { SCREEN_MARGIN } from "~/theme/themes";
import { useIsLargeText } from "~/theme/use-is-large-text";
import { CuratedFilters, type CuratedFiltersProps } from "./curated-filters";
import { RadioOfflineBanner } from "./radio-offline-banner";

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 130;
const COLUMN_GAP = 12;

/** Large text gets one column fewer, so that the words of a name fit its tile. */
function useColumnCount(): number {
	const { width } = useWindowDimensions();
	const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH));
	return useIsLargeText() ? columnCount - 1 : columnCount;
}

export function CuratedTab({ filter, onChange }: CuratedFiltersProps): ReactElement {
	const { t } = useTranslation("radio");
	const { radio } = useServices();
	const stations = useMemo(() => radio.listCurated(filter), [radio, filter]);
	const listPadding = useListPadding();
	const { width } = useWindowDimensions();
	const columnCount = useColumnCount();
	const listMargin = SCREEN_MARGIN - COLUMN_GAP / 2;
	const tileSize = (width - 2 * listMargin) / columnCount - COLUMN_GAP;
	return (
		<>
			<CuratedFilters filter={filter} onChange={onChange} />
			<RadioOfflineBanner />
			{stations.length === 0 ? (
				<EmptyState
					icon={Radio}
					title={t("curated.empty.title")}
					message={t("curated.empty.message", { country: getCountryName(filter.country ?? "") })}
					action={{
						label: t("curated.empty.action"),
						onPress: () => onChange({ ...filter, category: null }),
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
						<View style={styles.cell}>
							<StationTile station={item} stations={stations} size={tileSize} />
						</View>
					)}
					contentContainerStyle={{ ...listPadding, paddingHorizontal: listMargin }}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	cell: { alignItems: "center", paddingTop: theme.space(0.5), paddingBottom: theme.space(1.5) },
}));
