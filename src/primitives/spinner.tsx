import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "~/theme/themes";

export function Spinner({ color = "accent" }: { color?: ColorName }): ReactElement {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	return <ActivityIndicator aria-label={t("loading")} color={theme.colors[color]} />;
}
