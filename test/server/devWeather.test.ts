import { startDevBackend } from "@/dev/backend/startDevBackend";
import { CLOCK_HEADER } from "@/dev/scenarios";
import { expect, onTestFinished, test } from "vitest";
import { makeCaller } from "../support/server";
import { startWeatherKitServer } from "../support/weatherKitServer";

const WEATHER = "/weather?lat=51.45&lon=-2.59&timeZone=Europe/London";

async function start(options?) {
	const backend = await startDevBackend(options);
	onTestFinished(backend.close);
	return makeCaller(backend.url);
}

test("the fake's sample weather follows the app's clock", async () => {
	const time = "2031-06-01T12:30:00.000Z";
	const { body } = await (
		await start()
	).get(WEATHER, { [CLOCK_HEADER]: Date.parse(time) });
	expect(body).toMatchObject({
		fetchedAt: time,
		current: { observedAt: time },
	});
});

test("with a key the fake gives WeatherKit's weather, cached, and never samples", async () => {
	const apple = await startWeatherKitServer();
	onTestFinished(apple.close);
	const caller = await start({ weatherSettings: { weatherKit: apple.access } });
	expect((await caller.get(WEATHER)).status).toBe(200);
	expect((await caller.get(WEATHER)).status).toBe(200);
	expect(apple.calls).toHaveLength(1);

	apple.reply = { status: 401 };
	expect((await caller.get(`${WEATHER}&country=GB`)).status).toBe(503);
});
