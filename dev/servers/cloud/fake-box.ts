import express, { type Request, type Response, type Router } from "express";
import { z } from "zod";
import { DEV_CLIENT_SECRET } from "../../fakes/create-dev-configuration";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { FakeCloudAccount } from "./fake-cloud-account";
import { FakeCodeGrant } from "./fake-code-grant";
import { type FakeNode, getPage, ROOT_ID } from "./fake-file-tree";
import { createLinkRouter } from "./link-router";
import { selectFields } from "./select-fields";

const CONTENT_HOSTNAME = "dl.boxcloud.com";

const listingSchema = z.strictObject({
	fields: z.string().default("name"),
	limit: z.coerce.number().int().min(1).max(1000).default(100),
	usemarker: z.literal("true"),
	marker: z.string().regex(/^\d+$/).transform(Number).default(0),
});

function sendError(response: Response, status: number, code: string): void {
	response.status(status).json({ type: "error", status, code, message: `Failed with ${code}.` });
}

function createApiRouter(account: FakeCloudAccount, origin: string): Router {
	function describeNode({ id, name, file }: FakeNode, fields: string): object {
		const item = {
			type: file ? "file" : "folder",
			id: String(id),
			etag: "0",
			name,
			size: file?.bytes.length ?? 0,
			modified_at: new Date(file?.modifiedAt ?? 0).toISOString().replace(/\.\d+Z$/, "+00:00"),
			download_url: file
				? `${origin}/${CONTENT_HOSTNAME}/d/1/${account.issueLinkKey(file)}/download`
				: undefined,
		};
		return selectFields(item, `type,id,etag,${fields}`);
	}

	function sendItems(request: Request, response: Response): void {
		const query = listingSchema.safeParse(request.query).data;
		const directory = account.tree.findNode(
			request.params.id === "0" ? ROOT_ID : Number(request.params.id),
		);
		if (query === undefined) {
			sendError(response, 400, "bad_request");
			return;
		}
		if (directory?.file !== null) {
			sendError(response, 404, "not_found");
			return;
		}
		const page = getPage(directory, query.marker, query.limit);
		response.json({
			entries: page.nodes.map((node) => describeNode(node, query.fields)),
			limit: query.limit,
			next_marker: page.nextOffset?.toString() ?? null,
		});
	}

	function sendFile(request: Request, response: Response): void {
		const node = account.tree.findNode(Number(request.params.id));
		if (!node?.file) {
			sendError(response, 404, "not_found");
			return;
		}
		response.json(describeNode(node, String(request.query.fields ?? "name,size,modified_at")));
	}

	return express
		.Router()
		.use((request, response, next) => {
			if (account.isAuthorized(request)) {
				next();
			} else {
				response.status(401).set("WWW-Authenticate", 'Bearer error="invalid_token"').end();
			}
		})
		.get("/2.0/users/me", (_request, response) => {
			response.json({ type: "user", id: String(account.id), login: account.email });
		})
		.get("/2.0/folders/:id/items", sendItems)
		.get("/2.0/files/:id", sendFile)
		.use((_request, response) => sendError(response, 405, "method_not_allowed"));
}

export function createFakeBox(options: FakeProviderOptions): FakeProvider {
	const account = new FakeCloudAccount("Box", options);
	const grant = new FakeCodeGrant(account, {
		authorizationPath: "/api/oauth2/authorize",
		tokenPath: "/oauth2/token",
		scopes: ["root_readwrite"],
		clientSecret: DEV_CLIENT_SECRET,
		refreshTokenPolicy: "singleUse",
		accessTokenLifetimeSeconds: 3600,
	});
	return account.createProvider({
		"account.box.com": grant.consentRouter,
		"api.box.com": grant.tokenRouter.use(createApiRouter(account, options.origin)),
		[CONTENT_HOSTNAME]: createLinkRouter(account, {
			path: "/d/1/:linkKey/download",
			expiredStatus: 403,
		}),
	});
}
