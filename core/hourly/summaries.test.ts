import { describe, expect, it } from "vitest";
import { lively } from "../../test/support/hourlyCases";
import { makeView } from "../../test/support/hourlyView";
import { between, makeAir } from "../../test/support/weather";

const RAIN = { precipProb: 70, precipMm: 1, precipType: "rain" };
const airOver = (hours, levels = {}) =>
	makeAir(1, { levels: { ...Array(hours).fill(1), ...levels } });

const SENTENCES = {
	temperature: [
		["Coldest tomorrow at 03:00, warmest tomorrow at 15:00", { hours: lively }],
		[
			"Warmest now, coolest on Thursday at 02:00",
			{ current: { temp: 25 }, hours: { 50: { temp: 17 } } },
		],
		["Warmest now, coolest at midnight", { hours: { 24: { temp: 17 } } }],
		["Steady at 0°", { all: { temp: 0.3 }, current: { temp: -0.4 } }],
		["The forecast ends with this hour", { hourCount: 0 }],
	],
	air: [
		["Good to fair air throughout", { air: airOver(48, { 5: 2 }) }],
		["Good air as far as the forecast goes", { air: airOver(6) }],
		[
			"Moderate air from 10:00 to 11:00: open the windows only briefly",
			{ air: airOver(48, { 2: 3 }) },
		],
		[
			"Poor to very poor air from 13:00 to 15:00: keep the windows closed",
			{ air: airOver(48, { 2: 3, 5: 4, 6: 5 }) },
		],
		[
			"Poor air until at least 11:00: keep the windows closed",
			{ air: makeAir(4, { levels: { 1: 4, 2: 4 } }) },
		],
	],
	wind: [
		["Calm throughout", { all: { windSpeed: 0, windGust: 0 } }],
		[
			"No strong wind: gusts up to 39 km/h",
			{ hours: { 12: { windGust: 39.4 } } },
		],
		[
			"Windy from 12:00 to 13:00, with gusts up to 40 km/h",
			{ hours: { 12: { windGust: 39.6 } } },
		],
		[
			"Windy until 09:00, with gusts up to 28 mph, then 56 mph tomorrow at 06:00",
			{
				hours: { 8: { windGust: 45 }, 30: { windGust: 90 } },
				prefs: { windUnit: "mph" },
			},
		],
		[
			"Windy throughout, with speeds up to 50 km/h",
			{ all: { windSpeed: 50, windGust: null } },
		],
	],
	humidity: [
		[
			"Pleasant throughout, neither dry nor humid",
			{ hours: { 9: { humidity: 29.6 }, 10: { humidity: 65.4 } } },
		],
		[
			"Humid from 21:00 to midnight",
			{ hours: between(21, 24, { humidity: 66 }) },
		],
		["Humid from midnight", { hours: between(24, 99, { humidity: 66 }) }],
		[
			"Dry air from 13:00 to 18:00, and again from 13:00 tomorrow",
			{ hours: lively },
		],
	],
	rain: [
		["No rain or snow in the forecast", {}],
		["Rain is unlikely: 29% at most", { hours: { 12: { precipProb: 29 } } }],
		["Only traces of rain, 2.4 mm in all", { all: { precipMm: 0.05 } }],
		[
			"Rain likely from 15:00 to 18:00, 3 mm in all",
			{ hours: between(15, 18, RAIN) },
		],
		[
			"Snow likely from 22:00 today to 02:00 tomorrow",
			{ hours: between(22, 26, { ...RAIN, precipType: "snow" }) },
		],
		[
			"Rain possible from 06:00 on Thursday",
			{ hours: between(54, 99, { precipProb: 30 }) },
		],
		[
			"Rain likely from 06:00 on Thursday, 2 mm or more",
			{ hours: between(54, 99, RAIN) },
		],
		[
			"Rain tomorrow from 6 AM to 7 AM, 0.08 in altogether",
			{
				hours: { 30: { precipMm: 2 } },
				prefs: { rainUnit: "in", clock: "12h" },
			},
		],
		[
			"Rain likely until 09:00, 1 mm in all, then maybe more from 16:00 tomorrow",
			{ hours: { 8: RAIN, 40: { precipProb: 40 } } },
		],
		[
			"Rain likely from 20:00 to 21:00, 1 mm in all, with a first chance at 14:00",
			{ hours: { 14: { precipProb: 32 }, 20: RAIN } },
		],
	],
	uv: [
		["Low UV throughout: no protection needed", { all: { uvIndex: 2.4 } }],
		["Sunscreen until 17:00, with UV up to 9", { hours: lively }],
		[
			"Sunscreen from 12:00 to 13:00, with UV up to 3, then 8 tomorrow at 13:00",
			{ hours: { 12: { uvIndex: 3 }, 37: { uvIndex: 8 } } },
		],
	],
};

describe.each(Object.entries(SENTENCES))(
	"the sentence under the %s chart",
	(metric, cases) => {
		it.each(cases)("%s", (sentence, weather) => {
			expect(makeView(metric, weather).summary.replace(/\s/g, " ")).toBe(
				sentence,
			);
		});
	},
);
