import { createWeatherProvider } from "../weather/createWeatherProvider";
import type { WeatherSettings } from "../weather/settings";
import type { GetSnapshot } from "../weather/WeatherProvider";
import type { AlertServices } from "./AlertServices";

/** The day's last WeatherKit calls are kept for people who open the app. */
const BUDGET_SHARE = 0.8;

/** Batches go by position, so only one that spans several is asked for again. */
const CACHED_PLACES = 200;

export function createWorkerWeather(
	settings: WeatherSettings,
	services: Pick<AlertServices, "db" | "logger" | "now">,
): GetSnapshot {
	const budget = Math.ceil(settings.WEATHERKIT_DAILY_BUDGET * BUDGET_SHARE);
	return createWeatherProvider(
		{ ...settings, WEATHERKIT_DAILY_BUDGET: budget },
		services,
		CACHED_PLACES,
	).getSnapshot;
}
