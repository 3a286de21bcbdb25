import type {
	NetworkType,
	OAuthBrowser,
	PermissionName,
	PermissionStatus,
} from "~/core/platform/device";
import { FakeClock } from "../fakes/fake-clock";
import {
	FakeAppLifecycle,
	FakeNetworkMonitor,
	FakePermissions,
	FakeSystemAppearance,
} from "../fakes/fake-device";
import { backendUrl } from "./backend-client";

const NETWORK_TYPE_KEY = "tunebrook.networkType";
const PERMISSIONS_KEY = "tunebrook.permissions";
const POPUP_POLL_INTERVAL_MS = 200;

/** Keeps the answers across a reload, as a phone does across a relaunch. */
class StoredPermissions extends FakePermissions {
	constructor() {
		super();
		Object.assign(this.statuses, JSON.parse(localStorage.getItem(PERMISSIONS_KEY) ?? "{}"));
	}

	override async request(name: PermissionName): Promise<PermissionStatus> {
		const status = await super.request(name);
		localStorage.setItem(PERMISSIONS_KEY, JSON.stringify(this.statuses));
		return status;
	}
}

/** The fakes that the developer panel and end-to-end tests control. */
export const previewDevice = {
	clock: new FakeClock(),
	networkMonitor: new FakeNetworkMonitor(
		(localStorage.getItem(NETWORK_TYPE_KEY) as NetworkType | null) ?? "wifi",
	),
	appLifecycle: new FakeAppLifecycle(),
	systemAppearance: new FakeSystemAppearance(),
	permissions: new StoredPermissions(),
};

previewDevice.networkMonitor.networkType.subscribe((networkType) =>
	localStorage.setItem(NETWORK_TYPE_KEY, networkType),
);
document.addEventListener("visibilitychange", () => {
	if (document.visibilityState === "visible") {
		previewDevice.appLifecycle.enterForeground();
	}
});

export const popupOAuthBrowser: OAuthBrowser = {
	authorize: (authorizationUrl) =>
		new Promise((resolve) => {
			const popup = window.open(authorizationUrl, "sign-in", "width=420,height=640");
			const finishSignIn = (redirectUrl: string | null): void => {
				clearInterval(closePoll);
				window.removeEventListener("message", handleMessage);
				popup?.close();
				resolve(redirectUrl);
			};
			const handleMessage = (event: MessageEvent<{ redirectUrl: string }>): void => {
				if (event.origin === backendUrl) {
					finishSignIn(event.data.redirectUrl);
				}
			};
			const closePoll = setInterval(() => {
				if (!popup || popup.closed) {
					finishSignIn(null);
				}
			}, POPUP_POLL_INTERVAL_MS);
			window.addEventListener("message", handleMessage);
		}),
};
