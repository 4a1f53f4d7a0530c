import { createTestDatabase, silentLogger } from "@/test/support/database";
import { startWeatherKitServer } from "@/test/support/weatherKitServer";
import { expect, onTestFinished, test } from "vitest";
import { createWeatherProvider } from "../weather/createWeatherProvider";
import { createWorkerWeather } from "./workerWeather";

test("looks leave a fifth of the day's weather calls to summaries, and those a fifth to the app", async () => {
	const { db, drop } = await createTestDatabase();
	onTestFinished(drop);
	const { access, close } = await startWeatherKitServer();
	onTestFinished(close);
	const time = Date.now();
	const settings = { weatherKit: access, WEATHERKIT_DAILY_BUDGET: 5 };
	const services = { db, logger: silentLogger, now: () => time };
	const at = (lat) => ({ lat, lon: 0, timeZone: "UTC" });

	const forWorker = createWorkerWeather(settings, services);
	const refusal = { status: 503 };
	for (const lat of [1, 2, 3]) await forWorker(at(lat), "look");
	await expect(forWorker(at(4), "look")).rejects.toMatchObject(refusal);
	await forWorker(at(4), "summary");
	await expect(forWorker(at(5), "summary")).rejects.toMatchObject(refusal);

	const forApp = createWeatherProvider(settings, services).getSnapshot;
	expect(await forApp(at(5))).toMatchObject({ timeZone: "UTC" });
});
