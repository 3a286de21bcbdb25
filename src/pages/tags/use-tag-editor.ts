import { zodResolver } from "@hookform/resolvers/zod";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { goBack } from "~/components/screen/navigation";
import { useDiscardGuard } from "~/components/screen/use-discard-guard";
import { type CatalogMatch, storeMatchCover } from "~/core/enrichment/catalog-match";
import { saveTagEdit } from "~/core/enrichment/save-tag-edit";
import {
	createTagFormValues,
	type TagEdit,
	type TagFormValues,
	tagFormSchema,
} from "~/core/enrichment/tag-form";
import type { Track } from "~/core/models/track";
import { TAG_NAMES } from "~/core/tags/tag-names";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { showIdentifySheet } from "./identify-sheet";
import { showLookupSheet } from "./lookup-sheet";
import { offerFileWrite } from "./offer-file-write";

export type TagForm = UseFormReturn<TagFormValues, unknown, TagEdit>;

interface TagEditor {
	form: TagForm;
	/** The last match that filled the form. */
	appliedMatch: CatalogMatch | null;
	/** A save at this time would leave the new cover out. */
	isStoringCover: boolean;
	identifySong(): void;
	lookUpSong(): void;
	saveEdit(): void;
}

export const STORE_COVER_MUTATION_KEY = ["storeEditorCover"];

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export function useTagEditor(track: Track): TagEditor {
	const { t } = useTranslation("tags");
	const services = useServices();
	const [appliedMatch, setAppliedMatch] = useState<CatalogMatch | null>(null);
	const [isSaved, setIsSaved] = useState(false);
	const form = useForm({
		resolver: zodResolver(tagFormSchema),
		defaultValues: createTagFormValues(track),
		mode: "onTouched",
	});
	const { isDirty } = form.formState;
	useDiscardGuard(isDirty && !isSaved);
	// The guard must be off before the navigation starts.
	useEffect(() => {
		if (isSaved) {
			goBack();
		}
	}, [isSaved]);

	const isStoringCover = useIsMutating({ mutationKey: STORE_COVER_MUTATION_KEY }) > 0;
	const { mutateAsync: storeCover } = useMutation({
		mutationKey: STORE_COVER_MUTATION_KEY,
		mutationFn: (match: CatalogMatch) => storeMatchCover(services.covers, match),
	});

	const applyMatch = (match: CatalogMatch): Promise<void> =>
		runAction(async () => {
			for (const name of TAG_NAMES.filter((candidate) => match[candidate] !== null)) {
				form.setValue(name, String(match[name]), USER_CHANGE);
			}
			form.setValue("onlineLyricsText", match.lyrics?.text ?? null, USER_CHANGE);
			const coverRef = await storeCover(match);
			if (coverRef !== null) {
				form.setValue("customCoverRef", coverRef, USER_CHANGE);
			}
			setAppliedMatch(match);
		});

	const lookUpSong = async (): Promise<void> => {
		if (await form.trigger(["title", "artist", "album"], { shouldFocus: true })) {
			const { title, artist, album } = form.getValues();
			showLookupSheet({ title, artist, album, durationMs: track.durationMs }, applyMatch);
		}
	};

	const submitForm = form.handleSubmit(async (edit) => {
		await saveTagEdit(services, track, edit);
		// Saving an earlier edit again is the way to write it to the file later.
		if (isDirty || track.hasEditedTags || track.hasCustomCover) {
			await offerFileWrite(services, track, edit);
		}
		setIsSaved(true);
	});

	return {
		form,
		appliedMatch,
		isStoringCover,
		identifySong: () => showIdentifySheet(applyMatch),
		lookUpSong,
		saveEdit: () => runAction(submitForm, () => t("editor.saveFailed")),
	};
}
