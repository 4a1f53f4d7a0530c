import {
	makeSubscriber,
	makeWatchedPlace,
	march,
} from "@/test/support/subscriber";
import { describe, expect, test } from "vitest";
import { findDue, planWatch } from "./watch";

const EVERYTHING = ["summaryMorning", "summaryAfternoon", "change"];
const SUMMARIES = EVERYTHING.slice(0, 2);

function planAll(overrides, now = march(2, "12:00")) {
	const subscriber = makeSubscriber(overrides);
	return subscriber.places.map((place) => planWatch(subscriber, place, now));
}
const listWanted = (...given) =>
	planAll(...given).map(({ dueAt }) => Object.keys(dueAt));

describe("who gets pushes", () => {
	const places = [
		makeWatchedPlace("Tokyo"),
		makeWatchedPlace("Bristol", { isCurrentLocation: true }),
	];

	test("Plus: every place", () => {
		expect(listWanted({ places })).toEqual([EVERYTHING, EVERYTHING]);
	});

	test("the preview: the current place, for exactly 72 hours", () => {
		const free = { places, plusUntil: null };
		expect(listWanted(free, march(4) - 1)).toEqual([[], EVERYTHING]);
		expect(listWanted(free, march(4))).toEqual([[], []]);
	});

	test("nobody without a token", () => {
		expect(listWanted({ pushToken: null })).toEqual([[]]);
	});

	test("each toggle turns off its own kind", () => {
		const bristol = (toggles) => ({
			places: [makeWatchedPlace("Bristol", toggles)],
		});
		const prefs = { changeAlertsEnabled: false };
		expect(listWanted(bristol({ alertsEnabled: false }))).toEqual([SUMMARIES]);
		expect(listWanted({ prefs })).toEqual([SUMMARIES]);
		expect(listWanted(bristol({ summariesEnabled: false }))).toEqual([
			["change"],
		]);
	});

	test.each([
		[0.04, {}, []],
		[0.05, {}, EVERYTHING],
		[0.04, { alertsEnabled: false }, ["change"]],
		[0.04, { summariesEnabled: false }, SUMMARIES],
	])(
		"a saved place within 5 km takes the current location's pushes: %s° away with %o",
		(lat, toggles, wanted) => {
			const pair = [
				makeWatchedPlace("Bristol", { lat: 0, isCurrentLocation: true }),
				makeWatchedPlace("Bristol", { lat, ...toggles }),
			];
			expect(listWanted({ places: pair })[0]).toEqual(wanted);
			expect(listWanted({ places: pair, plusUntil: null })[0]).toEqual(
				EVERYTHING,
			);
		},
	);
});

describe("the next summary", () => {
	const watch = { dueAt: { summaryMorning: march(2, "03:00") }, digests: {} };
	const replan = (now, prefs = {}, name = "Bristol") =>
		planAll({ prefs, places: [makeWatchedPlace(name, { watch })] }, now)[0];

	test("uses a custom time only with Plus", () => {
		const prefs = { morningTime: "07:30" };
		const morningOf = (plusUntil) =>
			planAll({ prefs, plusUntil })[0].dueAt.summaryMorning;
		expect(morningOf(march(31))).toBe(march(3, "07:30"));
		expect(morningOf(march(2))).toBe(march(3, "03:00"));
	});

	test("is dropped when more than an hour late", () => {
		const late = march(2, "04:00");
		expect(findDue(replan(late), late)).toBe("summaryMorning");
		expect(replan(late + 1).dueAt.summaryMorning).toBe(march(3, "03:00"));
	});

	test("is today's after an outage of days", () => {
		const { dueAt } = replan(march(5, "03:20"));
		expect(dueAt.summaryMorning).toBe(march(5, "03:00"));
	});

	test("follows a new time or zone, but never into the past", () => {
		const now = march(2, "02:30");
		const earlier = replan(now, { morningTime: "02:15" });
		expect(earlier.dueAt.summaryMorning).toBe(march(3, "02:15"));
		const inTokyo = replan(now, {}, "Tokyo");
		expect(inTokyo.dueAt.summaryMorning).toBe(march(2, "18:00"));
	});
});

test("a baseline is forgotten while nobody looks for changes", () => {
	const watch = { dueAt: {}, digests: {}, baseline: { rainChance: 80 } };
	const places = [makeWatchedPlace("Bristol", { watch })];
	expect(planAll({ places })[0].baseline).toBe(watch.baseline);
	expect(planAll({ places, pushToken: null })[0].baseline).toBeUndefined();
});
