import { expect, test } from "vitest";
import { inventReading } from "./climate";
import { listTimes } from "./sampleReply";

const readFortnight = (lat, lon, date) =>
	listTimes(Date.parse(date), 3_600_000, 14 * 24).map((time) =>
		inventReading({ lat, lon }, time),
	);

test.each([
	["Bristol in January", 51, -3, "2027-01-10", 0, 9],
	["Bristol in July", 51, -3, "2027-07-10", 14, 22],
	["Sydney in January", -34, 151, "2027-01-10", 20, 28],
	["Singapore in April", 1, 104, "2027-04-10", 25, 30],
])("%s is believably warm", (_name, lat, lon, date, low, high) => {
	const readings = readFortnight(lat, lon, date);
	const mean =
		readings.reduce((sum, { temperature }) => sum + temperature, 0) /
		readings.length;
	expect(mean).toBeGreaterThan(low);
	expect(mean).toBeLessThan(high);
});

test("Tromsø has its polar night and its midnight sun", () => {
	expect(
		readFortnight(70, 19, "2027-12-12").some(({ daylight }) => daylight),
	).toBe(false);
	expect(
		readFortnight(70, 19, "2027-06-12").every(({ daylight }) => daylight),
	).toBe(true);
});

test.each(["01-09", "03-02", "06-15", "10-01"])(
	"the ten days from %s mix wet ones and dry ones",
	(date) => {
		const readings = readFortnight(51, -3, `2027-${date}`);
		const wetDays = listTimes(0, 24, 10).filter((start) =>
			readings
				.slice(start, start + 24)
				.some(({ precipitationChance }) => precipitationChance >= 0.3),
		);
		expect(wetDays.length).toBeGreaterThanOrEqual(1);
		expect(wetDays.length).toBeLessThanOrEqual(6);
	},
);
