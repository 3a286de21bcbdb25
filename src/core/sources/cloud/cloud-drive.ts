import { z } from "zod";
import type { FileTreeDriver } from "../file-tree/file-tree-driver";
import type { ResponseClassifier } from "../source-http";
import type { CloudApi } from "./cloud-api";
import type { OAuthFlow } from "./oauth/oauth-flow";

export interface CloudAccount {
	/** The provider's id, which survives a change of the email address. */
	id: string;
	email: string;
}

/** Everything that differs between cloud drives. */
export interface CloudDrive {
	/** The provider's brand name, which is the same in every language. */
	name: string;
	rootDirectoryId: string;
	oauthFlow: OAuthFlow;
	classifyResponse?: ResponseClassifier;
	fetchAccount(api: CloudApi): Promise<CloudAccount>;
	createDriver(api: CloudApi): CloudDriver;
}

export type CloudDriver = Omit<FileTreeDriver, "listRootDirectories">;

/** Turns an ISO 8601 time into epoch milliseconds, and an absent or invalid one into null. */
export const isoTimeSchema = z
	.string()
	.transform((text) => Date.parse(text))
	.pipe(z.number())
	.nullable()
	.catch(null);

export const linkSchema = z.url({ protocol: /^https?$/ });
