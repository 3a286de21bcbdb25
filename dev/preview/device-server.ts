import { pathToFileURL } from "node:url";
import { decode, encode } from "@msgpack/msgpack";
import express, { type Express } from "express";
import type { NodeFileSystem } from "../node/node-file-system";
import type { NodeMusicStorage } from "../node/node-music-storage";
import { allowLoopbackOrigins } from "../servers/listen";
import {
	APP_FILES_ROUTE,
	CALL_CONTENT_TYPE,
	type CallReply,
	OAUTH_REDIRECT_ROUTE,
	PHONE_FILES_ROUTE,
} from "./preview-protocol";

export interface DeviceAdapters {
	fileSystem: NodeFileSystem;
	musicStorage: NodeMusicStorage;
	[name: string]: object;
}

const OAUTH_REDIRECT_PAGE = `<!doctype html><title>Signed in</title>
<script>opener.postMessage({ redirectUrl: location.href }, "*")</script>`;

/** The browser knows a file by this server's URL for it, and the Node adapters by its file URL. */
function convertUri(parameter: unknown, origin: string, adapters: DeviceAdapters): unknown {
	const storageByRoute = {
		[APP_FILES_ROUTE]: adapters.fileSystem,
		[PHONE_FILES_ROUTE]: adapters.musicStorage,
	};
	for (const [route, storage] of Object.entries(storageByRoute)) {
		if (typeof parameter === "string" && parameter.startsWith(origin + route)) {
			const path = decodeURIComponent(parameter.slice(origin.length + route.length));
			return pathToFileURL(storage.resolvePath(path)).href;
		}
	}
	return parameter ?? undefined;
}

/** Serves the Node adapters and their files to the preview, as the phone's storage. */
export function createDeviceServer(adapters: DeviceAdapters): Express {
	const app = express().use(allowLoopbackOrigins);
	app.use(APP_FILES_ROUTE, express.static(adapters.fileSystem.rootDirectory));
	app.use(
		PHONE_FILES_ROUTE,
		express.static(adapters.musicStorage.rootDirectory, { dotfiles: "allow" }),
	);
	app.get(OAUTH_REDIRECT_ROUTE, (_request, response) => {
		response.send(OAUTH_REDIRECT_PAGE);
	});
	app.post(
		"/call/:adapter/:method",
		express.raw({ type: CALL_CONTENT_TYPE, limit: "1gb" }),
		async (request, response) => {
			let reply: CallReply;
			try {
				const adapter = adapters[request.params.adapter] ?? {};
				const parameters = (decode(request.body) as unknown[]).map((parameter) =>
					convertUri(parameter, `http://${request.host}`, adapters),
				);
				const method = Reflect.get(adapter, request.params.method);
				reply = { value: await Reflect.apply(method, adapter, parameters) };
			} catch (error) {
				reply = { errorMessage: String(error) };
			}
			response.type(CALL_CONTENT_TYPE).send(Buffer.from(encode(reply)));
		},
	);
	return app;
}
