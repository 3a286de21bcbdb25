import { useLocalSearchParams } from "expo-router";
import { CloudCross, MusicPlaylist } from "iconsax-react-nativejs";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "~/components/screen/navigation";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { NotFoundState } from "~/components/states/not-found-state";
import { QueryView } from "~/components/states/query-view";
import { countResults } from "~/core/enrichment/batch-enricher";
import { showToast } from "~/primitives/toast";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { BatchProgress } from "./batch-progress";
import { BatchSetup } from "./batch-setup";
import {
	type Collection,
	type CollectionParameters,
	getCollectionKey,
	useCollection,
} from "./use-collection";

export function EnrichPage(): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { batchEnricher, platform } = useServices();
	const parameters = useLocalSearchParams<CollectionParameters>();
	const collectionKey = getCollectionKey(parameters);
	const query = useCollection(parameters);
	const batch = useObservable(batchEnricher.batch, (current) =>
		current?.collectionKey === collectionKey ? current : null,
	);
	const isMounted = useRef(false);
	useEffect(() => {
		isMounted.current = true;
		return () => {
			isMounted.current = false;
			batchEnricher.dismissBatch(collectionKey);
		};
	}, [batchEnricher, collectionKey]);

	const runBatch = async (
		{ name, trackIds }: Collection,
		shouldOverwrite: boolean,
	): Promise<void> => {
		const { status, results } = await batchEnricher.runBatch({
			collectionKey,
			name,
			trackIds,
			shouldOverwrite,
		});
		if (status === "finished" && !isMounted.current) {
			showToast(t("batch.finishedToast", { name, count: countResults(results, "updated") }));
		}
	};
	const renderSetup = (collection: Collection | null): ReactElement => {
		const action = { label: t("common:actions.done"), onPress: goBack };
		if (!collection) {
			return <NotFoundState />;
		}
		if (platform.configuration.apiUrl === null) {
			return (
				<EmptyState
					icon={CloudCross}
					title={t("failures.notConfigured.title")}
					message={t("failures.notConfigured.message")}
					action={action}
				/>
			);
		}
		if (collection.trackIds.length === 0) {
			return (
				<EmptyState
					icon={MusicPlaylist}
					title={t("batch.emptyTitle")}
					message={t("batch.emptyMessage")}
					action={action}
				/>
			);
		}
		return (
			<BatchSetup
				collection={collection}
				onStart={(shouldOverwrite) => runAction(() => runBatch(collection, shouldOverwrite))}
			/>
		);
	};
	return (
		<Screen title={t("batch.title")} tintCoverRef={query.data?.coverRef}>
			{batch ? <BatchProgress batch={batch} /> : <QueryView query={query}>{renderSetup}</QueryView>}
		</Screen>
	);
}
