import { goBack } from "~/components/screen/navigation";
import { showPromptSheet } from "~/components/sheets/prompt-sheet";
import { SheetBody, SheetHeader } from "~/components/sheets/sheet-parts";
import { openSheet } from "~/components/sheets/sheet-stack";
import type { Services } from "~/core/create-services";
import type { Source } from "~/core/models/source";
import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { showToast } from "~/primitives/toast";
import { runAction } from "~/state/run-action";

const MAX_NAME_LENGTH = 60;

function validateName(name: string): string | undefined {
	if (name.trim() === "") {
		return i18n.t("sources:detail.nameRequired");
	}
	return name.trim().length > MAX_NAME_LENGTH
		? i18n.t("nameTooLong", { maxLength: MAX_NAME_LENGTH })
		: undefined;
}

export function showRenameSheet({ sources }: Services, source: Source): void {
	showPromptSheet({
		title: i18n.t("sources:detail.rename"),
		fieldLabel: i18n.t("sources:detail.name"),
		submitLabel: i18n.t("actions.save"),
		initialText: source.displayName,
		validate: validateName,
		onSubmit: (name) => sources.rename(source.id, name.trim()),
	});
}

export async function showRemoveSheet({ sources }: Services, source: Source): Promise<void> {
	const count = await sources.countDownloads(source.id);
	const name = source.displayName;
	const title = i18n.t("sources:remove.title", { name });
	openSheet(title, (close) => {
		const removeSource = (shouldKeepDownloads: boolean): Promise<void> =>
			runAction(async () => {
				close();
				goBack();
				await sources.remove(source.id, { shouldKeepDownloads });
				showToast(i18n.t("sources:remove.done", { name }));
			});
		return (
			<>
				<SheetHeader title={title} subtitle={i18n.t("sources:remove.message")} />
				<SheetBody>
					{count > 0 && (
						<Button
							label={i18n.t("sources:remove.keepDownloads", { count })}
							onPress={() => removeSource(true)}
						/>
					)}
					<Button
						variant="destructive"
						label={
							count > 0
								? i18n.t("sources:remove.deleteDownloads", { count })
								: i18n.t("sources:remove.confirm")
						}
						onPress={() => removeSource(false)}
					/>
					<Button variant="tonal" label={i18n.t("actions.cancel")} onPress={close} />
				</SheetBody>
			</>
		);
	});
}
