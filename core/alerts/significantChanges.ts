import { NOTABLE_MOVE_CELSIUS } from "../guidance/changes";
import { UMBRELLA_TOTAL_MM } from "../guidance/rainSpells";
import { HOUR_MS } from "../time/durations";
import { whole } from "../weather/measures";
import { getNextHours, type Hour, type Outlook } from "../weather/outlook";
import { tallyRain, type RainTally } from "../weather/precipitation";
import {
	ALERT_HOURS,
	getTodaysRange,
	isFullyForecast,
	type Baseline,
	type TempRange,
} from "./baseline";
import { findHazards, type Hazard } from "./hazards";

const ALERT_RAIN_PERCENT = 50;

export type SignificantChange =
	| Hazard
	| { kind: "rainComing" | "rainEasing"; hours: Hour[] }
	| { kind: "hourOutOfRange"; isRise: boolean; hour: Hour }
	| { kind: "dayRevised"; end: keyof TempRange; from: number; to: number };

/** What the next six hours hold that the baseline did not. */
export function findSignificantChanges(
	baseline: Baseline,
	outlook: Outlook,
): SignificantChange[] {
	const hours = getNextHours(outlook, ALERT_HOURS);
	return [
		...findHazards(outlook, hours).filter(
			(hazard) => !isKnown(baseline, hazard),
		),
		findRainChange(baseline, hours),
		findRevision(baseline, outlook) ?? findHourOutOfRange(baseline, hours),
	].filter((change) => change !== undefined);
}

/** Gusts that a summary named for the evening do not cover new ones this morning. */
function isKnown({ hazards }: Baseline, { kind, start }: Hazard): boolean {
	return hazards.some(
		(known) =>
			known.kind === kind && known.start <= start + ALERT_HOURS * HOUR_MS,
	);
}

/** Enough for an alert to someone who expects none. */
export function isNotableRain({ peakChance, totalMm }: RainTally): boolean {
	return peakChance >= ALERT_RAIN_PERCENT || totalMm >= UMBRELLA_TOTAL_MM;
}

function findRainChange(
	baseline: Baseline,
	hours: Hour[],
): SignificantChange | undefined {
	const { peakChance, totalMm } = tallyRain(hours);
	const isLikely = peakChance >= ALERT_RAIN_PERCENT;
	if (baseline.rainChance >= ALERT_RAIN_PERCENT) {
		const hasFallen = !isLikely && isFullyForecast(hours);
		return hasFallen ? { kind: "rainEasing", hours } : undefined;
	}
	// The hourly chance can stay under 50% all through a very wet day.
	const hasAddedUp =
		totalMm >= UMBRELLA_TOTAL_MM && baseline.rainMm < UMBRELLA_TOTAL_MM;
	return isLikely || hasAddedUp ? { kind: "rainComing", hours } : undefined;
}

function isWellAbove(temp: number, other: number): boolean {
	return whole(temp) - whole(other) >= NOTABLE_MOVE_CELSIUS;
}

function findRevision(
	{ date, day }: Baseline,
	outlook: Outlook,
): SignificantChange | undefined {
	const today = getTodaysRange(outlook);
	if (!day || !today || date !== outlook.date) return undefined;
	const end = (["high", "low"] as const).find(
		(each) =>
			isWellAbove(today[each], day[each]) ||
			isWellAbove(day[each], today[each]),
	);
	return end && { kind: "dayRevised", end, from: day[end], to: today[end] };
}

export function findHourOutOfRange(
	{ low, high }: TempRange,
	hours: Hour[],
): SignificantChange | undefined {
	const coldest = hours.reduce((a, b) => (b.temp < a.temp ? b : a));
	const warmest = hours.reduce((a, b) => (b.temp > a.temp ? b : a));
	if (isWellAbove(low, coldest.temp))
		return { kind: "hourOutOfRange", isRise: false, hour: coldest };
	return isWellAbove(warmest.temp, high)
		? { kind: "hourOutOfRange", isRise: true, hour: warmest }
		: undefined;
}
