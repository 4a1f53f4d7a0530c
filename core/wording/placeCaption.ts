import { createFormatter } from "../format/formatter";
import { advise } from "../guidance/guidance";
import { UNNAMED_PLACE, type Place } from "../places/place";
import type { DisplayPrefs } from "../prefs/display";
import { buildOutlook } from "../weather/outlook";
import { isUsable, type Snapshot } from "../weather/snapshot";
import { OUTFIT_NAMES } from "./outfit";

/** "Japan · 16:12 · 19° · Light layer", or as much of that as is known. */
export function describePlace(
	place: Place,
	snapshot: Snapshot | undefined,
	prefs: DisplayPrefs,
	now: number,
): string {
	const format = createFormatter(prefs, place.timeZone);
	const parts =
		place.isCurrentLocation && place.name !== UNNAMED_PLACE
			? [UNNAMED_PLACE]
			: [place.countryName, format.time(now)];
	const outlook =
		snapshot && isUsable(snapshot, now) && buildOutlook(snapshot, null, now);
	if (outlook) {
		const { outfit } = advise(outlook, prefs.outfitShift).outfit;
		parts.push(format.temp(outlook.now.temp), OUTFIT_NAMES[outfit]);
	}
	return parts.filter(Boolean).join("\u00a0· ");
}
