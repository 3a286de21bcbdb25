import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { Screen } from "~/components/screen/screen";
import { SheetBody, SheetHeader } from "~/components/sheets/sheet-parts";
import { openSheet } from "~/components/sheets/sheet-stack";
import { Text } from "~/primitives/text";
import { useListPadding } from "~/state/layout";
import licenses from "./licenses.json";

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesPage(): ReactElement {
	const { t } = useTranslation("settings");
	const listPadding = useListPadding();
	const showLicense = ({ name, license, textIndex }: LicensedPackage): void =>
		openSheet(name, () => (
			<>
				<SheetHeader title={name} subtitle={license} />
				<SheetBody>
					<Text variant="secondary" selectable>
						{licenses.texts[textIndex] || t("licenses.missingText")}
					</Text>
				</SheetBody>
			</>
		));
	return (
		<Screen title={t("licenses.title")}>
			<FlashList
				data={licenses.packages}
				keyExtractor={(item) => item.name}
				renderItem={({ item }) => (
					<ListRow title={item.name} subtitle={item.license} onPress={() => showLicense(item)} />
				)}
				contentContainerStyle={listPadding}
			/>
		</Screen>
	);
}
