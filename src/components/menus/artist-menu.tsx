import type { Services } from "~/core/create-services";
import type { Artist } from "~/core/models/track";
import { i18n } from "~/i18n";
import { ArtistCover } from "../cover/library-covers";
import { showActionSheet } from "../sheets/action-sheet";
import { createSharedActions } from "./shared-actions";

export function showArtistMenu(services: Services, artist: Artist): void {
	const shared = createSharedActions(services, () =>
		services.library.listTrackIds({ kind: "artist", artistKey: artist.key }),
	);
	showActionSheet({
		title: artist.name,
		subtitle: i18n.t("songCount", { count: artist.trackCount }),
		leading: <ArtistCover artist={artist} />,
		actions: [shared.playNext, shared.addToQueue, shared.addToPlaylist],
	});
}
