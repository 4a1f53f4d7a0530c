import { POOR_AIR } from "../air/levels";
import { reaches, STRONG_GUST_KMH, VERY_HIGH_UV } from "../weather/measures";
import type { Hour } from "../weather/outlook";

const THRESHOLDS = {
	poorAir: (hour: Hour) => reaches(hour.aqi, POOR_AIR),
	strongGusts: (hour: Hour) => reaches(hour.windGust, STRONG_GUST_KMH),
	veryHighUv: (hour: Hour) => reaches(hour.uvIndex, VERY_HIGH_UV),
};

const HAZARD_KINDS = ["poorAir", "strongGusts", "veryHighUv"] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export interface Hazard {
	kind: HazardKind;
	/** The hours at or over the threshold. */
	hours: [Hour, ...Hour[]];
}

export function findHazards(hours: readonly Hour[]): Hazard[] {
	return HAZARD_KINDS.flatMap((kind): Hazard[] => {
		const [first, ...later] = hours.filter(THRESHOLDS[kind]);
		return first ? [{ kind, hours: [first, ...later] }] : [];
	});
}
