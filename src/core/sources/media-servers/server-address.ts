import { parseHttpUrl } from "../../utilities/http-url";
import { SignInError } from "./sign-in-error";

const MAX_ADDRESS_LENGTH = 2000;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const PAGE_PATTERN = /\/[^/]*\.(html|view)$/i;
const INTERFACE_PATH_PATTERN = /\/(web|app|rest)$/i;

export interface AddressCandidates {
	/** In the order in which to try them. */
	origins: string[];
	/** Each is empty or starts with "/", and has no trailing slash. */
	paths: string[];
}

/** Lists where the server may be. An address with a scheme is tried with that scheme alone. */
export function parseServerAddress(address: string, defaultPort: number): AddressCandidates {
	const text = address.trim();
	const hasScheme = SCHEME_PATTERN.test(text);
	const url =
		text.length > MAX_ADDRESS_LENGTH ? null : parseHttpUrl(hasScheme ? text : `https://${text}`);
	if (!url) {
		throw new SignInError("invalidAddress");
	}
	const origins = [url.origin];
	if (!hasScheme) {
		const hasPort = /^[^/?#]*:\d+([/?#]|$)/.test(text);
		origins.push(new URL(`http://${text}`).origin);
		if (!hasPort) {
			origins.push(`http://${url.hostname}:${defaultPort}`);
		}
	}
	const typedPath = url.pathname.replace(PAGE_PATTERN, "").replace(/\/+$/, "");
	// The typed path stays a candidate, because a reverse proxy can mount a server at "/app".
	return {
		origins,
		paths: [...new Set([typedPath.replace(INTERFACE_PATH_PATTERN, ""), typedPath])],
	};
}
