import type { DisplayPrefs } from "../prefs/display";
import { readWallClock } from "../time/wallClock";
import { roundTo, whole } from "../weather/measures";
import { formatWallClock } from "./time";
import { RAIN_UNITS, TEMP_UNITS, WIND_UNITS } from "./units";

export const MISSING = "—";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

type FormatValue = (metric: number | null | undefined) => string;

/** Turns metric values and instants into what one user sees for one place. */
export interface Formatter {
	number: FormatValue;
	percent: FormatValue;
	temp: FormatValue;
	speed: FormatValue;
	/** A speed without its unit, for beside one that has it. */
	bareSpeed: FormatValue;
	direction: FormatValue;
	rain: FormatValue;
	time(instant: number): string;
	range(start: number, end: number): string;
}

export function createFormatter(
	prefs: DisplayPrefs,
	timeZone: string,
): Formatter {
	const temp = TEMP_UNITS[prefs.tempUnit];
	const wind = WIND_UNITS[prefs.windUnit];
	const rain = RAIN_UNITS[prefs.rainUnit];
	const time = (instant: number): string =>
		formatWallClock(readWallClock(instant, timeZone), prefs.clock);
	const bareSpeed = orMissing((kmh) => formatWhole(wind.fromMetric(kmh)));

	return {
		number: orMissing(formatWhole),
		percent: orMissing((percent) => `${formatWhole(percent)}%`),
		temp: orMissing((celsius) => `${formatWhole(temp.fromMetric(celsius))}°`),
		speed: orMissing((kmh) => `${bareSpeed(kmh)} ${wind.symbol}`),
		bareSpeed,
		direction: orMissing(
			(degrees) => COMPASS_POINTS[whole(degrees / 45) % 8] ?? MISSING,
		),
		rain: orMissing((mm) => {
			const amount = rain.fromMetric(mm);
			const least = 1 / 10 ** rain.decimals;
			const isTrace = amount > 0 && amount < least;
			return `${isTrace ? `<${least}` : roundTo(amount, rain.decimals)} ${rain.symbol}`;
		}),
		time,
		range: (start, end) => `${time(start)}–${time(end)}`,
	};
}

function formatWhole(value: number): string {
	return String(whole(value)).replace("-", "−");
}

function orMissing(format: (value: number) => string): FormatValue {
	return (value) =>
		value === null || value === undefined ? MISSING : format(value);
}
