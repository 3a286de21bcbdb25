import { atom, getDefaultStore } from "jotai";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { createUuid } from "~/core/utilities/identifiers";
import { hideToast } from "~/primitives/toast";

export interface SheetOptions {
	/** Called once, however the sheet closes. */
	onClose?: () => void;
	/** Stops a drag or a tap outside from closing the sheet, so that typed text is not lost. */
	isPersistent?: boolean;
	/** Called on the system's back action. The sheet stays open when it resolves to false. */
	confirmDismiss?: () => Promise<boolean>;
}

export interface Sheet extends SheetOptions {
	id: string;
	/** The accessibility label. */
	label: string;
	content: ReactNode;
	/** True during the closing animation. */
	isClosing: boolean;
}

/** The top sheet is last. */
export const sheetsAtom = atom<Sheet[]>([]);

const store = getDefaultStore();

/** Opens a bottom sheet above every screen. Its content can use the services and the router. */
export function openSheet(
	label: string,
	renderContent: (close: () => void) => ReactNode,
	options: SheetOptions = {},
): void {
	const id = createUuid();
	const content = renderContent(() => closeSheet(id));
	// Both would cover the sheet.
	Keyboard.dismiss();
	hideToast();
	store.set(sheetsAtom, (sheets) => [
		...sheets,
		{ ...options, id, label, content, isClosing: false },
	]);
}

export function closeSheet(id: string): void {
	const sheet = store.get(sheetsAtom).find((candidate) => candidate.id === id);
	if (!sheet || sheet.isClosing) {
		return;
	}
	Keyboard.dismiss();
	store.set(sheetsAtom, (sheets) =>
		sheets.map((other) => (other === sheet ? { ...sheet, isClosing: true } : other)),
	);
	sheet.onClose?.();
}

/** Handles Android's back button and VoiceOver's escape gesture. */
export async function dismissSheet({ id, confirmDismiss }: Sheet): Promise<void> {
	if (!confirmDismiss || (await confirmDismiss())) {
		closeSheet(id);
	}
}

export function removeSheet(id: string): void {
	store.set(sheetsAtom, (sheets) => sheets.filter((sheet) => sheet.id !== id));
}
