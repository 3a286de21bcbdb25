import type { ServerProvider } from "~/core/models/source";
import type { SourceClient, SourceClientContext } from "../source-client";
import { MediaBrowserClient } from "./media-browser/media-browser-client";
import { PlexClient } from "./plex/plex-client";
import { SubsonicClient } from "./subsonic/subsonic-client";

export function createServerClient(
	provider: ServerProvider,
	context: SourceClientContext,
): SourceClient {
	const { baseUrl } = context;
	if (baseUrl === null) {
		throw new Error(`A source of provider "${provider}" requires a baseUrl.`);
	}
	switch (provider) {
		case "subsonic":
		case "navidrome":
			return new SubsonicClient({ ...context, baseUrl });
		case "jellyfin":
		case "emby":
			return new MediaBrowserClient(provider, { ...context, baseUrl });
		case "plex":
			return new PlexClient({ ...context, baseUrl });
	}
}
