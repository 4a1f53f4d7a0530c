import { reaches } from "../weather/measures";
import type { Hour } from "../weather/outlook";
import { isWet, tallyRain, type RainTally } from "../weather/precipitation";
import { findRuns, type Run } from "../weather/runs";

export const POSSIBLE_RAIN_PERCENT = 30;
export const LIKELY_RAIN_PERCENT = 60;
export const UMBRELLA_TOTAL_MM = 1;

export type UmbrellaNeed = "none" | "maybe" | "yes";

export interface RainVerdict extends RainTally {
	need: UmbrellaNeed;
}

export function judgeRain(hours: readonly Hour[]): RainVerdict {
	const tally = tallyRain(hours);
	if (
		tally.peakChance >= LIKELY_RAIN_PERCENT ||
		tally.totalMm >= UMBRELLA_TOTAL_MM
	) {
		return { ...tally, need: "yes" };
	}
	return {
		...tally,
		need: tally.peakChance >= POSSIBLE_RAIN_PERCENT ? "maybe" : "none",
	};
}

export function mayRain(hour: Hour): boolean {
	return isWet(hour) || reaches(hour.precipProb, POSSIBLE_RAIN_PERCENT);
}

export type RainSpell = Run & RainVerdict;

export function findRainSpells(hours: readonly Hour[]): RainSpell[] {
	return findRuns(hours, mayRain).map((run) =>
		Object.assign(run, judgeRain(run.hours)),
	);
}
