import { MAX_PLAYLIST_NAME_LENGTH, playlistNameSchema } from "~/core/playlists/playlist";
import { i18n } from "~/i18n";
import { showPromptSheet } from "../sheets/prompt-sheet";

const t = i18n.getFixedT(null, "playlists");

function validateName(name: string): string | undefined {
	const issue = playlistNameSchema.safeParse(name).error?.issues[0];
	if (!issue) {
		return undefined;
	}
	return issue.code === "too_small"
		? t("nameRequired")
		: i18n.t("nameTooLong", { maxLength: MAX_PLAYLIST_NAME_LENGTH });
}

/** Asks for the name of a new playlist, or for a replacement of `currentName`. */
export function promptPlaylistName(
	onSubmit: (name: string) => Promise<unknown>,
	currentName?: string,
): void {
	const isNew = currentName === undefined;
	showPromptSheet({
		title: t(isNew ? "new" : "renameTitle"),
		fieldLabel: t("name"),
		submitLabel: isNew ? t("create") : i18n.t("actions.save"),
		initialText: currentName,
		validate: validateName,
		onSubmit,
	});
}
