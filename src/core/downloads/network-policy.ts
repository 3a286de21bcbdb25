import type { NetworkType } from "../platform/device";
import type { Settings } from "../settings/settings";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";

/** Why transfers that are not needed at once must wait. */
export type WaitReason = "offline" | "wifiRequired";

export function createWaitReason(
	networkType: ReadonlyValue<NetworkType>,
	settings: ReadonlyValue<Settings>,
): ReadonlyValue<WaitReason | null> {
	const getWaitReason = (): WaitReason | null => {
		if (networkType.get() === "none") {
			return "offline";
		}
		const isBlocked = networkType.get() === "cellular" && settings.get().downloadWifiOnly;
		return isBlocked ? "wifiRequired" : null;
	};
	const waitReason = new ObservableValue(getWaitReason());
	networkType.subscribe(() => waitReason.set(getWaitReason()));
	settings.subscribe(() => waitReason.set(getWaitReason()));
	return waitReason;
}
