import {
	makeAir,
	makeBriefing,
	makeSnapshot,
	MORNING,
} from "@/test/support/weather";
import { expect, test } from "vitest";
import { DAY_MS } from "../time/durations";
import { describeTiles } from "../wording/tiles";
import { buildOutlook } from "./outlook";
import { isUsable } from "./snapshot";

const look = (weather) => makeBriefing(weather).outlook;

test.each([
	["09:11", 30],
	["09:12", 9],
	["17:30", 17],
])("at %s, now is %s°", (time, temp) => {
	const { now } = look({
		current: { temp: 30 },
		hours: (hour) => ({ temp: hour }),
		now: `2027-03-02T${time}:00Z`,
	});
	expect(now.temp).toBe(temp);
});

test("an observation that outlives its hour takes the new hour's rain", () => {
	const { now } = look({
		hours: { 9: { precipProb: 80 } },
		now: "2027-03-02T09:05:00Z",
	});
	expect(now.precipProb).toBe(80);
});

test("last night's snapshot gives today's advice", () => {
	const { outlook, guidance } = makeBriefing({
		at: "2027-03-02T22:00:00Z",
		now: "2027-03-03T07:00:00Z",
		hours: { 39: { precipProb: 90 } },
	});
	expect(outlook.days[0].date).toBe("2027-03-03");
	expect(outlook.hours[0].start).toBe(Date.parse("2027-03-03T07:00:00Z"));
	expect(guidance.umbrella.need).toBe("yes");
});

test("a snapshot is usable for under 24 hours", () => {
	expect(isUsable(makeSnapshot(), Date.parse(MORNING) + DAY_MS - 1)).toBe(true);
	expect(isUsable(makeSnapshot(), Date.parse(MORNING) + DAY_MS)).toBe(false);
});

test("a time that the snapshot does not reach has no outlook", () => {
	expect(
		buildOutlook(makeSnapshot(), null, Date.parse(MORNING) + 3 * DAY_MS),
	).toBeNull();
});

test("the server's air counts only where the weather service has none", () => {
	const snapshot = makeSnapshot({
		aqi: { index: 1, pm25: 3, source: "weather" },
	});
	expect(buildOutlook(snapshot, makeAir(5), Date.parse(MORNING)).now.aqi).toBe(
		1,
	);
	expect(look({ aqi: 5 }).now.aqi).toBe(5);
});

test("air joins by time, and one reading is not stretched over the future", () => {
	const { hours } = look({ air: makeAir(2, { levels: { "-3": 5, 2: 4 } }) });
	expect(hours.slice(0, 4).map(({ aqi }) => aqi)).toEqual([2, null, 4, null]);
});

test.each([
	["12:00", 4],
	["12:01", null],
])("at %s a reading from 08:00 gives level %s", (time, aqi) => {
	expect(look({ aqi: 4, now: `2027-03-02T${time}:00Z` }).now.aqi).toBe(aqi);
});

test("tiles show a dash for what is missing, and snow without millimetres", () => {
	const read = (all) =>
		describeTiles(makeBriefing({ all })).map(
			({ value, note }) => `${value} | ${note}`,
		);
	expect(
		read({
			temp: 25,
			humidity: null,
			windGust: null,
			uvIndex: null,
			precipProb: null,
			precipMm: null,
		}),
	).toEqual([
		"25° | L 12° H 25°",
		"— | No reading",
		"10 km/h | SW, gusts —",
		"— | No reading",
		"— | —",
		"— | No reading",
	]);
	expect(read({ precipProb: 80, precipMm: 2, precipType: "snow" })[4]).toBe(
		"80% | As snow",
	);
});
