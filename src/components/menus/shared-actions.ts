import { ImportCurve, MusicFilter, MusicSquareAdd, Next } from "iconsax-react-nativejs";
import type { Services } from "~/core/create-services";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";
import type { SheetAction } from "../sheets/action-sheet";
import { showAddToPlaylistSheet } from "./add-to-playlist-sheet";
import { startDownloads } from "./download-actions";

const t = i18n.getFixedT(null, "library");

/** Returns the actions that apply to the tracks of any resource. */
export function createSharedActions(
	services: Services,
	listTrackIds: () => Promise<number[]>,
): Record<"playNext" | "addToQueue" | "addToPlaylist" | "download", SheetAction> {
	const queueTracks = async (
		command: "playNext" | "addToQueue",
		message: "toasts.playsNext" | "toasts.queued",
	): Promise<void> => {
		const trackIds = await listTrackIds();
		services.playback[command](trackIds);
		showToast(t(message, { count: trackIds.length }));
	};
	return {
		playNext: {
			label: t("menu.playNext"),
			icon: Next,
			onPress: () => queueTracks("playNext", "toasts.playsNext"),
		},
		addToQueue: {
			label: t("menu.addToQueue"),
			icon: MusicFilter,
			onPress: () => queueTracks("addToQueue", "toasts.queued"),
		},
		addToPlaylist: {
			label: t("menu.addToPlaylist"),
			icon: MusicSquareAdd,
			onPress: async () => showAddToPlaylistSheet(services, await listTrackIds()),
		},
		download: {
			label: t("menu.download"),
			icon: ImportCurve,
			onPress: async () => startDownloads(services, await listTrackIds()),
		},
	};
}
