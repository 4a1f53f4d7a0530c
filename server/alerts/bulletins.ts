import { isFullyForecast } from "@coatcheck/core/alerts/baseline";
import { createBulletin, type Bulletin } from "@coatcheck/core/alerts/bulletin";
import { findDue, type WatchedPlace } from "@coatcheck/core/alerts/watch";
import { toWeatherQuery } from "@coatcheck/core/api/lookups";
import {
	buildOutlook,
	coversLookAhead,
	getNextHours,
} from "@coatcheck/core/weather/outlook";
import pLimit from "p-limit";
import type { AlertServices } from "./AlertServices";

const LOOKUPS_AT_ONCE = 16;

/** Null when there is no weather to go by. */
export type GetBulletin = (place: WatchedPlace) => Promise<Bulletin | null>;

/** For one batch: all places at a position share one lookup and one bulletin. */
export function shareBulletins(
	{ getSnapshot, findAir, logger, now }: AlertServices,
	places: readonly WatchedPlace[],
	lookUpUntil: number,
): GetBulletin {
	const limit = pLimit(LOOKUPS_AT_ONCE);
	const bulletins = new Map<string, Promise<Bulletin | null>>();
	const withSummary = new Set(
		places
			.filter(({ watch }) => (findDue(watch, now()) ?? "change") !== "change")
			.map(toKey),
	);
	let hasWarned = false;

	function doWithout(err: unknown): null {
		if (!hasWarned) logger.warn({ err }, "A lookup for alerts failed");
		hasWarned = true;
		return null;
	}

	async function lookUp(place: WatchedPlace): Promise<Bulletin | null> {
		if (now() > lookUpUntil) return null;
		const query = toWeatherQuery(place);
		const purpose = withSummary.has(toKey(place)) ? "summary" : "look";
		const [snapshot, air] = await Promise.all([
			getSnapshot(query, purpose),
			findAir(query, now()).catch(doWithout),
		]);
		const outlook = buildOutlook(snapshot, air, now());
		// Without the hours ahead, the weather now would pass for the whole day's.
		if (
			!outlook ||
			!coversLookAhead(outlook) ||
			!isFullyForecast(getNextHours(outlook))
		)
			throw new Error("The hourly forecast is missing or incomplete");
		return createBulletin(outlook);
	}

	return (place) => {
		const key = toKey(place);
		const bulletin =
			bulletins.get(key) ?? limit(lookUp, place).catch(doWithout);
		bulletins.set(key, bulletin);
		return bulletin;
	};
}

function toKey({ lat, lon, timeZone }: WatchedPlace): string {
	return [lat, lon, timeZone].join();
}
