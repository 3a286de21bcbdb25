import { CloudCross } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner, OfflineBanner } from "~/components/banner";
import { GrantAccessBanner, ReconnectBanner } from "~/components/sources/source-banners";
import type { Source } from "~/core/models/source";
import { useIsOnline } from "~/state/device";
import { formatSourceName } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SCREEN_MARGIN } from "~/theme/themes";

export function LibraryBanners(): ReactElement | null {
	const { t } = useTranslation("library");
	const { localLibrary, sources } = useServices();
	const isOnline = useIsOnline();
	const hasAccess = useObservable(localLibrary.permission) === "granted";
	// Offline, one banner stands for every unreachable source.
	const notableSources = useObservable(sources.list).filter(
		({ status }) => status !== "connected" && (isOnline || status !== "unreachable"),
	);
	if (isOnline && hasAccess && notableSources.length === 0) {
		return null;
	}
	return (
		<View style={styles.banners}>
			<OfflineBanner message={t("banners.offline")} />
			<GrantAccessBanner />
			{notableSources.map((source) => (
				<SourceBanner key={source.id} source={source} />
			))}
		</View>
	);
}

function SourceBanner({ source }: { source: Source }): ReactElement {
	const { t } = useTranslation(["library", "common"]);
	const { scanner } = useServices();
	const name = formatSourceName(source);
	if (source.status === "needsAuth") {
		return <ReconnectBanner source={source} />;
	}
	if (source.status === "unreachable") {
		return (
			<Banner
				icon={CloudCross}
				message={t("banners.unreachable", { name })}
				action={{
					label: t("common:actions.retry"),
					onPress: () => runAction(() => scanner.scan(source.id)),
				}}
			/>
		);
	}
	return (
		<Banner
			message={t("banners.scanning", { name, count: source.scanCounts.importedCount })}
			action={{
				label: t("common:actions.cancel"),
				onPress: () => runAction(() => scanner.cancel(source.id)),
			}}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	banners: { gap: theme.space(1), paddingHorizontal: SCREEN_MARGIN, paddingTop: theme.space(1) },
}));
