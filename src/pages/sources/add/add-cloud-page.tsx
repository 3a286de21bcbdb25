import { Box, Cloud, CloudConnection, Dropbox, GoogleDrive } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "~/components/banner";
import { Card } from "~/components/card";
import { ScrollScreen } from "~/components/screen/screen";
import { SettingRow } from "~/components/setting-row";
import { connectCloudDrive } from "~/components/sources/connect-source";
import { CLOUD_PROVIDERS, type CloudProvider } from "~/core/models/source";
import { isCloudDriveAvailable } from "~/core/sources/cloud/cloud-drives";
import type { IconComponent } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useIsOnline } from "~/state/device";
import { useServices } from "~/state/services";
import { leaveSignIn } from "./leave-sign-in";

const PROVIDER_ICONS: Record<CloudProvider, IconComponent> = {
	googleDrive: GoogleDrive,
	dropbox: Dropbox,
	oneDrive: Cloud,
	box: Box,
	pCloud: CloudConnection,
};

export function AddCloudPage(): ReactElement {
	const { t } = useTranslation("sources");
	const services = useServices();
	const isOnline = useIsOnline();
	const [pendingProvider, setPendingProvider] = useState<CloudProvider | null>(null);

	const connectProvider = async (provider: CloudProvider): Promise<void> => {
		setPendingProvider(provider);
		await connectCloudDrive(services, provider, leaveSignIn);
		setPendingProvider(null);
	};

	return (
		<ScrollScreen title={t("add.cloud")}>
			<OfflineBanner />
			<Card>
				{CLOUD_PROVIDERS.map((provider) => {
					const isAvailable = isCloudDriveAvailable(provider, services.platform.configuration);
					return (
						<SettingRow
							key={provider}
							icon={PROVIDER_ICONS[provider]}
							title={t(`providers.${provider}`)}
							subtitle={isAvailable ? undefined : t("cloud.unavailable")}
							trailing={provider === pendingProvider ? <Spinner /> : undefined}
							disabled={!isOnline || pendingProvider !== null}
							onPress={isAvailable ? () => connectProvider(provider) : undefined}
						/>
					);
				})}
			</Card>
			<Text variant="callout" color="secondaryText">
				{t("cloud.hint")}
			</Text>
		</ScrollScreen>
	);
}
