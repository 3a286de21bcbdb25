import express, { type Router } from "express";
import { sendContent } from "../send-content";
import type { FakeCloudAccount } from "./fake-cloud-account";

export interface LinkRouterOptions {
	/** An Express path with a ":linkKey" parameter. */
	path: string;
	expiredStatus: number;
	refusesAuthorization?: boolean;
}

/** Serves pre-authenticated content links. */
export function createLinkRouter(account: FakeCloudAccount, options: LinkRouterOptions): Router {
	return express.Router().get(options.path, (request, response) => {
		const file = account.findLinkedFile(String(request.params.linkKey));
		if (options.refusesAuthorization && request.get("Authorization")) {
			response.sendStatus(401);
		} else if (file === null) {
			response.sendStatus(options.expiredStatus);
		} else {
			sendContent(request, response, file);
		}
	});
}
