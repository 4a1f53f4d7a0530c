import { NEW_WATCH } from "@coatcheck/core/alerts/watch";
import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { DEFAULT_NOTIFICATION_PREFS } from "@coatcheck/core/prefs/notifications";
import { makePlace } from "./places";

/** A time in UTC, which is also Bristol's, on a day of March 2027. */
export const march = (day, time = "00:00") =>
	Date.parse(`2027-03-${String(day).padStart(2, "0")}T${time}Z`);

export const makePrefs = (overrides = {}) => ({
	...DEFAULT_NOTIFICATION_PREFS,
	...METRIC_PREFS,
	...overrides,
});

export const makeWatchedPlace = (name, overrides = {}) =>
	makePlace(name, { watch: NEW_WATCH, movedKm: 0, ...overrides });

/** By default with Plus, in Bristol, and past the preview from 4 March. */
export const makeSubscriber = ({ prefs, ...overrides } = {}) => ({
	firstLaunchAt: march(1),
	plusUntil: march(31),
	pushToken: "token",
	places: [makeWatchedPlace("Bristol")],
	prefs: makePrefs(prefs),
	...overrides,
});
