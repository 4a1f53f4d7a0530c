import { startDevBackend } from "@/dev/backend/startDevBackend";
import { DEV_PURCHASE_TOKENS } from "@/dev/scenarios";
import { airReportSchema } from "@coatcheck/core/air/report";
import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { DEFAULT_NOTIFICATION_PREFS } from "@coatcheck/core/prefs/notifications";
import { snapshotSchema } from "@coatcheck/core/weather/snapshot";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createTestDatabase } from "../support/database";
import { makePlace } from "../support/places";
import { loadFewTowns, makeCaller } from "../support/server";

const PREFS = { ...DEFAULT_NOTIFICATION_PREFS, ...METRIC_PREFS };
const WRITES = Object.entries({
	prefs: PREFS,
	places: [makePlace("Bristol")],
	purchase: { store: "google", purchaseToken: DEV_PURCHASE_TOKENS.active },
});

const refusal = (status, code, text = "") => ({
	status,
	body: { error: { code, message: expect.stringContaining(text) } },
});

async function startReal() {
	const database = await createTestDatabase();
	await loadFewTowns(database.db);
	const { url, close } = await startDevBackend({ databaseUrl: database.url });
	return { url, close: () => close().then(database.drop) };
}

describe.each([
	["the server", startReal],
	["the in-memory fake", startDevBackend],
])("%s", (_name, start) => {
	let url, caller;
	beforeAll(async () => {
		const backend = await start();
		url = backend.url;
		return backend.close;
	});
	beforeEach(() => {
		caller = makeCaller(url);
	});

	test("only /health answers without an install id", async () => {
		const stranger = makeCaller(url, "");
		expect(await stranger.get("/health")).toMatchObject({
			status: 200,
			body: { status: "ok" },
		});
		for (const path of ["/weather", "/air-quality", "/towns", "/towns/nearest"])
			expect(await stranger.get(path)).toMatchObject(
				refusal(401, "no_install_id", "X-Install-Id"),
			);
		expect(await stranger.register()).toMatchObject(
			refusal(401, "no_install_id"),
		);
	});

	test("an install registers, writes, is deleted and is then unknown", async () => {
		expect((await caller.register()).status).toBe(201);
		expect((await caller.register({ pushToken: "token" })).status).toBe(204);
		for (const write of WRITES)
			expect((await caller.put(...write)).status).toBe(204);

		expect((await caller.remove()).status).toBe(204);
		expect((await caller.remove()).status).toBe(204);
		for (const write of WRITES)
			expect(await caller.put(...write)).toMatchObject(
				refusal(404, "unknown_install"),
			);
		expect((await caller.register()).status).toBe(201);
	});

	test("an id is the same in capitals", async () => {
		await caller.register();
		expect(
			(await makeCaller(url, caller.id.toUpperCase()).register()).status,
		).toBe(204);
	});

	test("one install can't change another", async () => {
		await caller.register();
		const other = makeCaller(url);
		const path = `/installs/${caller.id}`;
		const replies = await Promise.all([
			other.register({ installId: caller.id }),
			other.send("DELETE", path),
			...WRITES.map(([name, body]) =>
				other.send("PUT", `${path}/${name}`, body),
			),
		]);
		for (const reply of replies)
			expect(reply).toMatchObject(refusal(403, "wrong_install"));
		expect((await caller.register()).status).toBe(204);
	});

	test("four places and the current location fit, and a fifth does not", async () => {
		await caller.register();
		const four = ["Bath", "Rome", "Paris", "Tokyo"].map((name, sortOrder) =>
			makePlace(name, { sortOrder }),
		);
		const here = makePlace("Suva", { isCurrentLocation: true });
		expect((await caller.put("places", [here, ...four])).status).toBe(204);
		expect(
			await caller.put("places", [...four, makePlace("Suva")]),
		).toMatchObject(refusal(400, "invalid_input", "Up to four places"));
	});

	test.each([
		["morningTime", "prefs", { ...PREFS, morningTime: "25:00" }],
		[
			"morningTime",
			"prefs",
			{ ...PREFS, quietStart: "22:00", quietEnd: "07:00" },
		],
		["0.lat", "places", [makePlace("Bath", { lat: 91 })]],
		["0.name", "places", [makePlace("Bath", { name: "Ba\0th" })]],
		["0.timeZone", "places", [makePlace("Bath", { timeZone: "Mars/Olympus" })]],
		["store", "purchase", { store: "corner" }],
		["JSON body", "places", {}],
		["JSON body", "prefs", '{"morningTime":'],
	])("a bad %s in %s is named", async (field, resource, body) => {
		await caller.register();
		expect(await caller.put(resource, body)).toMatchObject(
			refusal(400, "invalid_input", `${field}: `),
		);
	});

	test.each([
		["/weather?lat=&lon=0&timeZone=UTC", "lat"],
		["/weather?lat=0&lon=0", "timeZone"],
		["/weather?lat=0&lon=0&timeZone=UTC&country=GBR", "country"],
		["/air-quality?lat=0&lon=181", "lon"],
		["/air-quality?lat=1&lat=2&lon=0", "lat"],
		["/towns/nearest?lat=51,45&lon=0", "lat"],
		["/towns?q=a", "q"],
	])("%s is refused for its %s", async (path, field) => {
		expect(await caller.get(path)).toMatchObject(
			refusal(400, "invalid_input", `${field}: `),
		);
	});

	test("an oversized body, a broken path and an unknown route are refused", async () => {
		expect(
			await caller.register({ padding: "x".repeat(17_000) }),
		).toMatchObject(refusal(413, "too_large"));
		expect(await caller.send("DELETE", "/installs/%E0")).toMatchObject(
			refusal(400, "invalid_input", "path: "),
		);
		expect(await caller.get(`/installs/${caller.id}`)).toMatchObject(
			refusal(404, "not_found"),
		);
	});

	test("the weather is a whole snapshot, also at zero degrees", async () => {
		const { body } = await caller.get(
			"/weather?lat=0&lon=0&timeZone=Africa/Accra",
		);
		const { timeZone, hourly, daily } = snapshotSchema.parse(body);
		expect([timeZone, hourly.length, daily.length]).toEqual([
			"Africa/Accra",
			49,
			10,
		]);
	});

	test("air quality is an answer, with or without a reading", async () => {
		const { status, body } = await caller.get(
			"/air-quality?lat=51.45&lon=-2.59",
		);
		expect([status, airReportSchema.parse(body)]).toEqual([200, body]);
	});

	test("towns are found by name and by position", async () => {
		const portland = {
			name: "Portland",
			region: "Maine",
			country: "US",
			countryName: "United States",
			lat: 43.66,
			lon: -70.26,
			timeZone: "America/New_York",
		};
		expect((await caller.get("/towns?q=portland,+maine")).body).toEqual([
			portland,
		]);
		expect((await caller.get("/towns?q=zzzz")).body).toEqual([]);
		expect(
			(await caller.get("/towns/nearest?lat=43.6712&lon=-70.27")).body,
		).toEqual(portland);
		expect(
			(await caller.get("/towns/nearest?lat=30.1234&lon=-40")).body,
		).toMatchObject({
			name: null,
			lat: 30.12,
			timeZone: "Etc/GMT+3",
		});
	});

	test("a web page may call, and may read a refusal", async () => {
		const { status, headers } = await makeCaller(url, "").send(
			"OPTIONS",
			"/installs",
			undefined,
			{
				"Access-Control-Request-Method": "PUT",
				"Access-Control-Request-Headers": "x-install-id",
			},
		);
		expect([status, headers.get("Access-Control-Allow-Headers")]).toEqual([
			204,
			"x-install-id",
		]);
		expect(
			(await caller.get("/towns")).headers.get("Access-Control-Allow-Origin"),
		).toBe("*");
	});
});
