import { confirmAction } from "~/components/sheets/confirm-sheet";
import type { Services } from "~/core/create-services";
import { writeTagEditToFile } from "~/core/enrichment/save-tag-edit";
import type { TagEdit } from "~/core/enrichment/tag-form";
import type { Track } from "~/core/models/track";
import { TagWriteError } from "~/core/tags/tag-write-error";
import { getFileName } from "~/core/utilities/paths";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { runAction } from "~/state/run-action";

const t = i18n.getFixedT(null, "tags");

/** Follows a save to the library, and reports what happened to the file. It never rejects. */
export function offerFileWrite(services: Services, track: Track, edit: TagEdit): Promise<void> {
	return runAction(
		async () => showToast(await askAndWriteFile(services, track, edit)),
		(error) => t(`file.errors.${error instanceof TagWriteError ? error.code : "writeFailed"}`),
	);
}

/** Returns the message for the outcome. */
async function askAndWriteFile(services: Services, track: Track, edit: TagEdit): Promise<string> {
	if (!(await services.tagFileWriter.canWrite(track))) {
		return t(track.sourceKind === "local" ? "file.errors.notWritable" : "editor.saved");
	}
	const isConfirmed = await confirmAction({
		title: t("file.title"),
		message: t(edit.customCoverRef === null ? "file.message" : "file.messageWithCover", {
			fileName: getFileName(track.path),
		}),
		confirmLabel: t("file.confirm"),
		cancelLabel: t("file.cancel"),
	});
	if (!isConfirmed) {
		return t("editor.saved");
	}
	await writeTagEditToFile(services, track, edit);
	return t("file.written");
}
