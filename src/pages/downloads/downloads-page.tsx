import { router } from "expo-router";
import { ImportCurve, Trash } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { QueryView } from "~/components/states/query-view";
import type { DownloadItem, DownloadSummary } from "~/core/downloads/download-service";
import { IconButton } from "~/primitives/icon-button";
import { useDownloadSummary } from "~/state/downloads";
import type { PagedSource } from "~/state/paged-list";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { confirmDeleteAll } from "./download-prompts";
import { DownloadRow } from "./download-row";
import { DownloadSectionHeader } from "./download-section-header";
import { DownloadsHeader } from "./downloads-header";

function countDownloads({ pendingCount, failedCount, doneCount }: DownloadSummary): number {
	return pendingCount + failedCount + doneCount;
}

export function DownloadsPage(): ReactElement {
	const { t } = useTranslation("downloads");
	const services = useServices();
	const summaryQuery = useDownloadSummary();
	const { doneCount = 0, usedBytes = 0 } = summaryQuery.data ?? {};
	const deleteButton = doneCount > 0 && (
		<IconButton
			icon={Trash}
			label={t("deleteAll.label")}
			onPress={() => runAction(() => confirmDeleteAll(services, usedBytes))}
		/>
	);
	return (
		<Screen title={t("title")} actions={deleteButton}>
			<QueryView query={summaryQuery}>
				{(summary) =>
					countDownloads(summary) > 0 ? <DownloadList summary={summary} /> : <NoDownloadsState />
				}
			</QueryView>
		</Screen>
	);
}

function DownloadList({ summary }: { summary: DownloadSummary }): ReactElement {
	const { downloads } = useServices();
	const source: PagedSource<DownloadItem> = {
		topics: ["tracks"],
		key: ["downloadItems"],
		countItems: async () => countDownloads(await downloads.getSummary()),
		listItems: (page) => downloads.listItems(page),
	};
	return (
		<PagedFlashList
			source={source}
			renderHeader={() => <DownloadsHeader summary={summary} />}
			renderRow={(item, index) => (
				<>
					<DownloadSectionHeader summary={summary} rowIndex={index} />
					<DownloadRow item={item} doneIndex={index - summary.pendingCount - summary.failedCount} />
				</>
			)}
			emptyState={<NoDownloadsState isInline />}
		/>
	);
}

function NoDownloadsState({ isInline }: { isInline?: boolean }): ReactElement {
	const { t } = useTranslation("downloads");
	return (
		<EmptyState
			isInline={isInline}
			icon={ImportCurve}
			title={t("empty.title")}
			message={t("empty.message")}
			action={{ label: t("empty.action"), onPress: () => router.dismissTo("/?tab=songs") }}
		/>
	);
}
