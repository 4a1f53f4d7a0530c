import { prepareAirLookup } from "@coatcheck/server/air/lookup";
import { createApp } from "@coatcheck/server/app";
import { httpSettingsSchema } from "@coatcheck/server/http/settings";
import type { Logger } from "@coatcheck/server/logger";
import { openDatabase } from "@coatcheck/server/openDatabase";
import { readSettings } from "@coatcheck/server/settings";
import { createWeatherProvider } from "@coatcheck/server/weather/createWeatherProvider";
import type { WeatherSettings } from "@coatcheck/server/weather/settings";
import type { RequestHandler } from "express";
import { startDevAlerts } from "./devAlerts";
import type { FetchSnapshot } from "./fakeBackend";

export interface Backend {
	routes: RequestHandler[];
	close(): Promise<void>;
}

interface RealBackendOptions {
	databaseUrl: string;
	logger: Logger;
	weatherSettings: WeatherSettings;
	/** Weather for any time, as the dev scheduler's clock can be set. */
	fetchSample: FetchSnapshot | null;
}

/** The production routes and scheduler, with dev pushes and a dev store. */
export async function startRealBackend({
	databaseUrl,
	logger,
	weatherSettings,
	fetchSample,
}: RealBackendOptions): Promise<Backend> {
	const settings = readSettings(httpSettingsSchema);
	const db = await openDatabase(
		databaseUrl,
		logger,
		settings.DATABASE_POOL_SIZE,
	);
	const weather = createWeatherProvider(weatherSettings, {
		db,
		logger,
		now: Date.now,
	});
	const alerts = await startDevAlerts({
		db,
		logger,
		fetchSnapshot: fetchSample ?? weather.getSnapshot,
		findAir: prepareAirLookup(db),
	});
	const { storeCheck, now } = alerts;
	return {
		routes: [
			alerts.routes,
			createApp(settings, { db, logger, weather, storeCheck, now }),
		],
		async close() {
			await alerts.close();
			await db.$client.end();
		},
	};
}
