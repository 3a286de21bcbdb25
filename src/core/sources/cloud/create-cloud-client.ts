import type { CloudProvider } from "../../models/source";
import { createFileTreeClient } from "../file-tree/file-tree-client";
import type { SourceClient, SourceClientContext } from "../source-client";
import { CLOUD_DRIVES, createCloudApi } from "./cloud-drives";

/** The client owns the account's token session, so a source must have only one client. */
export function createCloudClient(
	provider: CloudProvider,
	context: SourceClientContext,
): SourceClient {
	const drive = CLOUD_DRIVES[provider];
	const api = createCloudApi(provider, context.platform, context.credentialStore);
	return createFileTreeClient({
		...drive.createDriver(api),
		// The root itself is offered, because files can sit directly in it.
		listRootDirectories: async () => [{ id: drive.rootDirectoryId, name: drive.name, path: "" }],
	});
}
