import { type Href, router } from "expo-router";
import {
	Cd,
	CloseCircle,
	Edit2,
	Heart,
	HeartSlash,
	InfoCircle,
	MusicSquareRemove,
	Refresh,
	Trash,
	User,
} from "iconsax-react-nativejs";
import type { Services } from "~/core/create-services";
import type { Track } from "~/core/models/track";
import { i18n } from "~/i18n";
import { showToast, showUndoToast } from "~/primitives/toast";
import { formatArtist } from "~/state/format";
import { runAction } from "~/state/run-action";
import { TrackCover } from "../cover/library-covers";
import { getAlbumHref, getArtistHref } from "../screen/navigation";
import { type SheetAction, showActionSheet } from "../sheets/action-sheet";
import { deleteDownloads } from "./download-actions";
import { createSharedActions } from "./shared-actions";
import { showTrackDetails } from "./track-details-sheet";

const t = i18n.getFixedT(null, "library");

export interface TrackMenuOptions {
	/** The page that shows the track. The menu offers no link to it. */
	currentPage?: "album" | "artist";
	onDeleteFromPlaylist?: () => Promise<void>;
	/** Opens an album or artist. A screen above the tab shell passes dismissAndOpen. */
	openPage?: (href: Href) => void;
}

export function showTrackMenu(
	services: Services,
	track: Track,
	options: TrackMenuOptions = {},
): void {
	const {
		currentPage,
		onDeleteFromPlaylist,
		openPage = (href: Href) => router.push(href),
	} = options;
	const { albumKey, artistKey } = track;
	const shared = createSharedActions(services, async () => [track.id]);
	showActionSheet({
		title: track.title,
		subtitle: formatArtist(track.artist),
		leading: <TrackCover track={track} />,
		actions: [
			shared.playNext,
			shared.addToQueue,
			createFavoriteAction(services, track),
			createDownloadAction(services, track, shared.download),
			shared.addToPlaylist,
			onDeleteFromPlaylist !== undefined && {
				label: t("menu.deleteFromPlaylist"),
				icon: MusicSquareRemove,
				onPress: onDeleteFromPlaylist,
			},
			albumKey !== null &&
				currentPage !== "album" && {
					label: t("menu.goToAlbum"),
					icon: Cd,
					onPress: () => openPage(getAlbumHref(albumKey)),
				},
			artistKey !== "" &&
				currentPage !== "artist" && {
					label: t("menu.goToArtist"),
					icon: User,
					onPress: () => openPage(getArtistHref(artistKey)),
				},
			{ label: t("menu.editTags"), icon: Edit2, onPress: () => router.push(`/tags/${track.id}`) },
			{
				label: t("menu.details"),
				icon: InfoCircle,
				onPress: () => showTrackDetails(services, track),
			},
		],
	});
}

function createFavoriteAction({ library }: Services, { id, isFavorite }: Track): SheetAction {
	return {
		label: t(isFavorite ? "menu.removeFavorite" : "menu.addFavorite"),
		icon: isFavorite ? HeartSlash : Heart,
		onPress: async () => {
			await library.setFavorite(id, !isFavorite);
			if (isFavorite) {
				showUndoToast(t("toasts.favoriteRemoved"), () =>
					runAction(() => library.setFavorite(id, true)),
				);
			} else {
				showToast(t("toasts.favoriteAdded"));
			}
		},
	};
}

function createDownloadAction(
	services: Services,
	track: Track,
	download: SheetAction,
): SheetAction | false {
	switch (track.downloadState) {
		case "none":
			return !track.isAvailableOffline && download;
		case "failed":
			return { ...download, label: t("menu.retryDownload"), icon: Refresh };
		case "queued":
		case "downloading":
			return {
				label: t("menu.cancelDownload"),
				icon: CloseCircle,
				onPress: () => services.downloads.cancel([track.id]),
			};
		case "done":
			return {
				label: t("menu.deleteDownload"),
				icon: Trash,
				onPress: () => deleteDownloads(services, track.title, [track]),
			};
	}
}
