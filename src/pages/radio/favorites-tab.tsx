import { router } from "expo-router";
import { Heart } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { reorderItems } from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { StationFavoriteButton } from "~/components/radio/station-favorite-button";
import { StationRow } from "~/components/radio/station-row";
import { ReorderableList } from "~/components/reorderable-list";
import { EmptyState } from "~/components/states/empty-state";
import { QueryView } from "~/components/states/query-view";
import type { Station } from "~/core/radio/station";
import { showUndoToast } from "~/primitives/toast";
import { useFavoriteStations } from "~/state/radio";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { RadioOfflineBanner } from "./radio-offline-banner";

export function FavoritesTab(): ReactElement {
	const { t } = useTranslation("radio");
	const { radio } = useServices();
	const query = useFavoriteStations();
	// The moved order shows until the stored order is read again.
	const [move, setMove] = useState<{ stations: Station[]; readAt: number } | null>(null);
	const stations = move?.readAt === query.dataUpdatedAt ? move.stations : (query.data ?? []);

	const moveStation = (fromIndex: number, toIndex: number): void => {
		const { id } = stations[fromIndex] as Station;
		setMove({ stations: reorderItems(stations, fromIndex, toIndex), readAt: query.dataUpdatedAt });
		runAction(() => radio.moveFavorite(id, toIndex).finally(query.refetch));
	};

	const removeStation = async (station: Station, index: number): Promise<void> => {
		await radio.setFavorite(station, false);
		showUndoToast(t("favorites.removed", { name: station.name }), () =>
			runAction(async () => {
				await radio.setFavorite(station, true);
				await radio.moveFavorite(station.id, index);
			}),
		);
	};

	return (
		<View style={styles.tab}>
			<RadioOfflineBanner />
			<QueryView query={query}>
				{() =>
					stations.length === 0 ? (
						<EmptyState
							icon={Heart}
							title={t("favorites.empty.title")}
							message={t("favorites.empty.message")}
							action={{
								label: t("favorites.empty.action"),
								onPress: () => router.setParams({ tab: "curated" }),
							}}
						/>
					) : (
						<ReorderableList
							data={stations}
							keyExtractor={(station) => station.id}
							getItemName={(station) => station.name}
							onMove={moveStation}
							renderRow={(station, index, dragHandle) => (
								<StationRow
									station={station}
									stations={stations}
									trailing={
										<>
											<StationFavoriteButton
												station={station}
												onPress={() => runAction(() => removeStation(station, index))}
											/>
											{dragHandle}
										</>
									}
								/>
							)}
						/>
					)
				}
			</QueryView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tab: { flex: 1, paddingTop: theme.space(1) },
}));
