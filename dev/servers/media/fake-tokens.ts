import { randomUUID } from "node:crypto";

/** A token names the generation that issued it, so a preview stays signed in across a restart. */
export class FakeTokens {
	private generation = 0;

	constructor(private readonly issuer: string) {}

	issueToken(): string {
		return this.prefix + randomUUID();
	}

	isTokenValid(token: string | undefined): boolean {
		return token?.startsWith(this.prefix) ?? false;
	}

	revokeAll(): void {
		this.generation++;
	}

	private get prefix(): string {
		return `${this.issuer}-${this.generation}-`;
	}
}
