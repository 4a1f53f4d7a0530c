import { describe, expect, test } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";
import { toInstant } from "../time/instant";
import { readWallClock } from "../time/wallClock";
import { findNextFireTime, findNextLookTime } from "./fireTimes";

const next = (time, zone, after) =>
	toInstant(findNextFireTime(time, zone, Date.parse(`${after}Z`))).slice(0, 16);

describe("fire times", () => {
	test.each([
		["03:00", "Asia/Tokyo", "2027-03-02T17:59", "2027-03-02T18:00"],
		["03:00", "Asia/Tokyo", "2027-03-02T18:00", "2027-03-03T18:00"],
		["16:00", "Asia/Kathmandu", "2027-03-02T00:00", "2027-03-02T10:15"],
		["00:00", "Pacific/Kiritimati", "2027-12-31T09:00", "2027-12-31T10:00"],
		// The zone that the tests run in skips this wall time.
		["02:30", "Europe/London", "2027-03-14T00:00", "2027-03-14T02:30"],
	])("%s in %s after %s UTC", (time, zone, after, expected) => {
		expect(next(time, zone, after)).toBe(expected);
	});

	test.each([
		["03:00", "Europe/Helsinki", "2027-03-27T12:00", "2027-03-28T01:00"],
		["03:45", "Europe/Helsinki", "2027-03-27T12:00", "2027-03-28T01:00"],
		["02:30", "America/New_York", "2027-03-13T12:00", "2027-03-14T07:00"],
		["02:15", "Australia/Lord_Howe", "2027-10-02T00:00", "2027-10-02T15:30"],
		["23:30", "America/Nuuk", "2027-03-27T12:00", "2027-03-28T01:00"],
	])("a skipped %s in %s fires when the gap ends", (time, zone, after, end) => {
		expect(next(time, zone, after)).toBe(end);
	});

	test("a repeated time fires once", () => {
		const first = next("03:00", "Europe/Helsinki", "2027-10-30T12:00");
		expect(first).toBe("2027-10-31T00:00");
		expect(next("03:00", "Europe/Helsinki", first)).toBe("2027-11-01T01:00");
	});

	describe.each([
		"Europe/Helsinki",
		"America/New_York",
		"Australia/Lord_Howe",
		"Asia/Kathmandu",
	])("a year in %s", (zone) => {
		test.each(["00:00", "01:45", "02:15", "03:00", "16:00", "23:59"])(
			"has %s exactly once on each local day",
			(time) => {
				let at = findNextFireTime(time, zone, Date.parse("2027-01-01"));
				const firstDay = Date.parse(readWallClock(at, zone).date);
				for (let day = 1; day <= 365; day++) {
					at = findNextFireTime(time, zone, at);
					const date = toInstant(firstDay + day * DAY_MS).slice(0, 10);
					expect(readWallClock(at, zone).date).toBe(date);
				}
			},
		);
	});
});

describe("looks for changes", () => {
	test("come once an hour", () => {
		const position = { lat: -33.87, lon: 151.21 };
		const first = findNextLookTime(position, 0);
		expect(first).toBeLessThanOrEqual(HOUR_MS);
		expect(findNextLookTime(position, first)).toBe(first + HOUR_MS);
	});

	test("are spread evenly over the hour, even within one city", () => {
		const perMinute = Array(60).fill(0);
		for (let index = 0; index < 900; index++) {
			const lat = 51.3 + (index % 30) / 100;
			const lon = -0.15 + Math.floor(index / 30) / 100;
			perMinute[(findNextLookTime({ lat, lon }, 0) / MINUTE_MS) % 60]++;
		}
		expect(Math.min(...perMinute)).toBeGreaterThan(10);
		expect(Math.max(...perMinute)).toBeLessThan(20);
	});
});
