import { randomUUID } from "node:crypto";
import type { Request } from "express";
import type { FakeFile } from "../fake-library";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { deriveNumericId, FakeFileTree } from "./fake-file-tree";

/**
 * The files, tokens and content links of a fake drive's one account. A token carries the generation
 * that issued it, so a preview stays signed in when the server restarts.
 */
export class FakeCloudAccount {
	readonly tree: FakeFileTree;
	private readonly usedRefreshTokens = new Set<string>();
	private expiryGeneration = 0;
	private grantGeneration = 0;

	constructor(
		readonly providerName: string,
		private readonly options: FakeProviderOptions,
		private readonly accessTokenLifetime: "limited" | "untilRevoked" = "limited",
	) {
		this.tree = new FakeFileTree(options.library);
	}

	get id(): number {
		return deriveNumericId(this.options.login.username);
	}

	get email(): string {
		return `${this.options.login.username}@example.com`;
	}

	issueAccessToken(): string {
		return this.getPrefix("access", this.accessGeneration) + randomUUID();
	}

	issueRefreshToken(): string {
		return this.getPrefix("refresh", this.grantGeneration) + randomUUID();
	}

	isAuthorized(request: Request): boolean {
		const prefix = `Bearer ${this.getPrefix("access", this.accessGeneration)}`;
		return request.get("Authorization")?.startsWith(prefix) ?? false;
	}

	redeemRefreshToken(token: string, isSingleUse: boolean): boolean {
		const isValid =
			token.startsWith(this.getPrefix("refresh", this.grantGeneration)) &&
			!this.usedRefreshTokens.has(token);
		if (isValid && isSingleUse) {
			this.usedRefreshTokens.add(token);
		}
		return isValid;
	}

	/** Returns the path segment that authenticates a content link. */
	issueLinkKey(file: FakeFile): string {
		return this.getPrefix("link", this.expiryGeneration) + file.id;
	}

	/** Returns null when the link has expired or its file is gone. */
	findLinkedFile(linkKey: string): FakeFile | null {
		const prefix = this.getPrefix("link", this.expiryGeneration);
		const id = linkKey.startsWith(prefix) ? Number(linkKey.slice(prefix.length)) : Number.NaN;
		return this.tree.findNode(id)?.file ?? null;
	}

	createProvider(routers: FakeProvider["routers"]): FakeProvider {
		return {
			routers,
			expireTokens: () => {
				this.expiryGeneration++;
			},
			revokeAccess: () => {
				this.expiryGeneration++;
				this.grantGeneration++;
			},
		};
	}

	private get accessGeneration(): number {
		return this.accessTokenLifetime === "limited" ? this.expiryGeneration : this.grantGeneration;
	}

	private getPrefix(kind: string, generation: number): string {
		return `${this.providerName.replace(" ", "")}-${kind}-${generation}-`;
	}
}
