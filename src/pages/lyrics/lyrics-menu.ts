import { router } from "expo-router";
import { Edit2, GlobalSearch, Trash } from "iconsax-react-nativejs";
import { showActionSheet } from "~/components/sheets/action-sheet";
import { confirmAction } from "~/components/sheets/confirm-sheet";
import type { LyricsService } from "~/core/lyrics/lyrics-service";
import type { LyricsOrigin } from "~/core/models/lyrics";
import type { Track } from "~/core/models/track";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";

const t = i18n.getFixedT(null, "lyrics");

export function openLyricsEditor(track: Track): void {
	router.navigate(`/edit-lyrics/${track.id}`);
}

interface LyricsMenuOptions {
	lyricsService: LyricsService;
	track: Track;
	origin: LyricsOrigin;
	onFetch: () => void;
}

export function showLyricsMenu({ lyricsService, track, origin, onFetch }: LyricsMenuOptions): void {
	const confirmAndDelete = async (): Promise<void> => {
		const isConfirmed = await confirmAction({
			title: t("delete.title"),
			message: t(`delete.${origin}`),
			confirmLabel: t("delete.confirm"),
			isDestructive: true,
		});
		if (isConfirmed) {
			await lyricsService.deleteLyrics(track.id, origin);
			showToast(t("delete.done"));
		}
	};
	showActionSheet({
		title: t(`origins.${origin}`),
		actions: [
			{ label: t("actions.fetch"), icon: GlobalSearch, onPress: onFetch },
			{ label: t("actions.edit"), icon: Edit2, onPress: () => openLyricsEditor(track) },
			{ label: t("actions.delete"), icon: Trash, isDestructive: true, onPress: confirmAndDelete },
		],
	});
}
