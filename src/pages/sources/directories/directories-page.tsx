import { useQuery } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { goBack } from "~/components/screen/navigation";
import { Screen } from "~/components/screen/screen";
import { confirmDiscard } from "~/components/sheets/confirm-sheet";
import { OfflineState } from "~/components/states/empty-state";
import { NotFoundState } from "~/components/states/not-found-state";
import { QueryView } from "~/components/states/query-view";
import type { ScanDirectory, Source, SourceDirectory } from "~/core/models/source";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useIsOnline } from "~/state/device";
import { useScreenInsets } from "~/state/layout";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { SCREEN_MARGIN } from "~/theme/themes";
import { useRouteSource } from "../use-route-source";
import { DirectoryList } from "./directory-list";

interface ChecklistProps {
	source: Source;
	roots: SourceDirectory[];
	savedChoices: ScanDirectory[];
}

/** A new server starts with all its music libraries ticked, and a new drive with nothing. */
function getInitialChoices({ source, roots, savedChoices }: ChecklistProps): ScanDirectory[] {
	return savedChoices.length === 0 && source.kind === "server"
		? roots.map((root) => ({ ...root, isIncluded: true }))
		: savedChoices;
}

function Checklist(props: ChecklistProps): ReactElement {
	const { source, roots } = props;
	const { t } = useTranslation("sources");
	const { sources, scanner } = useServices();
	const navigation = useNavigation();
	const insets = useScreenInsets();
	const topChain = roots.length === 1 ? roots : [];
	const [openChain, setOpenChain] = useState(topChain);
	const [editedChoices, setEditedChoices] = useState<ScanDirectory[] | null>(null);
	const [isSaved, setIsSaved] = useState(false);
	const choices = editedChoices ?? getInitialChoices(props);
	const isInSubdirectory = openChain.length > topChain.length;

	// Every kind of back navigation first goes up one directory, and then asks about the changes.
	usePreventRemove(!isSaved && (isInSubdirectory || editedChoices !== null), async ({ data }) => {
		if (isInSubdirectory) {
			setOpenChain(openChain.slice(0, -1));
		} else if (await confirmDiscard()) {
			navigation.dispatch(data.action);
		}
	});
	useEffect(() => {
		if (isSaved) {
			goBack();
		}
	}, [isSaved]);

	const saveAndScan = async (): Promise<void> => {
		await sources.saveScanDirectories(source.id, choices);
		setIsSaved(true);
		await scanner.scan(source.id);
	};

	return (
		<>
			<Text
				variant="secondary"
				numberOfLines={isInSubdirectory ? 2 : undefined}
				style={styles.caption}
			>
				{isInSubdirectory ? openChain.map(({ name }) => name).join(" › ") : t("directories.hint")}
			</Text>
			<View style={styles.list}>
				<DirectoryList
					sourceId={source.id}
					roots={roots}
					openChain={openChain}
					choices={choices}
					onChoicesChange={setEditedChoices}
					onOpen={setOpenChain}
				/>
			</View>
			<View style={[styles.footer, { marginBottom: insets.bottom }]}>
				<Button
					label={t("directories.save")}
					isDisabled={choices.length === 0 && props.savedChoices.length === 0}
					onPress={() => runAction(saveAndScan)}
				/>
			</View>
		</>
	);
}

function ChecklistLoader({ source }: { source: Source }): ReactElement {
	const { sources } = useServices();
	const canLoad = useIsOnline() || source.kind === "local";
	const query = useQuery({
		queryKey: ["rootDirectories", source.id],
		queryFn: async () => ({
			roots: await sources.listDirectories(source.id, null),
			savedChoices: await sources.getScanDirectories(source.id),
		}),
		enabled: canLoad,
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
	});
	if (!canLoad && !query.data) {
		return <OfflineState />;
	}
	return <QueryView query={query}>{(data) => <Checklist source={source} {...data} />}</QueryView>;
}

export function DirectoriesPage(): ReactElement {
	const { t } = useTranslation("sources");
	const source = useRouteSource();
	return (
		<Screen title={t("directories.title")}>
			{source ? <ChecklistLoader source={source} /> : <NotFoundState />}
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	caption: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: theme.space(1) },
	list: { flex: 1 },
	footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: theme.space(1.5) },
}));
