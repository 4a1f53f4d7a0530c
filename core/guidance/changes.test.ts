import { between, makeAir, makeBriefing } from "@/test/support/weather";
import { expect, test } from "vitest";
import { describeChanges, describeNoChanges } from "../wording/changes";

const list = (weather) =>
	describeChanges(makeBriefing(weather)).map(
		({ when, title, detail }) => `${when} ${title}: ${detail}`,
	);

test.each([
	[{ temp: 24.4 }, []],
	[{ windGust: 39 }, []],
	[{ windGust: 40 }, ["12:00 Turning windy: Gusts reach 40 km/h"]],
	[{ windGust: 59 }, ["12:00 Turning windy: Gusts reach 59 km/h"]],
	[{ windGust: 60 }, ["12:00 Strong gusts: Up to 60 km/h until 14:00"]],
	[{ uvIndex: 5 }, []],
	[{ uvIndex: 6 }, ["12:00 High UV: Hat and sunscreen until 14:00"]],
	[{ uvIndex: 8 }, ["12:00 Very high UV: Stay in the shade until 14:00"]],
	[
		{ temp: 24.5 },
		[
			"12:00 Warming to 25°: Up from 20°",
			"14:00 Cooling to 20°: Down from 25°",
		],
	],
	[
		{ feelsLike: 12 },
		[
			"12:00 Time for a jacket: Feels like 12°",
			"14:00 Light layer again: Feels like 20°",
		],
	],
	[{ precipProb: 29 }, []],
	[
		{ precipProb: 11, precipMm: 7 },
		[
			"12:00 Rain starts: 14 mm in all. Close the windows",
			"14:00 Rain ends: Then dry for hours",
		],
	],
	[{ precipProb: 30 }, ["12:00 Rain possible: Up to 30%, until 14:00"]],
	[
		{ precipProb: 10, precipMm: 0.1 },
		[
			"12:00 A few drops possible: Up to 10%, 0.2 mm, until 14:00. Close the windows",
		],
	],
	[
		{ precipProb: 70, precipMm: 1.5 },
		[
			"12:00 Rain starts: Up to 70%, 3 mm. Close the windows",
			"14:00 Rain ends: Then dry for hours",
		],
	],
	[
		{ precipProb: 70, precipMm: 1.5, precipType: "snow" },
		[
			"12:00 Snow starts: Up to 70%. Close the windows",
			"14:00 Snow ends: Then dry for hours",
		],
	],
])("%o from 12:00 to 14:00", (values, lines) => {
	expect(list({ hours: between(12, 14, values) })).toEqual(lines);
});

test.each([
	[0.5, []],
	[0.4, ["19:00 Frost: As low as 0°"]],
])("frost at %s°", (temp, lines) => {
	expect(list({ all: { temp: 3 }, hours: { 19: { temp } } })).toEqual(lines);
});

test.each([
	[3, []],
	[4, ["11:00 Poor air quality: Keep the windows closed"]],
])("air reaching level %s", (level, lines) => {
	expect(list({ air: makeAir(1, { levels: { 3: level } }) })).toEqual(lines);
});

test.each([
	[
		"12:00 Rain starts: 0.16 in altogether. Close the windows",
		{ hours: between(12, 14, { precipMm: 2 }), prefs: { rainUnit: "in" } },
	],
	[
		"12:00 Rain starts: Up to 70%, 4 mm or more. Close the windows",
		{ hours: between(12, 99, { precipProb: 70, precipMm: 2 }), hourCount: 6 },
	],
	[
		"12:00 Turning windy: Gusts reach 48 km/h",
		{
			hours: {
				12: { windGust: 42 },
				13: { windGust: 48 },
				14: { windGust: 70 },
			},
		},
	],
])("a figure is the whole run's: %s", (line, weather) => {
	expect(list(weather)[0]).toBe(line);
});

test("what holds already is no change", () => {
	const briefing = makeBriefing({ all: { windGust: 70, temp: -2 } });
	expect(describeChanges(briefing)).toEqual([]);
	expect(describeNoChanges(briefing)).toBe(
		"No big changes in the next 12 hours",
	);
});

test("it looks 12 hours ahead and no further", () => {
	expect(list({ hours: { 20: { windGust: 45 } } })).toHaveLength(1);
	expect(list({ hours: { 21: { windGust: 45 } } })).toEqual([]);
});

test("a short forecast is not passed off as a calm one", () => {
	expect(describeNoChanges(makeBriefing({ hourCount: 4 }))).toBe(
		"The hourly forecast is incomplete right now",
	);
});

test("a late gale is not crowded out by small news", () => {
	const lines = list({
		hours: (hour) => ({
			temp: hour % 2 ? 26 : 20,
			windGust: hour === 19 ? 90 : 10,
		}),
	});
	expect(lines).toHaveLength(6);
	expect(lines.at(-1)).toMatch(/^19:00 Strong gusts/);
});
