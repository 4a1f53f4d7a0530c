import type { Services } from "@/services/Services";
import type { AirReport } from "@coatcheck/core/air/report";
import { toWeatherQuery } from "@coatcheck/core/api/lookups";
import type { Town } from "@coatcheck/core/places/place";
import { roundPosition } from "@coatcheck/core/places/position";
import {
	SNAPSHOT_FRESH_MS,
	type Snapshot,
} from "@coatcheck/core/weather/snapshot";
import type {
	FetchQueryOptions,
	QueryKey,
	QueryState,
} from "@tanstack/react-query";
import { queryClient } from "./client";

export function getWeatherKey(place: Town): QueryKey {
	return ["weather", roundPosition(place), place.timeZone];
}

export function getAirKey(place: Town): QueryKey {
	return ["air", roundPosition(place)];
}

/**
 * Time on this device plus time in the server's cache. The second part is capped,
 * or a device whose clock is wrong would find every new snapshot overdue.
 */
function measureAge({ data, dataUpdatedAt }: QueryState<Snapshot>): number {
	if (!data) return Infinity;
	const onServer = dataUpdatedAt - Date.parse(data.fetchedAt);
	return (
		measureTimeSince(dataUpdatedAt) +
		Math.min(SNAPSHOT_FRESH_MS, Math.max(0, onServer))
	);
}

function measureTimeSince(time: number): number {
	return Math.abs(Date.now() - time);
}

/** Not zero for stale: to TanStack that is still fresh after the clock goes back. */
function toStaleTime(age: number): number {
	return age < SNAPSHOT_FRESH_MS ? Infinity : -Infinity;
}

export function weatherQuery(
	{ weather }: Services,
	place: Town,
): FetchQueryOptions<Snapshot> {
	return {
		queryKey: getWeatherKey(place),
		queryFn: () => weather.getSnapshot(toWeatherQuery(place)),
		staleTime: ({ state }) => toStaleTime(measureAge(state)),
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
			toStaleTime(measureTimeSince(state.dataUpdatedAt)),
	};
}

/** Infinite when there is no snapshot. */
export function readSnapshotAge(place: Town): number {
	const state = queryClient.getQueryState<Snapshot>(getWeatherKey(place));
	return state ? measureAge(state) : Infinity;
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
