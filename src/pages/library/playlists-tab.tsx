import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import { Add, Chart, Clock, Headphone } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CoverFrame } from "~/components/cover/cover";
import { PlaylistCover } from "~/components/cover/library-covers";
import { ListToolbar } from "~/components/library/list-toolbar";
import { ListRow, type ListRowProps, MenuButton } from "~/components/list-row";
import { showPlaylistMenu } from "~/components/menus/playlist-menu";
import { promptPlaylistName } from "~/components/menus/playlist-name-prompt";
import { FastScrollList } from "~/components/paged-list/fast-scroll-list";
import { ScrollLabel } from "~/components/paged-list/scroll-label";
import { getPlaylistHref } from "~/components/screen/navigation";
import { SectionHeader } from "~/components/section-header";
import { QueryView } from "~/components/states/query-view";
import type { Playlist } from "~/core/playlists/playlist";
import { Icon, type IconComponent } from "~/primitives/icon";
import { useSetting } from "~/state/device";
import { formatCollectionSize } from "~/state/format";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";
import { LibraryBanners } from "./library-banners";
import { getInitial } from "./scroll-label";
import { SortButton } from "./sort-button";

const LISTENING_LISTS = [
	{ name: "history", icon: Clock, href: "/history" },
	{ name: "mostPlayed", icon: Chart, href: "/most-played" },
	{ name: "recentlyPlayed", icon: Headphone, href: "/recently-played" },
] as const;

export function PlaylistsTab(): ReactElement {
	const { t } = useTranslation("playlists");
	const services = useServices();
	const sort = useSetting("tabSorts").playlists;
	const query = useDataQuery(
		["playlists", "tracks"],
		["playlistList", sort],
		() => services.playlists.listPlaylists(sort),
		{ placeholderData: keepPreviousData },
	);
	return (
		<QueryView query={query}>
			{(playlists) => (
				<FastScrollList
					data={playlists}
					keyExtractor={(playlist) => playlist.id}
					renderItem={({ item }) => <PlaylistRow playlist={item} />}
					renderScrollLabel={(index) => {
						const text = sort.field === "title" ? getInitial(playlists[index]?.name ?? "") : null;
						return <ScrollLabel text={text} />;
					}}
					ListHeaderComponent={
						<>
							<LibraryBanners />
							<ListToolbar summary={t("playlistCount", { count: playlists.length })}>
								<SortButton tab="playlists" />
							</ListToolbar>
							<IconRow
								icon={Add}
								title={t("new")}
								onPress={() =>
									promptPlaylistName((name) => services.playlists.createPlaylist(name))
								}
							/>
						</>
					}
					ListFooterComponent={
						<>
							<SectionHeader isInList title={t("listening")} />
							{LISTENING_LISTS.map(({ name, icon, href }) => (
								<IconRow
									key={name}
									icon={icon}
									title={t(`${name}.title`)}
									subtitle={t(`${name}.subtitle`)}
									onPress={() => router.push(href)}
								/>
							))}
						</>
					}
				/>
			)}
		</QueryView>
	);
}

function IconRow({ icon, ...props }: ListRowProps & { icon: IconComponent }): ReactElement {
	return (
		<ListRow
			{...props}
			leading={
				<CoverFrame>
					<Icon icon={icon} size={24} />
				</CoverFrame>
			}
		/>
	);
}

function PlaylistRow({ playlist }: { playlist: Playlist }): ReactElement {
	const services = useServices();
	const openMenu = (): void => showPlaylistMenu(services, playlist);
	return (
		<ListRow
			title={playlist.name}
			subtitle={formatCollectionSize(playlist)}
			leading={<PlaylistCover playlist={playlist} />}
			trailing={<MenuButton name={playlist.name} onPress={openMenu} />}
			onPress={() => router.push(getPlaylistHref(playlist.id))}
			onLongPress={openMenu}
		/>
	);
}
