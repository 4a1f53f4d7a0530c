import { createTestDatabase, silentLogger } from "@/test/support/database";
import { townSchema } from "@coatcheck/core/places/place";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { readGeoNames } from "./geoNames";
import { loadTowns } from "./loadTowns";
import { createNearestTownFinder } from "./nearest";
import { towns } from "./schema";
import { createTownSearch } from "./search";
import { toTown } from "./toTown";

let db, search, findNearest;

// As when two servers start at once. A second load would break on the first's ids.
beforeAll(async () => {
	const database = await createTestDatabase();
	db = database.db;
	await Promise.all([loadTowns(db, silentLogger), loadTowns(db, silentLogger)]);
	search = createTownSearch(db);
	findNearest = createNearestTownFinder(db);
	return database.drop;
});

describe("loading", () => {
	test("every town is one that the app accepts", async () => {
		const all = (await db.select().from(towns)).map(toTown);
		expect(all.length).toBeGreaterThan(199_000);
		expect(all.filter((town) => !townSchema.safeParse(town).success)).toEqual(
			[],
		);
	});

	test("a load that is cut short leaves no towns, so the next start loads them", async () => {
		const other = await createTestDatabase();
		onTestFinished(other.drop);
		async function* breakOff() {
			let count = 0;
			for await (const record of readGeoNames()) {
				if (++count > 2500) throw new Error("Cut short");
				yield record;
			}
		}
		await expect(loadTowns(other.db, silentLogger, breakOff())).rejects.toThrow(
			"Cut short",
		);
		expect(await other.db.$count(towns)).toBe(0);
	});
});

describe("search", () => {
	test.each([
		[
			"Munich, Bavaria",
			[
				"München",
				"MUNICH",
				"muenchen",
				"Mu\u0308nchen",
				"münc",
				"München, Deutschland",
			],
		],
		["Tokyo, Tokyo", ["東京", "東京、日本", "ｔｏｋｙｏ", "to"]],
		["Moscow, Moscow", ["Москва", "москва"]],
		["Łódź", ["Łódź", "lodz", "ŁÓDŹ"]],
		["Tromsø", ["tromso", "Tromsø"]],
		["Istanbul", ["İstanbul", "ıstanbul"]],
		["St. Louis, Missouri", ["st louis", "St. Louis", "saint  louis"]],
		["Coeur d'Alene, Idaho", ["Coeur d’Alene", "coeur dalene", "cœur d alene"]],
		["Portland, Oregon", ["Portland", "Portland,"]],
		["Portland, Maine", ["Portland, Maine", "portland me", "Portland,ME,USA"]],
		["Paris, Texas", ["Paris, US", "paris texas", "Paris, United States"]],
		["London, England", ["London, UK", "lon"]],
		["Springfield, Massachusetts", ["Springfield, MA"]],
		["Bath, England", ["Bath, Somerset"]],
		["New York City", ["new york", "NYC"]],
		["Sydney, New South Wales", ["sydney new south wales"]],
	])("finds %s first", async (expected, queries) => {
		for (const query of queries) {
			const [first] = await search(query);
			expect(`${first?.name}, ${first?.region}`, query).toContain(expected);
		}
	});

	test("gives exact names first, then larger towns, each once", async () => {
		const listNames = async (query) =>
			(await search(query)).map(({ name }) => name);
		expect((await listNames("Lo")).slice(0, 3)).toEqual([
			"Lo",
			"London",
			"Los Angeles",
		]);
		expect(await listNames("bri")).toEqual([
			"Brisbane",
			"Bristol",
			"Brighton",
			"Bridgeport",
			"Brits",
		]);
	});

	test.each([
		"%%",
		"__",
		"Lon%",
		"L_ndon",
		"\\\\",
		"''",
		'""',
		",,",
		"\0\0",
		"x' or '1'='1",
	])("%j is text that names no town", async (query) =>
		expect(await search(query)).toEqual([]),
	);

	test("a wide search in a wide area still answers once its plan is cached", async () => {
		for (let run = 0; run < 20; run++) {
			const [first] = await search("san, United States of America");
			expect(first).toMatchObject({ name: "San Diego" });
		}
	});

	test("wildcards are text in the area too", async () => {
		expect(await search("Paris, T_x%")).toEqual(await search("Paris"));
	});
});

describe("the nearest town", () => {
	test.each([
		["Islington", "London", 51.54, -0.1],
		["Brooklyn", "New York City", 40.65, -73.95],
		["the Upper West Side", "New York City", 40.79, -73.98],
		["Auteuil", "Paris", 48.85, 2.27],
		["Spandau", "Berlin", 52.54, 13.2],
		["Shibuya", "Tokyo", 35.66, 139.7],
		["Bondi", "Sydney", -33.89, 151.27],
		["Trastevere", "Rome", 41.89, 12.47],
	])("in %s is %s", async (_district, name, lat, lon) => {
		expect(await findNearest({ lat, lon })).toMatchObject({ name });
	});

	test.each([
		["Watford", 51.66, -0.4],
		["Hoboken", 40.74, -74.03],
		["Cambridge", 42.37, -71.11],
		["Versailles", 48.8, 2.13],
		["Kehl", 48.57, 7.82],
	])("in %s is not the larger city next door", async (name, lat, lon) => {
		expect(await findNearest({ lat, lon })).toMatchObject({ name });
	});

	test("is found a whole degree away in the far north", async () => {
		expect(await findNearest({ lat: 78.22, lon: 16.7 })).toMatchObject({
			name: "Longyearbyen",
		});
	});

	test("is found across the date line", async () => {
		const [levuka] = await db
			.select()
			.from(towns)
			.where(eq(towns.name, "Levuka"));
		await db
			.insert(towns)
			.values({ ...levuka, id: 1, name: "Waiyevo", lat: -16.79, lon: -179.98 });
		onTestFinished(() => db.delete(towns).where(eq(towns.id, 1)).execute());
		for (const lon of [179.95, 180, -180, -179.9])
			expect(await findNearest({ lat: -16.8, lon })).toMatchObject({
				name: "Waiyevo",
				timeZone: "Pacific/Fiji",
			});
	});

	test.each([
		[90, 0, "Etc/GMT"],
		[-90, 180, "Antarctica/McMurdo"],
		[30, -40, "Etc/GMT+3"],
	])("at %d, %d has a zone but no name", async (lat, lon, timeZone) => {
		expect(await findNearest({ lat, lon })).toMatchObject({
			name: null,
			lat,
			lon,
			timeZone,
		});
	});
});
