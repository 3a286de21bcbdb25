import { SourceError } from "~/core/sources/source-error";
import { CancelledError } from "~/core/utilities/async";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";

/** Returns a sentence for the user, without ids or status codes. */
export function describeError(error: unknown): string {
	return i18n.t(error instanceof SourceError ? `errors.${error.code}` : "errors.unknown");
}

/** Runs a user's action and shows its failure as a toast. The result never rejects. */
export async function runAction(
	action: () => unknown,
	describe: (error: unknown) => string = describeError,
): Promise<void> {
	try {
		await action();
	} catch (error) {
		if (!(error instanceof CancelledError)) {
			showToast(describe(error), { isError: true });
		}
	}
}
