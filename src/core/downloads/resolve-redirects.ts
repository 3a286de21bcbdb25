import type { Downloader, HttpTarget } from "../platform/downloader";
import { throwIfCancelled } from "../utilities/async";
import { TransferError } from "./transfer-error";

const MAX_REDIRECT_COUNT = 5;

/** A home server that upgrades http to https on its own host is still the source. */
function canReceiveHeaders(sourceUrl: URL, redirectUrl: URL): boolean {
	const isUpgrade =
		sourceUrl.protocol === "http:" &&
		redirectUrl.protocol === "https:" &&
		sourceUrl.hostname === redirectUrl.hostname;
	return isUpgrade || sourceUrl.origin === redirectUrl.origin;
}

/**
 * The downloader resends a task's headers after a redirect, so a request with headers is followed
 * here first. The result either does not redirect or has no headers.
 */
export async function resolveRedirects(
	downloader: Pick<Downloader, "fetchRedirectLocation">,
	{ url, headers }: HttpTarget,
	signal: AbortSignal,
): Promise<HttpTarget> {
	if (Object.keys(headers).length === 0) {
		return { url, headers };
	}
	let currentUrl = url;
	for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
		const location = await downloader
			.fetchRedirectLocation({ url: currentUrl, headers }, signal)
			.catch(() => {
				throwIfCancelled(signal);
				throw new TransferError("incomplete", "The request that checks for a redirect failed.");
			});
		if (location === null) {
			return { url: currentUrl, headers };
		}
		const redirectUrl = new URL(location, currentUrl);
		if (!canReceiveHeaders(new URL(currentUrl), redirectUrl)) {
			return { url: redirectUrl.href, headers: {} };
		}
		currentUrl = redirectUrl.href;
	}
	throw new TransferError(
		"invalidResponse",
		`The source redirected more than ${MAX_REDIRECT_COUNT} times.`,
	);
}
