import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "~/theme/themes";

interface SpinnerProps {
	color?: ColorName;
	size?: "small" | "large";
}

export function Spinner({ color = "accent", size = "small" }: SpinnerProps): ReactElement {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	return <ActivityIndicator aria-label={t("loading")} color={theme.colors[color]} size={size} />;
}
