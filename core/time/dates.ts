import { DAY_MS } from "./durations";
import { toInstant } from "./instant";

// These work on a wall clock's yyyy-MM-dd, which belongs to no zone.

const WEEKDAYS = [
	"Sunday",
	"Monday",
	"Tuesday",
	"Wednesday",
	"Thursday",
	"Friday",
	"Saturday",
];

export function shiftDate(date: string, days: number): string {
	return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

export function nameWeekday(date: string): string {
	return WEEKDAYS[new Date(date).getUTCDay()] ?? date;
}

export function abbreviateWeekday(date: string): string {
	return nameWeekday(date).slice(0, 3);
}
