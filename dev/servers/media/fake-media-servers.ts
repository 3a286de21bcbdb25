import type { ServerProvider } from "~/core/models/source";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { createFakeEmby, createFakeJellyfin } from "./fake-media-browser";
import { createFakePlex } from "./fake-plex";
import { createFakeSubsonic } from "./fake-subsonic";

export const FAKE_MEDIA_SERVERS: Record<
	ServerProvider,
	(options: FakeProviderOptions) => FakeProvider
> = {
	subsonic: (options) => createFakeSubsonic("subsonic", options),
	navidrome: (options) => createFakeSubsonic("navidrome", options),
	jellyfin: createFakeJellyfin,
	emby: createFakeEmby,
	plex: createFakePlex,
};
