import express, { type Request, type Response, type Router } from "express";
import { z } from "zod";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { FakeCloudAccount } from "./fake-cloud-account";
import { FakeCodeGrant } from "./fake-code-grant";
import { type FakeNode, getPage, ROOT_ID } from "./fake-file-tree";
import { createLinkRouter } from "./link-router";
import { selectFields } from "./select-fields";

const API_HOSTNAME = "graph.microsoft.com";
const CONTENT_HOSTNAME = "public.files.1drv.com";
export const FAKE_DRIVE_ID = "D4648F06C91D9D3D";
const ITEM_PATHS = ["/v1.0/me/drive/items/:id", `/v1.0/drives/${FAKE_DRIVE_ID}/items/:id`];

const listingSchema = z.strictObject({
	$select: z.string().optional(),
	$top: z.coerce.number().int().min(1).default(200),
	$skiptoken: z.string().regex(/^\d+$/).transform(Number).default(0),
});

function sendError(response: Response, status: number, code: string): void {
	response.status(status).json({ error: { code, message: `The request failed with ${code}.` } });
}

function createApiRouter(account: FakeCloudAccount, origin: string): Router {
	function findNode(request: Request): FakeNode | undefined {
		const id = String(request.params.id);
		return account.tree.findNode(id === "root" ? ROOT_ID : Number(/!(\d+)$/.exec(id)?.[1]));
	}

	function describeNode({ id, name, file, children }: FakeNode, fields?: string): object {
		const facets = file
			? {
					file: { mimeType: "application/octet-stream" },
					"@microsoft.graph.downloadUrl": `${origin}/${CONTENT_HOSTNAME}/${account.issueLinkKey(file)}`,
				}
			: { folder: { childCount: children.length } };
		const item = {
			id: `${FAKE_DRIVE_ID}!${id}`,
			name,
			size: file?.bytes.length ?? 0,
			lastModifiedDateTime: new Date(file?.modifiedAt ?? 0).toISOString(),
			parentReference: { driveId: FAKE_DRIVE_ID, driveType: "personal" },
			...facets,
		};
		return fields === undefined ? item : selectFields(item, fields);
	}

	function sendChildren(request: Request, response: Response): void {
		const query = listingSchema.safeParse(request.query).data;
		const directory = findNode(request);
		if (query === undefined) {
			sendError(response, 400, "invalidRequest");
			return;
		}
		if (directory === undefined) {
			sendError(response, 404, "itemNotFound");
			return;
		}
		const page = getPage(directory, query.$skiptoken, query.$top);
		const nextLink = new URL(`${origin}${request.originalUrl}`);
		nextLink.searchParams.set("$skiptoken", String(page.nextOffset));
		response.json({
			"@odata.nextLink": page.nextOffset === null ? undefined : nextLink.href,
			value: page.nodes.map((node) => describeNode(node, query.$select)),
		});
	}

	function sendItem(request: Request, response: Response): void {
		const node = findNode(request);
		if (node === undefined) {
			sendError(response, 404, "itemNotFound");
			return;
		}
		response.json(describeNode(node, request.query.$select?.toString()));
	}

	return express
		.Router()
		.use((request, response, next) =>
			account.isAuthorized(request)
				? next()
				: sendError(response, 401, "InvalidAuthenticationToken"),
		)
		.get("/v1.0/me", (_request, response) => {
			// A personal account often has no `mail`.
			response.json({ id: account.id.toString(16), mail: null, userPrincipalName: account.email });
		})
		.get(ITEM_PATHS, sendItem)
		.get(
			ITEM_PATHS.map((path) => `${path}/children`),
			sendChildren,
		)
		.use((_request, response) => sendError(response, 400, "BadRequest"));
}

export function createFakeOneDrive(options: FakeProviderOptions): FakeProvider {
	const account = new FakeCloudAccount("OneDrive", options);
	const grant = new FakeCodeGrant(account, {
		authorizationPath: "/common/oauth2/v2.0/authorize",
		tokenPath: "/common/oauth2/v2.0/token",
		scopes: ["Files.Read", "User.Read", "offline_access"],
		refreshTokenPolicy: "rotating",
		accessTokenLifetimeSeconds: 3600,
	});
	return account.createProvider({
		"login.microsoftonline.com": grant.consentRouter.use(grant.tokenRouter),
		[API_HOSTNAME]: createApiRouter(account, options.origin),
		[CONTENT_HOSTNAME]: createLinkRouter(account, {
			path: "/:linkKey",
			expiredStatus: 401,
			refusesAuthorization: true,
		}),
	});
}
