import type { Services } from "@/services/Services";
import type { AirReport } from "@coatcheck/core/air/report";
import { toWeatherQuery } from "@coatcheck/core/api/lookups";
import type { Town } from "@coatcheck/core/places/place";
import { roundPosition } from "@coatcheck/core/places/position";
import {
	getSnapshotAge,
	SNAPSHOT_FRESH_MS,
	type Snapshot,
} from "@coatcheck/core/weather/snapshot";
import type { FetchQueryOptions, QueryKey } from "@tanstack/react-query";
import { queryClient } from "./client";

export function getWeatherKey(place: Town): QueryKey {
	return ["weather", roundPosition(place), place.timeZone];
}

export function getAirKey(place: Town): QueryKey {
	return ["air", roundPosition(place)];
}

export function weatherQuery(
	{ weather, now }: Services,
	place: Town,
): FetchQueryOptions<Snapshot> {
	return {
		queryKey: getWeatherKey(place),
		queryFn: () => weather.getSnapshot(toWeatherQuery(place)),
		// Time spent in the server's cache counts, so age is the snapshot's own.
		staleTime: ({ state: { data } }) =>
			data && getSnapshotAge(data, now()) < SNAPSHOT_FRESH_MS ? Infinity : 0,
		// Retry must really try: the device may be wrong about being offline.
		networkMode: "always",
	};
}

export function airQuery(
	{ backend }: Services,
	place: Town,
): FetchQueryOptions<AirReport> {
	return {
		queryKey: getAirKey(place),
		queryFn: () => backend.getAirQuality(roundPosition(place)),
		staleTime: ({ state }) =>
			Math.abs(Date.now() - state.dataUpdatedAt) < SNAPSHOT_FRESH_MS
				? Infinity
				: 0,
	};
}

export function readSnapshot(place: Town): Snapshot | undefined {
	return queryClient.getQueryData(getWeatherKey(place));
}

/** After a failed call there is no air quality, whatever came before. */
export function toAirReport(
	state: { status: string; data: AirReport | undefined } | undefined,
): AirReport | null {
	return state?.status === "error" ? null : (state?.data ?? null);
}

export function readAirReport(place: Town): AirReport | null {
	return toAirReport(queryClient.getQueryState<AirReport>(getAirKey(place)));
}

/** Fetches what is not fresh. Air quality never holds up the weather. */
export function loadWeather(
	services: Services,
	place: Town,
): Promise<Snapshot> {
	void queryClient.prefetchQuery(airQuery(services, place));
	return queryClient.fetchQuery(weatherQuery(services, place));
}
