import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { SectionHeader } from "~/components/section-header";
import type { DownloadSummary } from "~/core/downloads/download-service";
import { Button, type ButtonProps } from "~/primitives/button";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { confirmCancelAll } from "./download-prompts";

interface DownloadSectionHeaderProps {
	summary: DownloadSummary;
	rowIndex: number;
}

/** Renders above the first row of each section: pending, then failed, then finished downloads. */
export function DownloadSectionHeader({
	summary: { pendingCount, failedCount },
	rowIndex,
}: DownloadSectionHeaderProps): ReactElement | null {
	const { t } = useTranslation("downloads");
	const services = useServices();
	const waitReason = useObservable(services.downloads.waitReason);
	if (rowIndex === pendingCount + failedCount) {
		return <SectionHeader isInList title={t("sections.done")} />;
	}
	if (rowIndex === pendingCount) {
		const actions = (
			<>
				<SectionAction
					label={t("clearFailed")}
					accessibilityLabel={t("clearFailedLabel")}
					onPress={() => runAction(() => services.downloads.dismissFailed())}
				/>
				{failedCount > 1 && (
					<SectionAction
						label={t("retryAll")}
						onPress={() => runAction(() => services.downloads.retryFailed())}
					/>
				)}
			</>
		);
		return <SectionHeader isInList title={t("sections.failed")} action={actions} />;
	}
	if (rowIndex === 0) {
		const action = pendingCount > 1 && (
			<SectionAction
				label={t("cancelAll")}
				onPress={() => runAction(() => confirmCancelAll(services, pendingCount))}
			/>
		);
		return (
			<SectionHeader
				isInList
				title={t(waitReason ? "sections.waiting" : "sections.running")}
				action={action}
			/>
		);
	}
	return null;
}

function SectionAction(props: ButtonProps): ReactElement {
	return <Button {...props} variant="text" isCompact style={styles.action} />;
}

const styles = StyleSheet.create((theme) => ({
	// The touch target overhangs, so that the label aligns with the title and the screen margin.
	action: { marginVertical: -theme.space(1.25), marginRight: -theme.space(1.5) },
}));
