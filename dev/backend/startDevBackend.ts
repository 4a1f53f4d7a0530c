import { toInstant } from "@coatcheck/core/time/instant";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import {
	answerErrors,
	refuseUnknownRoute,
} from "@coatcheck/server/http/errors";
import cors from "cors";
import express from "express";
import type { Recording } from "../weather/recording";
import { createWeatherKitStandIn } from "../weather/weatherKitStandIn";
import { createFakeBackend, type FetchSnapshot } from "./fakeBackend";
import { listen, type Listening } from "./listen";
import { createRecordingRoutes, createScenarioRoutes } from "./scenarioRoutes";

interface DevBackendOptions {
	port?: number;
	host?: string;
	recording?: Recording;
}

/** Everything that the dev app talks to, for `npm run dev` and the browser tests. */
export async function startDevBackend({
	recording,
	...address
}: DevBackendOptions = {}): Promise<Listening> {
	const weatherKit = await listen(createWeatherKitStandIn());
	const fetchSnapshot: FetchSnapshot = async ({ lat, lon, timeZone }, now) => {
		const query = new URLSearchParams({
			timezone: timeZone,
			currentAsOf: toInstant(now),
		});
		const response = await fetch(
			`${weatherKit.url}/api/v1/weather/en/${lat}/${lon}?${query}`,
		);
		return mapWeatherKit(await response.json(), { timeZone, fetchedAt: now });
	};

	const app = express()
		.use(cors({ maxAge: 7200 }))
		.use(recording ? createRecordingRoutes(recording) : createScenarioRoutes())
		.use(createFakeBackend(fetchSnapshot))
		.use(refuseUnknownRoute, answerErrors(console.error));
	const backend = await listen(app, address);

	return {
		url: backend.url,
		async close() {
			await Promise.all([backend.close(), weatherKit.close()]);
		},
	};
}
