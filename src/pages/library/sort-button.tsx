import { Sort as SortIcon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ToolbarButton } from "~/components/library/list-toolbar";
import { OptionList } from "~/components/sheets/option-sheet";
import { SheetHeader } from "~/components/sheets/sheet-parts";
import { openSheet } from "~/components/sheets/sheet-stack";
import { SORT_FIELDS, type Sort, type SortField } from "~/core/models/sort";
import { type LibraryTab, updateSettings } from "~/core/settings/settings";
import { useSetting } from "~/state/device";
import { useServices } from "~/state/services";

/** Below this width, in text-scaled points, the toolbar has no room for the field's name. */
const MIN_LABELED_WIDTH = 380;
const DESCENDING_FIELDS: SortField[] = ["dateAdded", "playCount", "year"];

export function SortButton({ tab }: { tab: LibraryTab }): ReactElement {
	const { t } = useTranslation("library");
	const { settings } = useServices();
	const tabSorts = useSetting("tabSorts");
	const { width, fontScale } = useWindowDimensions();
	const sort = tabSorts[tab];
	const fieldName = t(`sort.fields.${sort.field}`);
	const getDirectionName = (isDescending: boolean): string =>
		t(`sort.${isDescending ? "descending" : "ascending"}.${sort.field}`);

	const openSortSheet = (): void =>
		openSheet(t("sort.title"), (close) => {
			const saveSort = (newSort: Sort): void => {
				updateSettings(settings, { tabSorts: { ...tabSorts, [tab]: newSort } });
				close();
			};
			return (
				<>
					<SheetHeader title={t("sort.title")} />
					<OptionList
						options={SORT_FIELDS.map((field) => ({
							value: field,
							label: t(`sort.fields.${field}`),
						}))}
						selectedValue={sort.field}
						onSelect={(field) =>
							saveSort(
								field === sort.field
									? sort
									: { field, isDescending: DESCENDING_FIELDS.includes(field) },
							)
						}
					/>
					<View style={styles.divider} />
					<OptionList
						options={[false, true].map((isDescending) => ({
							value: isDescending,
							label: getDirectionName(isDescending),
						}))}
						selectedValue={sort.isDescending}
						onSelect={(isDescending) => saveSort({ ...sort, isDescending })}
					/>
				</>
			);
		});

	return (
		<ToolbarButton
			icon={SortIcon}
			label={width / fontScale < MIN_LABELED_WIDTH ? undefined : fieldName}
			aria-label={t("sort.buttonWithDirection", {
				field: fieldName,
				direction: getDirectionName(sort.isDescending),
			})}
			onPress={openSortSheet}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	divider: {
		height: 1,
		marginHorizontal: theme.space(2.5),
		marginVertical: theme.space(1),
		backgroundColor: theme.colors.divider,
	},
}));
