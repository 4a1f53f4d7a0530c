import { weatherQuerySchema } from "@coatcheck/core/api/lookups";
import { instantSchema } from "@coatcheck/core/time/instant";
import express, { type Express } from "express";
import { inventReading } from "./climate";
import { buildReply } from "./sampleReply";

/** Speaks WeatherKit's REST format, with invented weather for any place and time. */
export function createWeatherKitStandIn(): Express {
	return express().get(
		"/api/v1/weather/:language/:lat/:lon",
		({ params, query }, response) => {
			const place = weatherQuerySchema.parse({
				...params,
				timeZone: query.timezone,
			});
			const asOf = instantSchema.optional().parse(query.currentAsOf);
			response.json(
				buildReply(
					(time) => inventReading(place, time),
					place.timeZone,
					asOf ? Date.parse(asOf) : Date.now(),
				),
			);
		},
	);
}
