import { installs, places } from "@coatcheck/server/installs/schema";
import { openDatabase } from "@coatcheck/server/openDatabase";
import { beforeAll, beforeEach, expect, test, vi } from "vitest";
import { createTestDatabase, silentLogger } from "../support/database";
import { startDatabaseProxy } from "../support/databaseProxy";
import { makePlace } from "../support/places";
import { loadFewTowns, makeCaller, startTestServer } from "../support/server";

const POOL_SIZE = 3;
const WEATHER = "/weather?lat=51.45&lon=-2.59&timeZone=Europe/London";
const READS = [
	"/health",
	"/towns?q=bath",
	"/towns/nearest?lat=0&lon=0",
	"/air-quality?lat=0&lon=0",
	"/weather?lat=0&lon=0&timeZone=UTC",
];

let database, proxy, pool, server;

beforeAll(async () => {
	database = await createTestDatabase();
	await loadFewTowns(database.db);
	return database.drop;
});

beforeEach(async () => {
	proxy = await startDatabaseProxy(database.url);
	const db = await openDatabase(proxy.url, silentLogger, POOL_SIZE);
	pool = db.$client;
	server = await startTestServer(db);
	return async () => {
		await server.close();
		await proxy.close();
		await pool.end();
	};
});

async function tryEveryRoute() {
	const caller = makeCaller(server.url);
	const replies = await Promise.all([
		caller.register(),
		makeCaller(server.url).remove(),
		...READS.map((path) => caller.get(path)),
	]);
	return [...new Set(replies.map(({ status }) => status))];
}

test.each(["cut", "silence"])(
	"after a %s every route is a 503 but cached weather, until the database is back",
	async (fail) => {
		const caller = makeCaller(server.url);
		await caller.get(WEATHER);

		proxy[fail]();
		expect(await tryEveryRoute()).toEqual([503]);
		expect((await caller.get(WEATHER)).status).toBe(200);
		expect(server.logs.count("The database does not answer")).toBeGreaterThan(
			0,
		);

		proxy.restore();
		await expect
			.poll(tryEveryRoute, { timeout: 30_000 })
			.toEqual([201, 204, 200]);
	},
);

test("outages under load lose no acknowledged write and no connection", async () => {
	const acknowledged = { installs: [], places: [] };
	const statuses = [];
	let isLoaded = true;
	async function keepWriting() {
		while (isLoaded) {
			const caller = makeCaller(server.url);
			const registered = await caller.register();
			statuses.push(registered.status);
			if (registered.status !== 201) continue;
			acknowledged.installs.push(caller.id);
			const saved = await caller.put("places", [makePlace("Bath")]);
			statuses.push(saved.status);
			if (saved.status === 204) acknowledged.places.push(caller.id);
		}
	}
	async function awaitTen(status) {
		const from = statuses.length;
		const count = () =>
			statuses.slice(from).filter((seen) => seen === status).length;
		await vi.waitUntil(() => count() >= 10, { timeout: 30_000 });
	}

	const writers = Array.from({ length: 12 }, keepWriting);
	for (let outage = 0; outage < 8; outage++) {
		await awaitTen(204);
		proxy.cut();
		await awaitTen(503);
		proxy.restore();
	}
	await awaitTen(204);
	isLoaded = false;
	await Promise.all(writers);

	expect(new Set(statuses)).toEqual(new Set([201, 204, 503]));
	const readIds = async (id) =>
		(await database.db.select({ id }).from(id.table)).map((row) => row.id);
	expect(await readIds(installs.id)).toEqual(
		expect.arrayContaining(acknowledged.installs),
	);
	expect(await readIds(places.installId)).toEqual(
		expect.arrayContaining(acknowledged.places),
	);
	expect(pool.idleCount).toBe(pool.totalCount);
});
