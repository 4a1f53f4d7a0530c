import { weatherQuerySchema } from "@coatcheck/core/api/lookups";
import type { WeatherKitAccess } from "@coatcheck/server/weather/weatherKit";
import express from "express";
import { generateKeyPairSync } from "node:crypto";
import { listen } from "../backend/listen";
import { inventReading } from "./climate";
import { buildReply } from "./sampleReply";

export interface WeatherKitStandIn {
	/** What the real client needs to get the weather as of `time`, or else of each call. */
	getAccess(time?: number): WeatherKitAccess;
	close(): Promise<void>;
}

/** Speaks WeatherKit's REST format, with invented weather for any place and time. */
export async function startWeatherKitStandIn(): Promise<WeatherKitStandIn> {
	const app = express().get(
		"/:time/api/v1/weather/:language/:lat/:lon",
		({ params, query }, response) => {
			const place = weatherQuerySchema.parse({
				...params,
				timeZone: query.timezone,
			});
			response.json(
				buildReply(
					(time) => inventReading(place, time),
					place.timeZone,
					Number(params.time) || Date.now(),
				),
			);
		},
	);
	const { url, close } = await listen(app);
	const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
	const credentials = {
		key: String(privateKey.export({ type: "pkcs8", format: "pem" })),
		keyId: "DEVKEY0000",
		teamId: "DEVTEAM000",
		serviceId: "dev.coatcheck",
	};
	return {
		getAccess: (time) => ({ ...credentials, url: `${url}/${time ?? "now"}` }),
		close,
	};
}
