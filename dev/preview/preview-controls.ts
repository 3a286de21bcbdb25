import type { Services } from "~/core/create-services";
import type { CloudProvider, ServerProvider } from "~/core/models/source";
import { addFakeSource } from "../fakes/add-fake-source";
import { callBackend } from "./backend-client";
import { setFontScale } from "./font-scale";
import { previewDevice } from "./preview-device";
import type { BackendDescription } from "./preview-protocol";

/** Lets the browser console and end-to-end tests arrange a state without the screens. */
export interface PreviewControls {
	services: Services;
	device: typeof previewDevice;
	setFontScale: typeof setFontScale;
	/** Signs in, includes every directory and scans. Returns the source id. */
	addSource(provider: CloudProvider | ServerProvider): Promise<string>;
}

declare global {
	interface Window {
		tunebrook: PreviewControls;
	}
}

/** Presses "Allow" on a fake consent page without opening it. */
async function approveConsent(authorizationUrl: string): Promise<string> {
	return callBackend("oauthBrowser", "authorize", authorizationUrl, "");
}

export function exposePreviewControls(services: Services): void {
	const platform = { ...services.platform, oauthBrowser: { authorize: approveConsent } };
	window.tunebrook = {
		services,
		device: previewDevice,
		setFontScale,
		async addSource(provider) {
			const { fakeProvidersUrl, login } = await callBackend<BackendDescription>(
				"backend",
				"describe",
			);
			const server = { url: fakeProvidersUrl, login };
			const sourceId = await addFakeSource({ ...services, platform }, provider, server);
			await services.scanner.scan(sourceId);
			return sourceId;
		},
	};
}
