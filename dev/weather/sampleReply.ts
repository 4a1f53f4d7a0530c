import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { readWallClock } from "@coatcheck/core/time/wallClock";
import {
	FORECAST_DAYS,
	FORECAST_HOURS,
} from "@coatcheck/core/weather/snapshot";
import { fromZonedTime } from "date-fns-tz";
import type { SampleReading } from "./climate";

export type ReadWeather = (time: number) => SampleReading;

/** A reply in WeatherKit's REST format. */
export function buildReply(
	read: ReadWeather,
	timeZone: string,
	asOf: number,
): object {
	const {
		precipitationAmount,
		precipitationChance,
		precipitationType,
		...current
	} = read(asOf);
	const thisHour = asOf - (asOf % HOUR_MS);
	const today = Date.parse(readWallClock(asOf, timeZone).date);

	return {
		currentWeather: {
			asOf: toInstant(asOf),
			...current,
			precipitationIntensity: precipitationAmount,
		},
		forecastHourly: {
			hours: listTimes(thisHour, HOUR_MS, FORECAST_HOURS + 1).map((time) => ({
				forecastStart: toInstant(time),
				...read(time),
			})),
		},
		forecastDaily: {
			days: listTimes(today, DAY_MS, FORECAST_DAYS).map((date) =>
				buildDay(
					read,
					fromZonedTime(toInstant(date).slice(0, 19), timeZone).getTime(),
				),
			),
		},
	};
}

function buildDay(read: ReadWeather, midnight: number): object {
	const hours = listTimes(midnight, HOUR_MS, 24).map(read);
	const temperatures = hours.map((hour) => hour.temperature);
	const telling =
		hours.find((hour) => hour.precipitationAmount > 0) ??
		read(midnight + 12 * HOUR_MS);
	return {
		forecastStart: toInstant(midnight),
		temperatureMax: Math.max(...temperatures),
		temperatureMin: Math.min(...temperatures),
		precipitationChance: Math.max(
			...hours.map((hour) => hour.precipitationChance),
		),
		precipitationType: telling.precipitationType,
		maxUvIndex: Math.max(...hours.map((hour) => hour.uvIndex)),
		conditionCode: telling.conditionCode,
	};
}

export function listTimes(
	first: number,
	step: number,
	count: number,
): number[] {
	return Array.from({ length: count }, (_, index) => first + index * step);
}
