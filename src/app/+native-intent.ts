import type { NativeIntent } from "expo-router";
import { isOAuthRedirect } from "~/core/sources/cloud/is-oauth-redirect";

/** Android delivers an OAuth redirect as a link. The pending sign-in reads it; it is no route. */
export const redirectSystemPath: NativeIntent["redirectSystemPath"] = ({ path, initial }) => {
	if (!isOAuthRedirect(path)) {
		return path;
	}
	return initial ? "/" : null;
};
