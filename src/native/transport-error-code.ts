/** The messages of OkHttp and URLSession for a connection that the peer dropped. */
const CONNECTION_RESET_PATTERN =
	/connection reset|unexpected end of stream|stream was reset|connection was lost/i;

/**
 * React Native reports these failures as a general network error, with the system's message as the
 * response text. Reading that text throws for a binary request.
 */
export function getTransportErrorCode(
	request: Pick<XMLHttpRequest, "responseType" | "responseText">,
): "ETIMEDOUT" | "ECONNRESET" | null {
	if (request.responseType !== "" && request.responseType !== "text") {
		return null;
	}
	if (request.responseText === "timeout") {
		return "ETIMEDOUT";
	}
	return CONNECTION_RESET_PATTERN.test(request.responseText) ? "ECONNRESET" : null;
}
