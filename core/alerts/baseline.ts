import { whole } from "../weather/measures";
import {
	getNextHours,
	getToday,
	type Hour,
	type Outlook,
} from "../weather/outlook";
import { tallyRain } from "../weather/precipitation";
import { findHazards, type HazardKind } from "./hazards";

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
	hazards: HazardKind[];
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
		hazards: findHazards(hours).map(({ kind }) => kind),
	};
}

/** Whether the hours ahead are known well enough to say that something has passed. */
export function isFullyForecast(hours: readonly Hour[]): boolean {
	return hours.filter((hour) => hour.precipProb !== null).length >= ALERT_HOURS;
}

/** Forgets what has fallen back under its threshold, so that its return is news. */
export function relaxBaseline(baseline: Baseline, outlook: Outlook): Baseline {
	const hours = getNextHours(outlook, ALERT_HOURS);
	if (!isFullyForecast(hours)) return baseline;
	const standing = findHazards(hours).map(({ kind }) => kind);
	// A station that has gone silent says nothing about the air.
	if (outlook.now.aqi === null) standing.push("poorAir");
	return {
		...baseline,
		rainMm: Math.min(baseline.rainMm, tallyRain(hours).totalMm),
		hazards: baseline.hazards.filter((kind) => standing.includes(kind)),
	};
}

export function digestBaseline(baseline: Baseline): string {
	const { high, low, rainChance, rainMm, hazards } = baseline;
	return [high, low, rainChance, rainMm, ...hazards].join();
}
