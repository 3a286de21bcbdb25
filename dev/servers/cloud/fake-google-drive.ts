import express, { type Request, type Response, type Router } from "express";
import { z } from "zod";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { sendContent } from "../send-content";
import { FakeCloudAccount } from "./fake-cloud-account";
import { FakeCodeGrant } from "./fake-code-grant";
import { type FakeNode, getPage, ROOT_ID } from "./fake-file-tree";
import { selectFields } from "./select-fields";

const DEFAULT_FILE_FIELDS = "kind,id,name,mimeType";
const PARENT_QUERY_PATTERN = /^'([\w-]+)' in parents and trashed ?= ?false$/;

const listingSchema = z.object({
	q: z.string().regex(PARENT_QUERY_PATTERN),
	fields: z.string().default(`nextPageToken,files(${DEFAULT_FILE_FIELDS})`),
	pageSize: z.coerce.number().int().min(1).max(1000).default(100),
	pageToken: z.string().regex(/^\d+$/).transform(Number).default(0),
});

function describeNode({ id, name, file }: FakeNode, fields: string): object {
	const resource = {
		kind: "drive#file",
		id: `1Drive_${id}`,
		name,
		mimeType: file ? "application/octet-stream" : "application/vnd.google-apps.folder",
		size: file ? String(file.bytes.length) : undefined,
		modifiedTime: new Date(file?.modifiedAt ?? 0).toISOString(),
		trashed: false,
	};
	return selectFields(resource, fields);
}

function sendError(response: Response, status: number, reason: string): void {
	const message = `The request failed with reason ${reason}.`;
	const errors = [{ domain: "global", reason, message }];
	response.status(status).json({ error: { code: status, message, errors } });
}

function createApiRouter(account: FakeCloudAccount): Router {
	const findNode = (id = ""): FakeNode | undefined =>
		account.tree.findNode(id === "root" ? ROOT_ID : Number(/^1Drive_(\d+)$/.exec(id)?.[1]));

	function sendAbout(request: Request, response: Response): void {
		if (request.query.fields === undefined) {
			sendError(response, 400, "required");
			return;
		}
		response.json({ user: { permissionId: String(account.id), emailAddress: account.email } });
	}

	function sendListing(request: Request, response: Response): void {
		const query = listingSchema.safeParse(request.query).data;
		if (query === undefined) {
			sendError(response, 400, "invalid");
			return;
		}
		const directory = findNode(PARENT_QUERY_PATTERN.exec(query.q)?.[1]);
		if (directory === undefined) {
			sendError(response, 404, "notFound");
			return;
		}
		const page = getPage(directory, query.pageToken, query.pageSize);
		const fileFields = /files\((.*)\)/.exec(query.fields)?.[1] ?? DEFAULT_FILE_FIELDS;
		response.json({
			nextPageToken: query.fields.includes("nextPageToken")
				? page.nextOffset?.toString()
				: undefined,
			files: page.nodes.map((node) => describeNode(node, fileFields)),
		});
	}

	function sendFile(request: Request, response: Response): void {
		const node = findNode(String(request.params.id));
		if (node === undefined) {
			sendError(response, 404, "notFound");
		} else if (request.query.alt !== "media") {
			response.json(describeNode(node, String(request.query.fields ?? DEFAULT_FILE_FIELDS)));
		} else if (node.file === null) {
			sendError(response, 403, "fileNotDownloadable");
		} else {
			sendContent(request, response, node.file);
		}
	}

	return express
		.Router()
		.use((request, response, next) =>
			account.isAuthorized(request) ? next() : sendError(response, 401, "authError"),
		)
		.get("/drive/v3/about", sendAbout)
		.get("/drive/v3/files", sendListing)
		.get("/drive/v3/files/:id", sendFile);
}

export function createFakeGoogleDrive(options: FakeProviderOptions): FakeProvider {
	const account = new FakeCloudAccount("Google Drive", options);
	const grant = new FakeCodeGrant(account, {
		authorizationPath: "/o/oauth2/v2/auth",
		tokenPath: "/token",
		scopes: ["https://www.googleapis.com/auth/drive.readonly"],
		refreshTokenPolicy: "constant",
		accessTokenLifetimeSeconds: 3599,
	});
	return account.createProvider({
		"accounts.google.com": grant.consentRouter,
		"oauth2.googleapis.com": grant.tokenRouter,
		"www.googleapis.com": createApiRouter(account),
	});
}
