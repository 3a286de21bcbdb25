import { Add } from "iconsax-react-nativejs";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Services } from "~/core/create-services";
import { i18n } from "~/i18n";
import { Icon } from "~/primitives/icon";
import { showToast } from "~/primitives/toast";
import { runAction } from "~/state/run-action";
import { CoverFrame } from "../cover/cover";
import { PlaylistCover } from "../cover/library-covers";
import { ListRow } from "../list-row";
import { SheetHeader } from "../sheets/sheet-parts";
import { openSheet } from "../sheets/sheet-stack";
import { promptPlaylistName } from "./playlist-name-prompt";

export async function showAddToPlaylistSheet(
	{ playlists }: Services,
	trackIds: number[],
): Promise<void> {
	const existingPlaylists = await playlists.listPlaylists({
		field: "dateAdded",
		isDescending: true,
	});
	const title = i18n.t("library:menu.addToPlaylist");
	const confirmAddition = (name: string): void =>
		showToast(i18n.t("playlists:added", { name, count: trackIds.length }));
	const createPlaylist = async (name: string): Promise<void> => {
		await playlists.createPlaylist(name, trackIds);
		confirmAddition(name.trim());
	};
	openSheet(title, (close) => (
		<>
			<SheetHeader title={title} />
			<View style={styles.rows}>
				<ListRow
					title={i18n.t("playlists:new")}
					leading={
						<CoverFrame>
							<Icon icon={Add} size={26} />
						</CoverFrame>
					}
					onPress={() => {
						close();
						promptPlaylistName(createPlaylist);
					}}
				/>
				{existingPlaylists.map((playlist) => (
					<ListRow
						key={playlist.id}
						title={playlist.name}
						subtitle={i18n.t("songCount", { count: playlist.trackCount })}
						leading={<PlaylistCover playlist={playlist} />}
						onPress={() => {
							close();
							runAction(async () => {
								await playlists.addTracks(playlist.id, trackIds);
								confirmAddition(playlist.name);
							});
						}}
					/>
				))}
			</View>
		</>
	));
}

const styles = StyleSheet.create((theme) => ({
	// A sheet's margin is wider than the screen margin that a ListRow brings.
	rows: { paddingHorizontal: theme.space(0.5) },
}));
