import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { QueryView } from "~/components/states/query-view";
import type { ScanDirectory, SourceDirectory } from "~/core/models/source";
import {
	type DirectoryChain,
	getInclusionState,
	setInclusion,
} from "~/core/sources/directory-choices";
import { Text } from "~/primitives/text";
import { useServices } from "~/state/services";
import { DirectoryRow } from "./directory-row";

interface DirectoryListProps {
	sourceId: string;
	roots: SourceDirectory[];
	/** The open directory and its ancestors; empty shows `roots`. */
	openChain: SourceDirectory[];
	choices: ScanDirectory[];
	onChoicesChange: (choices: ScanDirectory[]) => void;
	onOpen: (chain: DirectoryChain) => void;
}

/** One level of a source's directories, each with its checkbox. */
export function DirectoryList(props: DirectoryListProps): ReactElement {
	const { sourceId, roots, openChain, choices, onChoicesChange, onOpen } = props;
	const { t } = useTranslation("sources");
	const { sources } = useServices();
	const parent = openChain.at(-1);
	const query = useQuery({
		queryKey: ["subdirectories", sourceId, parent?.id],
		queryFn: () => (parent ? sources.listDirectories(sourceId, parent) : roots),
		gcTime: 0,
	});
	const getCheckboxProps = (
		chain: DirectoryChain,
	): { isChecked: boolean | "mixed"; onChange: (isChecked: boolean) => void } => ({
		isChecked: getInclusionState(choices, chain),
		onChange: (isChecked) => onChoicesChange(setInclusion(choices, chain, isChecked)),
	});
	return (
		<QueryView query={query}>
			{(directories) => (
				<FlashList
					key={parent?.id}
					data={directories}
					keyExtractor={(directory) => directory.id}
					renderItem={({ item }) => (
						<DirectoryRow
							name={item.name}
							{...getCheckboxProps([...openChain, item])}
							onOpen={() => onOpen([...openChain, item])}
						/>
					)}
					ListHeaderComponent={
						parent && (
							<DirectoryRow
								name={t("directories.everything", { name: parent.name })}
								{...getCheckboxProps([...openChain.slice(0, -1), parent])}
							/>
						)
					}
					ListEmptyComponent={
						<Text color="secondaryText" isCentered style={styles.emptyText}>
							{t(parent ? "directories.noSubdirectories" : "directories.none")}
						</Text>
					}
				/>
			)}
		</QueryView>
	);
}

const styles = StyleSheet.create((theme) => ({ emptyText: { padding: theme.space(4) } }));
