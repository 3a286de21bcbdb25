import type { CloudProvider } from "../../models/source";
import type { Configuration } from "../../platform/configuration";
import type { CredentialStore } from "../source-client";
import { SourceError } from "../source-error";
import { CloudApi } from "./cloud-api";
import type { CloudDrive } from "./cloud-drive";
import { box } from "./drives/box";
import { dropbox } from "./drives/dropbox";
import { googleDrive } from "./drives/google-drive";
import { oneDrive } from "./drives/one-drive";
import { pCloud } from "./drives/pcloud";
import type { CloudPlatform, OAuthContext } from "./oauth/oauth-flow";
import { TokenSession } from "./oauth/token-session";

export const CLOUD_DRIVES: Record<CloudProvider, CloudDrive> = {
	googleDrive,
	dropbox,
	oneDrive,
	box,
	pCloud,
};

export function isCloudDriveAvailable(
	provider: CloudProvider,
	configuration: Configuration,
): boolean {
	return configuration.oauthClients[provider] !== undefined;
}

export function getOAuthContext(provider: CloudProvider, platform: CloudPlatform): OAuthContext {
	const client = platform.configuration.oauthClients[provider];
	if (client === undefined) {
		throw new SourceError("unauthorized", `This build has no OAuth client for "${provider}".`);
	}
	return { platform, client };
}

export function createCloudApi(
	provider: CloudProvider,
	platform: CloudPlatform,
	credentialStore: CredentialStore,
): CloudApi {
	const drive = CLOUD_DRIVES[provider];
	const session = new TokenSession({
		clock: platform.clock,
		credentialStore,
		refreshCredential: (credential) =>
			drive.oauthFlow.refresh(getOAuthContext(provider, platform), credential),
	});
	return new CloudApi(platform, session, drive.classifyResponse);
}
