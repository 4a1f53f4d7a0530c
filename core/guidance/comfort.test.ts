import { between, makeAir, makeBriefing } from "@/test/support/weather";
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

const WARNING = {
	title: "Tornado Watch",
	source: "Weather office",
	url: null,
	startsAt: "2027-03-02T08:00:00Z",
	endsAt: "2027-03-02T12:00:00Z",
};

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
		"Poor air quality until 09:00. Best from 09:00 to 10:00",
		{ air: makeAir(4, { levels: { 1: 1 } }) },
	],
	["Pleasant at 20°. Mind the official warning", { warnings: [WARNING] }],
	["Pleasant at 20°", { warnings: [WARNING], now: "2027-03-02T12:00:00Z" }],
])("says: %s", (reason, weather) => {
	expect(explainComfort(makeBriefing(weather))).toBe(reason);
});
