import { toAirLevel } from "@coatcheck/core/air/levels";
import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { readWallClock } from "@coatcheck/core/time/wallClock";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import { createBriefing } from "@coatcheck/core/wording/briefing";

/** 08:12 on a Tuesday in Bristol. */
export const MORNING = "2027-03-02T08:12:00Z";

const FINE = {
	temp: 20,
	feelsLike: 20,
	humidity: 50,
	windSpeed: 10,
	windGust: 18,
	windDir: 225,
	precipProb: 0,
	precipMm: 0,
	precipType: null,
	uvIndex: 2,
	conditionCode: "PartlyCloudy",
};

const PM25_BY_LEVEL = [null, 7, 20, 40, 80, 150];

/**
 * Fine weather, light from 07:00 to 18:00. `all` changes every hour, `current`
 * the observation, and `hours` single hours: an object or function keyed by the
 * local hour, which counts on past midnight (26 is 02:00 tomorrow).
 */
export function makeSnapshot({
	at = MORNING,
	timeZone = "Europe/London",
	all = {},
	current = {},
	hours = {},
	hourCount = 49,
	...rest
} = {}) {
	const time = Date.parse(at);
	const first = time - (time % HOUR_MS);
	const firstHour = readWallClock(first, timeZone).hour;
	const makeConditions = (index) => {
		const { hour } = readWallClock(first + index * HOUR_MS, timeZone);
		const key = firstHour + index;
		const own = typeof hours === "function" ? hours(key) : hours[key];
		return { ...FINE, isDaylight: hour >= 7 && hour < 18, ...all, ...own };
	};
	const today = Date.parse(readWallClock(time, timeZone).date);
	return {
		fetchedAt: toInstant(time),
		timeZone,
		current: {
			...makeConditions(0),
			observedAt: toInstant(time),
			precipMmPerHour: 0,
			...current,
		},
		hourly: Array.from({ length: hourCount }, (_, index) => ({
			time: toInstant(first + index * HOUR_MS),
			aqi: null,
			...makeConditions(index),
		})),
		daily: Array.from({ length: 10 }, (_, index) => ({
			date: toInstant(today + index * 24 * HOUR_MS).slice(0, 10),
			high: 22,
			low: 12,
			precipProb: 0,
			precipType: null,
			uvMax: 3,
			aqiMax: null,
			conditionCode: "PartlyCloudy",
		})),
		aqi: null,
		warnings: [],
		attributionUrl: "https://example.com/attribution",
		...rest,
	};
}

/** A station's report. `levels` maps hours from `at` (negative: past) to levels. */
export function makeAir(level, { at = MORNING, levels = {} } = {}) {
	const thisHour = Date.parse(at) - (Date.parse(at) % HOUR_MS);
	const measure = (each) => ({
		index: toAirLevel(PM25_BY_LEVEL[each]),
		pm25: PM25_BY_LEVEL[each],
	});
	return {
		...measure(level),
		station: "Temple Way",
		distanceKm: 1.2,
		credit: "Test network",
		time: toInstant(thisHour),
		hourly: Object.entries(levels)
			.sort(([a], [b]) => a - b)
			.map(([offset, each]) => ({
				time: toInstant(thisHour + offset * HOUR_MS),
				...measure(each),
				isForecast: offset >= 0,
			})),
	};
}

export function makeBriefing({ aqi, air, now, prefs, ...weather } = {}) {
	const at = weather.at ?? MORNING;
	const report = air ?? (aqi ? makeAir(aqi, { at }) : null);
	const outlook = buildOutlook(
		makeSnapshot(weather),
		report,
		Date.parse(now ?? at),
	);
	return createBriefing(outlook, { ...METRIC_PREFS, ...prefs });
}

/** For `hours`: these values from one local hour up to, but not at, another. */
export const between = (start, end, values) => (hour) =>
	hour >= start && hour < end ? values : {};

export const WARNING = {
	title: "Tornado Watch",
	source: "Weather office",
	url: null,
	startsAt: "2027-03-02T08:00:00Z",
	endsAt: "2027-03-02T12:00:00Z",
};
