import { allowAnyOrigin } from "@coatcheck/server/http/headers";
import {
	answerErrors,
	refuseUnknownRoute,
} from "@coatcheck/server/http/errors";
import { createLogger } from "@coatcheck/server/logger";
import { cacheWeather } from "@coatcheck/server/weather/cache";
import { guardUpstream } from "@coatcheck/server/weather/guardUpstream";
import {
	weatherSettingsSchema,
	type WeatherSettings,
} from "@coatcheck/server/weather/settings";
import {
	fetchWeatherKit,
	type WeatherKitAccess,
} from "@coatcheck/server/weather/weatherKit";
import express from "express";
import type { Recording } from "../weather/recording";
import { startWeatherKitStandIn } from "../weather/weatherKitStandIn";
import { createFakeBackend, type FetchSnapshot } from "./fakeBackend";
import { listen, type Listening } from "./listen";
import type { Backend } from "./realBackend";
import { createRecordingRoutes, createScenarioRoutes } from "./scenarioRoutes";

const logger = createLogger("warn");

interface DevBackendOptions {
	port?: number;
	host?: string;
	recording?: Recording;
	/** With it the real server answers; without, the in-memory fake. */
	databaseUrl?: string;
	/** With a key in them the weather is Apple's; without, the stand-in's. */
	weatherSettings?: WeatherSettings;
}

/** Everything that the dev app talks to, for `npm run dev` and the browser tests. */
export async function startDevBackend({
	recording,
	databaseUrl,
	weatherSettings = weatherSettingsSchema.parse({}),
	...address
}: DevBackendOptions = {}): Promise<Listening> {
	const apple = weatherSettings.weatherKit;
	const standIn = await startWeatherKitStandIn();
	const fetchSample: FetchSnapshot = (query, now) =>
		fetchWeatherKit(standIn.getAccess(now), query, now);

	let real: Backend | undefined;
	if (databaseUrl) {
		// On demand, as Playwright can't load the server's ES modules.
		const { startRealBackend } = await import("./realBackend");
		const weatherKit = apple ?? standIn.getAccess();
		real = await startRealBackend({
			databaseUrl,
			logger,
			weatherSettings: { ...weatherSettings, weatherKit },
			fetchSample: apple ? null : fetchSample,
		});
	}
	const app = express()
		.use(allowAnyOrigin)
		.use(recording ? createRecordingRoutes(recording) : createScenarioRoutes())
		.use(
			real?.routes ??
				createFakeBackend(apple ? fetchCached(apple) : fetchSample),
		)
		.use(refuseUnknownRoute, answerErrors(console.error));
	const backend = await listen(app, address);

	return {
		url: backend.url,
		async close() {
			await backend.close();
			await real?.close();
			await standIn.close();
		},
	};
}

/** Apple's weather as the server gets it, but for the budget, which needs a database. */
function fetchCached(access: WeatherKitAccess): FetchSnapshot {
	const fetchNow = guardUpstream(
		(query) => fetchWeatherKit(access, query, Date.now()),
		logger,
	);
	return cacheWeather(fetchNow, Date.now).getSnapshot;
}
