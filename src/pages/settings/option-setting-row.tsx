import type { ReactElement } from "react";
import { SettingRow } from "~/components/setting-row";
import { type SheetOption, showOptionSheet } from "~/components/sheets/option-sheet";
import { type Settings, updateSettings } from "~/core/settings/settings";
import type { IconComponent } from "~/primitives/icon";
import { useSetting } from "~/state/device";
import { joinDetails } from "~/state/format";
import { useServices } from "~/state/services";

interface OptionSettingRowProps<Name extends keyof Settings> {
	name: Name;
	options: SheetOption<Settings[Name]>[];
	icon: IconComponent;
	title: string;
	/** Follows the selected option's label in the subtitle. */
	note?: string;
	/** Shown in the sheet, above the options. */
	explanation?: string;
}

/** Shows the selected option of the setting `name`, and opens a sheet with all of them. */
export function OptionSettingRow<Name extends keyof Settings>({
	name,
	options,
	icon,
	title,
	note,
	explanation,
}: OptionSettingRowProps<Name>): ReactElement {
	const { settings } = useServices();
	const selectedValue = useSetting(name);
	const selectedLabel = options.find((option) => option.value === selectedValue)?.label;
	return (
		<SettingRow
			icon={icon}
			title={title}
			subtitle={joinDetails(selectedLabel, note)}
			onPress={() =>
				showOptionSheet({
					title,
					subtitle: explanation,
					options,
					selectedValue,
					onSelect: (value) => updateSettings(settings, { [name]: value }),
				})
			}
		/>
	);
}
