import { places } from "@coatcheck/server/installs/schema";
import { once } from "node:events";
import { request } from "node:http";
import { beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { createTestDatabase } from "../support/database";
import { makePlace } from "../support/places";
import { makeCaller, startTestServer } from "../support/server";

const SEARCH = "/towns?q=Bristol";
const weatherAt = (lat) =>
	`/weather?lat=${lat}&lon=-2.5879&timeZone=Europe/London`;

let db;
beforeAll(async () => {
	const database = await createTestDatabase();
	db = database.db;
	return database.drop;
});

async function start(env?) {
	const server = await startTestServer(db, env);
	onTestFinished(server.close);
	return { ...server, caller: makeCaller(server.url) };
}

async function searchFrom(url, addresses) {
	const statuses = [];
	for (const address of addresses)
		statuses.push(
			(await makeCaller(url).get(SEARCH, { "X-Forwarded-For": address }))
				.status,
		);
	return statuses;
}

test("an install past its rate is told when to return, and others go on", async () => {
	const { url, caller } = await start({ INSTALL_REQUESTS_PER_MINUTE: "1" });
	await caller.get(SEARCH);
	const { status, headers, body } = await caller.get(SEARCH);
	expect([status, body.error.code]).toEqual([429, "rate_limited"]);
	expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
	expect(Number(headers.get("Retry-After"))).toBeLessThanOrEqual(60);
	expect((await makeCaller(url).get(SEARCH)).status).toBe(200);

	const readClock = performance.now.bind(performance);
	const later = vi
		.spyOn(performance, "now")
		.mockImplementation(() => readClock() + 61_000);
	onTestFinished(() => later.mockRestore());
	await expect
		.poll(() => caller.get(SEARCH), { timeout: 20_000 })
		.toMatchObject({ status: 200 });
});

test("an address has one rate whatever its ids and headers say, but for /health", async () => {
	const { url, caller } = await start({ ADDRESS_REQUESTS_PER_MINUTE: "2" });
	expect(
		await searchFrom(url, ["192.0.2.1", "192.0.2.2", "192.0.2.3"]),
	).toEqual([200, 200, 429]);
	expect((await caller.get("/health")).status).toBe(200);
});

test("behind a proxy, the address is the one that the proxy saw", async () => {
	const { url } = await start({
		ADDRESS_REQUESTS_PER_MINUTE: "1",
		TRUSTED_PROXIES: "1",
	});
	expect(
		await searchFrom(url, ["192.0.2.1", "192.0.2.2", "192.0.2.9, 192.0.2.1"]),
	).toEqual([200, 200, 429]);
	expect(await searchFrom(url, ["2001:db8::1", "2001:db8::2"])).toEqual([
		200, 429,
	]);
	expect(
		await searchFrom(url, ["::ffff:192.0.2.7", "::ffff:192.0.2.8"]),
	).toEqual([200, 200]);
});

test("one address can't spend the WeatherKit budget, and still gets what is cached", async () => {
	const { caller, weatherKit } = await start({
		ADDRESS_WEATHER_CALLS_PER_HOUR: "2",
	});
	const statuses = [];
	for (const lat of [1, 1, 2, 3, 1])
		statuses.push((await caller.get(weatherAt(lat))).status);
	expect(statuses).toEqual([200, 200, 200, 429, 200]);
	expect(weatherKit.calls).toHaveLength(2);
});

test("100 simultaneous requests around one rounded position cost one call", async () => {
	const { url, weatherKit } = await start();
	const replies = await Promise.all(
		Array.from({ length: 100 }, (_, index) =>
			makeCaller(url).get(weatherAt(`51.451${index}`)),
		),
	);
	expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
	expect(weatherKit.calls).toMatchObject([{ lat: "51.45", lon: "-2.59" }]);
});

test("the weather is compressed for those who take it", async () => {
	const { caller } = await start();
	const packed = await caller.get(weatherAt(1), {
		"Accept-Encoding": "br, gzip",
	});
	const plain = await caller.get(weatherAt(1), {
		"Accept-Encoding": "identity",
	});
	expect(
		[packed, plain].map(({ headers }) => headers.get("Content-Encoding")),
	).toEqual(["gzip", null]);
	expect(packed.body).toEqual(plain.body);
});

test("places are stored rounded, and logs hold nothing of the user's", async () => {
	const { caller, logs } = await start();
	await caller.register({ pushToken: "secret-token" });
	await caller.put("places", [
		makePlace("Bristol", { lat: 51.4545, lon: -2.5879 }),
	]);
	for (const path of [SEARCH, weatherAt(51.45), `/${caller.id}`])
		await caller.get(path);

	expect(await db.select().from(places)).toMatchObject([
		{ lat: 51.45, lon: -2.59 },
	]);
	expect(logs.count("/installs/:id/places")).toBe(1);
	for (const secret of [caller.id, "secret-token", "Bristol", "-2.5"])
		expect(logs.count(secret)).toBe(0);
});

test("an oversized body is refused before it has arrived", async () => {
	const { url, caller } = await start();
	const upload = request(`${url}/installs`, {
		method: "POST",
		headers: {
			"X-Install-Id": caller.id,
			"Content-Type": "application/json",
			"Content-Length": 1e9,
		},
	});
	upload.write("[");
	const [response] = await once(upload, "response");
	upload.destroy();
	expect(response.statusCode).toBe(413);
});

test("a streamed body and a URL have size limits too", async () => {
	const { url, caller } = await start();
	const streamed = await fetch(`${url}/installs`, {
		method: "POST",
		headers: { "X-Install-Id": caller.id, "Content-Type": "application/json" },
		body: new Blob([" ".repeat(100_000)]).stream(),
		duplex: "half",
	});
	expect(streamed.status).toBe(413);
	expect((await caller.get(`/towns?q=${"a".repeat(20_000)}`)).status).toBe(431);
});
