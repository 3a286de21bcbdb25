import { CloudCross, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { ApiError } from "~/core/api/api-client";
import { BackupError } from "~/core/backup/backup-error";
import { CancelledError } from "~/core/utilities/async";
import { describeBackupError } from "./describe-backup-error";

interface FailureBannerProps {
	error: Error | null;
	onRetry: () => void;
}

/** Renders nothing without an error, or for a cancellation. */
export function FailureBanner({ error, onRetry }: FailureBannerProps): ReactElement | null {
	const { t } = useTranslation();
	if (!error || error instanceof CancelledError) {
		return null;
	}
	const isDisconnected =
		error instanceof ApiError && (error.reason === "offline" || error.reason === "unreachable");
	const canRetry = !(error instanceof BackupError);
	return (
		<Banner
			tone={isDisconnected ? "warning" : "error"}
			icon={isDisconnected ? CloudCross : Warning2}
			message={describeBackupError(error)}
			action={canRetry ? { label: t("actions.retry"), onPress: () => onRetry() } : undefined}
		/>
	);
}
