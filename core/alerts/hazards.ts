import { THRESHOLDS } from "../guidance/changes";
import type { Hour } from "../weather/outlook";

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
