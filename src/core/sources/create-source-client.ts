import { isCloudProvider, type Source } from "../models/source";
import type { Platform } from "../platform";
import type { StorageDirectory } from "../platform/music-storage";
import type { SecureStore } from "../platform/stores";
import type { ReadonlyValue } from "../utilities/observable-value";
import { createCloudClient } from "./cloud/create-cloud-client";
import { createFileTreeClient } from "./file-tree/file-tree-client";
import { createLocalDriver } from "./local/local-driver";
import { createServerClient } from "./media-servers/create-server-client";
import type { CredentialStore, SourceClient } from "./source-client";
import { SourceError } from "./source-error";

export function getCredentialKey(sourceId: string): string {
	return `source.${sourceId}`;
}

function createCredentialStore(secureStore: SecureStore, sourceId: string): CredentialStore {
	const key = getCredentialKey(sourceId);
	return {
		async read() {
			const credential = await secureStore.get(key);
			if (credential === null) {
				throw new SourceError("unauthorized", `Source "${sourceId}" has no stored credential.`);
			}
			return credential;
		},
		write: (credential) => secureStore.set(key, credential),
	};
}

export function createSourceClient(
	{ id, provider, baseUrl }: Source,
	platform: Platform,
	pickedDirectories: ReadonlyValue<StorageDirectory[]>,
): SourceClient {
	if (provider === "local") {
		return createFileTreeClient(createLocalDriver(platform.musicStorage, pickedDirectories));
	}
	const credentialStore = createCredentialStore(platform.secureStore, id);
	const context = { platform, baseUrl, credentialStore };
	return isCloudProvider(provider)
		? createCloudClient(provider, context)
		: createServerClient(provider, context);
}
