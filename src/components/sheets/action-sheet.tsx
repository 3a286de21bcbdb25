import type { IconComponent } from "~/primitives/icon";
import { runAction } from "~/state/run-action";
import { SheetHeader, type SheetHeaderProps, SheetRow } from "./sheet-parts";
import { openSheet } from "./sheet-stack";

export interface SheetAction {
	label: string;
	icon: IconComponent;
	description?: string;
	isDestructive?: boolean;
	/** Runs as the sheet closes. A rejection shows as a toast. */
	onPress: () => unknown;
}

interface ActionSheetOptions extends SheetHeaderProps {
	/** False stands for an action that does not apply. */
	actions: (SheetAction | false)[];
}

export function showActionSheet({ actions, ...header }: ActionSheetOptions): void {
	openSheet(header.title, (close) => (
		<>
			<SheetHeader {...header} />
			{actions.map(
				(action) =>
					action && (
						<SheetRow
							key={action.label}
							{...action}
							onPress={() => {
								close();
								runAction(action.onPress);
							}}
						/>
					),
			)}
		</>
	));
}
