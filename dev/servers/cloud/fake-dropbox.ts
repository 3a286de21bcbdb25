import express, { type Response, type Router } from "express";
import { z } from "zod";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { FakeCloudAccount } from "./fake-cloud-account";
import { FakeCodeGrant } from "./fake-code-grant";
import { type FakeNode, getPage, ROOT_ID } from "./fake-file-tree";
import { createLinkRouter } from "./link-router";

const CONTENT_HOSTNAME = "dl.dropboxusercontent.com";

const pathSchema = z.string().regex(/^(\/.+|id:.+)$/);
const listingSchema = z.strictObject({
	path: z.union([z.literal(""), pathSchema]),
	limit: z.int().min(1).max(2000).default(2000),
});

type Position = z.infer<typeof listingSchema> & { offset: number };

function describeNode({ id, name, path, file }: FakeNode): object {
	const metadata = {
		id: `id:${id}`,
		name,
		path_display: `/${path}`,
		path_lower: `/${path.toLowerCase()}`,
	};
	if (file === null) {
		return { ".tag": "folder", ...metadata };
	}
	const time = new Date(file.modifiedAt).toISOString().replace(/\.\d+Z$/, "Z");
	return {
		".tag": "file",
		...metadata,
		client_modified: time,
		server_modified: time,
		rev: Math.trunc(file.modifiedAt).toString(16).padStart(9, "0"),
		size: file.bytes.length,
		is_downloadable: true,
	};
}

function sendPathError(response: Response, tag: string): void {
	const error = { ".tag": "path", path: { ".tag": tag } };
	response.status(409).json({ error_summary: `path/${tag}/..`, error });
}

function createApiRouter(account: FakeCloudAccount, origin: string): Router {
	const router = express.Router().use(express.json({ strict: false }));
	const findNode = (path: string): FakeNode | undefined =>
		account.tree.findNode(path === "" ? ROOT_ID : Number(/^id:(\d+)$/.exec(path)?.[1]));

	function addRoute<Argument>(
		route: string,
		schema: z.ZodType<Argument>,
		handleCall: (argument: Argument, response: Response) => void,
	): void {
		router.all(`/2/${route}`, (request, response) => {
			const argument = schema.safeParse(request.body);
			if (request.method !== "POST" || !request.get("Authorization") || !argument.success) {
				response.status(400).type("text").send(`Error in call to API function "${route}".`);
			} else if (!account.isAuthorized(request)) {
				const tag = "expired_access_token";
				response.status(401).json({ error_summary: `${tag}/..`, error: { ".tag": tag } });
			} else {
				handleCall(argument.data, response);
			}
		});
	}

	function sendListing(position: Position, response: Response): void {
		const directory = findNode(position.path);
		if (directory?.file !== null) {
			sendPathError(response, directory ? "not_folder" : "not_found");
			return;
		}
		const page = getPage(directory, position.offset, position.limit);
		const nextPosition = { ...position, offset: position.offset + page.nodes.length };
		response.json({
			entries: page.nodes.map(describeNode),
			cursor: Buffer.from(JSON.stringify(nextPosition)).toString("base64url"),
			has_more: page.nextOffset !== null,
		});
	}

	addRoute("users/get_current_account", z.null(), (_argument, response) => {
		response.json({ account_id: `dbid:${account.id}`, email: account.email, email_verified: true });
	});
	addRoute("files/list_folder", listingSchema, (argument, response) => {
		sendListing({ ...argument, offset: 0 }, response);
	});
	addRoute(
		"files/list_folder/continue",
		z.strictObject({ cursor: z.base64url() }),
		({ cursor }, response) => {
			sendListing(JSON.parse(Buffer.from(cursor, "base64url").toString()), response);
		},
	);
	addRoute(
		"files/get_temporary_link",
		z.strictObject({ path: pathSchema }),
		({ path }, response) => {
			const node = findNode(path);
			if (!node?.file) {
				sendPathError(response, node ? "not_file" : "not_found");
				return;
			}
			const link = `${origin}/${CONTENT_HOSTNAME}/cd/0/get/${account.issueLinkKey(node.file)}/file`;
			response.json({ metadata: describeNode(node), link });
		},
	);
	return router;
}

export function createFakeDropbox(options: FakeProviderOptions): FakeProvider {
	const account = new FakeCloudAccount("Dropbox", options);
	const grant = new FakeCodeGrant(account, {
		authorizationPath: "/oauth2/authorize",
		tokenPath: "/oauth2/token",
		scopes: ["account_info.read", "files.metadata.read", "files.content.read"],
		refreshTokenPolicy: "constant",
		accessTokenLifetimeSeconds: 14_400,
		isOfflineAccess: (query) => query.token_access_type === "offline",
	});
	return account.createProvider({
		"www.dropbox.com": grant.consentRouter,
		"api.dropboxapi.com": grant.tokenRouter.use(createApiRouter(account, options.origin)),
		[CONTENT_HOSTNAME]: createLinkRouter(account, {
			path: "/cd/0/get/:linkKey/file",
			expiredStatus: 410,
		}),
	});
}
