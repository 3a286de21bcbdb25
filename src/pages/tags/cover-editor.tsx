import { useMutation } from "@tanstack/react-query";
import { Gallery } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/components/card";
import { Cover } from "~/components/cover/cover";
import { CheckboxRow } from "~/components/setting-row";
import { getFileName } from "~/core/utilities/paths";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { useIsLargeText } from "~/theme/use-is-large-text";
import { useIsNarrowScreen } from "~/theme/use-is-narrow-screen";
import type { EditorSubject } from "./use-editor-subject";
import { STORE_COVER_MUTATION_KEY, type TagForm } from "./use-tag-editor";

const COVER_SIZE = 132;
const NARROW_COVER_SIZE = 104;

export function CoverEditor({
	form,
	track,
	album,
	sourceCoverRef,
}: EditorSubject & { form: TagForm }): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { platform, covers } = useServices();
	const isNarrow = useIsNarrowScreen();
	const isLargeText = useIsLargeText();
	const [customCoverRef, isCoverForAlbum] = useWatch({
		control: form.control,
		name: ["customCoverRef", "isCoverForAlbum"],
	});
	const coverRef = customCoverRef ?? sourceCoverRef;
	const setCustomCover = (ref: string | null): void => {
		form.setValue("customCoverRef", ref, { shouldDirty: true });
		if (ref === null && !track.hasCustomCover) {
			form.setValue("isCoverForAlbum", false, { shouldDirty: true });
		}
	};
	const coverPicker = useMutation({
		mutationKey: STORE_COVER_MUTATION_KEY,
		mutationFn: async () => {
			const uri = await platform.imageTools.pickSquareImage();
			if (uri !== null) {
				setCustomCover(await covers.createCustomCover(uri));
			}
		},
		onError: () => showToast(t("editor.coverFailed"), { isError: true }),
	});
	const canApplyToAlbum = customCoverRef !== null || track.hasCustomCover;
	return (
		<>
			<View style={isLargeText ? styles.column : styles.row}>
				<Cover
					coverRef={coverRef}
					fallbackKey={track.albumKey ?? track.title}
					size={isNarrow ? NARROW_COVER_SIZE : COVER_SIZE}
					hasShadow
				/>
				<View style={isLargeText ? styles.stackedActions : styles.actions}>
					<Text variant="secondary" numberOfLines={2} style={styles.fileName}>
						{getFileName(track.path)}
					</Text>
					<Button
						label={t(coverRef === null ? "editor.chooseCover" : "editor.changeCover")}
						variant="tonal"
						icon={Gallery}
						isCompact
						isLoading={coverPicker.isPending}
						onPress={() => coverPicker.mutate()}
					/>
					{customCoverRef !== null && (
						<Button
							label={t(sourceCoverRef === null ? "editor.removeCover" : "editor.restoreCover")}
							variant="text"
							isCompact
							onPress={() => setCustomCover(null)}
						/>
					)}
				</View>
			</View>
			{canApplyToAlbum && album && album.trackCount > 1 && (
				<Card>
					<CheckboxRow
						title={t("editor.coverForAlbum")}
						subtitle={joinDetails(album.title, t("common:songCount", { count: album.trackCount }))}
						isChecked={isCoverForAlbum}
						onChange={(isChecked) =>
							form.setValue("isCoverForAlbum", isChecked, { shouldDirty: true })
						}
					/>
				</Card>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: theme.space(2) },
	actions: { flex: 1, alignItems: "flex-start" },
	column: { alignItems: "center", gap: theme.space(2) },
	stackedActions: { alignItems: "center" },
	fileName: { marginBottom: theme.space(1) },
}));
