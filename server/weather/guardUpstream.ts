import { ApiError } from "@coatcheck/core/api/errors";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import { UnusableReplyError } from "@coatcheck/core/weather/mapWeatherKit";
import {
	circuitBreaker,
	ConsecutiveBreaker,
	handleWhen,
	isBrokenCircuitError,
} from "cockatiel";
import { LRUCache } from "lru-cache";
import { isDatabaseDown } from "../db/outage";
import type { Logger } from "../logger";
import { toCacheKey } from "./cache";
import { WeatherKitRefusal } from "./weatherKit";
import type { GetSnapshot } from "./WeatherProvider";

const FAILURES_BEFORE_PAUSE = 5;
const PAUSE_MS = 30 * SECOND_MS;
const MAX_REFUSED_PLACES = 1000;

export function refuseWeather(): never {
	throw new ApiError(503, "unavailable", "There is no weather right now");
}

/** Turns each failure into a logged 503, and leaves a failing upstream in peace. */
export function guardUpstream(
	getSnapshot: GetSnapshot,
	logger: Logger,
): GetSnapshot {
	const breaker = circuitBreaker(handleWhen(isOutage), {
		breaker: new ConsecutiveBreaker(FAILURES_BEFORE_PAUSE),
		halfOpenAfter: PAUSE_MS,
	});
	breaker.onBreak(() => logger.warn("Pausing calls to WeatherKit"));
	breaker.onReset(() => logger.info("Calling WeatherKit again"));
	const refusedPlaces = new LRUCache<string, true>({
		max: MAX_REFUSED_PLACES,
		ttl: PAUSE_MS,
	});

	return async (query) => {
		if (refusedPlaces.has(toCacheKey(query))) refuseWeather();
		try {
			return await breaker.execute(() => getSnapshot(query));
		} catch (err) {
			if (isOurOwn(err)) throw err;
			if (concernsOnePlace(err)) refusedPlaces.set(toCacheKey(query), true);
			if (!isBrokenCircuitError(err))
				logger.error({ err }, "A WeatherKit call failed");
			refuseWeather();
		}
	};
}

function isOutage(error: unknown): boolean {
	return !isOurOwn(error) && !concernsOnePlace(error);
}

function isOurOwn(error: unknown): boolean {
	return error instanceof ApiError || isDatabaseDown(error);
}

/** One caller's odd place must not pause the weather for everyone. */
function concernsOnePlace(error: unknown): boolean {
	return (
		error instanceof UnusableReplyError ||
		(error instanceof WeatherKitRefusal && [400, 404].includes(error.status))
	);
}
