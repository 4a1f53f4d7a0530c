import type { AirLevel } from "../air/levels";
import type { AirReport } from "../air/report";
import { readAirTimeline, type AirValue } from "../air/timeline";
import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { readWallClock } from "../time/wallClock";
import { addHourRain, isFalling } from "./precipitation";
import {
	FORECAST_HOURS,
	SNAPSHOT_USABLE_MS,
	type Conditions,
	type Day,
	type Snapshot,
	type Warning,
} from "./snapshot";

export const LOOK_AHEAD_HOURS = 12;

// By the clock, since a northern summer's daylight starts while people sleep.
export const DAYTIME = { fromHour: 8, untilHour: 18 };

/** How far a device's clock may trail the weather service's. */
const CLOCK_SKEW_MS = 15 * MINUTE_MS;

export interface Hour extends Conditions {
	start: number;
	end: number;
	aqi: AirLevel | null;
	pm25: number | null;
}

/** A snapshot and its air quality as they stand at one moment. Rules read this. */
export interface Outlook {
	time: number;
	timeZone: string;
	date: string;
	now: Hour;
	/** Rain or snow was observed, not just forecast for this hour. */
	isFalling: boolean;
	/** `now` and the hours after it, 48 at most. There may be gaps. */
	hours: Hour[];
	/** Today and the days after it. */
	days: Day[];
	/** Those in force. */
	warnings: Warning[];
}

interface Row {
	start: number;
	conditions: Conditions;
	air: AirValue | undefined;
}

/** Null when the snapshot says nothing about that time. */
export function buildOutlook(
	snapshot: Snapshot,
	airReport: AirReport | null,
	time: number,
): Outlook | null {
	const rows = snapshot.hourly.map(
		({ time: start, aqi, ...conditions }): Row => ({
			start: Date.parse(start),
			conditions,
			air: aqi === null ? undefined : { index: aqi, pm25: null },
		}),
	);
	// Rows may start on the half hour, so count whole hours from one of them.
	const anchor = rows[0]?.start ?? 0;
	const start = anchor + Math.floor((time - anchor) / HOUR_MS) * HOUR_MS;
	const row = rows.find((candidate) => candidate.start === start);

	const { current, timeZone } = snapshot;
	const age = time - Date.parse(current.observedAt);
	const isObserved = age >= -CLOCK_SKEW_MS && age < HOUR_MS;
	if (!row && Math.abs(age) >= SNAPSHOT_USABLE_MS) return null;

	// The server's air quality counts only where the weather service has none.
	const air = readAirTimeline(airReport, time);
	const weatherAir = (isObserved || !row ? snapshot.aqi : null) ?? row?.air;
	const now = toHour({
		start,
		conditions:
			isObserved && row
				? addHourRain(current, row.conditions)
				: (row?.conditions ?? current),
		air: weatherAir ?? air.latest ?? air.findHour(start),
	});
	const later = rows
		.filter(
			(next) =>
				next.start > start && next.start < start + FORECAST_HOURS * HOUR_MS,
		)
		.map((next) =>
			toHour({ ...next, air: next.air ?? air.findHour(next.start) }),
		);

	const { date } = readWallClock(time, timeZone);
	return {
		time,
		timeZone,
		date,
		now,
		isFalling: isObserved && isFalling(current),
		hours: [now, ...later],
		days: snapshot.daily.filter((day) => day.date >= date),
		warnings: snapshot.warnings.filter(
			({ startsAt, endsAt }) =>
				Date.parse(startsAt) <= time && time < Date.parse(endsAt),
		),
	};
}

function toHour({ start, conditions, air }: Row): Hour {
	return {
		start,
		end: start + HOUR_MS,
		// Not first: V8 would give every hour a shape of its own, and slow every rule.
		...conditions,
		aqi: air?.index ?? null,
		pm25: air?.pm25 ?? null,
	};
}

export function isWithinLookAhead(outlook: Outlook, time: number): boolean {
	return time < outlook.time + LOOK_AHEAD_HOURS * HOUR_MS;
}

/** The current hour and those that start within `count` hours. */
export function getNextHours(
	outlook: Outlook,
	count: number = LOOK_AHEAD_HOURS,
): Hour[] {
	return outlook.hours.filter(
		(hour) => hour.start < outlook.time + count * HOUR_MS,
	);
}

/** The current hour and the rest of the place's calendar day. */
export function getRestOfToday({ hours, timeZone, date }: Outlook): Hour[] {
	const tomorrow = hours.findIndex(
		(hour) => readWallClock(hour.start, timeZone).date > date,
	);
	return tomorrow === -1 ? hours : hours.slice(0, tomorrow);
}

/** What is left of today between two hours of the clock. */
export function getTodayBetween(
	outlook: Outlook,
	{ fromHour, untilHour }: typeof DAYTIME,
): Hour[] {
	return getRestOfToday(outlook).filter(({ start }) => {
		const { hour } = readWallClock(start, outlook.timeZone);
		return hour >= fromHour && hour < untilHour;
	});
}

/** Early enough to speak of "all day". */
export function isDayAhead({ time, timeZone }: Outlook): boolean {
	return readWallClock(time, timeZone).hour <= DAYTIME.fromHour;
}

/** Whether every hour of the look-ahead is known, so that "no change" is true. */
export function coversLookAhead(outlook: Outlook): boolean {
	return getNextHours(outlook).length >= LOOK_AHEAD_HOURS;
}

/** Today's row, widened so that it never contradicts what Home shows for now. */
export function getToday({ days, date, now }: Outlook): Day | undefined {
	const today = days.find((day) => day.date === date);
	return (
		today && {
			...today,
			low: today.low === null ? null : Math.min(today.low, now.temp),
			high: raise(today.high, now.temp),
			precipProb: raise(today.precipProb, now.precipProb),
			uvMax: raise(today.uvMax, now.uvIndex),
		}
	);
}

function raise(peak: number | null, value: number | null): number | null {
	return peak === null ? null : Math.max(peak, value ?? peak);
}
