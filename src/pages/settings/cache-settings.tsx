import { Broom, Layer } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/card";
import { SettingRow } from "~/components/setting-row";
import { confirmAction } from "~/components/sheets/confirm-sheet";
import { BYTES_PER_MEGABYTE } from "~/core/downloads/cache-store";
import { CACHE_LIMITS_MEGABYTES } from "~/core/settings/settings";
import { showToast } from "~/primitives/toast";
import { useCacheSize } from "~/state/downloads";
import { formatBytes } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { OptionSettingRow } from "./option-setting-row";

export function CacheSettings(): ReactElement {
	const { t } = useTranslation("settings");
	const { streamCache } = useServices();
	const sizeBytes = useCacheSize().data ?? 0;
	const size = formatBytes(sizeBytes);
	const confirmClear = async (): Promise<void> => {
		if (sizeBytes === 0) {
			showToast(t("clearCache.alreadyEmpty"));
			return;
		}
		const isConfirmed = await confirmAction({
			title: t("clearCache.confirmTitle"),
			message: t("clearCache.confirmMessage", { size }),
			confirmLabel: t("clearCache.title"),
			isDestructive: true,
		});
		if (isConfirmed) {
			await streamCache.clear();
			showToast(t("clearCache.done"));
		}
	};
	return (
		<Card>
			<OptionSettingRow
				name="cacheLimitMegabytes"
				icon={Layer}
				title={t("cacheLimit.title")}
				explanation={t("cacheLimit.explanation")}
				options={CACHE_LIMITS_MEGABYTES.map((megabytes) => ({
					value: megabytes,
					label: formatBytes(megabytes * BYTES_PER_MEGABYTE),
				}))}
			/>
			<SettingRow
				icon={Broom}
				title={t("clearCache.title")}
				subtitle={sizeBytes > 0 ? t("clearCache.used", { size }) : t("clearCache.empty")}
				trailing={null}
				onPress={() => runAction(confirmClear)}
			/>
		</Card>
	);
}
