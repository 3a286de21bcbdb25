import { z } from "zod";
import type { ApiClient } from "../api/api-client";
import type { Database, Transaction } from "../database/database";
import type { CoreEvents } from "../events";
import type { Platform } from "../platform";
import type { NetworkType } from "../platform/device";
import type { PlaybackController } from "../playback/playback-controller";
import { parseHttpUrl } from "../utilities/http-url";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import { listCuratedStations, preferCuratedStation, type StationFilter } from "./curated-stations";
import {
	deleteFavoriteStation,
	listFavoriteStations,
	mergeFavoriteStations,
	moveFavoriteStation,
} from "./favorite-stations";
import { RadioMode, type RadioState } from "./radio-mode";
import { type Station, stationSchema } from "./station";

/** The server's limit. */
export const MAX_STATION_QUERY_LENGTH = 100;

const searchResponseSchema = z.array(stationSchema.omit({ origin: true }));

export interface RadioServiceDependencies {
	platform: Pick<Platform, "httpClient" | "clock" | "stationLogos">;
	database: Database;
	events: CoreEvents;
	networkType: ReadonlyValue<NetworkType>;
	api: ApiClient;
	playback: PlaybackController;
}

export class RadioService {
	/** Null unless radio is the active playback mode. */
	readonly current: ReadonlyValue<RadioState | null>;
	private readonly mode: RadioMode;

	constructor(private readonly dependencies: RadioServiceDependencies) {
		const { platform, networkType, playback } = dependencies;
		this.mode = new RadioMode({
			httpClient: platform.httpClient,
			clock: platform.clock,
			networkType,
			output: playback.output,
			getLogoUri: (station) => this.getLogoUri(station),
		});
		const current = new ObservableValue<RadioState | null>(null);
		const updateCurrent = (): void =>
			current.set(playback.mode.get() === this.mode ? this.mode.state.get() : null);
		playback.mode.subscribe(updateCurrent);
		this.mode.state.subscribe(updateCurrent);
		this.current = current;
	}

	/** Next and previous then step through `stations`, wrapping around at its ends. */
	playStation(station: Station, stations: readonly Station[] = []): void {
		// A mode without a station would clear the lock screen, so the station comes first.
		this.mode.playStation(station, stations);
		this.dependencies.playback.activateMode(this.mode);
	}

	listCurated(filter?: StationFilter): Station[] {
		return listCuratedStations(filter);
	}

	/** Searches the worldwide directory. It rejects with ApiError when the server cannot answer. */
	async search(query: string, signal?: AbortSignal): Promise<Station[]> {
		const trimmedQuery = [...query.trim()].slice(0, MAX_STATION_QUERY_LENGTH).join("");
		if (trimmedQuery === "") {
			return [];
		}
		const { data } = await this.dependencies.api.send({
			url: "/radio/search",
			params: { q: trimmedQuery },
			signal,
		});
		return searchResponseSchema
			.parse(data)
			.map((station) => preferCuratedStation({ ...station, origin: "directory" }));
	}

	/** Returns an image that loads without headers: the directory's logo, else a bundled one. */
	async getLogoUri({ id, logoUrl }: Station): Promise<string> {
		return (
			parseHttpUrl(logoUrl ?? "")?.href ?? this.dependencies.platform.stationLogos.getLogoUri(id)
		);
	}

	listFavorites(): Promise<Station[]> {
		return listFavoriteStations(this.dependencies.database);
	}

	/** A new favorite goes to the end of the list. */
	setFavorite(station: Station, isFavorite: boolean): Promise<void> {
		return this.writeFavorites((transaction) =>
			isFavorite
				? mergeFavoriteStations(transaction, [station])
				: deleteFavoriteStation(transaction, station.id),
		);
	}

	moveFavorite(stationId: string, toIndex: number): Promise<void> {
		return this.writeFavorites((transaction) =>
			moveFavoriteStation(transaction, stationId, toIndex),
		);
	}

	private async writeFavorites(
		write: (transaction: Transaction) => Promise<unknown>,
	): Promise<void> {
		await this.dependencies.database.runTransaction(write);
		this.dependencies.events.emit("dataChanged", "stations");
	}
}
