import { between, makeBriefing } from "@/test/support/weather";
import { expect, test } from "vitest";
import { explainUmbrella } from "../wording/umbrella";

function ask(weather) {
	const briefing = makeBriefing(weather);
	return [briefing.guidance.umbrella.need, explainUmbrella(briefing)];
}

const RAIN = { precipProb: 70, precipMm: 1 };

test.each([
	[29, "none", "Dry all day"],
	[30, "maybe", "30% chance of rain, 15:00–17:00"],
	[59, "maybe", "59% chance of rain, 15:00–17:00"],
	[60, "yes", "60% chance of rain, 15:00–17:00"],
])("a chance of %s is %s", (precipProb, ...answer) => {
	expect(ask({ hours: between(15, 17, { precipProb }) })).toEqual(answer);
});

test.each([
	[0.34, "none", "A few drops possible from 14:00"],
	[0.35, "yes", "1 mm of rain, 14:00–16:00"],
])("0.6 mm and %s mm add up to %s", (precipMm, ...answer) => {
	expect(ask({ hours: { 14: { precipMm: 0.6 }, 15: { precipMm } } })).toEqual(
		answer,
	);
});

test("traces that wet no hour still add up", () => {
	expect(ask({ at: "2027-03-02T07:00:00Z", all: { precipMm: 0.09 } })).toEqual([
		"yes",
		"1 mm of rain before dark",
	]);
});

test("rain after dark needs no umbrella, but is named", () => {
	expect(ask({ hours: between(18, 21, RAIN) })).toEqual([
		"none",
		"Dry until dark. Rain from 18:00",
	]);
});

test("rain before dawn needs no umbrella, but is named", () => {
	expect(
		ask({ at: "2027-03-02T04:10:00Z", hours: between(4, 6, RAIN) }),
	).toEqual(["none", "Rain until 06:00, then a dry day"]);
});

test.each([
	["19:00", 23, "yes"],
	["19:00", 24, "none"],
	["23:00", 25, "yes"],
	["23:00", 26, "none"],
])("after dark, at %s, rain in hour %s is %s", (time, hour, need) => {
	expect(
		ask({ at: `2027-03-02T${time}:00Z`, hours: { [hour]: RAIN } })[0],
	).toBe(need);
});

test("the polar night looks at the whole day", () => {
	expect(ask({ all: { isDaylight: false }, hours: { 22: RAIN } })).toEqual([
		"yes",
		"70% chance of rain, 22:00–23:00",
	]);
});

test("tomorrow's rain does not count under the midnight sun", () => {
	expect(ask({ all: { isDaylight: true }, hours: { 24: RAIN } })[0]).toBe(
		"none",
	);
});

test("falling rain is a yes, whatever the hour's forecast", () => {
	expect(ask({ current: { conditionCode: "Drizzle" } })).toEqual([
		"yes",
		"Raining now, until 09:00",
	]);
});

test("several spells are called on and off", () => {
	expect(ask({ hours: { 10: RAIN, 15: RAIN } })[1]).toBe(
		"70% chance of rain, on and off 10:00–16:00",
	);
});

test("snow is called snow and has no millimetres", () => {
	const snow = { precipProb: 40, precipMm: 2, precipType: "snow" };
	expect(ask({ hours: { 12: snow } })).toEqual([
		"yes",
		"Snow expected, 12:00–13:00",
	]);
});

test("with no hours it claims only the present", () => {
	expect(ask({ hourCount: 0 })).toEqual(["none", "Dry for now"]);
});

test.each([
	["70% chance of rain, 16:00–20:00", between(16, 20, RAIN)],
	[
		"Rain from 17:00, but little before dark",
		{ 17: { precipMm: 0.2 }, 18: RAIN },
	],
	[
		"2 mm of rain, 15:00–16:00",
		{ 10: { precipProb: 32 }, 15: { precipMm: 2 } },
	],
	[
		"2 mm of rain, 17:00–19:00",
		{ 17: { precipMm: 2 }, 18: { precipProb: 30 } },
	],
	["70% chance of rain from 16:00", between(16, 30, RAIN)],
	[
		"40% chance of rain from 17:00, more after dark",
		{ 17: { precipProb: 40 }, 18: RAIN },
	],
])("the reason fits the spells under Changes ahead: %s", (reason, hours) => {
	expect(ask({ hours })[1]).toBe(reason);
});

test("before dawn, the daylight's amount is not passed off as the whole", () => {
	expect(
		ask({
			at: "2027-03-02T02:20:00Z",
			hours: between(2, 10, { precipMm: 1 }),
		})[1],
	).toBe("3 mm of rain in daylight, plus some before dawn");
});

test.each([
	["03:00", "Dry all day", {}],
	["03:00", "Dry for now", { hourCount: 14 }],
	["03:00", "Mostly dry all day", { all: { precipMm: 0.05 } }],
	["09:00", "Dry for the rest of the day", {}],
	["23:00", "Dry tonight", {}],
	[
		"04:00",
		"Rain before dawn, then a mostly dry day",
		{ hours: { 6: RAIN, 7: { precipMm: 0.2 } } },
	],
	[
		"04:00",
		"Rain before dawn, then a mostly dry day",
		{ hours: between(6, 8, { precipMm: 0.6 }) },
	],
	[
		"01:00",
		"Rain before dawn, then a dry day",
		{ hours: { 1: RAIN, 4: RAIN } },
	],
	[
		"17:00",
		"Little rain before dark, more later",
		{ hours: { 17: { precipMm: 0.2 }, 18: RAIN } },
	],
	[
		"20:00",
		"4 mm of rain before midnight, more later",
		{ all: { precipMm: 1 } },
	],
	[
		"08:00",
		"70% chance of rain from 10:00",
		{ hours: between(10, 99, RAIN), hourCount: 4 },
	],
])("at %s it says: %s", (time, reason, weather) => {
	expect(ask({ at: `2027-03-02T${time}:00Z`, ...weather })[1]).toBe(reason);
});
