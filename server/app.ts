import { HOUR_MS, MINUTE_MS } from "@coatcheck/core/time/durations";
import express, { type Express } from "express";
import { airRoutes } from "./air/routes";
import type { StoreCheck } from "./billing/StoreCheck";
import type { Database } from "./db/database";
import { answerErrors, refuseUnknownRoute } from "./http/errors";
import { allowAnyOrigin, markAsPrivateData } from "./http/headers";
import { answerHealth } from "./http/health";
import { readJsonBody } from "./http/jsonBody";
import { limitRate } from "./http/limitRate";
import { logFaults, logRequests } from "./http/logging";
import type { HttpSettings } from "./http/settings";
import { installRoutes } from "./installs/routes";
import type { Logger } from "./logger";
import { townRoutes } from "./towns/routes";
import { weatherRoutes } from "./weather/routes";
import type { WeatherProvider } from "./weather/WeatherProvider";

export interface AppServices {
	db: Database;
	logger: Logger;
	weather: WeatherProvider;
	storeCheck: StoreCheck;
	now(): number;
}

export function createApp(
	settings: HttpSettings,
	services: AppServices,
): Express {
	const { db, logger, weather } = services;
	const app = express()
		.disable("x-powered-by")
		.disable("etag")
		.set("trust proxy", settings.TRUSTED_PROXIES);
	if (logger.isLevelEnabled("debug")) app.use(logRequests(logger));
	return app
		.use(allowAnyOrigin, markAsPrivateData)
		.get("/health", answerHealth(db))
		.use(
			limitRate("address", settings.ADDRESS_REQUESTS_PER_MINUTE, MINUTE_MS),
			// This also refuses a request that has no install id.
			limitRate("install", settings.INSTALL_REQUESTS_PER_MINUTE, MINUTE_MS),
			weatherRoutes(
				weather,
				limitRate("address", settings.ADDRESS_WEATHER_CALLS_PER_HOUR, HOUR_MS),
			),
			airRoutes(services),
			townRoutes(db),
			readJsonBody,
			installRoutes(services),
		)
		.use(refuseUnknownRoute, answerErrors(logFaults(logger)));
}
