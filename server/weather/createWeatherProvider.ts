import type { Database } from "../db/database";
import type { Logger } from "../logger";
import { createDailyBudget } from "./budget";
import { cacheWeather } from "./cache";
import { guardUpstream, refuseWeather } from "./guardUpstream";
import type { WeatherSettings } from "./settings";
import { fetchWeatherKit } from "./weatherKit";
import type { GetSnapshot, WeatherProvider } from "./WeatherProvider";

interface WeatherServices {
	db: Database;
	logger: Logger;
	now(): number;
}

export function createWeatherProvider(
	{ weatherKit, WEATHERKIT_DAILY_BUDGET }: WeatherSettings,
	{ db, logger, now }: WeatherServices,
	cachedPlaces?: number,
): WeatherProvider {
	if (!weatherKit)
		logger.warn("WeatherKit has no credentials, so there is no weather");
	const budget = createDailyBudget(db, WEATHERKIT_DAILY_BUDGET, logger);
	const getSnapshot: GetSnapshot = async (query) =>
		weatherKit && (await budget.spend(now()))
			? fetchWeatherKit(weatherKit, query, now())
			: refuseWeather();
	return cacheWeather(guardUpstream(getSnapshot, logger), now, cachedPlaces);
}
