import { type Href, router } from "expo-router";
import type { Services } from "~/core/create-services";
import { type CloudProvider, isCloudProvider, type Source } from "~/core/models/source";
import { signInToCloudDrive } from "~/core/sources/cloud/sign-in-to-cloud-drive";
import type { SourceConnection } from "~/core/sources/source-client";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { runAction } from "~/state/run-action";

export function getDirectoriesHref(sourceId: string): Href {
	return { pathname: "/sources/[sourceId]/directories", params: { sourceId } };
}

/**
 * Stores a sign-in. A source with chosen directories is scanned again, and null is returned.
 * For any other, it returns the page that chooses them.
 */
export async function saveConnection(
	{ sources, scanner }: Services,
	connection: SourceConnection,
): Promise<Href | null> {
	const sourceId = await sources.connect(connection);
	if ((await sources.getScanDirectories(sourceId)).length === 0) {
		return getDirectoriesHref(sourceId);
	}
	showToast(
		i18n.t("sources:banners.reconnected", { name: sources.getSource(sourceId)?.displayName }),
	);
	runAction(() => scanner.scan(sourceId));
	return null;
}

/** Signs in through the browser. `onConnected` receives the result of saveConnection. */
export function connectCloudDrive(
	services: Services,
	provider: CloudProvider,
	onConnected: (nextHref: Href | null) => void,
): Promise<void> {
	return runAction(
		async () => {
			const connection = await signInToCloudDrive(provider, services.platform);
			if (connection) {
				onConnected(await saveConnection(services, connection));
			}
		},
		() => i18n.t("sources:cloud.failed", { name: i18n.t(`sources:providers.${provider}`) }),
	);
}

export function reconnectSource(services: Services, source: Source): void {
	if (isCloudProvider(source.provider)) {
		// The user can pick another account, which is then a new source.
		connectCloudDrive(services, source.provider, (nextHref) => nextHref && router.push(nextHref));
	} else {
		router.push({ pathname: "/sources/add-server", params: { sourceId: source.id } });
	}
}
