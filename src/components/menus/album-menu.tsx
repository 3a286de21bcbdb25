import { router } from "expo-router";
import { Magicpen, User } from "iconsax-react-nativejs";
import type { Services } from "~/core/create-services";
import type { Album } from "~/core/models/track";
import { i18n } from "~/i18n";
import { formatArtist } from "~/state/format";
import { runAction } from "~/state/run-action";
import { AlbumCover } from "../cover/library-covers";
import { getArtistHref } from "../screen/navigation";
import { showActionSheet } from "../sheets/action-sheet";
import { createSharedActions } from "./shared-actions";

const t = i18n.getFixedT(null, "library");

export function showAlbumMenu(services: Services, album: Album): Promise<void> {
	return runAction(async () => {
		const tracks = await services.library.listTracks({ kind: "album", albumKey: album.key });
		const shared = createSharedActions(services, async () => tracks.map((track) => track.id));
		showActionSheet({
			title: album.title,
			subtitle: formatArtist(album.albumArtist),
			leading: <AlbumCover album={album} />,
			actions: [
				shared.playNext,
				shared.addToQueue,
				tracks.some((track) => !track.isAvailableOffline) && shared.download,
				shared.addToPlaylist,
				album.artistKey !== "" && {
					label: t("menu.goToArtist"),
					icon: User,
					onPress: () => router.navigate(getArtistHref(album.artistKey)),
				},
				{
					label: t("menu.fillInTags"),
					icon: Magicpen,
					onPress: () => router.push({ pathname: "/enrich", params: { albumKey: album.key } }),
				},
			],
		});
	});
}
