import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { LRUCache } from "lru-cache";
import { quote } from "./cells";
import type { StationFormat } from "./formats";

export const TIME_EXAMPLE = "2026-01-31T14:00:00Z";

const MAX_TIME_LENGTH = 60;
const DATE_AND_TIME =
	/^(?<date>.+?)(?:T|,?\s+)(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:[.,]\d+)?))?\s*(?<half>[AP]M)?\s*(?<utc>Z|UTC|GMT)?(?:(?<sign>[-+])(?<offsetHours>\d\d?)(?::?(?<offsetMinutes>\d\d))?)?$/;

const CLEAR_DATES = ["yyyy-M-d", "yyyy/M/d", "d.M.yyyy", "d MMMM yyyy"];
const ANY_DATES = [...CLEAR_DATES, "d/M/yyyy", "M/d/yyyy"];
const MONTH_FIRST_DATES = [...CLEAR_DATES, "M/d/yyyy", "M/d/yy"];
const MID_CENTURY = new Date(2050, 0);

/** Every yyyy-MM-dd that the text could mean. */
function listDates(text: string, patterns: string[]): string[] {
	const dates = patterns
		.map((pattern) => parse(text, pattern, MID_CENTURY))
		.filter((date) => date.getFullYear() > 1970)
		.map((date) => lightFormat(date, "yyyy-MM-dd"));
	return [...new Set(dates)];
}

function toHour24(hour: number, half: string | undefined): number {
	if (!half || hour > 12) return hour;
	return (hour % 12) + (half === "PM" ? 12 : 0);
}

function pad(digits: string | number): string {
	return String(digits).padStart(2, "0");
}

/** The reader gives null for what is not a time, and throws for an ambiguous one. */
export function createTimeReader({
	isUtc,
	isMonthFirst,
}: Pick<StationFormat, "isUtc" | "isMonthFirst">): (
	cell: string,
) => number | null {
	const dates = new LRUCache<string, string[]>({
		max: 1000,
		memoMethod: (text) =>
			listDates(text, isMonthFirst ? MONTH_FIRST_DATES : ANY_DATES),
	});

	return (cell) => {
		if (cell.length > MAX_TIME_LENGTH) return null;
		const parts = DATE_AND_TIME.exec(cell.toUpperCase())?.groups;
		if (!parts?.date) return null;
		const [date, otherDate] = dates.memo(parts.date);
		if (!date) return null;
		if (otherDate)
			throw new Error(
				`${quote(cell)} could be on ${date} or ${otherDate}. Write times like ${TIME_EXAMPLE}.`,
			);
		if (!isUtc && !parts.utc && !parts.sign)
			throw new Error(
				`${quote(cell)} names no time zone. End it with Z for UTC, or with an offset such as +01:00.`,
			);

		const { minute, second = "00", half } = parts;
		const { sign = "+", offsetHours = 0, offsetMinutes = 0 } = parts;
		const clock = `${pad(toHour24(Number(parts.hour), half))}:${minute}:${second.replace(",", ".")}`;
		const offset = `${sign}${pad(offsetHours)}:${pad(offsetMinutes)}`;
		const time = Date.parse(`${date}T${clock}${offset}`);
		return Number.isNaN(time) ? null : time;
	};
}
