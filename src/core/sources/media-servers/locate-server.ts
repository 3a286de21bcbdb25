import type { ZodType } from "zod";
import { SourceError } from "../source-error";
import { type ResponseClassifier, SourceHttp } from "../source-http";
import { parseServerAddress } from "./server-address";
import type { SignInPlatform } from "./server-login";
import { SignInError, type SignInFailureReason } from "./sign-in-error";

const PROBE_TIMEOUT_MS = 5000;

/** A request without credentials whose response identifies one kind of server. */
export interface ServerProbe<Identity> {
	defaultPort: number;
	getUrl(baseUrl: string): string;
	schema: ZodType<Identity>;
}

export interface LocatedServer<Identity> {
	baseUrl: string;
	identity: Identity;
}

/** A proxy's TLS port answers plain HTTP with 400, which says nothing about the server type. */
const classifyProbeResponse: ResponseClassifier = (response) =>
	response.status === 400
		? new SourceError("unreachable", "The probe was answered with HTTP status 400.")
		: null;

/** A TLS handshake with a plain HTTP port also fails, so any HTTP answer outranks that failure. */
function getFailureReason(errors: SourceError[]): SignInFailureReason {
	const answer = errors.find((error) => error.code !== "unreachable");
	if (answer?.code === "rateLimited") {
		return "rateLimited";
	}
	if (answer) {
		return answer.details.isTransient ? "serverError" : "wrongServerType";
	}
	return errors.some((error) => error.details.isCertificateError) ? "certificate" : "unreachable";
}

/** Finds the base URL behind a typed address, before any credential is sent to it. */
export async function locateServer<Identity>(
	probe: ServerProbe<Identity>,
	{ address, signal }: { address: string; signal?: AbortSignal },
	platform: SignInPlatform,
): Promise<LocatedServer<Identity>> {
	const { origins, paths } = parseServerAddress(address, probe.defaultPort);
	const http = new SourceHttp(platform, classifyProbeResponse);
	const headers = { Accept: "application/json" };
	const errors: SourceError[] = [];
	for (const origin of origins) {
		for (const path of paths) {
			const baseUrl = origin + path;
			const request = { url: probe.getUrl(baseUrl), headers, timeout: PROBE_TIMEOUT_MS, signal };
			try {
				return { baseUrl, identity: await http.requestJson(request, probe.schema) };
			} catch (error) {
				if (!(error instanceof SourceError)) {
					throw error;
				}
				errors.push(error);
				if (error.code === "unreachable") {
					break;
				}
			}
		}
	}
	throw new SignInError(getFailureReason(errors));
}
