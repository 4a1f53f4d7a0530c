import {
	hourlyFile,
	listStoredValues,
	ownFile,
	storeStationFile,
} from "@/test/support/air";
import { setUpAirDatabase } from "@/test/support/airDatabase";
import { expect, test } from "vitest";
import { airStations } from "./schema";

const db = await setUpAirDatabase();

const store = (text) => storeStationFile(db, text);
const listStations = () => db.select().from(airStations);
const MANY = Array.from({ length: 4500 }, (_, index) => ({
	name: `S${index}`,
}));

test("a repeat changes nothing, and a correction replaces the value", async () => {
	const file = ownFile({ hours: -1, pm25: 1 }, { pm25: 2 });
	expect(await store(file)).toMatchObject({ stored: 2, unchanged: 0 });
	expect(await store(file)).toMatchObject({ stored: 0, unchanged: 2 });
	expect(await store(ownFile({ pm25: 3 }))).toMatchObject({ stored: 1 });
	expect(await listStoredValues(db)).toEqual([1, 3]);
});

test("of rows for one station and time, the last counts", async () => {
	const counts = await store(ownFile({ pm25: 99 }, ...MANY, { pm25: 1 }));
	expect(counts).toMatchObject({ stored: 4501, duplicates: 1 });
	expect(new Set(await listStoredValues(db))).toEqual(new Set([1, 12]));
});

test("stations differ by name or position, but not by dropped digits", async () => {
	await store(ownFile({}, { lat: 40 }, { name: "Roof" }, { lat: 49.99999999 }));
	expect(await listStations()).toHaveLength(3);
});

test("a name is stored as text", async () => {
	const name = "O'Hare \\ {$1}; <b>👩‍💻";
	await store(ownFile({ name }));
	expect(await listStations()).toMatchObject([{ name }]);
});

test("the credit is that of the newest measurement", async () => {
	await store(hourlyFile({ hours: -1 }));
	await store(ownFile({ hours: -2 }, { hours: 3 }));
	expect(await listStations()).toMatchObject([
		{ credit: "OpenAQ and City Hall" },
	]);
	await store(ownFile({ hours: 0 }));
	expect(await listStations()).toMatchObject([{ credit: "Coatcheck" }]);
});

test("a file that breaks on its last line leaves the data as it was", async () => {
	await store(ownFile({ pm25: 1 }));
	await expect(store(`${ownFile({}, ...MANY)}\nPark,50`)).rejects.toThrow(
		"Line 4503",
	);
	expect(await listStoredValues(db)).toEqual([1]);
	expect(await listStations()).toHaveLength(1);
});

test("two imports at once store each reading once", async () => {
	const files = [ownFile(...MANY), ownFile(...MANY.toReversed())];
	const counts = await Promise.all(files.map(store));
	expect(counts.map(({ stored }) => stored).sort()).toEqual([0, 4500]);
});
