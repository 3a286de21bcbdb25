import type { KeyValueStore, SecureStore } from "~/core/platform/stores";

export class MemoryKeyValueStore implements KeyValueStore {
	readonly values = new Map<string, string>();

	get(key: string): string | null {
		return this.values.get(key) ?? null;
	}

	set(key: string, value: string): void {
		this.values.set(key, value);
	}

	remove(key: string): void {
		this.values.delete(key);
	}
}

export class MemorySecureStore implements SecureStore {
	readonly values = new Map<string, string>();

	async get(key: string): Promise<string | null> {
		return this.values.get(key) ?? null;
	}

	async set(key: string, value: string): Promise<void> {
		if (!/^[\w.-]+$/.test(key)) {
			throw new Error(`expo-secure-store rejects the key "${key}".`);
		}
		this.values.set(key, value);
	}

	async remove(key: string): Promise<void> {
		this.values.delete(key);
	}
}
