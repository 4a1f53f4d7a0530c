import {
	hourlyFile,
	noonPlus,
	ownFile,
	storeStationFile,
} from "@/test/support/air";
import { setUpAirDatabase } from "@/test/support/airDatabase";
import { airReportSchema, NO_AIR_READING } from "@coatcheck/core/air/report";
import { beforeEach, describe, expect, test } from "vitest";
import { prepareAirLookup } from "./lookup";

const db = await setUpAirDatabase();

const lookUpAir = prepareAirLookup(db);
const store = (text, hours = 0) => storeStationFile(db, text, noonPlus(hours));
const lookUp = async (hours = 0, position = { lat: 50, lon: 10 }) =>
	airReportSchema.parse(await lookUpAir(position, noonPlus(hours)));
const listHours = async (hours) =>
	(await lookUp(hours)).hourly.map(
		({ time, pm25, isForecast }) =>
			`${time.slice(11, 16)} ${isForecast ? "forecast " : ""}${pm25}`,
	);

describe("the station", () => {
	test("shows in the next answer after an import", async () => {
		expect(await lookUp()).toEqual(NO_AIR_READING);
		await store(hourlyFile({ lat: 50.1, pm25: 55.07999992 }));
		const value = { index: 4, pm25: 55.07999992 };
		expect(await lookUp()).toEqual({
			...value,
			station: "Park",
			distanceKm: 11.1,
			credit: "OpenAQ and City Hall",
			time: "2026-03-14T12:00:00.000Z",
			hourly: [
				{ ...value, time: "2026-03-14T11:00:00.000Z", isForecast: false },
			],
		});
	});

	test("is the nearest that has a recent measurement", async () => {
		await store(
			ownFile(
				{ name: "Stale", hours: -4.01 },
				{ name: "Forecast only", lat: 50.01, hours: 1 },
				{ name: "East", lon: 10.13, hours: -3 },
				{ name: "North", lat: 50.1 },
			),
		);
		expect((await lookUp()).station).toBe("East");
	});

	test.each([
		["just within 25 km", [50.2248, 10], [50, 10], 25],
		["just past 25 km", [50.2249, 10], [50, 10], null],
		["past 25 km on the diagonal", [0.2, 90.2], [0, 90], null],
		["over the date line", [-16.8, 179.95], [-16.8, -179.95], 10.6],
		["over the North Pole", [89.9, 0], [89.9, 180], 22.2],
		["seen from the South Pole", [-89.9, 139], [-90, 0], 11.1],
	])("%s", async (_, [lat, lon], from, distanceKm) => {
		await store(ownFile({ lat, lon }));
		const report = await lookUp(0, { lat: from[0], lon: from[1] });
		expect(report.distanceKm).toBe(distanceKm);
	});
});

describe("the reading", () => {
	test("holds from within its hour until four hours after its end", async () => {
		await store(hourlyFile({ hours: -1, pm25: 2 }, { hours: 0, pm25: 3 }));
		const values = [];
		for (const hours of [-2, -1.5, -1, -0.5, 0, 4, 4.001])
			values.push((await lookUp(hours)).pm25);
		expect(values).toEqual([null, 2, 2, 3, 3, 3, null]);
	});

	test.each([ownFile, hourlyFile])(
		"of a fast sensor is its latest, and its hour is their mean (%#)",
		async (write) => {
			await store(
				write(
					{ hours: -0.75, pm25: 10 },
					{ hours: -0.5, pm25: 21 },
					{ hours: -0.25, pm25: 90 },
				),
			);
			expect((await lookUp(-0.3)).pm25).toBe(21);
			expect(await listHours(-0.3)).toEqual(["11:00 15.5"]);
			expect((await lookUp(-0.25)).pm25).toBe(90);
		},
	);
});

describe("the hours", () => {
	test("reach back a day and keep their gaps", async () => {
		await store(hourlyFile(...[-24, -23, -2, 0].map((hours) => ({ hours }))));
		expect(await listHours(0)).toEqual(["12:00 12", "09:00 12", "11:00 12"]);
	});

	test("start on the half hour where the station's do", async () => {
		await store(hourlyFile({ hours: -1.5 }, { hours: -0.5 }));
		expect(await listHours(0)).toEqual(["09:30 12", "10:30 12"]);
	});
});

describe("a forecast", () => {
	const FORECAST = ownFile(
		{ hours: 0, pm25: 10 },
		{ hours: 1, pm25: 60 },
		{ hours: 2, pm25: 70 },
		{ hours: 6, pm25: 80 },
	);
	beforeEach(async () => {
		await store(FORECAST);
	});

	test("never becomes a measurement, even when imported again", async () => {
		expect(await store(FORECAST, 2.5)).toMatchObject({
			stored: 0,
			oldForecasts: 2,
		});
		expect((await lookUp(2.5)).pm25).toBe(10);
		expect(await listHours(2.5)).toEqual([
			"12:00 10",
			"14:00 forecast 70",
			"18:00 forecast 80",
		]);
	});

	test("stays one through repeated imports within its hour", async () => {
		const halfHourly = ownFile({ hours: 3 }, { hours: 3.5 });
		for (const hours of [0, 3.1, 3.2]) await store(halfHourly, hours);
		expect((await lookUp(3.2)).pm25).toBe(10);
	});

	test("gives way to a measurement of its hour and to a newer forecast", async () => {
		await store(ownFile({ hours: 2, pm25: 20 }, { hours: 6, pm25: 30 }), 2);
		expect((await lookUp(2)).pm25).toBe(20);
		expect(await listHours(2)).toEqual([
			"12:00 10",
			"14:00 20",
			"18:00 forecast 30",
		]);
	});

	test("is not averaged with a newer one that is dated at other minutes", async () => {
		await store(ownFile({ hours: 6.25, pm25: 30 }));
		expect(await listHours(5)).toEqual(["18:00 forecast 30"]);
	});

	test("outlives the station's last reading", async () => {
		expect(await lookUp(5)).toMatchObject({ index: null, pm25: null });
		expect(await listHours(5)).toEqual(["18:00 forecast 80"]);
	});
});
