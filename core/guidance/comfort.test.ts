import {
	between,
	makeAir,
	makeBriefing,
	WARNING,
} from "@/test/support/weather";
import { expect, test } from "vitest";
import { explainComfort } from "../wording/comfort";

test.each([
	[{ temp: 17.4 }, 1, "fair"],
	[{ temp: 17.5 }, 1, "good"],
	[{ temp: 24.4 }, 1, "good"],
	[{ temp: 24.5 }, 1, "fair"],
	[{ humidity: 29 }, 1, "fair"],
	[{ humidity: 30 }, 1, "good"],
	[{ humidity: 65 }, 1, "good"],
	[{ humidity: 66 }, 1, "fair"],
	[{ uvIndex: 5 }, 1, "good"],
	[{ uvIndex: 6 }, 1, "fair"],
	[{ uvIndex: 7 }, 1, "fair"],
	[{ uvIndex: 8 }, 1, "poor"],
	[{ temp: 3, feelsLike: -0.45 }, 1, "fair"],
	[{ temp: 3, feelsLike: -0.6 }, 1, "poor"],
	[{ temp: 30, feelsLike: 32.4 }, 1, "fair"],
	[{ temp: 24, feelsLike: 32.5 }, 1, "poor"],
	[{}, undefined, "good"],
	[{}, 2, "good"],
	[{}, 3, "fair"],
	[{}, 4, "poor"],
])("%o with air level %s is %s", (all, aqi, rating) => {
	expect(makeBriefing({ all, aqi }).guidance.comfort.rating).toBe(rating);
});

const LATE = "2027-03-02T22:10:00Z";

test.each([
	["Pleasant at 20°", {}],
	["Pleasant at 20°. Good until 13:00", { hours: { 13: { temp: 28 } } }],
	[
		"Cool at 11°. Best from 12:00 to 14:00",
		{ all: { temp: 11 }, hours: between(12, 14, { temp: 14 }) },
	],
	[
		"Cool at 11°",
		{ all: { temp: 11 }, hours: between(12, 14, { temp: 14, precipMm: 2 }) },
	],
	["Very high UV until 18:00", { hours: between(0, 18, { uvIndex: 9 }) }],
	["Poor air quality", { aqi: 4 }],
	[
		"Poor air quality. Best from 09:00",
		{ air: makeAir(4, { levels: { 1: 1 } }) },
	],
	[
		"Very poor air quality. Better from 00:00",
		{ at: LATE, air: makeAir(5, { at: LATE, levels: { 1: 4, 2: 2 } }) },
	],
	["Feels like −13°", { all: { temp: -10, feelsLike: -13 } }],
	["Feels like 36°", { all: { temp: 33, feelsLike: 36 } }],
	["Pleasant at 20°. Good until 14:00", { hours: { 14: { precipMm: 2 } } }],
	["Pleasant at 20°, but it may be wet", { all: { precipMm: 0.2 } }],
	["Pleasant at 20°, but raining", { current: { conditionCode: "Rain" } }],
	["Pleasant at 20°. Mind the official warning", { warnings: [WARNING] }],
	["Pleasant at 20°", { warnings: [WARNING], now: "2027-03-02T12:00:00Z" }],
])("says: %s", (reason, weather) => {
	expect(explainComfort(makeBriefing(weather))).toBe(reason);
});

test.each([
	["16:00", 17, 20, "Hot at 30°. Best from 17:00 to 20:00"],
	["19:00", 20, 30, "Hot at 30°. Best from 20:00"],
	["21:00", 23, 30, "Hot at 30°. Cooler from 23:00"],
])(
	"dusk and bedtime end no stretch: at %s, mild from hour %s to %s",
	(time, start, end, reason) => {
		const briefing = makeBriefing({
			at: `2027-03-02T${time}:00Z`,
			all: { temp: 30 },
			hours: between(start, end, { temp: 22 }),
		});
		expect(explainComfort(briefing)).toBe(reason);
	},
);
