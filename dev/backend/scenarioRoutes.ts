import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { ApiError } from "@coatcheck/core/api/errors";
import {
	positionQuerySchema,
	REQUEST_TIMEOUT_MS,
	weatherQuerySchema,
	type NearestTown,
} from "@coatcheck/core/api/lookups";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import { parseInput } from "@coatcheck/server/http/errors";
import { Router, type Request } from "express";
import { setTimeout as sleep } from "node:timers/promises";
import {
	CLOCK_HEADER,
	SCENARIO_HEADER,
	SCENARIO_LABELS,
	type Scenario,
} from "../scenarios";
import { buildFixedReply } from "../weather/fixedWeather";
import type { Recording } from "../weather/recording";
import { inventAir } from "./sampleAir";

const LATE_AIR_MS = 3000;

export function readAppClock(request: Request): number {
	return Number(request.get(CLOCK_HEADER)) || Date.now();
}

function readScenario(request: Request): Scenario {
	const name = request.get(SCENARIO_HEADER) ?? "";
	return Object.hasOwn(SCENARIO_LABELS, name) ? (name as Scenario) : "sample";
}

/** Answers in the backend's place while the dev panel has chosen a fixed snapshot. */
export function createScenarioRoutes(): Router {
	return Router()
		.get(["/weather", "/air-quality"], async (request, _response, next) => {
			const scenario = readScenario(request);
			if (scenario === "failing")
				throw new ApiError(503, "unavailable", "The failing scenario is on");
			if (scenario === "slow")
				await sleep(REQUEST_TIMEOUT_MS * 1.5, null, { ref: false });
			next(scenario === "sample" ? "router" : undefined);
		})
		.get("/weather", (request, response) => {
			const { timeZone } = parseInput(weatherQuerySchema, request.query);
			const fetchedAt = readAppClock(request);
			const reply = buildFixedReply(readScenario(request), timeZone, fetchedAt);
			response.json(mapWeatherKit(reply, { timeZone, fetchedAt }));
		})
		.get("/air-quality", async (request, response) => {
			const scenario = readScenario(request);
			if (scenario === "slowAir") await sleep(LATE_AIR_MS);
			const air = inventAir(
				parseInput(positionQuerySchema, request.query),
				readAppClock(request),
				{
					typicalPm25: scenario === "badAir" ? 80 : 8,
					hasForecast: scenario !== "noAirForecast",
				},
			);
			response.json(scenario === "noAir" ? NO_AIR_READING : air);
		});
}

/** Gives every position the recording's weather, name and zone. */
export function createRecordingRoutes({
	name,
	position,
	snapshot,
}: Recording): Router {
	const town: NearestTown = {
		...position,
		name,
		region: null,
		country: "",
		countryName: "",
		timeZone: snapshot.timeZone,
	};
	return Router()
		.get("/weather", (_request, response) => response.json(snapshot))
		.get("/air-quality", (_request, response) => response.json(NO_AIR_READING))
		.get("/towns/nearest", (_request, response) => response.json(town));
}
