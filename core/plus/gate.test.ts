import { makePlace } from "@/test/support/places";
import { expect, test } from "vitest";
import { DEFAULT_NOTIFICATION_PREFS } from "../prefs/notifications";
import { HOUR_MS } from "../time/durations";
import {
	getAccess,
	getAlertablePlaces,
	getAppliedPrefs,
	getLinkedPlace,
	getSelectablePlaces,
	mayUse,
} from "./gate";

const END = 72 * HOUR_MS;
const USERS = {
	preview: getAccess({ firstLaunchAt: 0, plusUntil: null }, END - 1),
	free: getAccess({ firstLaunchAt: 0, plusUntil: null }, END),
	plus: getAccess({ firstLaunchAt: 0, plusUntil: END + 1 }, END),
	lapsed: getAccess({ firstLaunchAt: 0, plusUntil: END }, END),
};
const FEATURES = [
	"alerts",
	"widget",
	"savedPlaces",
	"widgetPerPlace",
	"customSchedule",
	"hourly",
	"tenDays",
];
const PLACES = [
	makePlace("Rome", { sortOrder: 1 }),
	makePlace("Tokyo"),
	makePlace("Bristol", { isCurrentLocation: true }),
];
const names = (places) => places.map(({ name }) => name).join(" ");

test.each([
	["preview", ["alerts", "widget"]],
	["free", []],
	["plus", FEATURES],
	["lapsed", []],
])("a %s user may use %j", (user, features) => {
	expect(FEATURES.filter((feature) => mayUse(USERS[user], feature))).toEqual(
		features,
	);
});

test.each([
	["preview", "Bristol", "Bristol", "Bristol"],
	["free", "Bristol", "", "Bristol"],
	["plus", "Bristol Tokyo Rome", "Bristol Tokyo Rome", "Rome"],
	["lapsed", "Bristol Tokyo", "", "Bristol"],
])(
	"a %s user sees %j, is alerted for %j, and a link to Rome opens %s",
	(user, seen, alerted, linked) => {
		expect(names(getSelectablePlaces(USERS[user], PLACES))).toBe(seen);
		expect(names(getAlertablePlaces(USERS[user], PLACES))).toBe(alerted);
		expect(getLinkedPlace(USERS[user], PLACES, PLACES[0].id).name).toBe(linked);
	},
);

test("a manual place counts as the current place", () => {
	expect(names(getAlertablePlaces(USERS.preview, [makePlace("Rome")]))).toBe(
		"Rome",
	);
});

test("a link to a deleted place opens the current one", () => {
	expect(getLinkedPlace(USERS.plus, PLACES, "gone").name).toBe("Bristol");
});

test("a custom schedule applies only with Plus", () => {
	const prefs = {
		morningTime: "07:30",
		afternoonTime: "17:00",
		quietStart: "22:00",
		quietEnd: "07:00",
		skipRoutine: true,
		changeAlertsEnabled: false,
	};
	expect(getAppliedPrefs(USERS.plus, prefs)).toEqual(prefs);
	expect(getAppliedPrefs(USERS.lapsed, prefs)).toEqual({
		...DEFAULT_NOTIFICATION_PREFS,
		changeAlertsEnabled: false,
	});
});
