import { SheetBody, SheetHeader } from "~/components/sheets/sheet-parts";
import { openSheet } from "~/components/sheets/sheet-stack";
import type { BackupMeta } from "~/core/backup/backup-api";
import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { formatBackupTime } from "./format-backup-time";

interface ReplaceChoices {
	onRestore: () => void;
	onReplace: () => void;
}

export function showReplaceBackupSheet(meta: BackupMeta, choices: ReplaceChoices): void {
	const t = i18n.getFixedT(null, "backup");
	const message = t("replace.message", { date: formatBackupTime(meta.lastBackupAt) });
	openSheet(t("replace.title"), (close) => {
		const closeAndRun = (action: () => void) => (): void => {
			close();
			action();
		};
		return (
			<>
				<SheetHeader title={t("replace.title")} subtitle={message} />
				<SheetBody>
					<Button label={t("replace.restore")} onPress={closeAndRun(choices.onRestore)} />
					<Button
						variant="destructive"
						label={t("replace.confirm")}
						onPress={closeAndRun(choices.onReplace)}
					/>
					<Button variant="tonal" label={i18n.t("actions.cancel")} onPress={close} />
				</SheetBody>
			</>
		);
	});
}
