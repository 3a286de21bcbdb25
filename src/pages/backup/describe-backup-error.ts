import { PurchaseUnavailableError } from "~/core/account/server-billing";
import { ApiError, type ApiRejection } from "~/core/api/api-client";
import { BackupError } from "~/core/backup/backup-error";
import { i18n } from "~/i18n";
import { formatTotalDuration } from "~/state/format";
import { describeError } from "~/state/run-action";

const t = i18n.getFixedT(null, "backup");

function describeRejection({ status, code, retryAfterMs }: ApiRejection): string {
	if (status === 429) {
		return retryAfterMs
			? t("errors.tooManyRequestsWait", { duration: formatTotalDuration(retryAfterMs) })
			: t("errors.tooManyRequests");
	}
	if (status === 413) {
		return t("errors.tooLarge");
	}
	switch (code) {
		case "INVALID_CODE":
			return t("errors.invalidCode");
		case "UNAUTHORIZED":
			return t("errors.signedOut");
		case "SUBSCRIPTION_REQUIRED":
			return t("paywall.notFound");
		case "SUBSCRIPTION_EXPIRED":
			return t("errors.subscriptionExpired");
		case "BACKUP_NOT_FOUND":
			return t("errors.notFound");
		case "MAIL_UNAVAILABLE":
			return t("errors.mailUnavailable");
		default:
			return t("errors.server");
	}
}

export function describeBackupError(error: unknown): string {
	if (error instanceof BackupError) {
		return t(`errors.${error.code}`);
	}
	if (error instanceof PurchaseUnavailableError) {
		return t("errors.purchaseUnavailable");
	}
	if (!(error instanceof ApiError)) {
		return describeError(error);
	}
	if (error.rejection) {
		return describeRejection(error.rejection);
	}
	return t(
		`errors.${error.reason === "offline" || error.reason === "timeout" ? error.reason : "unreachable"}`,
	);
}
