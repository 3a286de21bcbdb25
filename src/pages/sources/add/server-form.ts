import { z } from "zod";
import type { ServerProvider } from "~/core/models/source";
import { SignInError, type SignInFailureReason } from "~/core/sources/media-servers/sign-in-error";
import { i18n } from "~/i18n";
import { describeError } from "~/state/run-action";

/** Jellyfin and Emby allow an account without a password. */
export const serverFormSchema = z.object({
	address: z
		.string()
		.trim()
		.min(1, { error: () => i18n.t("sources:server.addressRequired") }),
	username: z
		.string()
		.trim()
		.min(1, { error: () => i18n.t("sources:server.usernameRequired") }),
	password: z.string(),
	twoFactorCode: z.string().trim(),
});

export type ServerFormValues = z.infer<typeof serverFormSchema>;

const FIELD_BY_REASON: Partial<Record<SignInFailureReason, keyof ServerFormValues>> = {
	invalidAddress: "address",
	unreachable: "address",
	certificate: "address",
	wrongServerType: "address",
	plainPasswordConsentRequired: "address",
	wrongCredentials: "password",
	twoFactorRequired: "twoFactorCode",
	wrongTwoFactorCode: "twoFactorCode",
};

/** "root" is the form as a whole. */
export function getErrorField(error: unknown): keyof ServerFormValues | "root" {
	return (error instanceof SignInError && FIELD_BY_REASON[error.reason]) || "root";
}

export function describeSignInError(error: unknown, provider: ServerProvider): string {
	return error instanceof SignInError
		? i18n.t(`sources:signInErrors.${error.reason}`, {
				provider: i18n.t(`sources:providers.${provider}`),
			})
		: describeError(error);
}
