import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { createFakeSubsonic } from "./fake-subsonic";

export const FAKE_MEDIA_SERVERS: Record<string, (options: FakeProviderOptions) => FakeProvider> = {
	subsonic: (options) => createFakeSubsonic("subsonic", options),
	navidrome: (options) => createFakeSubsonic("navidrome", options),
};
