import { useCallback, useSyncExternalStore } from "react";
import type { ReadonlyValue } from "~/core/utilities/observable-value";

/**
 * Renders again when the value, or the selected part of it, changes. `select` must return a
 * primitive or an existing object: a new object or array on each call renders without end.
 */
export function useObservable<Value>(value: ReadonlyValue<Value>): Value;
export function useObservable<Value, Selected>(
	value: ReadonlyValue<Value>,
	select: (value: Value) => Selected,
): Selected;
export function useObservable<Value>(
	value: ReadonlyValue<Value>,
	select?: (value: Value) => unknown,
): unknown {
	const subscribe = useCallback((listener: () => void) => value.subscribe(listener), [value]);
	return useSyncExternalStore(subscribe, () => (select ? select(value.get()) : value.get()));
}
