import { createTestDatabase } from "@/test/support/database";
import { recordLogs } from "@/test/support/logs";
import { MORNING } from "@/test/support/weather";
import { startWeatherKitServer } from "@/test/support/weatherKitServer";
import { DAY_MS, MINUTE_MS } from "@coatcheck/core/time/durations";
import {
	beforeAll,
	beforeEach,
	expect,
	onTestFinished,
	test,
	vi,
} from "vitest";
import { createWeatherProvider } from "./createWeatherProvider";
import { weatherKitCalls } from "./schema";

const UNAVAILABLE = { status: 503, code: "unavailable" };
const CURRENT = { asOf: MORNING, temperature: 8 };
const place = (lon = -2.59) => ({ lat: 51.45, lon, timeZone: "Europe/London" });
const refusal = (status) => ({
	status,
	body: { status, path: "/api/v1/weather/en/51.45/-2.59" },
});

let db, apple, logs, time;

beforeAll(async () => {
	const database = await createTestDatabase();
	db = database.db;
	return database.drop;
});

beforeEach(async () => {
	await db.delete(weatherKitCalls);
	time = Date.parse(MORNING);
	logs = recordLogs();
	apple = await startWeatherKitServer(() => time);
	return apple.close;
});

function makeProvider(settings = {}) {
	return createWeatherProvider(
		{ weatherKit: apple.access, WEATHERKIT_DAILY_BUDGET: 1000, ...settings },
		{ db, logger: logs.logger, now: () => time },
	);
}

test("100 simultaneous callers for one place cost one call", async () => {
	const { getSnapshot } = makeProvider();
	const snapshots = await Promise.all(
		Array.from({ length: 100 }, () => getSnapshot(place())),
	);
	expect(new Set(snapshots).size).toBe(1);
	expect(apple.calls).toHaveLength(1);
	expect(await db.select().from(weatherKitCalls)).toEqual([
		{ day: "2027-03-02", calls: 1 },
	]);
});

test("a clock that goes back a day keeps no snapshot", async () => {
	const { getSnapshot, findCached } = makeProvider();
	await getSnapshot(place());
	expect(findCached(place())).toBeDefined();
	time -= DAY_MS;
	expect(findCached(place())).toBeUndefined();
});

test("a cached snapshot keeps its age, and is replaced after ten minutes", async () => {
	const { getSnapshot, findCached } = makeProvider();
	await getSnapshot(place());
	time += 9 * MINUTE_MS;
	expect(Date.parse((await getSnapshot(place())).fetchedAt)).toBe(
		Date.parse(MORNING),
	);

	time += 2 * MINUTE_MS;
	expect(findCached(place())).toBeUndefined();
	expect(Date.parse((await getSnapshot(place())).fetchedAt)).toBe(time);
	expect(apple.calls).toHaveLength(2);
});

test("a reply with no forecast is served, but asked for again after a minute", async () => {
	const { getSnapshot } = makeProvider();
	apple.reply = { status: 200, body: { currentWeather: CURRENT } };
	expect(await getSnapshot(place())).toMatchObject({
		current: { temp: 8 },
		hourly: [],
	});

	apple.reply = null;
	time += 2 * MINUTE_MS;
	expect((await getSnapshot(place())).daily).toHaveLength(10);
});

test.each([
	["answered 400", refusal(400)],
	["answered 404", refusal(404)],
	["answered 401: check the WEATHERKIT settings", { status: 401 }],
	["answered 403: check the WEATHERKIT settings", refusal(403)],
	[
		"answered 401: the month's quota",
		{ status: 401, body: { reason: "OVER_QUOTA" } },
	],
	[
		"answered 429: the month's quota",
		{ status: 429, body: { reason: "OVER_QUOTA" } },
	],
	["answered 502", "page502"],
	["SyntaxError", "page200"],
	["fetch failed", "drop"],
	["terminated", "dropMidReply"],
	["timeout", "hang"],
	["timeout", "stallMidReply"],
	["no current weather", { status: 200, body: {} }],
	[
		"marked unavailable",
		{
			status: 200,
			body: {
				currentWeather: {
					...CURRENT,
					metadata: { temporarilyUnavailable: true },
				},
			},
		},
	],
])(
	"a failure is a 503, logged with no position as: %s",
	async (cause, reply) => {
		apple.reply = reply;
		await expect(makeProvider().getSnapshot(place())).rejects.toMatchObject(
			UNAVAILABLE,
		);
		expect(logs.lines).toEqual([expect.stringContaining(cause)]);
		expect(logs.count("-2.59")).toBe(0);
	},
);

test("a failing WeatherKit gets five calls, then one after each pause", async () => {
	vi.useFakeTimers({ toFake: ["Date"] });
	onTestFinished(() => vi.useRealTimers());
	const { getSnapshot } = makeProvider();
	async function failMany() {
		for (let lon = 0; lon < 20; lon++)
			await expect(getSnapshot(place(lon))).rejects.toMatchObject(UNAVAILABLE);
	}

	apple.reply = "page502";
	await failMany();
	expect(apple.calls).toHaveLength(5);
	vi.advanceTimersByTime(MINUTE_MS);
	await failMany();
	expect(apple.calls).toHaveLength(6);

	apple.reply = null;
	vi.advanceTimersByTime(MINUTE_MS);
	expect((await getSnapshot(place())).daily).toHaveLength(10);
});

test("refused places are not asked for again at once, and pause no other", async () => {
	const { getSnapshot } = makeProvider();
	apple.reply = refusal(404);
	for (let call = 0; call < 20; call++)
		await expect(getSnapshot(place(call % 10))).rejects.toMatchObject(
			UNAVAILABLE,
		);
	expect(apple.calls).toHaveLength(10);

	apple.reply = null;
	expect((await getSnapshot(place())).daily).toHaveLength(10);
});

test("the daily budget holds across processes and restarts, until the next day", async () => {
	const start = () => makeProvider({ WEATHERKIT_DAILY_BUDGET: 7 });
	const running = [start(), start()];
	const cached = await running[0].getSnapshot(place());
	await Promise.allSettled(
		Array.from({ length: 30 }, (_, lon) =>
			running[lon % 2].getSnapshot(place(lon)),
		),
	);
	expect(logs.count("budget is spent")).toBe(running.length);
	await expect(start().getSnapshot(place(99))).rejects.toMatchObject(
		UNAVAILABLE,
	);
	expect(await running[0].getSnapshot(place())).toBe(cached);
	expect(apple.calls).toHaveLength(7);

	time += DAY_MS;
	await running[0].getSnapshot(place(99));
	expect(apple.calls).toHaveLength(8);
});

test("with no credentials it says so once, and has no weather", async () => {
	const { getSnapshot } = makeProvider({ weatherKit: null });
	for (let lon = 0; lon < 10; lon++)
		await expect(getSnapshot(place(lon))).rejects.toMatchObject(UNAVAILABLE);
	expect(logs.lines).toEqual([expect.stringContaining("no credentials")]);
});
