import type { FakeProvider, FakeProviderOptions } from "../fake-provider";

export const FAKE_CLOUD_DRIVES: Record<string, (options: FakeProviderOptions) => FakeProvider> = {};
