import { expect, it } from "@jest/globals";
import { CLOUD_PROVIDERS } from "../../models/source";
import { isOAuthRedirect } from "./is-oauth-redirect";
import { getRedirectUri } from "./redirect-uris";

it.each(CLOUD_PROVIDERS)("recognizes the redirect of %s", (provider) => {
	expect(isOAuthRedirect(`${getRedirectUri(provider, "abc123")}?code=1&state=2`)).toBe(true);
});

it.each(["/", "tunebrook://", "tunebrook://player"])("leaves the link %s to the router", (url) => {
	expect(isOAuthRedirect(url)).toBe(false);
});
