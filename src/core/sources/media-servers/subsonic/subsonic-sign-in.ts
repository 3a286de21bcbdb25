import { md5 } from "@noble/hashes/legacy";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";
import { z } from "zod";
import { hasSourceErrorCode } from "../../source-error";
import { locateServer, type ServerProbe } from "../locate-server";
import type { ServerAccount, ServerLogin, SignInPlatform } from "../server-login";
import { SignInError } from "../sign-in-error";
import {
	buildSubsonicUrl,
	SubsonicApi,
	type SubsonicAuthentication,
	type SubsonicCredential,
	SubsonicError,
} from "./subsonic-api";

const PRODUCT_NAMES = { navidrome: "Navidrome", subsonic: "Subsonic" };
const DEFAULT_PORTS = { subsonic: 4040, navidrome: 4533 };
const SALT_BYTE_COUNT = 8;
/** The specification has 41 and 42. Servers that predate tokens answer 10 or 30. */
const TOKEN_UNSUPPORTED_CODES = [10, 30, 41, 42];

const pingSchema = z.object({ status: z.string(), openSubsonic: z.boolean().optional() });
const extensionsSchema = z.object({
	openSubsonicExtensions: z.array(z.object({ name: z.string() })).default([]),
});

function createProbe(defaultPort: number): ServerProbe<unknown> {
	return {
		defaultPort,
		getUrl: (baseUrl) => buildSubsonicUrl(baseUrl, "ping", {}),
		schema: z.object({ "subsonic-response": pingSchema }),
	};
}

async function listExtensions(api: SubsonicApi, signal?: AbortSignal): Promise<string[]> {
	try {
		const body = await api.requestJson("getOpenSubsonicExtensions", {}, extensionsSchema, signal);
		return body.openSubsonicExtensions.map((extension) => extension.name);
	} catch (error) {
		if (hasSourceErrorCode(error, "notFound")) {
			return [];
		}
		throw error;
	}
}

async function createCredential(
	baseUrl: string,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<SubsonicCredential> {
	const { username, password, signal } = login;
	const verifyLogin = async (
		authentication: SubsonicAuthentication,
	): Promise<SubsonicCredential> => {
		const api = new SubsonicApi(platform, baseUrl, { authentication, extensions: [] });
		const { openSubsonic } = await api.requestJson("ping", {}, pingSchema, signal);
		return { authentication, extensions: openSubsonic ? await listExtensions(api, signal) : [] };
	};
	const salt = bytesToHex(platform.randomSource.getRandomBytes(SALT_BYTE_COUNT));
	try {
		return await verifyLogin({ u: username, t: bytesToHex(md5(password + salt)), s: salt });
	} catch (error) {
		if (!(error instanceof SubsonicError && TOKEN_UNSUPPORTED_CODES.includes(error.subsonicCode))) {
			throw error;
		}
	}
	if (baseUrl.startsWith("http:") && !login.isPlainPasswordAllowed) {
		throw new SignInError("plainPasswordConsentRequired");
	}
	return verifyLogin({ u: username, p: `enc:${bytesToHex(utf8ToBytes(password))}` });
}

export async function signInToSubsonic(
	provider: keyof typeof DEFAULT_PORTS,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<ServerAccount> {
	const { baseUrl } = await locateServer(createProbe(DEFAULT_PORTS[provider]), login, platform);
	const credential = await createCredential(baseUrl, login, platform);
	return {
		// The protocol has no server id. The scheme is left out, so that enabling TLS keeps the id.
		accountId: `${login.username.toLowerCase()}@${baseUrl.replace(/^https?:\/\//, "")}`,
		displayName: `${PRODUCT_NAMES[provider]} (${new URL(baseUrl).hostname})`,
		baseUrl,
		username: login.username,
		credential: JSON.stringify(credential),
	};
}
