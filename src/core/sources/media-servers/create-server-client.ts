import type { ServerProvider } from "~/core/models/source";
import type { SourceClient, SourceClientContext } from "../source-client";
import { SubsonicClient } from "./subsonic/subsonic-client";

export function createServerClient(
	provider: ServerProvider,
	context: SourceClientContext,
): SourceClient {
	const { baseUrl } = context;
	if (baseUrl === null) {
		throw new Error(`A source of provider "${provider}" requires a baseUrl.`);
	}
	return new SubsonicClient({ ...context, baseUrl });
}
