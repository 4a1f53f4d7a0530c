import { findTown, makePlace } from "@/test/support/places";
import { setUpScheduler } from "@/test/support/scheduler";
import { makePrefs, march } from "@/test/support/subscriber";
import { between } from "@/test/support/weather";
import { HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { describe, expect, test } from "vitest";

const world = setUpScheduler();
const { install, runAt, readLog } = world;
const PLUS = { plusUntil: march(31) };

const listTitles = async (time) => (await runAt(time)).map((p) => p.title);

describe.each(["ios", "android"])("on %s", (platform) => {
	test("check 5: an install 2 days old in UTC+9 gets a summary at 03:00 there", async () => {
		const places = [makePlace("Tokyo")];
		world.time = march(1, "18:00");
		const { id, token } = await install({ platform, places });
		world.weather = () => ({
			all: { temp: 9, feelsLike: 7 },
			hours: between(15, 17, { precipProb: 70 }),
			daily: [{ date: "2027-03-04", low: 6, high: 14 }],
		});
		const threeInTokyo = march(3, "18:00");

		expect(await runAt(threeInTokyo - 1)).toEqual([]);
		expect(await runAt(threeInTokyo)).toEqual([
			{
				token,
				title: "Tokyo: coat and umbrella",
				body: "6° to 14°. Rain from 15:00.",
				placeId: places[0].id,
				collapseId: `summary:${places[0].id}`,
				expiresAt: threeInTokyo + 9 * HOUR_MS,
				isSilent: true,
			},
		]);
		expect(await runAt(threeInTokyo)).toEqual([]);
		expect(await readLog()).toMatchObject([
			{ installId: id, type: "summaryMorning", sentAt: threeInTokyo },
		]);
	});

	test("check 6: an install 4 days old without Plus gets no summary at 16:00", async () => {
		await install({ platform });
		expect(await runAt(march(4, "16:00"))).toHaveLength(1);
		expect(await runAt(march(6, "16:00"))).toEqual([]);
		expect(world.weatherCalls).toHaveLength(1);
	});

	test("check 8: with skip-routine and an unchanged digest, nothing is sent or logged", async () => {
		await install({ platform, ...PLUS, prefs: { skipRoutine: true } });
		expect(await runAt(march(6, "03:00"))).toHaveLength(1);
		expect(await runAt(march(7, "03:00"))).toEqual([]);
		expect(await readLog()).toHaveLength(1);

		world.weather = () => ({ all: { precipProb: 70 } });
		expect(await runAt(march(8, "03:00"))).toHaveLength(1);
		const [first, second] = await readLog();
		expect(second.type).toBe("summaryMorning");
		expect(second.digest).not.toBe(first.digest);
	});
});

test("each place fires on its own clock", async () => {
	const places = ["Bristol", "Kathmandu"].map((name) => makePlace(name));
	await install({ ...PLUS, places });
	expect(await listTitles(march(2, "03:00"))).toEqual([
		"Bristol: wear a light layer",
	]);
	expect(await listTitles(march(2, "10:15"))).toEqual([
		"Kathmandu: wear a light layer",
	]);
});

test.each([
	["2027-03-27T12:00Z", "27T14 28T01 28T13 29T00"],
	["2027-10-30T12:00Z", "30T13 31T00 31T14 01T01"],
])("Helsinki gets each summary once after %s", async (start, expected) => {
	world.time = Date.parse(start);
	await install({ places: [makePlace("Helsinki", { alertsEnabled: false })] });
	for (let hour = 0; hour < 40; hour++) await runAt(world.time + HOUR_MS);
	const times = (await readLog()).map(({ sentAt }) => toInstant(sentAt));
	expect(times.map((time) => time.slice(8, 13)).join(" ")).toBe(expected);
});

test("new prefs move the next summary, and word it", async () => {
	const { put } = await install(PLUS);
	await put(
		"prefs",
		makePrefs({ morningTime: "07:15", tempUnit: "fahrenheit" }),
	);
	expect(await runAt(march(2, "03:00"))).toEqual([]);
	expect(await runAt(march(2, "07:15"))).toMatchObject([
		{ body: "54° to 72°. Dry all day.", isSilent: false },
	]);
});

test("a new zone moves the next summary", async () => {
	const { put, places } = await install();
	await put("places", [{ ...places[0], ...findTown("New York") }]);
	expect(await runAt(march(2, "03:00"))).toEqual([]);
	expect(await runAt(march(2, "08:00"))).toHaveLength(1);
});

test("a write around the summary's time neither loses nor repeats it", async () => {
	const { put, places } = await install();
	world.time = march(2, "03:00:10");
	await put("places", [{ ...places[0], ...findTown("Bath") }]);
	expect(await listTitles(world.time)).toEqual(["Bath: wear a light layer"]);

	world.time = march(2, "02:59:58");
	await put("places", places);
	expect(await runAt(march(2, "03:01"))).toEqual([]);
});

test("a summary more than an hour late is dropped", async () => {
	await install();
	expect(await runAt(march(2, "04:01"))).toEqual([]);
	expect(await runAt(march(2, "17:00"))).toHaveLength(1);
});

test("the current location leaves the push to a saved place within 5 km", async () => {
	const saved = makePlace("Bristol");
	const current = makePlace("Bristol", { isCurrentLocation: true, lat: 51.48 });
	await install({ ...PLUS, places: [current, saved] });
	expect(await runAt(march(2, "03:00"))).toMatchObject([{ placeId: saved.id }]);
});

test("installs at one rounded position share a weather call", async () => {
	for (const lat of [51.456, 51.46, 51.464, 51.47])
		await install({ places: [makePlace("Bristol", { lat })] });
	expect(await runAt(march(2, "03:00"))).toHaveLength(4);
	expect(world.weatherCalls).toHaveLength(2);
});

test("installs that can't be alerted cost no weather call", async () => {
	const off = { alertsEnabled: false, summariesEnabled: false };
	await install({ places: [makePlace("Bristol", off)] });
	await install({ pushToken: null });
	await install({ firstLaunchAt: "2027-01-01T00:00:00Z" });
	await install({ platform: "web" });
	await install({ platform: "android" });
	world.services.senders.android = null;
	expect(await runAt(march(2, "03:00"))).toEqual([]);
	expect(world.weatherCalls).toEqual([]);
});

test("a place's name stays text", async () => {
	const name = `O'Hare "\\ $1 {x} <b>東京</b>`;
	await install({ places: [makePlace("Bristol", { name })] });
	expect(await listTitles(march(2, "03:00"))).toEqual([
		`${name}: wear a light layer`,
	]);
});
