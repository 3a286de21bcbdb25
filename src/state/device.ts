import type { Settings } from "~/core/settings/settings";
import { useServices } from "./services";
import { useObservable } from "./use-observable";

export function useIsOnline(): boolean {
	return useObservable(useServices().networkType, (networkType) => networkType !== "none");
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
	return useObservable(useServices().settings, (settings) => settings[name]);
}
