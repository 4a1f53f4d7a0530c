import { SECOND_MS } from "@coatcheck/core/time/durations";
import type { RequestHandler } from "express";
import { isDatabaseDown } from "../db/outage";
import type { Logger } from "../logger";

const OUTAGE_LOG_INTERVAL_MS = 10 * SECOND_MS;

export function logRequests(logger: Logger): RequestHandler {
	return (request, response, next) => {
		const start = performance.now();
		response.once("finish", () => {
			const entry = {
				method: request.method,
				// The pattern, as the address itself holds an id, a position or a search.
				route: request.route?.path,
				status: response.statusCode,
				ms: Math.round(performance.now() - start),
			};
			logger.debug(entry, "Answered");
		});
		next();
	};
}

/** An outage fails every request, so it gets a line now and then, not one for each. */
export function logFaults(logger: Logger): (error: unknown) => void {
	let quietUntil = 0;
	return (err) => {
		if (!isDatabaseDown(err)) {
			logger.error({ err }, "A request failed");
		} else if (performance.now() >= quietUntil) {
			quietUntil = performance.now() + OUTAGE_LOG_INTERVAL_MS;
			logger.error({ err }, "The database does not answer");
		}
	};
}
