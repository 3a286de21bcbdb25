import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { Global, SearchStatus } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDebounce } from "use-debounce";
import { ListSkeleton } from "~/components/list-row";
import { StationFavoriteButton } from "~/components/radio/station-favorite-button";
import { StationRow } from "~/components/radio/station-row";
import { EmptyState, ErrorState, OfflineState } from "~/components/states/empty-state";
import { ApiError } from "~/core/api/api-client";
import { MAX_STATION_QUERY_LENGTH } from "~/core/radio/radio-service";
import { SearchField } from "~/primitives/search-field";
import { useIsOnline } from "~/state/device";
import { useListPadding } from "~/state/layout";
import { useServices } from "~/state/services";

const DEBOUNCE_MS = 350;
const RESULT_STALE_TIME_MS = 5 * 60_000;

interface SearchTabProps {
	text: string;
	onChangeText: (text: string) => void;
}

export function SearchTab({ text, onChangeText }: SearchTabProps): ReactElement {
	const { t } = useTranslation("radio");
	const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
	const isOnline = useIsOnline();
	return (
		<>
			<View style={styles.field}>
				<SearchField
					label={t("search.field")}
					value={text}
					onChangeText={onChangeText}
					maxLength={MAX_STATION_QUERY_LENGTH}
				/>
			</View>
			{!isOnline && <OfflineState message={t("search.offline")} />}
			{isOnline && query === "" && (
				<EmptyState
					icon={Global}
					title={t("search.start.title")}
					message={t("search.start.message")}
				/>
			)}
			{isOnline && query !== "" && <StationResults key={query} query={query} />}
		</>
	);
}

function StationResults({ query }: { query: string }): ReactElement {
	const { t } = useTranslation("radio");
	const { radio } = useServices();
	const listPadding = useListPadding();
	const { data, error, isFetching, refetch } = useQuery({
		queryKey: ["stationSearch", query],
		queryFn: ({ signal }) => radio.search(query, signal),
		staleTime: RESULT_STALE_TIME_MS,
	});
	const failureReason = error instanceof ApiError ? error.reason : null;
	if (failureReason === "notConfigured") {
		return (
			<EmptyState
				icon={Global}
				title={t("search.error.title")}
				message={t("search.error.notConfigured")}
			/>
		);
	}
	if (data === undefined) {
		if (isFetching) {
			return <ListSkeleton />;
		}
		return failureReason === "unreachable" ? (
			<OfflineState message={t("search.unreachable")} onRetry={refetch} />
		) : (
			<ErrorState
				title={t("search.error.title")}
				message={t("search.error.message")}
				onRetry={refetch}
			/>
		);
	}
	if (data.length === 0) {
		return (
			<EmptyState
				icon={SearchStatus}
				title={t("search.noMatches.title")}
				message={t("search.noMatches.message")}
			/>
		);
	}
	return (
		<FlashList
			data={data}
			keyExtractor={(station) => station.id}
			renderItem={({ item }) => (
				<StationRow
					station={item}
					stations={data}
					trailing={<StationFavoriteButton station={item} />}
				/>
			)}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={listPadding}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { paddingVertical: theme.space(1) },
}));
