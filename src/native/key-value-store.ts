import { createMMKV } from "react-native-mmkv";
import type { KeyValueStore } from "~/core/platform/stores";

export function createKeyValueStore(): KeyValueStore {
	const storage = createMMKV({ id: "tunebrook" });
	return {
		get: (key) => storage.getString(key) ?? null,
		set: (key, value) => storage.set(key, value),
		remove: (key) => storage.remove(key),
	};
}
