import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { makePlace } from "./places";
import { between, makeSnapshot, MORNING } from "./weather";

export const NOW = Date.parse(MORNING);
export const BRISTOL = makePlace("Bristol", { isCurrentLocation: true });
export const TOKYO = makePlace("Tokyo");

export const RAIN_AT_THREE = makeSnapshot({
	all: { temp: 11, feelsLike: 8 },
	hours: between(15, 18, { precipProb: 70, precipMm: 1 }),
});
export const FINE_TOKYO = makeSnapshot({ timeZone: TOKYO.timeZone });

/** On the first morning of the preview, in Bristol, with Tokyo saved. */
export const makeFacts = (overrides = {}) => ({
	firstLaunchAt: NOW,
	plusUntil: null,
	willRenew: false,
	prefs: METRIC_PREFS,
	places: [BRISTOL, TOKYO],
	snapshots: { [BRISTOL.id]: RAIN_AT_THREE, [TOKYO.id]: FINE_TOKYO },
	...overrides,
});
