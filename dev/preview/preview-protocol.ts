/** What the preview in the browser and its backend in Node agree on. */

export const DEFAULT_BACKEND_PORT = 8082;
/** An end-to-end test sets this localStorage key to use a backend of its own. */
export const BACKEND_URL_STORAGE_KEY = "tunebrook.backendUrl";
export const CALL_CONTENT_TYPE = "application/vnd.msgpack";
export const APP_FILES_ROUTE = "/files/";
export const PHONE_FILES_ROUTE = "/phone/";
export const OAUTH_REDIRECT_ROUTE = "/oauth-redirect";

export interface BackendDescription {
	fakeProvidersUrl: string;
	apiUrl: string | null;
	login: { username: string; password: string };
	hasDeveloperPanel: boolean;
}

export interface ProviderFaults {
	isSlow: boolean;
	isUnauthorized: boolean;
	isUnreachable: boolean;
}

export type CallReply = { value: unknown } | { errorMessage: string };

export function encodePath(path: string): string {
	return path.split("/").map(encodeURIComponent).join("/");
}
