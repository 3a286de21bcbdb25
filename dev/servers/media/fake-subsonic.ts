import { type Request, type Response, Router } from "express";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { sendContent } from "../send-content";
import { FakeCatalog, hashMd5 } from "./fake-catalog";
import {
	OPEN_SUBSONIC_METHODS,
	requireEntry,
	requireParameter,
	SUBSONIC_METHODS,
	type SubsonicCall,
	SubsonicFailure,
} from "./fake-subsonic-methods";
import { sendCover, sendTranscode } from "./media-responses";

const DEFAULT_BITRATE_KBPS = 192;
const NAVIDROME_ENVELOPE = { version: "1.16.1", type: "navidrome", openSubsonic: true };
const LEGACY_ENVELOPE = { version: "1.10.2" };

function isLoginValid(call: SubsonicCall, login: FakeProviderOptions["login"]): boolean {
	const isUserKnown = requireParameter(call, "u") === login.username;
	const token = call.parameters.t;
	if (call.isOpenSubsonic && token !== undefined) {
		return isUserKnown && token === hashMd5(login.password + requireParameter(call, "s"));
	}
	const password = requireParameter(call, "p");
	const isEncoded = password.startsWith("enc:");
	const plainPassword = isEncoded ? Buffer.from(password.slice(4), "hex").toString() : password;
	return isUserKnown && plainPassword === login.password;
}

function sendEnvelope(response: Response, call: SubsonicCall, result: object): void {
	const envelope = call.isOpenSubsonic ? NAVIDROME_ENVELOPE : LEGACY_ENVELOPE;
	if (result instanceof SubsonicFailure) {
		const error = { code: result.code, message: result.message };
		response.json({ "subsonic-response": { status: "failed", ...envelope, error } });
	} else {
		response.json({ "subsonic-response": { status: "ok", ...envelope, ...result } });
	}
}

async function sendStream(request: Request, response: Response, call: SubsonicCall): Promise<void> {
	const track = requireEntry(call.index.tracksById, requireParameter(call, "id"));
	const { format, maxBitRate, timeOffset } = call.parameters;
	if (format !== "mp3") {
		sendContent(request, response, track);
		return;
	}
	await sendTranscode(response, track.bytes, {
		bitrateKbps: Number(maxBitRate ?? DEFAULT_BITRATE_KBPS),
		startSeconds: call.isOpenSubsonic ? Number(timeOffset ?? 0) : 0,
	});
}

function sendCoverArt(response: Response, call: SubsonicCall): void {
	const trackId = /^mf-(\d+)$/.exec(requireParameter(call, "id"))?.[1] ?? "";
	const { cover } = requireEntry(call.index.tracksById, trackId);
	if (!cover) {
		throw new SubsonicFailure(70, "Cover art not found.");
	}
	sendCover(response, cover);
}

/**
 * "navidrome" is an OpenSubsonic server. "subsonic" is an old one, like Supysonic: it has no token
 * sign-in and no extensions, and its search ignores musicFolderId.
 */
export function createFakeSubsonic(
	provider: "subsonic" | "navidrome",
	{ library, login }: FakeProviderOptions,
): FakeProvider {
	const isOpenSubsonic = provider === "navidrome";
	const methods = isOpenSubsonic ? OPEN_SUBSONIC_METHODS : SUBSONIC_METHODS;
	const catalog = new FakeCatalog(library);
	// The protocol issues nothing to revoke, so the login is refused until a sign-in pings again.
	let isRevoked = false;

	function authenticateCall(method: string, call: SubsonicCall): void {
		requireParameter(call, "v");
		requireParameter(call, "c");
		if (!isLoginValid(call, login) || (isRevoked && method !== "ping")) {
			throw new SubsonicFailure(40, "Wrong username or password.");
		}
		isRevoked = false;
	}

	const router = Router().get("/rest/:method", async (request, response) => {
		const method = request.params.method.replace(/\.view$/, "");
		const parameters = request.query as SubsonicCall["parameters"];
		const call = { index: catalog.getIndex(), isOpenSubsonic, parameters };
		try {
			authenticateCall(method, call);
			const handleMethod = methods[method];
			if (method === "stream") {
				await sendStream(request, response, call);
			} else if (method === "getCoverArt") {
				sendCoverArt(response, call);
			} else if (!handleMethod) {
				sendEnvelope(response.status(404), call, new SubsonicFailure(0, "Unknown method."));
			} else if (parameters.f === "json") {
				sendEnvelope(response, call, handleMethod(call));
			} else {
				response.type("xml").send('<subsonic-response status="ok"/>');
			}
		} catch (error) {
			if (!(error instanceof SubsonicFailure)) {
				throw error;
			}
			sendEnvelope(response, call, error);
		}
	});

	return {
		routers: { [provider]: router },
		// Subsonic credentials and content URLs do not expire.
		expireTokens: () => undefined,
		revokeAccess: () => {
			isRevoked = true;
		},
	};
}
