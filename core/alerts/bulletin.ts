import type { DisplayPrefs } from "../prefs/display";
import { formatWallClock } from "../format/time";
import { readWallClock } from "../time/wallClock";
import type { Outlook } from "../weather/outlook";
import { createBriefing, type Briefing } from "../wording/briefing";
import { takeBaseline, type Baseline } from "./baseline";
import type { SummaryType } from "./pushTypes";
import { summarize, type Summary } from "./summary";

/** One position's weather at one moment, worked out once for all who are there. */
export interface Bulletin {
	outlook: Outlook;
	/** "HH:mm" on the place's clock. */
	timeOfDay: string;
	baseline: Baseline;
	getSummary(type: SummaryType): Summary;
	getBriefing(prefs: DisplayPrefs): Briefing;
}

export function createBulletin(outlook: Outlook): Bulletin {
	const summaries: Partial<Record<SummaryType, Summary>> = {};
	const briefings: Record<string, Briefing> = {};
	const wallClock = readWallClock(outlook.time, outlook.timeZone);
	return {
		outlook,
		timeOfDay: formatWallClock(wallClock, "24h"),
		baseline: takeBaseline(outlook),
		getSummary: (type) => (summaries[type] ??= summarize(outlook, type)),
		getBriefing({ tempUnit, windUnit, rainUnit, clock, outfitShift }) {
			const prefs = { tempUnit, windUnit, rainUnit, clock, outfitShift };
			const key = Object.values(prefs).join();
			return (briefings[key] ??= createBriefing(outlook, prefs));
		},
	};
}
