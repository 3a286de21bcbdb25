import { type Href, router } from "expo-router";
import { goBack } from "~/components/screen/navigation";

/** `nextHref` is the result of saveConnection. */
export function leaveSignIn(nextHref: Href | null): void {
	if (nextHref) {
		router.replace(nextHref);
	} else {
		goBack();
	}
}
