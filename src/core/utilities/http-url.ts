/** Returns null for any other scheme, so that untrusted text cannot name a file on the phone. */
export function parseHttpUrl(text: string, baseUrl?: string): URL | null {
	try {
		const url = new URL(text, baseUrl);
		return url.protocol === "http:" || url.protocol === "https:" ? url : null;
	} catch {
		return null;
	}
}
