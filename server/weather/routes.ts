import { weatherQuerySchema } from "@coatcheck/core/api/lookups";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import type { RequestHandler, Response } from "express";
import { gzipSync } from "node:zlib";
import { parseInput } from "../http/errors";
import type { RateLimit } from "../http/rateLimits";
import type { WeatherProvider } from "./WeatherProvider";

/** A snapshot is encoded once for all its callers, and its bytes go when it does. */
const plainBodies = new WeakMap<Snapshot, Buffer>();
const gzipBodies = new WeakMap<Snapshot, Buffer>();

export function answerWeather(
	weather: WeatherProvider,
	limitMisses: RateLimit,
): RequestHandler {
	return async (request, response) => {
		const query = parseInput(weatherQuerySchema, request.query);
		const cached = weather.findCached(query);
		if (!cached) limitMisses(request, response);
		sendSnapshot(response, cached ?? (await weather.getSnapshot(query)));
	};
}

function sendSnapshot(response: Response, snapshot: Snapshot): void {
	const takesGzip = response.req.acceptsEncodings("gzip") === "gzip";
	const bodies = takesGzip ? gzipBodies : plainBodies;
	let body = bodies.get(snapshot);
	if (!body) {
		const json = JSON.stringify(snapshot);
		body = takesGzip ? gzipSync(json) : Buffer.from(json);
		bodies.set(snapshot, body);
	}
	if (takesGzip) response.setHeader("Content-Encoding", "gzip");
	response
		.setHeader("Content-Type", "application/json; charset=utf-8")
		.setHeader("Vary", "Accept-Encoding")
		.end(body);
}
