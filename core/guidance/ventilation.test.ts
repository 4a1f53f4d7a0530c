import {
	between,
	makeAir,
	makeBriefing,
	WARNING,
} from "@/test/support/weather";
import { expect, test } from "vitest";
import { explainVentilation } from "../wording/ventilation";

test.each([
	[{ temp: 4.4 }, 1, "brief"],
	[{ temp: 4.5 }, 1, "open"],
	[{ temp: 26.4 }, 1, "open"],
	[{ temp: 26.5 }, 1, "brief"],
	[{ humidity: 79 }, 1, "open"],
	[{ humidity: 80 }, 1, "brief"],
	[{ precipMm: 0.09 }, 1, "open"],
	[{ precipMm: 0.1 }, 1, "keepClosed"],
	[{ conditionCode: "Snow" }, 1, "keepClosed"],
	[{}, undefined, "open"],
	[{}, 2, "open"],
	[{}, 3, "brief"],
	[{}, 4, "keepClosed"],
	[{ temp: 30 }, 4, "keepClosed"],
])("%o with air level %s is %s", (all, aqi, state) => {
	expect(makeBriefing({ all, aqi }).guidance.ventilation.state).toBe(state);
});

test.each([
	[
		"Clean air, and dry until 15:00",
		{ aqi: 1, hours: { 15: { precipMm: 2 } } },
	],
	["20° outside, and dry for hours", { aqi: 2 }],
	["20° outside, and dry for hours", {}],
	["20° outside. Too hot from 12:00", { hours: { 12: { temp: 29 } } }],
	[
		"20° outside, but watch for rain from 10:00",
		{ hours: { 10: { precipProb: 40 } } },
	],
	["Hot at 31°. Open up from 19:00", { hours: between(8, 19, { temp: 31 }) }],
	[
		"Cold at 2°. Open up 12:00–15:00",
		{ all: { temp: 2 }, hours: between(12, 15, { temp: 8 }) },
	],
	["85% humidity. A few minutes will do", { all: { humidity: 85 } }],
	["Raining now. Open up from 09:00", { current: { conditionCode: "Rain" } }],
	["Rain for hours", { all: { precipMm: 1 } }],
	["Rain this hour. Open up from 09:00", { hours: { 8: { precipMm: 1 } } }],
	[
		"Rain until 10:00",
		{ all: { temp: 2 }, hours: { 8: { precipMm: 1 }, 9: { precipProb: 70 } } },
	],
	[
		"Very poor air quality. Better from 10:00",
		{ air: makeAir(5, { levels: { 1: 4, 2: 3 } }) },
	],
	["Poor air quality for now", { aqi: 4 }],
	[
		"Poor air quality. Open up 10:00–12:00",
		{ air: makeAir(4, { levels: { 1: 4, 2: 2, 3: 1 } }) },
	],
])("says: %s", (reason, weather) => {
	expect(explainVentilation(makeBriefing(weather))).toBe(reason);
});

test.each([
	[8, "2027-03-02T08:00:00Z"],
	[20, "2027-03-02T20:00:00Z"],
	[21, undefined],
])("a window from hour %s starts at %s", (hour, start) => {
	const { bestWindow } = makeBriefing({ hours: between(0, hour, { temp: 0 }) })
		.guidance.ventilation;
	expect(bestWindow?.start).toBe(start && Date.parse(start));
});

test("an open window under an official warning points to it", () => {
	const briefing = makeBriefing({ aqi: 1, warnings: [WARNING] });
	expect(explainVentilation(briefing)).toBe("Clean air, but mind the warning");
});
