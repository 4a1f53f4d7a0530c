import { makeAir, makeSnapshot, MORNING } from "./weather";

/** From -1 at 03:00 to 1 at 15:00. */
const warmth = (hour) => Math.sin(((hour - 9) / 12) * Math.PI);

/** Every measure moves, and it rains from 15:00 to 18:00 on the first day. */
export const lively = (hour) => {
	const isWet = hour >= 15 && hour < 18;
	const wave = warmth(hour);
	return {
		temp: 10 + 6 * wave + hour / 20,
		feelsLike: 7 + 7 * wave,
		humidity: 55 - 30 * wave,
		windSpeed: 22 + 12 * wave,
		windGust: 38 + 25 * wave,
		windDir: (hour * 15) % 360,
		precipProb: isWet ? 70 : hour % 20,
		precipMm: isWet ? 1 : 0,
		precipType: isWet ? "rain" : null,
		uvIndex: Math.max(0, Math.round(12 * warmth(hour + 3) - 3)),
	};
};

const ZEROS = {
	temp: 0,
	feelsLike: -0.2,
	humidity: 0,
	windSpeed: 0,
	windGust: 0,
	windDir: 0,
	uvIndex: 0,
};
const ONE_WET_HOUR = {
	30: { precipMm: 2, precipProb: 40, precipType: "rain" },
};
const IMPERIAL = {
	tempUnit: "fahrenheit",
	windUnit: "mph",
	rainUnit: "in",
	clock: "12h",
};

/** The weather that charts most often get wrong. */
const CASES = {
	"a lively day": { hours: lively },
	"a lively day in °F and mph": { hours: lively, prefs: IMPERIAL },
	"a flat line": {},
	"all zeros": { all: ZEROS },
	"all below zero": {
		hours: (hour) => ({
			...lively(hour),
			temp: -18 + 6 * warmth(hour),
			feelsLike: -26 + 7 * warmth(hour),
			precipType: "snow",
		}),
	},
	"one wet hour": { hours: ONE_WET_HOUR },
	"one wet hour in inches": { hours: ONE_WET_HOUR, prefs: IMPERIAL },
	"4 hours": { hours: lively, hourCount: 4 },
	"25 hours": { hours: lively, hourCount: 25 },
	"Madrid's clock change": {
		hours: lively,
		at: "2027-10-30T20:12:00Z",
		timeZone: "Europe/Madrid",
	},
	Kolkata: { hours: lively, timeZone: "Asia/Kolkata" },
	Kathmandu: {
		hours: lively,
		timeZone: "Asia/Kathmandu",
		prefs: { clock: "12h" },
	},
	"polar night": {
		hours: (hour) => ({ ...lively(hour), isDaylight: false, uvIndex: 0 }),
	},
	"midnight sun": { hours: lively, all: { isDaylight: true } },
};

export const HOURLY_CASES = Object.keys(CASES);

export function makeHourlyCase(name) {
	const { prefs = {}, at = MORNING, ...weather } = CASES[name];
	const levels = Array.from(
		{ length: 48 },
		(_, hour) => 1 + (Math.floor(hour / 5) % 5),
	);
	return {
		at,
		prefs,
		snapshot: makeSnapshot({ at, ...weather }),
		air: makeAir(1, { at, levels }),
	};
}
