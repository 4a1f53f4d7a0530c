import { isWithinLookAhead, type Hour, type Outlook } from "./outlook";

/** Consecutive hours that have something in common. */
export interface Run {
	hours: [Hour, ...Hour[]];
	start: number;
	end: number;
	/** The hour that broke the run. Absent when the forecast ran out first. */
	next: Hour | undefined;
}

export function findRuns(
	hours: readonly Hour[],
	belongs: (hour: Hour) => boolean,
): Run[] {
	const runs: Run[] = [];
	for (const hour of hours) {
		const last = runs.at(-1);
		const adjoining = last?.end === hour.start ? last : undefined;
		if (!belongs(hour)) {
			if (adjoining) adjoining.next = hour;
		} else if (adjoining) {
			adjoining.hours.push(hour);
			adjoining.end = hour.end;
		} else {
			runs.push({
				hours: [hour],
				start: hour.start,
				end: hour.end,
				next: undefined,
			});
		}
	}
	return runs;
}

/** When a run ends, if that is known and near enough to name by the clock. */
export function getNearEnd(
	outlook: Outlook,
	run: Run | undefined,
): number | null {
	return run?.next && isWithinLookAhead(outlook, run.end) ? run.end : null;
}

/** When something that is true now stops being true. */
export function findNearEnd(
	outlook: Outlook,
	holds: (hour: Hour) => boolean,
): number | null {
	return getNearEnd(outlook, findRuns(outlook.hours, holds)[0]);
}
