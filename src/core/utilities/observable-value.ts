import type { Unsubscribe } from "../platform/device";

export interface ReadonlyValue<Value> {
	get(): Value;
	subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** A value that notifies its listeners when it is replaced. */
export class ObservableValue<Value> implements ReadonlyValue<Value> {
	private readonly listeners = new Set<(value: Value) => void>();

	constructor(private value: Value) {}

	get(): Value {
		return this.value;
	}

	set(value: Value): void {
		if (Object.is(value, this.value)) {
			return;
		}
		this.value = value;
		for (const listener of [...this.listeners]) {
			listener(this.value);
		}
	}

	subscribe(listener: (value: Value) => void): Unsubscribe {
		this.listeners.add(listener);
		return () => {
			this.listeners.delete(listener);
		};
	}
}
