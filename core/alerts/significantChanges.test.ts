import { alertFor } from "@/test/support/changeAlert";
import { describe, expect, test } from "vitest";

const atNoon = (values) => ({ hours: { 12: values } });
const day = (low, high, date = "2027-03-02") => ({
	daily: [{ date, low, high }],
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
		"poor air | Poor air quality now, so keep the windows closed.",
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

test("a gust alert gives the peak of the whole run", () => {
	const hours = { 14: { windGust: 61 }, 15: { windGust: 105 } };
	expect(alertFor({}, { hours })).toContain("up to 105 km/h from 14:00");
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
