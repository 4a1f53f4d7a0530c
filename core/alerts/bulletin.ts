import { createFormatter } from "../format/formatter";
import { formatWallClock } from "../format/time";
import { advise, type Guidance } from "../guidance/guidance";
import type { DisplayPrefs, OutfitShift } from "../prefs/display";
import { readWallClock } from "../time/wallClock";
import type { Outlook } from "../weather/outlook";
import type { Briefing } from "../wording/briefing";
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
	const advice: Partial<Record<OutfitShift, Guidance>> = {};
	const wallClock = readWallClock(outlook.time, outlook.timeZone);
	return {
		outlook,
		timeOfDay: formatWallClock(wallClock, "24h"),
		baseline: takeBaseline(outlook),
		getSummary: (type) => (summaries[type] ??= summarize(outlook, type)),
		getBriefing: (prefs) => ({
			outlook,
			prefs,
			guidance: (advice[prefs.outfitShift] ??= advise(
				outlook,
				prefs.outfitShift,
			)),
			format: createFormatter(prefs, outlook.timeZone),
		}),
	};
}
