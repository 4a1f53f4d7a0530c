import { quote } from "./cells";
import { TIME_EXAMPLE } from "./times";

export const NOISE_FLOOR = -5;
export const FAULT_CODE_FLOOR = 900;
export const MAX_TEXT_LENGTH = 200;

const ROUTINE_SKIPS = {
	otherPollutant: "another pollutant",
	markedInvalid: "marked invalid",
	noValue: "no value",
	belowNoise: `below ${NOISE_FLOOR} µg/m³`,
	faultCode: `${FAULT_CODE_FLOOR} µg/m³ or more, a fault code`,
	nullIsland: "station at 0,0",
	duplicate: "same station and time as a later row",
	oldForecast: "a stored forecast whose time has passed",
};

/** Rows that the file's author can mend. */
const FAULTS = {
	badValue: "value is not a number like 12.5",
	badUnit: "unit is not µg/m³",
	badPosition: "position is not in degrees like 51.48, -3.18",
	badTime: `time is not like ${TIME_EXAMPLE}`,
	futureTime: "measured in the future",
	badName: `station name is empty or over ${MAX_TEXT_LENGTH} characters`,
	garbledName: "name is garbled, so check the encoding",
	badForecastMark: "is_forecast is not true or false",
};

export type SkipReason = keyof typeof ROUTINE_SKIPS | keyof typeof FAULTS;

export interface Skip {
	reason: SkipReason;
	cell: string;
}

export interface SkippedRows {
	reason: SkipReason;
	count: number;
	first?: { line: number; cell: string };
}

export function isFault({ reason }: SkippedRows): boolean {
	return reason in FAULTS;
}

export function describeSkipped(rows: SkippedRows): string {
	const words = { ...ROUTINE_SKIPS, ...FAULTS }[rows.reason];
	return isFault(rows) && rows.first
		? `${words} (first on line ${rows.first.line}: ${quote(rows.first.cell)})`
		: words;
}
