import {
	hourlyFile,
	OWN_HEADER,
	ownFile,
	ownRow,
	readStationFile,
} from "@/test/support/air";
import { expect, test } from "vitest";
import { splitCoordinates } from "./cells";

test.each([
	["-5", 0],
	["−0.1", 0],
	["(2)", 0],
	["2-", 0],
	["-0", 0],
	["899.9", 899.9],
	["1.234", 1.234],
	['"12,5"', 12.5],
	["1.25E1", 12.5],
	["１２", 12],
])("the value %s is %d", async (pm25, expected) => {
	const { rows } = await readStationFile(ownFile({ pm25 }));
	expect(rows[0].pm25).toBe(expected);
});

test.each([
	[{ pm25: -5.1 }, "belowNoise"],
	[{ pm25: 900 }, "faultCode"],
	[{ pm25: "" }, "noValue"],
	[{ pm25: "N/A" }, "noValue"],
	[{ pm25: "0x10" }, "badValue"],
	[{ pm25: "12 AQI" }, "badValue"],
	[{ lat: 0, lon: 0 }, "nullIsland"],
	[{ lat: 91 }, "badPosition"],
	[{ lat: "" }, "badPosition"],
	[{ name: "" }, "badName"],
	[{ name: "x".repeat(201) }, "badName"],
	[{ name: "QuÃ©bec" }, "garbledName"],
])("skips and counts %j as %s", async (row, reason) => {
	const file = await readStationFile(ownFile({}, row, row));
	expect(file.rows).toHaveLength(1);
	expect(file.skipped).toMatchObject([
		{ reason, count: 2, first: { line: 3 } },
	]);
});

test("the equator and the prime meridian hold stations", async () => {
	const { rows } = await readStationFile(ownFile({ lat: 0 }, { lon: 0 }));
	expect(rows).toHaveLength(2);
});

test.each([
	["SÃO JOÃO", "SÃO JOÃO"],
	["東京 «Nº 7»", "東京 «Nº 7»"],
	["Krako\u0301w\u00a0Aleja\0", "Kraków Aleja"],
	['"Old\nTown"', "Old Town"],
	['Park "North"', 'Park "North"'],
	["3659.0", "3659"],
])("the name %j is %j", async (name, expected) => {
	const { rows } = await readStationFile(ownFile({ name }));
	expect(rows[0].station.name).toBe(expected);
});

test("another unit is not taken for µg/m³", async () => {
	const text = hourlyFile({}).replace("µg/m³", "mg/m³");
	await expect(readStationFile(text)).rejects.toThrow(
		'unit is not µg/m³ (first on line 2: "mg/m³")',
	);
});

test("three digits after a mark are decimals only if the coordinates use that mark", async () => {
	const write = (pm25) =>
		`${OWN_HEADER.replaceAll(",", ";")}\nPark;50,1;10;2026-03-14T12:00Z;${pm25}`;
	expect((await readStationFile(write("1,234"))).rows[0].pm25).toBe(1.234);
	await expect(readStationFile(write("1.234"))).rejects.toThrow(
		'Line 2: "1.234" could be 1.234 or 1234.',
	);
	await expect(readStationFile(ownFile({ pm25: '"1,234"' }))).rejects.toThrow(
		'Line 2: "1,234" could be 1.234 or 1234.',
	);
});

test("a decimal comma does not split a cell of coordinates", () => {
	expect(splitCoordinates("54.7,25.3")).toEqual(["54.7", "25.3"]);
	expect(splitCoordinates("54,7, 25,3")).toEqual(["54,7", "25,3"]);
	expect(splitCoordinates("54,7")).toEqual(["54,7"]);
});

test("future rows are a forecast in our format, and a fault in a publisher's", async () => {
	const rows = [{ hours: 0 }, { hours: 2 }];
	expect((await readStationFile(ownFile(...rows))).rows).toMatchObject([
		{ isForecast: false },
		{ isForecast: true },
	]);
	expect(await readStationFile(hourlyFile(...rows))).toMatchObject({
		rows: [{ isForecast: false }],
		skipped: [{ reason: "futureTime" }],
	});
});

test("is_forecast marks the past hours of a model run", async () => {
	const text = [
		`${OWN_HEADER},is_forecast`,
		`${ownRow({ hours: -1 })},TRUE`,
		`${ownRow({ hours: 1 })},false`,
		`${ownRow()},perhaps`,
	].join("\n");
	expect(await readStationFile(text)).toMatchObject({
		rows: [{ isForecast: true }],
		skipped: [{ reason: "futureTime" }, { reason: "badForecastMark" }],
	});
});
