import { Folder2, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Source } from "~/core/models/source";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { Banner } from "../banner";
import { reconnectSource } from "./connect-source";

export function ReconnectBanner({ source }: { source: Source }): ReactElement {
	const { t } = useTranslation("sources");
	const services = useServices();
	return (
		<Banner
			tone="warning"
			icon={Warning2}
			message={t("banners.signedOut", { name: source.displayName })}
			action={{ label: t("banners.reconnect"), onPress: () => reconnectSource(services, source) }}
		/>
	);
}

/** One banner for each source that needs a new sign-in. */
export function ReconnectBanners(): ReactElement[] {
	return useObservable(useServices().sources.list)
		.filter((source) => source.status === "needsAuth")
		.map((source) => <ReconnectBanner key={source.id} source={source} />);
}

/** Renders only while the audio-files permission is missing. */
export function GrantAccessBanner(): ReactElement | null {
	const { t } = useTranslation("sources");
	const { localLibrary } = useServices();
	if (useObservable(localLibrary.permission) === "granted") {
		return null;
	}
	return (
		<Banner
			icon={Folder2}
			message={t("banners.noAccess")}
			action={{
				label: t("banners.grantAccess"),
				onPress: () => runAction(() => localLibrary.requestAccess()),
			}}
		/>
	);
}
