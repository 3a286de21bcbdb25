import type { CloudProvider } from "../../models/source";
import type { SourceConnection } from "../source-client";
import { CLOUD_DRIVES, createCloudApi, getOAuthContext } from "./cloud-drives";
import type { CloudPlatform } from "./oauth/oauth-flow";

/** Returns null when the user closes the browser or denies access. Rejects with SourceError. */
export async function signInToCloudDrive(
	provider: CloudProvider,
	platform: CloudPlatform,
): Promise<SourceConnection | null> {
	const drive = CLOUD_DRIVES[provider];
	const issuedCredential = await drive.oauthFlow.authorize(getOAuthContext(provider, platform));
	if (issuedCredential === null) {
		return null;
	}
	// The secure store's key derives from the account id, which is not known yet.
	let credential = JSON.stringify(issuedCredential);
	const api = createCloudApi(provider, platform, {
		read: async () => credential,
		write: async (renewedCredential) => {
			credential = renewedCredential;
		},
	});
	const account = await drive.fetchAccount(api);
	return {
		provider,
		accountId: account.id,
		displayName: drive.name,
		baseUrl: null,
		username: account.email,
		credential,
	};
}
