import { FlashList } from "@shopify/flash-list";
import { keepPreviousData } from "@tanstack/react-query";
import { ArrowCircleDown, SearchNormal1, SearchStatus } from "iconsax-react-nativejs";
import { useAtom, useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDebounce } from "use-debounce";
import { Banner } from "~/components/banner";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { QueryView } from "~/components/states/query-view";
import { TabChips } from "~/primitives/chip";
import { SearchField } from "~/primitives/search-field";
import { Text } from "~/primitives/text";
import { useListPadding } from "~/state/layout";
import { isOfflineOnlyAtom } from "~/state/library";
import { useServices } from "~/state/services";
import type { TrackCollection } from "~/state/track-collection";
import { useDataQuery } from "~/state/use-data-query";
import { SCREEN_MARGIN } from "~/theme/themes";
import { SearchResultRow } from "./search-result-row";
import { buildSearchRows, SEARCH_GROUPS, type SearchGroup } from "./search-rows";

const DEBOUNCE_MS = 150;
const RESULT_LIMIT = 100;

export function SearchPage(): ReactElement {
	const { t } = useTranslation("search");
	const [text, setText] = useState("");
	const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
	const [isOfflineOnly, setIsOfflineOnly] = useAtom(isOfflineOnlyAtom);
	return (
		<Screen header="large" title={t("title")}>
			<SearchField label={t("field")} value={text} onChangeText={setText} />
			{isOfflineOnly && (
				<View style={styles.banner}>
					<Banner
						icon={ArrowCircleDown}
						message={t("downloadedOnly")}
						action={{ label: t("searchEverything"), onPress: () => setIsOfflineOnly(false) }}
					/>
				</View>
			)}
			{query === "" ? (
				<EmptyState icon={SearchNormal1} title={t("start.title")} message={t("start.message")} />
			) : (
				<SearchResultList query={query} />
			)}
		</Screen>
	);
}

function SearchResultList({ query }: { query: string }): ReactElement {
	const { t } = useTranslation("search");
	const { search } = useServices();
	const isOfflineOnly = useAtomValue(isOfflineOnlyAtom);
	const listPadding = useListPadding();
	const [selectedGroup, setSelectedGroup] = useState<SearchGroup | "all">("all");
	const resultsQuery = useDataQuery(
		["tracks"],
		["search", query, isOfflineOnly],
		async () => ({
			query,
			results: await search.search(query, { isOfflineOnly, limit: RESULT_LIMIT }),
		}),
		{ placeholderData: keepPreviousData, gcTime: 0 },
	);
	return (
		<>
			<View style={styles.groups}>
				<TabChips
					tabs={["all", ...SEARCH_GROUPS]}
					selectedTab={selectedGroup}
					getLabel={(group) => t(`groups.${group}`)}
					onSelect={setSelectedGroup}
				/>
			</View>
			<QueryView query={resultsQuery}>
				{({ query: answeredQuery, results }) => {
					const rows = buildSearchRows(results, selectedGroup);
					const collection: TrackCollection = {
						context: { kind: "search" },
						listTrackIds: async () => results.tracks.map((track) => track.id),
					};
					return rows.length === 0 ? (
						<NoMatchesState
							onShowAll={
								buildSearchRows(results, "all").length > 0
									? () => setSelectedGroup("all")
									: undefined
							}
						/>
					) : (
						<FlashList
							// New results start at the top.
							key={`${selectedGroup}:${answeredQuery}`}
							data={rows}
							keyExtractor={(row) => row.key}
							getItemType={(row) => row.type}
							renderItem={({ item }) => (
								<SearchResultRow
									row={item}
									collection={collection}
									onSelectGroup={setSelectedGroup}
								/>
							)}
							ListFooterComponent={
								rows.length >= RESULT_LIMIT ? (
									<Text variant="secondary" isCentered style={styles.limitNotice}>
										{t("limitReached", { limit: RESULT_LIMIT })}
									</Text>
								) : undefined
							}
							keyboardDismissMode="on-drag"
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={listPadding}
						/>
					);
				}}
			</QueryView>
		</>
	);
}

/** `onShowAll` is set when another group than the selected one has matches. */
function NoMatchesState({ onShowAll }: { onShowAll?: () => void }): ReactElement {
	const { t } = useTranslation("search");
	return (
		<EmptyState
			icon={SearchStatus}
			title={t("noMatches.title")}
			message={t(onShowAll ? "noMatches.otherGroups" : "noMatches.message")}
			action={onShowAll && { label: t("noMatches.showAll"), onPress: onShowAll }}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	banner: { paddingHorizontal: SCREEN_MARGIN, paddingTop: theme.space(1) },
	groups: { paddingTop: theme.space(1) },
	limitNotice: { padding: SCREEN_MARGIN },
}));
