import type { Clock } from "../../../platform/device";
import { readCredential } from "../../read-credential";
import type { CredentialStore } from "../../source-client";
import { type CloudCredential, cloudCredentialSchema } from "./cloud-credential";

/** A player keeps sending the token that it was given, so the token must outlast a track. */
const EXPIRY_MARGIN_MS = 10 * 60_000;

export interface TokenSessionDependencies {
	clock: Clock;
	credentialStore: CredentialStore;
	refreshCredential(credential: CloudCredential): Promise<CloudCredential>;
}

/** Supplies one account's access token, with at most one refresh in flight. */
export class TokenSession {
	private credential: CloudCredential | null = null;
	/** A refresh result whose write failed. It may hold the only valid refresh token. */
	private unsavedCredential: CloudCredential | null = null;
	private renewal: Promise<CloudCredential> | null = null;

	constructor(private readonly dependencies: TokenSessionDependencies) {}

	async getCredential(): Promise<CloudCredential> {
		if (this.credential === null) {
			const storedCredential = await this.readCredential();
			// A renewal may have finished during the read.
			this.credential ??= storedCredential;
		}
		return (
			this.renewal ??
			(this.isExpiring(this.credential) ? this.renew(this.credential) : this.credential)
		);
	}

	/** Returns a replacement for `staleCredential`. Concurrent callers share one refresh. */
	renew(staleCredential: CloudCredential): Promise<CloudCredential> {
		this.renewal ??= this.replaceCredential(staleCredential).finally(() => {
			this.renewal = null;
		});
		return this.renewal;
	}

	private async replaceCredential(staleCredential: CloudCredential): Promise<CloudCredential> {
		await this.saveCredential();
		// An earlier renewal or a new sign-in may have stored a replacement already.
		let credential = await this.readCredential();
		if (credential.accessToken === staleCredential.accessToken || this.isExpiring(credential)) {
			credential = await this.dependencies.refreshCredential(credential);
			this.unsavedCredential = credential;
			await this.saveCredential();
		}
		this.credential = credential;
		return credential;
	}

	private async saveCredential(): Promise<void> {
		if (this.unsavedCredential !== null) {
			await this.dependencies.credentialStore.write(JSON.stringify(this.unsavedCredential));
			this.unsavedCredential = null;
		}
	}

	private readCredential(): Promise<CloudCredential> {
		return readCredential(this.dependencies.credentialStore, cloudCredentialSchema);
	}

	private isExpiring({ expiresAt }: CloudCredential): boolean {
		return expiresAt !== null && expiresAt - this.dependencies.clock.now() < EXPIRY_MARGIN_MS;
	}
}
