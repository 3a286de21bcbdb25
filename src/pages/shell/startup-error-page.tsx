import { reloadAppAsync } from "expo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useUnistyles } from "react-native-unistyles";
import { ErrorState } from "~/components/states/empty-state";

/** Renders without services or the router. */
export function StartupErrorPage(): ReactElement {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	return (
		<SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
			<SafeAreaView edges={["top"]} style={{ flex: 1 }}>
				<ErrorState
					title={t("startup.title")}
					message={t("startup.message")}
					onRetry={reloadAppAsync}
				/>
			</SafeAreaView>
		</SafeAreaProvider>
	);
}
