import { router } from "expo-router";
import { Edit2, Magicpen, Trash } from "iconsax-react-nativejs";
import type { Services } from "~/core/create-services";
import type { Playlist } from "~/core/playlists/playlist";
import { i18n } from "~/i18n";
import { PlaylistCover } from "../cover/library-covers";
import { showActionSheet } from "../sheets/action-sheet";
import { confirmAction } from "../sheets/confirm-sheet";
import { promptPlaylistName } from "./playlist-name-prompt";
import { createSharedActions } from "./shared-actions";

const t = i18n.getFixedT(null, "playlists");

/** `onDelete` runs before the deletion, so that a page can close while its playlist still exists. */
export function showPlaylistMenu(
	services: Services,
	playlist: Playlist,
	onDelete?: () => void,
): void {
	const { playlists } = services;
	const { id, name } = playlist;
	const shared = createSharedActions(services, () => playlists.listTrackIds(id));
	const hasTracks = playlist.trackCount > 0;
	const deletePlaylist = async (): Promise<void> => {
		const isConfirmed = await confirmAction({
			title: t("delete.title", { name }),
			message: t("delete.message"),
			confirmLabel: t("delete.action"),
			isDestructive: true,
		});
		if (isConfirmed) {
			onDelete?.();
			await playlists.deletePlaylist(id);
		}
	};
	showActionSheet({
		title: name,
		subtitle: i18n.t("songCount", { count: playlist.trackCount }),
		leading: <PlaylistCover playlist={playlist} />,
		actions: [
			hasTracks && shared.playNext,
			hasTracks && shared.addToQueue,
			hasTracks && shared.download,
			hasTracks && {
				label: i18n.t("library:menu.fillInTags"),
				icon: Magicpen,
				onPress: () => router.push({ pathname: "/enrich", params: { playlistId: id } }),
			},
			{
				label: t("rename"),
				icon: Edit2,
				onPress: () => promptPlaylistName((newName) => playlists.renamePlaylist(id, newName), name),
			},
			{ label: t("delete.action"), icon: Trash, isDestructive: true, onPress: deletePlaylist },
		],
	});
}
