import type { ZodType } from "zod";
import type { KeyValueStore } from "../platform/stores";
import { ObservableValue } from "./observable-value";

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(text: string | null, schema: ZodType<Value>): Value | null {
	if (text === null) {
		return null;
	}
	try {
		return schema.parse(JSON.parse(text));
	} catch {
		return null;
	}
}

/** An observable value that is written to the key-value store on every change. */
export function createStoredValue<Value>(
	store: KeyValueStore,
	key: string,
	schema: ZodType<Value>,
	defaultValue: Value,
): ObservableValue<Value> {
	const value = new ObservableValue(parseStoredJson(store.get(key), schema) ?? defaultValue);
	value.subscribe((nextValue) => store.set(key, JSON.stringify(nextValue)));
	return value;
}
