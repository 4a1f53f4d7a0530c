import { THRESHOLDS } from "../guidance/changes";
import { LOOK_AHEAD_HOURS, type Hour, type Outlook } from "../weather/outlook";
import { findRuns } from "../weather/runs";

const HAZARD_KINDS = ["poorAir", "strongGusts", "veryHighUv"] as const;
type HazardKind = (typeof HAZARD_KINDS)[number];

/** When a threshold is first reached, and when that run ends. */
export interface HazardRun {
	kind: HazardKind;
	start: number;
	end: number;
}

export interface Hazard extends HazardRun {
	/** The hours at or over the threshold, also those past the ones searched. */
	hours: [Hour, ...Hour[]];
}

/** Those that start within `searched`, which are the outlook's first hours. */
export function findHazards(
	outlook: Outlook,
	searched: readonly Hour[],
): Hazard[] {
	const until = (searched.at(-1) ?? outlook.now).end;
	return HAZARD_KINDS.flatMap((kind): Hazard[] => {
		if (!searched.some(THRESHOLDS[kind])) return [];
		const runs = findRuns(outlook.hours, THRESHOLDS[kind]).filter(
			({ start }) => start < until,
		);
		// Home takes a run's figures from its first 12 hours.
		const [first, ...later] = runs.flatMap(({ hours }) =>
			hours.filter(
				({ start }, index) => start < until || index < LOOK_AHEAD_HOURS,
			),
		);
		const [run] = runs;
		return run && first
			? [{ kind, start: run.start, end: run.end, hours: [first, ...later] }]
			: [];
	});
}
