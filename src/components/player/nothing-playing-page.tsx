import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { dismissAndOpen } from "../screen/navigation";
import { Screen } from "../screen/screen";
import { EmptyState } from "../states/empty-state";

export function NothingPlayingPage({ title }: { title: string }): ReactElement {
	const { t } = useTranslation("player");
	return (
		<Screen title={title} header="close">
			<EmptyState
				title={t("empty.title")}
				message={t("empty.message")}
				action={{ label: t("empty.action"), onPress: () => dismissAndOpen("/") }}
			/>
		</Screen>
	);
}
