import express, { type Request, type Response, type Router } from "express";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { sendTranscode } from "../media/media-responses";
import { createConsentRouter } from "./consent-page";
import { FakeCloudAccount } from "./fake-cloud-account";
import { type FakeNode, ROOT_ID } from "./fake-file-tree";
import { createLinkRouter } from "./link-router";

/** The account is in Europe, so a client that ignores the region fails. */
const REGION_HOSTNAME = "eapi.pcloud.com";
const CONTENT_HOSTNAME = "edef1.pcloud.com";
const LINK_LIFETIME_MS = 6 * 3_600_000;

const ERRORS = {
	signInRequired: { result: 1000, error: "Log in required." },
	noDirectoryId: { result: 1002, error: "No full path or folderid provided." },
	noFileId: { result: 1004, error: "No fileid or path provided." },
	noDirectory: { result: 2005, error: "Directory does not exist." },
	noFile: { result: 2009, error: "File not found." },
	invalidToken: { result: 2094, error: "Invalid 'access_token' provided." },
};

function formatTime(time: number, request: Request): number | string {
	return request.query.timeformat === "timestamp"
		? Math.floor(time / 1000)
		: new Date(time).toUTCString().replace("GMT", "+0000");
}

function describeNode({ id, name, file }: FakeNode, request: Request): object {
	const modified = formatTime(file?.modifiedAt ?? 0, request);
	const directoryId = id === ROOT_ID ? 0 : id;
	return file
		? { id: `f${id}`, fileid: id, name, isfolder: false, modified, size: file.bytes.length }
		: { id: `d${directoryId}`, folderid: directoryId, name, isfolder: true, modified };
}

function refuseToken(request: Request, response: Response): void {
	response.json(request.get("Authorization") ? ERRORS.invalidToken : ERRORS.signInRequired);
}

function createApiRouter(account: FakeCloudAccount): Router {
	function listDirectory(request: Request): object {
		const { folderid } = request.query;
		if (folderid === undefined) {
			return ERRORS.noDirectoryId;
		}
		const directory = account.tree.findNode(folderid === "0" ? ROOT_ID : Number(folderid));
		if (directory?.file !== null) {
			return ERRORS.noDirectory;
		}
		const contents = directory.children.map((node) => describeNode(node, request));
		return { result: 0, metadata: { ...describeNode(directory, request), contents } };
	}

	function createLink(request: Request, pathPrefix: string): object {
		if (request.query.fileid === undefined) {
			return ERRORS.noFileId;
		}
		const node = account.tree.findNode(Number(request.query.fileid));
		if (!node?.file) {
			return ERRORS.noFile;
		}
		return {
			result: 0,
			hosts: [CONTENT_HOSTNAME],
			path: `/${pathPrefix}/${account.issueLinkKey(node.file)}/${encodeURIComponent(node.name)}`,
			expires: formatTime(Date.now() + LINK_LIFETIME_MS, request),
		};
	}

	return express
		.Router()
		.use((request, response, next) =>
			account.isAuthorized(request) ? next() : refuseToken(request, response),
		)
		.get("/userinfo", (_request, response) => {
			response.json({ result: 0, userid: account.id, email: account.email, emailverified: true });
		})
		.get("/listfolder", (request, response) => {
			response.json(listDirectory(request));
		})
		.get("/getfilelink", (request, response) => {
			response.json(createLink(request, "file"));
		})
		.get("/getaudiolink", (request, response) => {
			const bitrateKbps = Number(request.query.abitrate ?? 192);
			if (bitrateKbps >= 16 && bitrateKbps <= 320) {
				response.json(createLink(request, `audio/${bitrateKbps}`));
			} else {
				// The reference gives the range, but no result code for a value outside it.
				response.sendStatus(400);
			}
		});
}

function createContentRouter(account: FakeCloudAccount): Router {
	const router = createLinkRouter(account, { path: "/file/:linkKey/:name", expiredStatus: 410 });
	return router.get("/audio/:bitrateKbps/:linkKey/:name", async (request, response) => {
		const file = account.findLinkedFile(request.params.linkKey);
		if (file === null) {
			response.sendStatus(410);
		} else {
			await sendTranscode(response, file.bytes, {
				bitrateKbps: Number(request.params.bitrateKbps),
				startSeconds: Number(request.query.start ?? 0),
			});
		}
	});
}

export function createFakePCloud(options: FakeProviderOptions): FakeProvider {
	const account = new FakeCloudAccount("pCloud", options, "untilRevoked");
	return account.createProvider({
		"my.pcloud.com": createConsentRouter(account, {
			path: "/oauth2/authorize",
			responseType: "token",
			createGrant: () => ({
				access_token: account.issueAccessToken(),
				token_type: "bearer",
				userid: String(account.id),
				locationid: "2",
				hostname: REGION_HOSTNAME,
			}),
		}),
		"api.pcloud.com": express.Router().use(refuseToken),
		[REGION_HOSTNAME]: createApiRouter(account),
		[CONTENT_HOSTNAME]: createContentRouter(account),
	});
}
