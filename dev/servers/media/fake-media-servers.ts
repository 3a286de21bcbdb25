import type { FakeProvider, FakeProviderOptions } from "../fake-provider";

export const FAKE_MEDIA_SERVERS: Record<string, (options: FakeProviderOptions) => FakeProvider> =
	{};
