import { z } from "zod";
import type { DirectoryEntry } from "../../file-tree/file-tree-driver";
import type { CursorPage } from "../../paging";
import type { CloudApi } from "../cloud-api";
import { type CloudDrive, isoTimeSchema, linkSchema } from "../cloud-drive";
import { createLinkDriver } from "../create-link-driver";
import { AuthorizationCodeFlow } from "../oauth/authorization-code-flow";

const API_HOSTNAME = "api.box.com";
const PAGE_SIZE = 1000;

const userSchema = z.object({ id: z.string(), login: z.string() });
const downloadSchema = z.object({ download_url: linkSchema });
const pageSchema = z.object({
	entries: z.array(
		z.object({
			type: z.string(),
			id: z.string(),
			name: z.string(),
			size: z.number().default(0),
			modified_at: isoTimeSchema,
		}),
	),
	next_marker: z.string().nullish(),
});

async function fetchPage(
	api: CloudApi,
	directoryId: string,
	marker: string | null,
	signal?: AbortSignal,
): Promise<CursorPage<DirectoryEntry, string>> {
	const path = `/2.0/folders/${encodeURIComponent(directoryId)}/items`;
	const params = { fields: "name,size,modified_at", limit: PAGE_SIZE, usemarker: true, marker };
	const page = await api.requestJson({ path, params, signal }, pageSchema);
	return {
		items: page.entries
			.filter((entry) => entry.type !== "web_link")
			.map((entry) => ({
				id: entry.id,
				name: entry.name,
				isDirectory: entry.type === "folder",
				sizeBytes: entry.size,
				modifiedAt: entry.modified_at,
			})),
		// The last page has an absent, null or empty marker.
		nextCursor: page.next_marker || null,
	};
}

/**
 * `/files/{id}/content` redirects to the same link, but a native player would send the
 * Authorization header on to the redirect's target.
 */
async function fetchLink(api: CloudApi, fileId: string): Promise<string> {
	const path = `/2.0/files/${encodeURIComponent(fileId)}`;
	const file = await api.requestJson({ path, params: { fields: "download_url" } }, downloadSchema);
	return file.download_url;
}

export const box: CloudDrive = {
	name: "Box",
	rootDirectoryId: "0",
	oauthFlow: new AuthorizationCodeFlow({
		authorizationEndpoint: { hostname: "account.box.com", path: "/api/oauth2/authorize" },
		tokenEndpoint: { hostname: API_HOSTNAME, path: "/oauth2/token" },
		apiHostname: API_HOSTNAME,
		// Box grants downloads only with this scope; root_readonly covers listings and previews.
		authorizationParameters: { scope: "root_readwrite" },
		supportsPkce: false,
	}),
	fetchAccount: async (api) => {
		const user = await api.requestJson({ path: "/2.0/users/me" }, userSchema);
		return { id: user.id, email: user.login };
	},
	createDriver: (api) => createLinkDriver(api, { fetchPage, fetchLink }),
};
