import type { WeatherQuery } from "@coatcheck/core/api/lookups";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";

export type GetSnapshot = (query: WeatherQuery) => Promise<Snapshot>;

/** Callers share the snapshots, so none may change one. */
export interface WeatherProvider {
	/** Never hangs. Logs why there is no weather, and rejects with a 503. */
	getSnapshot: GetSnapshot;
	/** The snapshot, if it can be had without an upstream call. */
	findCached(query: WeatherQuery): Snapshot | undefined;
}
