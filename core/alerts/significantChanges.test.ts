import { between, makeBriefing } from "@/test/support/weather";
import { describe, expect, test } from "vitest";
import { relaxBaseline, takeBaseline } from "./baseline";
import { describeChangeAlert } from "./changeWording";
import { findSignificantChanges } from "./significantChanges";

/** The alert for the last weather, after a baseline from the first and looks at the rest. */
function alertFor(first, ...later) {
	const briefing = makeBriefing(later.pop());
	const baseline = later.reduce(
		(kept, weather) => relaxBaseline(kept, makeBriefing(weather).outlook),
		takeBaseline(makeBriefing(first).outlook),
	);
	const changes = findSignificantChanges(baseline, briefing.outlook);
	if (changes.length === 0) return null;
	const { title, body } = describeChangeAlert(briefing, changes, "Bristol");
	return `${title} | ${body}`;
}

const rain = (precipProb, precipMm = 0, precipType = "rain") => ({
	hours: between(11, 13, { precipProb, precipMm, precipType }),
});
const atNoon = (values) => ({ hours: { 12: values } });
const day = (low, high, date = "2027-03-02") => ({
	daily: [{ date, low, high }],
});

describe("rain", () => {
	test("fires when the highest chance reaches 50%", () => {
		expect(alertFor({}, rain(49.4))).toBeNull();
		expect(alertFor({}, rain(49.6))).toBe(
			"Bristol: chance of rain | Rain possible from 11:00. Up to 50% chance.",
		);
		expect(alertFor(rain(50), rain(90, 3))).toBeNull();
	});

	test("looks six hours ahead and no further", () => {
		expect(alertFor({}, { hours: { 14: { precipProb: 90 } } })).not.toBeNull();
		expect(alertFor({}, { hours: { 15: { precipProb: 90 } } })).toBeNull();
	});

	test("fires when the chance falls under 50%", () => {
		expect(alertFor(rain(70), rain(10))).toBe(
			"Bristol: looking dry | Dry for the next 6 hours.",
		);
		expect(alertFor(rain(70), rain(45))).toBe(
			"Bristol: rain less likely | The chance of rain is down to 45%.",
		);
	});

	test("never words a fall as dry while 1 mm is still due", () => {
		expect(alertFor(rain(70), rain(20, 0.5))).toBe(
			"Bristol: rain less likely | The chance of rain is down to 20%, but 1 mm is still expected.",
		);
	});

	test("fires at 1 mm when the baseline had neither 50% nor 1 mm", () => {
		expect(alertFor({}, rain(45, 0.4))).toBeNull();
		expect(alertFor({}, rain(45, 0.5))).toBe(
			"Bristol: rain on the way | Rain from 11:00. 1 mm expected.",
		);
		expect(alertFor(rain(45, 0.5), rain(45, 4))).toBeNull();
		expect(alertFor(rain(45, 0.5), {}, rain(45, 4))).not.toBeNull();
	});

	test("gives snow no depth", () => {
		expect(alertFor({}, rain(80, 3, "snow"))).toBe(
			"Bristol: snow on the way | Snow from 11:00. Up to 80% chance.",
		);
		expect(alertFor(rain(80), rain(40, 3, "snow"))).not.toContain("mm");
	});

	test("says so when it has begun", () => {
		expect(alertFor({}, { current: { precipMmPerHour: 0.4 } })).toBe(
			"Bristol: rain has started | Raining now.",
		);
	});

	test("does not take a forecast with holes for a dry one", () => {
		expect(alertFor(rain(70), { hourCount: 2 })).toBeNull();
		expect(alertFor(rain(70), { all: { precipProb: null } })).toBeNull();
	});
});

describe("temperature", () => {
	test("fires for an hour 5° beyond the baseline's high or low", () => {
		expect(alertFor({}, atNoon({ temp: 26.4 }))).toBeNull();
		expect(alertFor({}, atNoon({ temp: 26.6 }))).toBe(
			"Bristol: turning warmer | Up to 27° by 12:00.",
		);
		expect(alertFor({}, atNoon({ temp: 8 }))).toBeNull();
		expect(alertFor({}, atNoon({ temp: 7 }))).toBe(
			"Bristol: turning colder | Down to 7° by 12:00.",
		);
	});

	test("fires when that same day's high or low has moved by 5°", () => {
		expect(alertFor(day(12, 28), day(12, 24))).toBeNull();
		expect(alertFor(day(12, 28), day(12, 23))).toBe(
			"Bristol: colder than expected | Today's high is now 23°, not 28°.",
		);
		expect(alertFor(day(12, 28), day(17, 28))).toBe(
			"Bristol: warmer than expected | Today's low is now 17°, not 12°.",
		);
	});

	test("does not compare one day's high with another's", () => {
		const nextDay = {
			at: "2027-03-03T08:00:00Z",
			...day(12, 22, "2027-03-03"),
		};
		expect(alertFor(day(12, 28), nextDay)).toBeNull();
	});

	test("finds no news in a warm afternoon after a cold night", () => {
		const hours = (hour) => ({ temp: hour < 10 ? 4 : 21 });
		const at = (time) => ({ at: `2027-03-02T${time}Z`, hours, ...day(4, 21) });
		expect(alertFor(at("03:00"), at("11:00"))).toBeNull();
	});

	test("tells of a cold night ahead only once", () => {
		const evening = { at: "2027-03-02T22:00:00Z", hours: { 27: { temp: 2 } } };
		expect(alertFor({}, evening)).toContain("Down to 2° by 03:00");
		expect(alertFor(evening, evening)).toBeNull();
	});
});

describe.each([
	[
		"poor air | Poor air quality from now, so keep the windows closed.",
		{ aqi: 3 },
		{ aqi: 4 },
	],
	[
		"strong sun | Very high UV from 12:00, so stay in the shade.",
		atNoon({ uvIndex: 7 }),
		atNoon({ uvIndex: 8 }),
	],
	[
		"strong gusts | Gusts of up to 60 km/h from 12:00.",
		atNoon({ windGust: 59.4 }),
		atNoon({ windGust: 59.6 }),
	],
])("%s", (text, under, over) => {
	test("fires when the threshold is reached from under it", () => {
		expect(alertFor({}, under)).toBeNull();
		expect(alertFor(under, over)).toBe(`Bristol: ${text}`);
		expect(alertFor(over, over, over)).toBeNull();
	});

	test("falling back resets the baseline without an alert", () => {
		expect(alertFor(over, under)).toBeNull();
		expect(alertFor(over, under, over)).toBe(`Bristol: ${text}`);
	});
});

test("a station that was silent for a while does not repeat its alert", () => {
	expect(alertFor({ aqi: 4 }, {}, { aqi: 4 })).toBeNull();
});

test("several changes make one push, in the reader's units", () => {
	const stormy = atNoon({ windGust: 80, precipProb: 90, precipMm: 8, temp: 5 });
	const prefs = { tempUnit: "fahrenheit", windUnit: "mph", rainUnit: "in" };
	expect(alertFor({}, { ...stormy, prefs })).toBe(
		"Bristol: strong gusts, rain on the way | Gusts of up to 50 mph from 12:00. Rain from 12:00. 0.31 in expected. Down to 41° by 12:00.",
	);
});
