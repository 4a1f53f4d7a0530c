import { toAirLevel } from "@coatcheck/core/air/levels";
import {
	MAX_READING_AGE_MS,
	NO_AIR_READING,
	type AirHour,
	type AirReport,
} from "@coatcheck/core/air/report";
import {
	measureDistanceKm,
	type Position,
} from "@coatcheck/core/places/position";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { roundTo } from "@coatcheck/core/weather/measures";
import { LRUCache } from "lru-cache";
import type { Reading, Station } from "./Reading";

export const HISTORY_MS = DAY_MS;

// Every answer names the same few hours, and writing a date is slow.
const hourNames = new LRUCache<number, string>({
	max: 1000,
	memoMethod: toInstant,
});

/** What a station's readings, oldest first, say about a position at a time. */
export function buildReport(
	station: Station,
	readings: Reading[],
	position: Position,
	at: number,
): AirReport {
	const forecast = groupByHour(readings.filter((row) => row.isForecast));
	const measured = listMeasuredBy(readings, at);
	const latest = measured.at(-1);
	if (!latest || at - latest.time > MAX_READING_AGE_MS)
		return { ...NO_AIR_READING, hourly: listHours(forecast, at) };
	return {
		index: toAirLevel(latest.pm25),
		pm25: latest.pm25,
		station: station.name,
		distanceKm: roundTo(measureDistanceKm(position, station), 1),
		credit: station.credit,
		time: toInstant(latest.time),
		hourly: listHours(new Map([...forecast, ...groupByHour(measured)]), at),
	};
}

/** The measurements that had ended by `at`, and the hourly mean then under way. */
function listMeasuredBy(readings: Reading[], at: number): Reading[] {
	const measured = readings.filter((row) => !row.isForecast);
	const ended = measured.filter((row) => row.time <= at);
	const next = measured[ended.length];
	if (!next?.isHourly) return ended;
	const start = next.time - HOUR_MS;
	// Hourly formats also carry faster sensors, whose next row is simply later.
	const isWholeHour = start >= (ended.at(-1)?.time ?? start);
	return start < at && isWholeHour ? [...ended, next] : ended;
}

interface Hour {
	start: number;
	total: number;
	count: number;
	isForecast: boolean;
}

function groupByHour(readings: Reading[]): Map<number, Hour> {
	const hours = new Map<number, Hour>();
	for (const { time, pm25, isHourly, isForecast } of readings) {
		const lastMoment = isHourly ? time - 1 : time;
		const start = lastMoment - (lastMoment % HOUR_MS);
		const hour = hours.get(start) ?? { start, total: 0, count: 0, isForecast };
		hour.total += pm25;
		hour.count += 1;
		// A lone hourly mean keeps its own start: India's fall on the half hour.
		hour.start = isHourly && hour.count === 1 ? time - HOUR_MS : start;
		hours.set(start, hour);
	}
	return hours;
}

function listHours(hours: Map<number, Hour>, at: number): AirHour[] {
	return [...hours.values()]
		.filter(({ start, isForecast }) =>
			isForecast ? start + HOUR_MS > at : start >= at - HISTORY_MS,
		)
		.sort((a, b) => a.start - b.start)
		.map(({ start, total, count, isForecast }) => {
			const pm25 = count === 1 ? total : roundTo(total / count, 1);
			return {
				time: hourNames.memo(start),
				index: toAirLevel(pm25),
				pm25,
				isForecast,
			};
		});
}
