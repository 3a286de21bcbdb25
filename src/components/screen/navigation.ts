import { type Href, router } from "expo-router";

/** A screen that a link opened has nothing under it, so it leads to the Library. */
export function goBack(): void {
	if (router.canGoBack()) {
		router.back();
	} else {
		router.replace("/");
	}
}

/** Opens a page of the tab shell from a screen that covers the shell, such as the Player. */
export function dismissAndOpen(href: Href): void {
	if (router.canDismiss()) {
		router.dismissAll();
	}
	router.navigate(href);
}

// Keys hold any character of a tag, slashes included, so they are query parameters.
export function getAlbumHref(albumKey: string): Href {
	return { pathname: "/album", params: { albumKey } };
}

export function getArtistHref(artistKey: string): Href {
	return { pathname: "/artist", params: { artistKey } };
}

export function getPlaylistHref(playlistId: string): Href {
	return { pathname: "/playlist/[playlistId]", params: { playlistId } };
}
