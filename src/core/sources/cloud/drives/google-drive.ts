import type { AxiosResponse } from "axios";
import { z } from "zod";
import { createOriginalRequest } from "../../create-original-request";
import type { DirectoryEntry } from "../../file-tree/file-tree-driver";
import { type CursorPage, collectPages, iteratePages } from "../../paging";
import { hasSourceErrorCode, SourceError, type SourceErrorCode } from "../../source-error";
import type { CloudApi } from "../cloud-api";
import { type CloudDrive, isoTimeSchema } from "../cloud-drive";
import { AuthorizationCodeFlow } from "../oauth/authorization-code-flow";

const PAGE_SIZE = 1000;
const DIRECTORY_MIME_TYPE = "application/vnd.google-apps.folder";
const FILE_FIELDS = "id,name,mimeType,size,modifiedTime,trashed,shortcutDetails";

/** Status 403 has many causes, and only a missing scope is solved by signing in again. */
const ERROR_CODE_BY_REASON = new Map<string, SourceErrorCode>([
	["rateLimitExceeded", "rateLimited"],
	["userRateLimitExceeded", "rateLimited"],
	["insufficientPermissions", "unauthorized"],
	["insufficientFilePermissions", "notFound"],
]);

const aboutSchema = z.object({
	user: z.object({ permissionId: z.string(), emailAddress: z.string() }),
});
const errorSchema = z.object({
	error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});
const fileSchema = z.object({
	id: z.string(),
	name: z.string(),
	mimeType: z.string(),
	size: z.coerce.number().default(0),
	modifiedTime: isoTimeSchema,
	trashed: z.boolean().default(false),
	shortcutDetails: z.object({ targetId: z.string() }).optional(),
});
const pageSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.string().optional() });

type DriveFile = z.infer<typeof fileSchema>;

function classifyResponse(response: AxiosResponse): SourceError | null {
	if (response.status !== 403) {
		return null;
	}
	const reason = errorSchema.safeParse(parseErrorBody(response.data)).data?.error.errors[0]?.reason;
	return new SourceError(
		ERROR_CODE_BY_REASON.get(reason ?? "") ?? "invalidResponse",
		`Google Drive answered with HTTP status 403 and reason "${reason}".`,
	);
}

/** The error of a content request arrives as bytes. */
function parseErrorBody(body: unknown): unknown {
	if (!(body instanceof ArrayBuffer || ArrayBuffer.isView(body))) {
		return body;
	}
	try {
		return JSON.parse(new TextDecoder().decode(body as ArrayBuffer));
	} catch {
		return null;
	}
}

function getFilePath(fileId: string): string {
	return `/drive/v3/files/${encodeURIComponent(fileId)}`;
}

function getContentPath(fileId: string): string {
	return `${getFilePath(fileId)}?alt=media&supportsAllDrives=true`;
}

/** Returns null when the target was deleted or is no longer shared with the user. */
async function fetchShortcutTarget(
	api: CloudApi,
	targetId: string,
	signal?: AbortSignal,
): Promise<DriveFile | null> {
	const params = { fields: FILE_FIELDS, supportsAllDrives: true };
	try {
		const target = await api.requestJson(
			{ path: getFilePath(targetId), params, signal },
			fileSchema,
		);
		return target.trashed ? null : target;
	} catch (error) {
		if (hasSourceErrorCode(error, "notFound")) {
			return null;
		}
		throw error;
	}
}

async function fetchPage(
	api: CloudApi,
	directoryId: string,
	pageToken: string | null,
	signal?: AbortSignal,
): Promise<CursorPage<DirectoryEntry, string>> {
	const params = {
		q: `'${directoryId.replace(/['\\]/g, "\\$&")}' in parents and trashed = false`,
		fields: `nextPageToken,files(${FILE_FIELDS})`,
		pageSize: PAGE_SIZE,
		pageToken,
		supportsAllDrives: true,
		includeItemsFromAllDrives: true,
	};
	const page = await api.requestJson({ path: "/drive/v3/files", params, signal }, pageSchema);
	const items: DirectoryEntry[] = [];
	for (const listedFile of page.files) {
		const file = listedFile.shortcutDetails
			? await fetchShortcutTarget(api, listedFile.shortcutDetails.targetId, signal)
			: listedFile;
		if (file !== null) {
			items.push({
				id: file.id,
				name: file.name,
				isDirectory: file.mimeType === DIRECTORY_MIME_TYPE,
				sizeBytes: file.size,
				modifiedAt: file.modifiedTime,
			});
		}
	}
	return { items, nextCursor: page.nextPageToken ?? null };
}

export const googleDrive: CloudDrive = {
	name: "Google Drive",
	rootDirectoryId: "root",
	oauthFlow: new AuthorizationCodeFlow({
		authorizationEndpoint: { hostname: "accounts.google.com", path: "/o/oauth2/v2/auth" },
		tokenEndpoint: { hostname: "oauth2.googleapis.com", path: "/token" },
		apiHostname: "www.googleapis.com",
		authorizationParameters: {
			scope: "https://www.googleapis.com/auth/drive.readonly",
			prompt: "select_account",
		},
		supportsPkce: true,
	}),
	classifyResponse,
	fetchAccount: async (api) => {
		const params = { fields: "user(permissionId,emailAddress)" };
		const { user } = await api.requestJson({ path: "/drive/v3/about", params }, aboutSchema);
		return { id: user.permissionId, email: user.emailAddress };
	},
	createDriver: (api) => ({
		canTranscode: false,
		listEntries: (directoryId, signal) =>
			collectPages(
				iteratePages((cursor: string | null) => fetchPage(api, directoryId, cursor, signal)),
			),
		resolveStreamRequest: async (track, options) => {
			const shouldRenew = options?.shouldRenewCredential ?? false;
			const request = await api.authorizeRequest(getContentPath(track.remoteId), shouldRenew);
			return createOriginalRequest(request.url, request.headers);
		},
		readFile: (fileId) => api.requestBytes({ path: getContentPath(fileId) }),
	}),
};
