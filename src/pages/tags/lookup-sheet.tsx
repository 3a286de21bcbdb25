import { useQuery } from "@tanstack/react-query";
import { ArrowRight2, SearchStatus } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRowSkeleton } from "~/components/list-row";
import { SheetBody, SheetHeader } from "~/components/sheets/sheet-parts";
import { openSheet } from "~/components/sheets/sheet-stack";
import {
	type CatalogMatch,
	type LookupQuery,
	type LookupResult,
	lookUpRecording,
} from "~/core/enrichment/catalog-match";
import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { formatDuration, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { describeMatch, MatchCover } from "./match-parts";
import { FailureNotice, SheetNotice } from "./sheet-notice";

const MATCH_COVER_SIZE = 64;

export function showLookupSheet(query: LookupQuery, onApply: (match: CatalogMatch) => void): void {
	openSheet(i18n.t("tags:editor.lookUp"), (close) => (
		<LookupSheet query={query} onApply={onApply} onClose={close} />
	));
}

interface LookupSheetProps {
	query: LookupQuery;
	onApply: (match: CatalogMatch) => void;
	onClose: () => void;
}

function LookupSheet({ query, onApply, onClose }: LookupSheetProps): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { api } = useServices();
	const { data, error, refetch } = useQuery({
		queryKey: ["catalogLookup", query],
		queryFn: ({ signal }) => lookUpRecording(api, query, signal),
		gcTime: 0,
	});
	const cancelButton = (
		<Button label={t("common:actions.cancel")} variant="tonal" onPress={onClose} />
	);

	if (error) {
		return <FailureNotice error={error} onRetry={() => refetch()} onClose={onClose} />;
	}
	if (data?.matches.length === 0) {
		return (
			<SheetNotice
				icon={SearchStatus}
				title={t("lookUp.noMatchTitle")}
				message={t("lookUp.noMatchMessage", { title: query.title })}
			>
				{cancelButton}
			</SheetNotice>
		);
	}
	return (
		<>
			<SheetHeader
				title={t("editor.lookUp")}
				subtitle={t(data ? "lookUp.choose" : "lookUp.searching")}
			/>
			{data ? (
				data.matches.map((match) => (
					<MatchRow
						key={[match.title, match.artist, match.album, match.durationMs].join()}
						match={match}
						onPress={() => {
							onClose();
							onApply(match);
						}}
					/>
				))
			) : (
				<View style={styles.skeleton}>
					<ListRowSkeleton />
				</View>
			)}
			<View style={styles.footer}>
				<SheetBody>{cancelButton}</SheetBody>
			</View>
		</>
	);
}

interface MatchRowProps {
	match: LookupResult["matches"][number];
	onPress: () => void;
}

function MatchRow({ match, onPress }: MatchRowProps): ReactElement {
	const { t } = useTranslation("tags");
	return (
		<Pressable onPress={onPress} style={styles.row}>
			<MatchCover match={match} size={MATCH_COVER_SIZE} />
			<View style={styles.texts}>
				<Text variant="rowTitle" numberOfLines={2}>
					{match.title}
				</Text>
				<Text variant="secondary">{describeMatch(match)}</Text>
				<Text variant="secondary" color="accent" isTabular>
					{joinDetails(
						t("lookUp.score", { percent: Math.round(match.score * 100) }),
						formatDuration(match.durationMs),
					)}
				</Text>
			</View>
			<Icon icon={ArrowRight2} size={18} color="secondaryText" />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		paddingHorizontal: theme.space(2.5),
		paddingVertical: theme.space(1),
	},
	texts: { flex: 1, gap: 2 },
	skeleton: { paddingHorizontal: theme.space(0.5) },
	footer: { paddingTop: theme.space(1) },
}));
