import {
	addNetworkStateListener,
	getNetworkStateAsync,
	type NetworkState,
	NetworkStateType,
} from "expo-network";
import type { NetworkMonitor, NetworkType } from "~/core/platform/device";

/** Ignores isInternetReachable, because a home server needs no internet. */
function convertNetworkState({ type }: NetworkState): NetworkType {
	switch (type) {
		case NetworkStateType.NONE:
			return "none";
		case NetworkStateType.WIFI:
		case NetworkStateType.ETHERNET:
			return "wifi";
		// Bluetooth tethering and a VPN over an unknown link can be metered.
		default:
			return "cellular";
	}
}

export const networkMonitor: NetworkMonitor = {
	getNetworkType: async () => convertNetworkState(await getNetworkStateAsync()),
	subscribe(listener) {
		const subscription = addNetworkStateListener((state) => listener(convertNetworkState(state)));
		return () => subscription.remove();
	},
};
