import type { AxiosResponse } from "axios";
import { type ApiClient, ApiError, type ApiRequest, type ApiSchemas } from "../api/api-client";
import type { Platform } from "../platform";
import type { AccountApi } from "../platform/billing";
import { CancelledError } from "../utilities/async";
import { ObservableValue } from "../utilities/observable-value";
import { readSession, type Session, writeSession } from "./session-store";
import { emailSchema } from "./sign-in-input";

/** A token lasts 90 days. */
const REFRESH_MARGIN_MS = 60 * 24 * 60 * 60_000;

interface AccountDependencies {
	platform: Pick<Platform, "secureStore" | "clock">;
	api: ApiClient;
}

function isUnauthorized(error: unknown): boolean {
	return error instanceof ApiError && error.rejection?.status === 401;
}

function createSession(email: string, { token, expiresAt }: ApiSchemas["SessionDto"]): Session {
	return { email, token, expiresAt: Date.parse(expiresAt) };
}

/** The Cloud Backup account and its session. Listening needs neither. */
export class AccountService implements AccountApi {
	/** Null while signed out. */
	readonly email = new ObservableValue<string | null>(null);
	/** The address whose session the server ended, until the next sign-in. */
	readonly expiredEmail = new ObservableValue<string | null>(null);
	private session: Session | null = null;
	private pendingRefresh: Promise<void> | null = null;

	constructor(private readonly dependencies: AccountDependencies) {}

	async load(): Promise<void> {
		this.session = await readSession(this.dependencies.platform.secureStore);
		this.email.set(this.session?.email ?? null);
	}

	async requestCode(email: string): Promise<void> {
		const data: ApiSchemas["RequestCodeDto"] = { email: emailSchema.parse(email) };
		await this.dependencies.api.send({ method: "POST", url: "/auth/request-code", data });
	}

	async verifyCode(email: string, code: string): Promise<void> {
		const data: ApiSchemas["VerifyCodeDto"] = { email: emailSchema.parse(email), code };
		const response = await this.dependencies.api.send<ApiSchemas["SessionDto"]>({
			method: "POST",
			url: "/auth/verify-code",
			data,
		});
		await this.saveSession(createSession(data.email, response.data));
		this.expiredEmail.set(null);
	}

	/** Does not wait for the server: a token that it could not revoke expires unused. */
	async signOut(): Promise<void> {
		if (this.session) {
			this.sendWithToken(this.session, { method: "POST", url: "/auth/sign-out" }).catch(
				() => undefined,
			);
		}
		await this.saveSession(null);
	}

	/** Deletes the account and its backup on the server. The phone's library stays. */
	async deleteAccount(): Promise<void> {
		await this.send({ method: "DELETE", url: "/account" });
		await this.saveSession(null);
	}

	/** A 401 signs the user out. Rejects with CancelledError when the user has signed out. */
	async send<Body>(request: ApiRequest): Promise<AxiosResponse<Body>> {
		const email = this.email.get();
		await this.refreshIfDue();
		const session = this.requireSession(email);
		try {
			const response = await this.sendWithToken<Body>(session, request);
			this.requireSession(email);
			return response;
		} catch (error) {
			if (!isUnauthorized(error)) {
				throw error;
			}
			// A refresh that overtook this request has revoked its token, not the session.
			await this.pendingRefresh;
			if (this.requireSession(email) !== session) {
				return this.send(request);
			}
			await this.expireSession(session);
			throw error;
		}
	}

	/** Concurrent callers share one refresh, because it revokes the previous token. */
	async refreshIfDue(): Promise<void> {
		const { session } = this;
		const now = this.dependencies.platform.clock.now();
		if (session && session.expiresAt - now < REFRESH_MARGIN_MS) {
			this.pendingRefresh ??= this.refreshSession(session).finally(() => {
				this.pendingRefresh = null;
			});
		}
		await this.pendingRefresh;
	}

	private async refreshSession(session: Session): Promise<void> {
		try {
			const { data } = await this.sendWithToken<ApiSchemas["SessionDto"]>(session, {
				method: "POST",
				url: "/auth/refresh",
			});
			if (this.session === session) {
				await this.saveSession(createSession(session.email, data));
			}
		} catch (error) {
			if (isUnauthorized(error) && this.session === session) {
				await this.expireSession(session);
			}
			throw error;
		}
	}

	private requireSession(email: string | null): Session {
		if (this.session?.email !== email) {
			throw new CancelledError();
		}
		return this.session;
	}

	private sendWithToken<Body>(session: Session, request: ApiRequest): Promise<AxiosResponse<Body>> {
		const headers = { ...request.headers, Authorization: `Bearer ${session.token}` };
		return this.dependencies.api.send({ ...request, headers });
	}

	private expireSession(session: Session): Promise<void> {
		this.expiredEmail.set(session.email);
		return this.saveSession(null);
	}

	private saveSession(session: Session | null): Promise<void> {
		this.session = session;
		this.email.set(session?.email ?? null);
		return writeSession(this.dependencies.platform.secureStore, session);
	}
}
