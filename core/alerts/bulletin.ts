import { createFormatter } from "../format/formatter";
import { formatWallClock } from "../format/time";
import { advise, type Guidance } from "../guidance/guidance";
import {
	displayPrefsSchema,
	type DisplayPrefs,
	type OutfitShift,
} from "../prefs/display";
import { readWallClock } from "../time/wallClock";
import type { Outlook } from "../weather/outlook";
import type { Briefing } from "../wording/briefing";
import { takeBaseline, type Baseline } from "./baseline";
import type { PushText, SummaryType } from "./pushTypes";
import { summarize, type Summary } from "./summary";
import { describeSummary } from "./summaryWording";

const DISPLAY_PREFS = displayPrefsSchema.keyof().options;

/** One position's weather at one moment, worked out once for all who are there. */
export interface Bulletin {
	outlook: Outlook;
	/** "HH:mm" on the place's clock. */
	timeOfDay: string;
	baseline: Baseline;
	getSummary(type: SummaryType): Summary;
	getBriefing(prefs: DisplayPrefs): Briefing;
	wordSummary(type: SummaryType, prefs: DisplayPrefs, name: string): PushText;
}

export function createBulletin(outlook: Outlook): Bulletin {
	const summaries: Partial<Record<SummaryType, Summary>> = {};
	const advice: Partial<Record<OutfitShift, Guidance>> = {};
	const texts: Record<string, PushText> = {};
	const wallClock = readWallClock(outlook.time, outlook.timeZone);

	const getSummary = (type: SummaryType): Summary =>
		(summaries[type] ??= summarize(outlook, type));
	const getBriefing = (prefs: DisplayPrefs): Briefing => ({
		outlook,
		prefs,
		guidance: (advice[prefs.outfitShift] ??= advise(
			outlook,
			prefs.outfitShift,
		)),
		format: createFormatter(prefs, outlook.timeZone),
	});

	return {
		outlook,
		timeOfDay: formatWallClock(wallClock, "24h"),
		baseline: takeBaseline(outlook),
		getSummary,
		getBriefing,
		wordSummary(type, prefs, name) {
			const key = [type, DISPLAY_PREFS.map((pref) => prefs[pref]), name].join();
			return (texts[key] ??= describeSummary(
				getBriefing(prefs),
				getSummary(type),
				name,
			));
		},
	};
}
