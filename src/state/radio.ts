import type { UseQueryResult } from "@tanstack/react-query";
import { countries, type TCountryCode } from "countries-list";
import type { PlaybackStatus } from "~/core/platform/media-session";
import type { RadioState } from "~/core/radio/radio-mode";
import type { Station } from "~/core/radio/station";
import { runAction } from "./run-action";
import { useServices } from "./services";
import { useDataQuery } from "./use-data-query";
import { useObservable } from "./use-observable";

/** Hermes has no Intl.DisplayNames. Returns "" for an unknown code. */
export function getCountryName(countryCode: string): string {
	return countries[countryCode as TCountryCode]?.name ?? "";
}

/** Null unless radio is the active playback mode. */
export function useCurrentStation(): RadioState | null {
	return useObservable(useServices().radio.current);
}

export function useFavoriteStations<Selected = Station[]>(
	select?: (stations: Station[]) => Selected,
): UseQueryResult<Selected> {
	const { radio } = useServices();
	return useDataQuery(["stations"], ["favoriteStations"], () => radio.listFavorites(), { select });
}

export interface StationFavorite {
	isFavorite: boolean;
	toggleFavorite: () => void;
}

export function useStationFavorite(station: Station): StationFavorite {
	const { radio } = useServices();
	const { data: isFavorite = false } = useFavoriteStations((stations) =>
		stations.some(({ id }) => id === station.id),
	);
	return {
		isFavorite,
		toggleFavorite: () => runAction(() => radio.setFavorite(station, !isFavorite)),
	};
}

export interface StationPlayback {
	/** Null for any station but the current one. */
	current: (RadioState & { status: PlaybackStatus }) | null;
	/** Stops the station when it is on, and else plays it. */
	togglePlayback: () => void;
}

/** `stations` is the list that next and previous step through. */
export function useStationPlayback(
	station: Station,
	stations: readonly Station[],
): StationPlayback {
	const { radio, playback } = useServices();
	const state = useObservable(radio.current, (current) =>
		current?.station.id === station.id ? current : null,
	);
	const status = useObservable(playback.status, (value) => (state ? value : "paused"));
	return {
		current: state && { ...state, status },
		togglePlayback: () =>
			status === "paused" ? radio.playStation(station, stations) : playback.pause(),
	};
}
