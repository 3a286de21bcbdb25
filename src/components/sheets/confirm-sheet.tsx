import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { SheetBody, SheetHeader } from "./sheet-parts";
import { openSheet } from "./sheet-stack";

interface ConfirmOptions {
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
}

/** Resolves to false when the user closes the sheet in any other way. */
export function confirmAction({
	title,
	message,
	confirmLabel,
	cancelLabel = i18n.t("actions.cancel"),
	isDestructive = false,
}: ConfirmOptions): Promise<boolean> {
	return new Promise((resolve) => {
		openSheet(
			title,
			(close) => (
				<>
					<SheetHeader title={title} subtitle={message} />
					<SheetBody>
						<Button
							label={confirmLabel}
							variant={isDestructive ? "destructive" : "filled"}
							onPress={() => {
								resolve(true);
								close();
							}}
						/>
						<Button label={cancelLabel} variant="tonal" onPress={close} />
					</SheetBody>
				</>
			),
			{ onClose: () => resolve(false) },
		);
	});
}

export function confirmDiscard(): Promise<boolean> {
	return confirmAction({
		title: i18n.t("discard.title"),
		message: i18n.t("discard.message"),
		confirmLabel: i18n.t("discard.confirm"),
		cancelLabel: i18n.t("discard.cancel"),
		isDestructive: true,
	});
}
