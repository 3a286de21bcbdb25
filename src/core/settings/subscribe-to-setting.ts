import type { ReadonlyValue } from "../utilities/observable-value";
import type { Settings } from "./settings";

/** Calls `listener` when the setting `name` changes, and not for the other settings. */
export function subscribeToSetting(
	settings: ReadonlyValue<Settings>,
	name: keyof Settings,
	listener: () => void,
): void {
	let previousValue = settings.get()[name];
	settings.subscribe(({ [name]: value }) => {
		if (value !== previousValue) {
			previousValue = value;
			listener();
		}
	});
}
