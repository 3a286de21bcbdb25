import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
} from "expo-secure-store";
import type { SecureStore } from "~/core/platform/stores";

/** Playback and downloads read credentials while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
	get: (key) => getItemAsync(key, OPTIONS),
	set: (key, value) => setItemAsync(key, value, OPTIONS),
	remove: (key) => deleteItemAsync(key, OPTIONS),
};
