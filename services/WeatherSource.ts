import type { WeatherQuery } from "@coatcheck/core/api/lookups";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";

export interface WeatherSource {
	/** Rejects on any failure, and after `REQUEST_TIMEOUT_MS`. */
	getSnapshot(query: WeatherQuery): Promise<Snapshot>;
}
