import { HOUR_MS } from "@coatcheck/core/time/durations";
import express, { type Express } from "express";
import { airRoutes } from "./air/routes";
import type { StoreCheck } from "./billing/StoreCheck";
import type { Database } from "./db/database";
import { answerErrors, refuseUnknownRoute } from "./http/errors";
import { allowAnyOrigin, markAsPrivateData } from "./http/headers";
import { answerHealth } from "./http/health";
import { readJsonBody } from "./http/jsonBody";
import { logFaults, logRequests } from "./http/logging";
import { createRateLimit, limitRequests } from "./http/rateLimits";
import type { HttpSettings } from "./http/settings";
import { installRoutes } from "./installs/routes";
import type { Logger } from "./logger";
import { townRoutes } from "./towns/routes";
import { answerWeather } from "./weather/routes";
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
	const limitMisses = createRateLimit(
		"address",
		settings.ADDRESS_WEATHER_CALLS_PER_HOUR,
		HOUR_MS,
	);
	return app
		.use(allowAnyOrigin, markAsPrivateData)
		.get("/health", answerHealth(db))
		.use(limitRequests(settings))
		.get("/weather", answerWeather(weather, limitMisses))
		.use(airRoutes(services), townRoutes(db))
		.use(readJsonBody, installRoutes(services))
		.use(refuseUnknownRoute, answerErrors(logFaults(logger)));
}
