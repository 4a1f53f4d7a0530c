import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import type { Position } from "../places/position";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";
import { toInstant } from "../time/instant";
import { rememberByTime } from "../time/remember";
import { readWallClock } from "../time/wallClock";

const LARGEST_CLOCK_CHANGE_MS = 3 * HOUR_MS;

/**
 * The first time after `after` that a zone's clocks reach "HH:mm", once a day.
 * A skipped time fires when the gap ends, a repeated one on its first pass.
 */
export function findNextFireTime(
	time: string,
	timeZone: string,
	after: number,
): number {
	return findNextOf(after, `${time} ${timeZone}`);
}

const findNextOf = rememberByTime((after, timeInZone): number => {
	const [time, timeZone = ""] = timeInZone.split(" ");
	let wallTime = Date.parse(`${readWallClock(after, timeZone).date}T${time}Z`);
	let fireTime: number;
	do {
		fireTime = findFirstInstant(wallTime, timeZone);
		wallTime += DAY_MS;
	} while (fireTime <= after);
	return fireTime;
});

/** A wall time is what clocks show, counted as if it were UTC. */
function toWallTime(instant: number, timeZone: string): number {
	const { date, hour, minute } = readWallClock(instant, timeZone);
	return Date.parse(date) + hour * HOUR_MS + minute * MINUTE_MS;
}

function findFirstInstant(wallTime: number, timeZone: string): number {
	const guess = fromZonedTime(toInstant(wallTime).slice(0, -1), timeZone);
	// Near a clock change the guess may fall on either side, so walk up to it.
	let instant = guess.getTime() - LARGEST_CLOCK_CHANGE_MS;
	const isSteady =
		toWallTime(guess.getTime(), timeZone) === wallTime &&
		toWallTime(instant, timeZone) === wallTime - LARGEST_CLOCK_CHANGE_MS;
	if (isSteady) return guess.getTime();
	while (toWallTime(instant, timeZone) < wallTime) instant += MINUTE_MS;
	return instant;
}

/** Each rounded position has its own minute of the hour, shared by all who are there. */
export function findNextLookTime(
	{ lat, lon }: Position,
	after: number,
): number {
	const minute = Math.abs(Math.round(lat * 3700 + lon * 1100)) % 60;
	const thisHour = after - (after % HOUR_MS) + minute * MINUTE_MS;
	return thisHour > after ? thisHour : thisHour + HOUR_MS;
}
