import type { AxiosResponse } from "axios";
import { z } from "zod";
import type { DirectoryEntry } from "../../file-tree/file-tree-driver";
import type { CursorPage } from "../../paging";
import { SourceError } from "../../source-error";
import type { CloudApi } from "../cloud-api";
import { type CloudDrive, isoTimeSchema, linkSchema } from "../cloud-drive";
import { createLinkDriver } from "../create-link-driver";
import { AuthorizationCodeFlow } from "../oauth/authorization-code-flow";

const API_HOSTNAME = "graph.microsoft.com";
const LOGIN_HOSTNAME = "login.microsoftonline.com";
const ITEM_FIELDS = "id,name,size,lastModifiedDateTime,folder,remoteItem";

const userSchema = z.object({
	id: z.string(),
	mail: z.string().nullish(),
	userPrincipalName: z.string(),
});
const downloadSchema = z.object({ "@microsoft.graph.downloadUrl": linkSchema });
const errorSchema = z.object({ error: z.object({ code: z.string() }) });
const contentSchema = z.object({
	id: z.string(),
	size: z.number().default(0),
	lastModifiedDateTime: isoTimeSchema,
	folder: z.object({}).optional(),
});
const itemSchema = contentSchema.extend({
	name: z.string(),
	remoteItem: contentSchema
		.extend({ parentReference: z.object({ driveId: z.string() }) })
		.optional(),
});
const pageSchema = z.object({
	value: z.array(itemSchema),
	"@odata.nextLink": z.string().optional(),
});

/** An entry id is "itemId" in the user's own drive, and "driveId/itemId" in a shared one. */
function parseEntryId(entryId: string): { driveId: string | null; itemId: string } {
	const separatorIndex = entryId.indexOf("/");
	return {
		driveId: separatorIndex === -1 ? null : entryId.slice(0, separatorIndex),
		itemId: entryId.slice(separatorIndex + 1),
	};
}

function getItemPath(entryId: string): string {
	const { driveId, itemId } = parseEntryId(entryId);
	const drivePath = driveId === null ? "me/drive" : `drives/${encodeURIComponent(driveId)}`;
	return `/v1.0/${drivePath}/items/${encodeURIComponent(itemId)}`;
}

/**
 * The `audio` facet is left unused: it has neither the embedded cover nor the lyrics, so the
 * scanner has to read the file in any case.
 */
function convertItem(item: z.infer<typeof itemSchema>, directoryId: string): DirectoryEntry {
	const content = item.remoteItem ?? item;
	const driveId = item.remoteItem?.parentReference.driveId ?? parseEntryId(directoryId).driveId;
	return {
		id: driveId === null ? content.id : `${driveId}/${content.id}`,
		name: item.name,
		isDirectory: content.folder !== undefined,
		sizeBytes: content.size,
		modifiedAt: content.lastModifiedDateTime,
	};
}

/** A locked Personal Vault or a withdrawn share must not stop the scan of other directories. */
function classifyResponse(response: AxiosResponse): SourceError | null {
	const isDenied =
		response.status === 403 &&
		errorSchema.safeParse(response.data).data?.error.code === "accessDenied";
	return isDenied ? new SourceError("notFound", 'OneDrive answered with "accessDenied".') : null;
}

function getNextPagePath(api: CloudApi, nextLink: string): string {
	const baseUrl = api.getUrl({ hostname: API_HOSTNAME, path: "" });
	if (!nextLink.startsWith(`${baseUrl}/`)) {
		throw new SourceError("invalidResponse", `The next page's link is not on ${API_HOSTNAME}.`);
	}
	return nextLink.slice(baseUrl.length);
}

async function fetchPage(
	api: CloudApi,
	directoryId: string,
	pagePath: string | null,
	signal?: AbortSignal,
): Promise<CursorPage<DirectoryEntry, string>> {
	const path = pagePath ?? `${getItemPath(directoryId)}/children?$select=${ITEM_FIELDS}`;
	const page = await api.requestJson({ path, signal }, pageSchema);
	const nextLink = page["@odata.nextLink"];
	return {
		items: page.value.map((item) => convertItem(item, directoryId)),
		nextCursor: nextLink === undefined ? null : getNextPagePath(api, nextLink),
	};
}

async function fetchLink(api: CloudApi, fileId: string): Promise<string> {
	const item = await api.requestJson({ path: getItemPath(fileId) }, downloadSchema);
	return item["@microsoft.graph.downloadUrl"];
}

export const oneDrive: CloudDrive = {
	name: "OneDrive",
	rootDirectoryId: "root",
	oauthFlow: new AuthorizationCodeFlow({
		authorizationEndpoint: { hostname: LOGIN_HOSTNAME, path: "/common/oauth2/v2.0/authorize" },
		tokenEndpoint: { hostname: LOGIN_HOSTNAME, path: "/common/oauth2/v2.0/token" },
		apiHostname: API_HOSTNAME,
		authorizationParameters: {
			scope: "Files.Read User.Read offline_access",
			prompt: "select_account",
		},
		supportsPkce: true,
	}),
	classifyResponse,
	fetchAccount: async (api) => {
		const user = await api.requestJson({ path: "/v1.0/me" }, userSchema);
		return { id: user.id, email: user.mail ?? user.userPrincipalName };
	},
	createDriver: (api) => createLinkDriver(api, { fetchPage, fetchLink }),
};
