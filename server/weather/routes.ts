import { weatherQuerySchema } from "@coatcheck/core/api/lookups";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import { Router, type RequestHandler, type Response } from "express";
import { gzipSync } from "node:zlib";
import { parseInput } from "../http/errors";
import type { WeatherProvider } from "./WeatherProvider";

/** A snapshot is encoded once for all its callers, and its bytes go when it does. */
const plainBodies = new WeakMap<Snapshot, Buffer>();
const gzipBodies = new WeakMap<Snapshot, Buffer>();

/** Only requests that the cache can't answer pass through `limitMisses`. */
export function weatherRoutes(
	weather: WeatherProvider,
	limitMisses: RequestHandler,
): Router {
	const sendCached: RequestHandler = ({ query }, response, next) => {
		const snapshot = weather.findCached(parseInput(weatherQuerySchema, query));
		if (snapshot) sendSnapshot(response, snapshot);
		else next();
	};
	const sendFresh: RequestHandler = async ({ query }, response) => {
		const snapshot = await weather.getSnapshot(
			parseInput(weatherQuerySchema, query),
		);
		sendSnapshot(response, snapshot);
	};
	return Router().get("/weather", sendCached, limitMisses, sendFresh);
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
