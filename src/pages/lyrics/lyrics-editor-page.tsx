import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions } from "react-native";
import { goBack } from "~/components/screen/navigation";
import { FormScreen, Screen } from "~/components/screen/screen";
import { useDiscardGuard } from "~/components/screen/use-discard-guard";
import { NotFoundState } from "~/components/states/not-found-state";
import { QueryView } from "~/components/states/query-view";
import { formatLyrics } from "~/core/lyrics/format-lyrics";
import { InvalidLyricsError, UntimedLyricsRowError } from "~/core/lyrics/lyrics-service";
import type { Track } from "~/core/models/track";
import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { FormTextField } from "~/primitives/text-field";
import { showToast } from "~/primitives/toast";
import { formatArtist, joinDetails } from "~/state/format";
import { describeError } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

/** The field scrolls itself, and this much of the window still fits above the keyboard. */
const FIELD_HEIGHT_FRACTION = 0.4;
const MAX_QUOTED_ROW_LENGTH = 50;

interface LyricsDraft {
	track: Track;
	initialText: string;
}

export function LyricsEditorPage(): ReactElement {
	const { t } = useTranslation("lyrics");
	const { library, lyrics } = useServices();
	const trackId = Number(useLocalSearchParams<{ trackId: string }>().trackId);
	const readDraft = async (): Promise<LyricsDraft | null> => {
		const track = await library.getTrack(trackId);
		return (
			track && { track, initialText: formatLyrics((await lyrics.getLyrics(track))?.lines ?? []) }
		);
	};
	// No topics, so that a change of the stored lyrics never replaces what the user is typing.
	const query = useDataQuery([], ["lyricsDraft", trackId], readDraft, { gcTime: 0 });
	return query.data ? (
		<LyricsForm {...query.data} />
	) : (
		<Screen title={t("editor.title")} header="close">
			<QueryView query={query}>{() => <NotFoundState />}</QueryView>
		</Screen>
	);
}

function describeSaveError(error: unknown): string {
	if (error instanceof UntimedLyricsRowError) {
		const characters = [...error.row];
		const ellipsis = characters.length > MAX_QUOTED_ROW_LENGTH ? "…" : "";
		const line = characters.slice(0, MAX_QUOTED_ROW_LENGTH).join("") + ellipsis;
		return i18n.t("lyrics:editor.errors.untimedLine", { line });
	}
	return error instanceof InvalidLyricsError
		? i18n.t(`lyrics:editor.errors.${error.code}`)
		: describeError(error);
}

function LyricsForm({ track, initialText }: LyricsDraft): ReactElement {
	const { t } = useTranslation(["lyrics", "common"]);
	const { lyrics } = useServices();
	const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_FRACTION;
	const { control, handleSubmit, setError, formState } = useForm({
		defaultValues: { text: initialText },
	});
	const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
	useDiscardGuard(isDirty && !isSubmitSuccessful);
	// The guard must be off before the navigation starts.
	useEffect(() => {
		if (isSubmitSuccessful) {
			goBack();
		}
	}, [isSubmitSuccessful]);

	const saveLyrics = handleSubmit(async ({ text }) => {
		try {
			await lyrics.saveLyrics(track.id, "user", text);
			showToast(t("editor.saved"));
		} catch (error) {
			// The keyboard would cover the message under the field.
			Keyboard.dismiss();
			setError("text", { message: describeSaveError(error) });
		}
	});
	return (
		<FormScreen
			title={t("editor.title")}
			header="close"
			actions={
				<Button
					label={t("common:actions.save")}
					variant="text"
					isCompact
					isLoading={isSubmitting}
					onPress={saveLyrics}
				/>
			}
		>
			<Text variant="callout" color="secondaryText" numberOfLines={1} isCentered>
				{joinDetails(track.title, formatArtist(track.artist))}
			</Text>
			<FormTextField
				control={control}
				name="text"
				label={t("editor.field")}
				hint={t("editor.hint")}
				placeholder={t("editor.placeholder")}
				multiline
				autoCorrect={false}
				autoFocus={initialText === ""}
				style={{ height: fieldHeight, lineHeight: 24 }}
			/>
		</FormScreen>
	);
}
