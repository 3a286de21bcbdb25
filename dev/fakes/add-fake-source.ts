import type { Services } from "~/core/create-services";
import { type CloudProvider, isCloudProvider, type ServerProvider } from "~/core/models/source";
import { signInToCloudDrive } from "~/core/sources/cloud/sign-in-to-cloud-drive";
import { signInToServer } from "~/core/sources/media-servers/sign-in-to-server";

/** Signs in to a fake provider and includes all its directories. Returns the source id. */
export async function addFakeSource(
	{ platform, sources }: Services,
	provider: CloudProvider | ServerProvider,
	server: { url: string; login: { username: string; password: string } },
): Promise<string> {
	const address = `${server.url}/${provider}`;
	const connection = isCloudProvider(provider)
		? await signInToCloudDrive(provider, platform)
		: await signInToServer(
				provider,
				{ address, ...server.login, isPlainPasswordAllowed: true },
				platform,
			);
	if (!connection) {
		throw new Error(`The sign-in to provider "${provider}" was cancelled.`);
	}
	const sourceId = await sources.connect(connection);
	const directories = await sources.listDirectories(sourceId, null);
	await sources.saveScanDirectories(
		sourceId,
		directories.map((directory) => ({ ...directory, isIncluded: true })),
	);
	return sourceId;
}
