import * as fc from "fast-check";
import { expect, test } from "vitest";
import { mapWeatherKit, UnusableReplyError } from "./mapWeatherKit";
import { snapshotSchema } from "./snapshot";

const READING = {
	temperature: 4.2,
	temperatureApparent: 1.5,
	humidity: 0.57,
	windSpeed: 12,
	windGust: 30,
	windDirection: 0,
	uvIndex: 0,
	conditionCode: "Cloudy",
	daylight: false,
};

const makeHour = (hour, precipitationChance, precipitationAmount) => ({
	...READING,
	forecastStart: `2027-02-09T${hour}:00:00Z`,
	precipitationChance,
	precipitationAmount,
});

const makeReply = ({ current, hours, ...rest } = {}) => ({
	currentWeather: {
		...READING,
		asOf: "2027-02-09T20:23:00Z",
		precipitationIntensity: 0,
		...current,
	},
	forecastHourly: {
		hours: hours ?? [
			makeHour(19, 0.9, 5),
			makeHour(20, 0.29, 0.3),
			makeHour(21, 0, 0),
		],
	},
	...rest,
});

const map = (reply) =>
	mapWeatherKit(reply, { timeZone: "Asia/Seoul", fetchedAt: 0 });

test("fractions become percent, and now takes the rain of the hour that holds it", () => {
	expect(map(makeReply()).current).toMatchObject({
		humidity: 57,
		precipProb: 29,
		precipMm: 0.3,
		windDir: 0,
	});
});

test.each([
	[{ precipitationIntensity: 0.09 }, 29, 0.3],
	[{ precipitationIntensity: 0.1 }, 100, 0.3],
	[{ precipitationIntensity: 2 }, 100, 2],
	[{ conditionCode: "Drizzle" }, 100, 0.3],
	[{ conditionCode: "heavyRain" }, 100, 0.3],
	[{ conditionCode: "constructor" }, 29, 0.3],
])(
	"an observation of %o has a chance of %s and %s mm",
	(current, precipProb, precipMm) => {
		expect(map(makeReply({ current })).current).toMatchObject({
			precipProb,
			precipMm,
		});
	},
);

test("what is missing is null, never zero", () => {
	const { current, aqi } = map(
		makeReply({
			current: { windGust: undefined },
			hours: [makeHour(21, 1, 9)],
		}),
	);
	expect(current).toMatchObject({
		windGust: null,
		precipProb: null,
		precipMm: null,
	});
	expect(aqi).toBeNull();
});

test("days are dated in the place's zone, and past ones drop out", () => {
	const days = ["08", "09", "10"].map((day) => ({
		forecastStart: `2027-02-${day}T15:00:00Z`,
	}));
	expect(
		map(makeReply({ forecastDaily: { days } })).daily.map(({ date }) => date),
	).toEqual(["2027-02-10", "2027-02-11"]);
});

test("hours are sorted, and a repeated or broken one drops out alone", () => {
	const hours = [
		makeHour(21),
		{ forecastStart: "soon" },
		makeHour(20),
		makeHour(21),
	];
	expect(
		map(makeReply({ hours })).hourly.map(({ time }) => time.slice(11, 13)),
	).toEqual(["20", "21"]);
});

test("warnings come most severe first, and only with web links", () => {
	const alert = {
		source: "Weather office",
		effectiveTime: "2027-02-09T20:00:00Z",
		expireTime: "2027-02-10T02:00:00Z",
	};
	const alerts = [
		{
			...alert,
			description: "Fog",
			severity: "minor",
			detailsUrl: "javascript:alert(1)",
		},
		{
			...alert,
			description: "Gale",
			severity: "severe",
			detailsUrl: "https://example.com/gale",
		},
	];
	expect(map(makeReply({ weatherAlerts: { alerts } })).warnings).toMatchObject([
		{ title: "Gale", url: "https://example.com/gale" },
		{ title: "Fog", url: null },
	]);
});

test.each([
	[{ forecastDaily: { days: [] } }, "no current weather"],
	[
		makeReply({ current: { temperature: "warm" } }),
		"currentWeather.temperature",
	],
	[
		makeReply({ current: { metadata: { temporarilyUnavailable: true } } }),
		"unavailable",
	],
	["<html>", "Not a usable WeatherKit reply"],
])("unusable reply %# names its cause", (reply, cause) => {
	expect(() => map(reply)).toThrow(cause);
});

test("any damage gives a valid snapshot or a clear refusal", () => {
	const fields = Object.keys({
		...makeReply().currentWeather,
		...makeHour(20),
	});
	const damage = fc.dictionary(fc.constantFrom(...fields), fc.jsonValue(), {
		maxKeys: 3,
	});
	fc.assert(
		fc.property(damage, damage, (current, hour) => {
			try {
				snapshotSchema.parse(
					map(makeReply({ current, hours: [{ ...makeHour(20), ...hour }] })),
				);
			} catch (error) {
				expect(error).toBeInstanceOf(UnusableReplyError);
			}
		}),
		{ seed: 2027, numRuns: 1000 },
	);
});
