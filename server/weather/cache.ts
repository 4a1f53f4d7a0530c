import type { WeatherQuery } from "@coatcheck/core/api/lookups";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import { LRUCache } from "lru-cache";
import type { GetSnapshot, WeatherProvider } from "./WeatherProvider";

/** Part of the app's 15 minutes, so a snapshot always arrives with 5 to spare. */
const KEEP_MS = 10 * MINUTE_MS;
const KEEP_INCOMPLETE_MS = MINUTE_MS;
const MAX_PLACES = 5000;

export function toCacheKey(query: WeatherQuery): string {
	return `${query.lat} ${query.lon} ${query.timeZone} ${query.country}`;
}

/** A step back counts as time passed, so a reset clock keeps no old weather. */
function countEitherWay(now: () => number): () => number {
	let last = now();
	let total = last;
	return () => {
		const time = now();
		total += Math.abs(time - last);
		last = time;
		return total;
	};
}

/** Callers for one place share one call and its answer. */
export function cacheWeather(
	getSnapshot: GetSnapshot,
	now: () => number,
	maxPlaces = MAX_PLACES,
): WeatherProvider {
	const cache = new LRUCache<string, Snapshot, WeatherQuery>({
		max: maxPlaces,
		ttl: KEEP_MS,
		ttlAutopurge: true,
		ttlResolution: 0,
		perf: { now: countEitherWay(now) },
		// Callers still get their answer if a rush evicts it while it is on its way.
		ignoreFetchAbort: true,
		async fetchMethod(_key, _stale, { context, options }) {
			const snapshot = await getSnapshot(context);
			if (snapshot.hourly.length === 0 || snapshot.daily.length === 0)
				options.ttl = KEEP_INCOMPLETE_MS;
			return snapshot;
		},
	});
	return {
		findCached: (query) => cache.get(toCacheKey(query)),
		getSnapshot: (query) =>
			cache.forceFetch(toCacheKey(query), { context: query }),
	};
}
