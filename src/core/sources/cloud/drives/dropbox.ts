import type { AxiosResponse } from "axios";
import { type ZodType, z } from "zod";
import type { DirectoryEntry } from "../../file-tree/file-tree-driver";
import type { CursorPage } from "../../paging";
import { SourceError } from "../../source-error";
import type { CloudApi } from "../cloud-api";
import { type CloudDrive, isoTimeSchema, linkSchema } from "../cloud-drive";
import { createLinkDriver } from "../create-link-driver";
import { AuthorizationCodeFlow } from "../oauth/authorization-code-flow";

const API_HOSTNAME = "api.dropboxapi.com";
const ROOT_DIRECTORY_ID = "root";
const PAGE_SIZE = 2000;

const accountSchema = z.object({ account_id: z.string(), email: z.string() });
const temporaryLinkSchema = z.object({ link: linkSchema });
const errorSchema = z.object({ error_summary: z.string() });
const pageSchema = z.object({
	entries: z.array(
		z.union([
			z.object({
				".tag": z.enum(["file", "folder"]),
				id: z.string(),
				name: z.string(),
				size: z.number().default(0),
				server_modified: isoTimeSchema,
			}),
			// A later page reports a file that was deleted during the listing.
			z.object({ ".tag": z.literal("deleted") }),
		]),
	),
	cursor: z.string(),
	has_more: z.boolean(),
});

/** Dropbox reports every error that is specific to an endpoint with status 409. */
function classifyResponse(response: AxiosResponse): SourceError | null {
	if (response.status !== 409) {
		return null;
	}
	const summary = errorSchema.safeParse(response.data).data?.error_summary ?? "";
	const isMissing = /^path\/(not_found|not_file|not_folder|restricted_content)/.test(summary);
	return new SourceError(
		isMissing ? "notFound" : "invalidResponse",
		`Dropbox answered with "${summary}".`,
	);
}

function callEndpoint<Body>(
	api: CloudApi,
	call: { route: string; argument: object | null; signal?: AbortSignal },
	schema: ZodType<Body>,
): Promise<Body> {
	return api.requestJson(
		{
			method: "POST",
			path: `/2/${call.route}`,
			headers: { "Content-Type": "application/json" },
			data: JSON.stringify(call.argument),
			signal: call.signal,
		},
		schema,
	);
}

async function fetchPage(
	api: CloudApi,
	directoryId: string,
	cursor: string | null,
	signal?: AbortSignal,
): Promise<CursorPage<DirectoryEntry, string>> {
	const path = directoryId === ROOT_DIRECTORY_ID ? "" : directoryId;
	const call =
		cursor === null
			? { route: "files/list_folder", argument: { path, limit: PAGE_SIZE } }
			: { route: "files/list_folder/continue", argument: { cursor } };
	const page = await callEndpoint(api, { ...call, signal }, pageSchema);
	return {
		items: page.entries
			.filter((entry) => entry[".tag"] !== "deleted")
			.map((entry) => ({
				id: entry.id,
				name: entry.name,
				isDirectory: entry[".tag"] === "folder",
				sizeBytes: entry.size,
				modifiedAt: entry.server_modified,
			})),
		nextCursor: page.has_more ? page.cursor : null,
	};
}

async function fetchLink(api: CloudApi, fileId: string): Promise<string> {
	const call = { route: "files/get_temporary_link", argument: { path: fileId } };
	return (await callEndpoint(api, call, temporaryLinkSchema)).link;
}

export const dropbox: CloudDrive = {
	name: "Dropbox",
	rootDirectoryId: ROOT_DIRECTORY_ID,
	oauthFlow: new AuthorizationCodeFlow({
		authorizationEndpoint: { hostname: "www.dropbox.com", path: "/oauth2/authorize" },
		tokenEndpoint: { hostname: API_HOSTNAME, path: "/oauth2/token" },
		apiHostname: API_HOSTNAME,
		authorizationParameters: {
			scope: "account_info.read files.metadata.read files.content.read",
			token_access_type: "offline",
		},
		supportsPkce: true,
	}),
	classifyResponse,
	fetchAccount: async (api) => {
		const call = { route: "users/get_current_account", argument: null };
		const account = await callEndpoint(api, call, accountSchema);
		return { id: account.account_id, email: account.email };
	},
	createDriver: (api) => createLinkDriver(api, { fetchPage, fetchLink }),
};
