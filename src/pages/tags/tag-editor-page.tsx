import { useLocalSearchParams } from "expo-router";
import { GlobalSearch, Magicpen, Microphone2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, OfflineBanner } from "~/components/banner";
import { Card } from "~/components/card";
import { FormScreen, Screen } from "~/components/screen/screen";
import { SettingRow } from "~/components/setting-row";
import { NotFoundState } from "~/components/states/not-found-state";
import { QueryView } from "~/components/states/query-view";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { formatSourceName } from "~/state/format";
import { useServices } from "~/state/services";
import { CoverEditor } from "./cover-editor";
import { TagFields } from "./tag-fields";
import { type EditorSubject, useEditorSubject } from "./use-editor-subject";
import { useTagEditor } from "./use-tag-editor";

export function TagEditorPage(): ReactElement {
	const { t } = useTranslation("tags");
	const query = useEditorSubject(Number(useLocalSearchParams<{ trackId: string }>().trackId));
	return query.data ? (
		<TagEditorForm {...query.data} />
	) : (
		<Screen title={t("editor.title")} header="close">
			<QueryView query={query}>{() => <NotFoundState />}</QueryView>
		</Screen>
	);
}

function TagEditorForm(subject: EditorSubject): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { track, sourceCoverRef } = subject;
	const source = useServices().sources.getSource(track.sourceId);
	const { form, appliedMatch, isStoringCover, identifySong, lookUpSong, saveEdit } =
		useTagEditor(track);
	const customCoverRef = useWatch({ control: form.control, name: "customCoverRef" });
	return (
		<FormScreen
			title={t("editor.title")}
			header="close"
			tintCoverRef={customCoverRef ?? sourceCoverRef}
			actions={
				<Button
					label={t("common:actions.save")}
					variant="text"
					isCompact
					isLoading={form.formState.isSubmitting}
					isDisabled={isStoringCover}
					onPress={saveEdit}
				/>
			}
		>
			<OfflineBanner message={t("editor.offline")} />
			{appliedMatch && (
				<Banner
					icon={Magicpen}
					message={t(appliedMatch.lyrics ? "editor.appliedWithLyrics" : "editor.applied")}
				/>
			)}
			<CoverEditor {...subject} form={form} />
			<Card>
				<SettingRow icon={Microphone2} title={t("editor.identify")} onPress={identifySong} />
				<SettingRow icon={GlobalSearch} title={t("editor.lookUp")} onPress={lookUpSong} />
			</Card>
			<TagFields form={form} />
			{source && track.sourceKind !== "local" && (
				<Text variant="secondary">
					{t("editor.remoteNote", { source: formatSourceName(source) })}
				</Text>
			)}
		</FormScreen>
	);
}
