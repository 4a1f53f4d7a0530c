import { toAirLevel } from "@coatcheck/core/air/levels";
import type { AirReading } from "@coatcheck/core/air/report";
import type { Position } from "@coatcheck/core/places/position";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { roundTo } from "@coatcheck/core/weather/measures";
import { FORECAST_HOURS } from "@coatcheck/core/weather/snapshot";
import { drift } from "../weather/climate";
import { listTimes } from "../weather/sampleReply";

/** A day of readings and two of forecast, wandering around a typical value. */
export function inventAir(
	position: Position,
	now: number,
	{
		typicalPm25 = 13,
		hasForecast = true,
	}: { typicalPm25?: number; hasForecast?: boolean } = {},
): AirReading {
	const thisHour = now - (now % HOUR_MS);
	const measure = (time: number): Pick<AirReading, "index" | "pm25"> => {
		const pm25 = roundTo(typicalPm25 + 6 * drift(position, time, 19), 1);
		return { index: toAirLevel(pm25), pm25 };
	};
	const hourCount = 24 + (hasForecast ? FORECAST_HOURS : 0);
	return {
		...measure(thisHour - HOUR_MS),
		station: "Sample station",
		distanceKm: 2.4,
		credit: "Sample data",
		time: toInstant(thisHour),
		hourly: listTimes(thisHour - DAY_MS, HOUR_MS, hourCount).map((time) => ({
			time: toInstant(time),
			...measure(time),
			isForecast: time >= thisHour,
		})),
	};
}
