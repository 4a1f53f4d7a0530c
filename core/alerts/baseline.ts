import { THRESHOLDS } from "../guidance/changes";
import { whole } from "../weather/measures";
import {
	getNextHours,
	getToday,
	type Hour,
	type Outlook,
} from "../weather/outlook";
import { tallyRain } from "../weather/precipitation";
import { findHazards, type HazardRun } from "./hazards";

export const ALERT_HOURS = 6;

export interface TempRange {
	low: number;
	high: number;
}

/** The values behind a place's last push. It holds no position. */
export interface Baseline extends TempRange {
	date: string;
	/** That date's own forecast. `low` and `high` also span the hours looked at. */
	day: TempRange | null;
	rainChance: number;
	rainMm: number;
	/** Those in the hours looked at, and later ones that a summary has named. */
	hazards: HazardRun[];
}

export function measureRange(hours: readonly Hour[]): TempRange {
	const temps = hours.map(({ temp }) => temp);
	return { low: Math.min(...temps), high: Math.max(...temps) };
}

export function getTodaysRange(outlook: Outlook): TempRange | null {
	const { low = null, high = null } = getToday(outlook) ?? {};
	return low === null || high === null ? null : { low, high };
}

export function takeBaseline(outlook: Outlook): Baseline {
	const hours = getNextHours(outlook, ALERT_HOURS);
	const day = getTodaysRange(outlook);
	const wholeDay = day ?? measureRange(getNextHours(outlook, 24));
	const ahead = measureRange(hours);
	const { peakChance, totalMm } = tallyRain(hours);
	return {
		date: outlook.date,
		day,
		low: whole(Math.min(wholeDay.low, ahead.low)),
		high: whole(Math.max(wholeDay.high, ahead.high)),
		rainChance: peakChance,
		rainMm: totalMm,
		hazards: findHazards(outlook, hours).map(toRun),
	};
}

function toRun({ kind, start, end }: HazardRun): HazardRun {
	return { kind, start, end };
}

/** Adds the hazards that have been told and outlast the baseline's own. */
export function rememberHazards(
	baseline: Baseline,
	told: readonly HazardRun[],
): Baseline {
	const hazards = [...baseline.hazards];
	for (const run of told) {
		if (!hazards.some(({ kind, end }) => kind === run.kind && end >= run.end))
			hazards.push(toRun(run));
	}
	return { ...baseline, hazards };
}

/** Whether the hours ahead are known well enough to say that something has passed. */
export function isFullyForecast(hours: readonly Hour[]): boolean {
	return hours.filter((hour) => hour.precipProb !== null).length >= ALERT_HOURS;
}

/** Forgets what has fallen back under its threshold, so that its return is news. */
export function relaxBaseline(baseline: Baseline, outlook: Outlook): Baseline {
	const hours = getNextHours(outlook, ALERT_HOURS);
	if (!isFullyForecast(hours)) return baseline;
	const isStanding = ({ kind, end }: HazardRun): boolean =>
		// A station that has gone silent says nothing about the air.
		(kind === "poorAir" && outlook.now.aqi === null) ||
		hours.some(THRESHOLDS[kind]) ||
		outlook.hours.some((hour) => hour.start < end && THRESHOLDS[kind](hour));
	return {
		...baseline,
		rainMm: Math.min(baseline.rainMm, tallyRain(hours).totalMm),
		hazards: baseline.hazards.filter(isStanding),
	};
}

export function digestBaseline(baseline: Baseline): string {
	const { high, low, rainChance, rainMm, hazards } = baseline;
	return [
		high,
		low,
		rainChance,
		rainMm,
		...hazards.map(({ kind }) => kind),
	].join();
}
