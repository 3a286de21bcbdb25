import { getRedirectScheme, getRedirectUri } from "./redirect-uris";

test.each([
	["googleDrive", "app.tunebrook.player:/oauth2redirect", "app.tunebrook.player"],
	["dropbox", "tunebrook://oauth/redirect", "tunebrook"],
	["oneDrive", "tunebrook://oauth/redirect", "tunebrook"],
	["box", "boxsdk-abc123://boxsdkoauth2redirect", "boxsdk-abc123"],
	["pCloud", "pcloud-oauth://app.tunebrook.player", "pcloud-oauth"],
] as const)("%s keeps its registered redirect URI %s", (provider, redirectUri, scheme) => {
	expect(getRedirectUri(provider, "abc123")).toBe(redirectUri);
	expect(getRedirectScheme(provider, "abc123")).toBe(scheme);
});
