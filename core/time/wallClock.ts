import { z } from "zod/v3";
import { rememberByTime } from "./remember";

export interface WallClock {
	/** yyyy-MM-dd, so dates compare as text. */
	readonly date: string;
	readonly hour: number;
	readonly minute: number;
}

const readers = new Map<string, Intl.DateTimeFormat>();

function getReader(timeZone: string): Intl.DateTimeFormat {
	// Zone names ignore case, so folding it keeps this cache bounded.
	const key = timeZone.toLowerCase();
	let reader = readers.get(key);
	if (!reader) {
		reader = new Intl.DateTimeFormat("en-US", {
			timeZone,
			hourCycle: "h23",
			year: "numeric",
			month: "2-digit",
			day: "2-digit",
			hour: "2-digit",
			minute: "2-digit",
		});
		readers.set(key, reader);
	}
	return reader;
}

/**
 * What clocks show in a zone. date-fns-tz passes through the device's zone in
 * this direction, and is an hour out when that zone skips the same wall time.
 */
export const readWallClock = rememberByTime((time, timeZone): WallClock => {
	const [month, day, year, hour, minute] = getReader(timeZone)
		.format(time)
		.split(/\D+/);
	return {
		date: `${year}-${month}-${day}`,
		hour: Number(hour),
		minute: Number(minute),
	};
});

function isTimeZone(name: string): boolean {
	try {
		getReader(name);
		return true;
	} catch {
		return false;
	}
}

export const timeZoneSchema = z
	.string()
	.max(64)
	.refine(isTimeZone, "Expected an IANA time zone, such as Europe/London");
