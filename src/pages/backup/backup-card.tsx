import { CloudAdd, CloudCross, CloudPlus, Lock1 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/components/card";
import { Button } from "~/primitives/button";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { formatBytes, formatRelativeTime, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { formatBackupTime } from "./format-backup-time";
import type { BackupActions } from "./use-backup-actions";

/** "locked" means that the period for restoring after the subscription's end is over. */
export type CheckState = "checking" | "done" | "failed" | "locked";

interface BackupStatus {
	title: string;
	detail: string;
	/** A spinner shows without one. */
	icon?: IconComponent;
	isBackedUp?: boolean;
}

function useBackupStatus(checkState: CheckState): BackupStatus {
	const { t } = useTranslation("backup");
	const { backup, platform } = useServices();
	const operation = useObservable(backup.operation);
	const meta = useObservable(backup.latestBackup);
	if (operation) {
		return { title: t(`status.${operation}`), detail: t("status.keepOpen") };
	}
	if (checkState === "locked") {
		return { title: t("status.locked"), detail: t("status.lockedDetail"), icon: Lock1 };
	}
	if (meta) {
		return {
			title: t("status.last", {
				time: formatRelativeTime(meta.lastBackupAt, platform.clock.now()),
			}),
			detail: joinDetails(formatBackupTime(meta.lastBackupAt), formatBytes(meta.sizeBytes)),
			icon: checkState === "checking" ? undefined : CloudAdd,
			isBackedUp: true,
		};
	}
	const detail = t("status.noneDetail");
	if (checkState === "checking") {
		return { title: t("status.checking"), detail };
	}
	return checkState === "failed"
		? { title: t("status.unknown"), detail, icon: CloudCross }
		: { title: t("status.none"), detail, icon: CloudPlus };
}

interface BackupCardProps {
	checkState: CheckState;
	actions: BackupActions;
}

export function BackupCard({ checkState, actions }: BackupCardProps): ReactElement {
	const { t } = useTranslation(["backup", "common"]);
	const { backup } = useServices();
	const isBusy = useObservable(backup.operation) !== null;
	const { title, detail, icon, isBackedUp } = useBackupStatus(checkState);
	useAnnouncement(title);
	return (
		<Card isPadded>
			<View style={styles.status}>
				<View style={styles.badge}>
					{icon ? (
						<Icon icon={icon} size={26} color={isBackedUp ? "accent" : "text"} />
					) : (
						<Spinner />
					)}
				</View>
				<View style={styles.texts}>
					<Text role="heading" variant="section">
						{title}
					</Text>
					<Text variant="secondary">{detail}</Text>
				</View>
			</View>
			<Button
				label={t(checkState === "locked" ? "actions.renew" : "actions.backUp")}
				isDisabled={isBusy}
				onPress={actions.startBackup}
			/>
			{isBusy ? (
				<Button
					variant="tonal"
					label={t("common:actions.cancel")}
					onPress={() => backup.cancel()}
				/>
			) : (
				<Button
					variant="tonal"
					label={t("actions.restore")}
					isDisabled={!isBackedUp && checkState !== "failed"}
					onPress={actions.startRestore}
				/>
			)}
			<Text variant="secondary" isCentered>
				{t("explanation")}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	status: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		marginBottom: theme.space(0.5),
	},
	badge: {
		width: 52,
		height: 52,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.tonal,
	},
	texts: { flex: 1, gap: 2 },
}));
