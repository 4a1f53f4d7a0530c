import { countCalls, toUtcDay } from "../weather/budget";
import { createWeatherProvider } from "../weather/createWeatherProvider";
import { refuseWeather } from "../weather/guardUpstream";
import type { WeatherSettings } from "../weather/settings";
import type { AlertServices } from "./AlertServices";

/** The day's last WeatherKit calls are kept for people who open the app. */
const SUMMARY_SHARE = 0.8;
/** Looks outnumber summaries twelve to one, so they stop first. */
const LOOK_SHARE = 0.6;

/** Batches go by position, so only one that spans several is asked for again. */
const CACHED_PLACES = 200;

export function createWorkerWeather(
	settings: WeatherSettings,
	services: Pick<AlertServices, "db" | "logger" | "now">,
): AlertServices["getSnapshot"] {
	const { db, logger, now } = services;
	const toCalls = (share: number): number =>
		Math.ceil(settings.WEATHERKIT_DAILY_BUDGET * share);
	const { getSnapshot } = createWeatherProvider(
		{ ...settings, WEATHERKIT_DAILY_BUDGET: toCalls(SUMMARY_SHARE) },
		services,
		CACHED_PLACES,
	);

	let spentDay: string | undefined;
	async function mayLook(): Promise<boolean> {
		const day = toUtcDay(now());
		if (day === spentDay) return false;
		if ((await countCalls(db, day)) < toCalls(LOOK_SHARE)) return true;
		if (day !== spentDay)
			logger.error("The day's WeatherKit budget for change alerts is spent");
		spentDay = day;
		return false;
	}

	return async (query, purpose) =>
		purpose === "summary" || (await mayLook())
			? getSnapshot(query)
			: refuseWeather();
}
