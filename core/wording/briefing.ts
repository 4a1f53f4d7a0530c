import { createFormatter, type Formatter } from "../format/formatter";
import { advise, type Guidance } from "../guidance/guidance";
import type { DisplayPrefs } from "../prefs/display";
import type { Outlook } from "../weather/outlook";

/** Everything that a sentence is made from: one place, one moment, one user. */
export interface Briefing {
	outlook: Outlook;
	guidance: Guidance;
	prefs: DisplayPrefs;
	format: Formatter;
}

export function createBriefing(
	outlook: Outlook,
	prefs: DisplayPrefs,
): Briefing {
	return {
		outlook,
		guidance: advise(outlook, prefs.outfitShift),
		prefs,
		format: createFormatter(prefs, outlook.timeZone),
	};
}
