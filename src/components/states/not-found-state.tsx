import { router } from "expo-router";
import { SearchStatus } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";

export function NotFoundState(): ReactElement {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={SearchStatus}
			title={t("notFound.title")}
			message={t("notFound.message")}
			action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/") }}
		/>
	);
}
