import { makePlace } from "@/test/support/places";
import { setUpScheduler } from "@/test/support/scheduler";
import { march } from "@/test/support/subscriber";
import { makeAir } from "@/test/support/weather";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { expect, test } from "vitest";
import { pruneAlertLog } from "./pruneAlertLog";

const world = setUpScheduler();
const { install, runAt, readLog } = world;
const PLUS = { plusUntil: march(31) };
const RAIN = { precipProb: 80, precipMm: 1 };
const STORM = { ...RAIN, windGust: 70 };

async function lookAt(time, all = {}) {
	world.weather = () => ({ all });
	return (await runAt(time)).map(({ title }) => title);
}

async function listChangeAlerts(hourCount) {
	const pushes = [];
	for (let hour = 0; hour < hourCount; hour++)
		pushes.push(...(await runAt(world.time + HOUR_MS)));
	return pushes.filter(({ collapseId }) => collapseId.startsWith("change"));
}

const getDay = (hour = 0) =>
	new Date(world.time).getUTCDate() + Math.floor(hour / 24);

test("a week of ordinary days raises no temperature alert, with or without summaries", async () => {
	const getMean = (day) => 9 + [0, 2, -1, 1, 3][day % 5];
	world.weather = () => ({
		hours: (hour) => ({
			temp: getMean(getDay(hour)) - 7 * Math.cos(((hour - 3) * Math.PI) / 12),
		}),
		daily: [
			{
				date: toInstant(world.time).slice(0, 10),
				low: getMean(getDay()) - 7,
				high: getMean(getDay()) + 7,
			},
		],
	});
	const places = [makePlace("Bristol", { summariesEnabled: false })];
	await install(PLUS);
	await install({ ...PLUS, places });

	expect(await listChangeAlerts(7 * 24)).toEqual([]);
	expect(await readLog()).toHaveLength(7 * 2);
	expect(world.weatherCalls).toHaveLength(7 * 24);
});

test("a 24 mm day with a 45% chance raises one rain alert", async () => {
	const { places } = await install();
	world.weather = () => ({
		hours: (hour) =>
			getDay(hour) === 3 ? { precipProb: 45, precipMm: 1 } : {},
	});
	expect(await listChangeAlerts(50)).toMatchObject([
		{
			title: "Bristol: rain on the way",
			body: "Rain from 00:00. 24 mm expected.",
			placeId: places[0].id,
		},
	]);
});

test("a station's reading raises an air alert", async () => {
	await install();
	await lookAt(march(2, "08:00"));
	world.air = () => makeAir(4, { at: toInstant(world.time) });
	expect(await lookAt(march(2, "09:00"))).toEqual(["Bristol: poor air"]);
});

test("a second alert waits until exactly three hours after the first", async () => {
	await install();
	await lookAt(march(2, "08:00"));
	expect(await lookAt(march(2, "09:00:07"), RAIN)).toHaveLength(1);
	expect(await lookAt(march(2, "12:00:06"), STORM)).toEqual([]);
	expect(await lookAt(march(2, "12:00:07"), STORM)).toEqual([
		"Bristol: strong gusts",
	]);
});

test("an alert in quiet hours is dropped, not queued or logged", async () => {
	const prefs = { quietStart: "09:00", quietEnd: "11:00" };
	await install({ ...PLUS, prefs });
	await lookAt(march(2, "08:00"));
	expect(await lookAt(march(2, "09:00"), RAIN)).toEqual([]);
	expect(await lookAt(march(2, "11:00"), RAIN)).toEqual([]);
	expect(await readLog()).toEqual([]);
});

test.each([
	[22, ["Bristol: rain on the way"]],
	[23, []],
])("after %i steps of 1.1 km, rain raises %j", async (steps, titles) => {
	const here = makePlace("Bristol", { isCurrentLocation: true });
	const { put } = await install({ places: [here] });
	await lookAt(march(2, "08:00"));
	for (let step = 1; step <= steps; step++)
		await put("places", [{ ...here, lat: here.lat + step / 100 }]);
	expect(await lookAt(march(2, "09:00"), RAIN)).toEqual(titles);
	expect(await lookAt(march(2, "12:00"), STORM)).toHaveLength(1);
});

test("the log keeps a week, and skip-routine outlasts it", async () => {
	await install({ ...PLUS, prefs: { skipRoutine: true } });
	await runAt(march(2, "03:00"));
	await runAt(march(2, "16:00"));
	await pruneAlertLog(world.db, march(2, "12:00") + 7 * DAY_MS);
	expect(await readLog()).toMatchObject([{ type: "summaryAfternoon" }]);
	expect(await runAt(march(10, "03:00"))).toEqual([]);
});
