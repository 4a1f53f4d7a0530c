import { createBulletin, type Bulletin } from "@coatcheck/core/alerts/bulletin";
import type { WatchedPlace } from "@coatcheck/core/alerts/watch";
import { toWeatherQuery } from "@coatcheck/core/api/lookups";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import pLimit from "p-limit";
import type { AlertServices } from "./AlertServices";

const LOOKUPS_AT_ONCE = 16;

/** Null when there is no weather to go by. */
export type GetBulletin = (place: WatchedPlace) => Promise<Bulletin | null>;

/** For one batch: all places at a position share one lookup and one bulletin. */
export function shareBulletins(
	{ getSnapshot, findAir, logger, now }: AlertServices,
	lookUpUntil: number,
): GetBulletin {
	const limit = pLimit(LOOKUPS_AT_ONCE);
	const bulletins = new Map<string, Promise<Bulletin | null>>();
	let hasWarned = false;

	function doWithout(err: unknown): null {
		if (!hasWarned) logger.warn({ err }, "A lookup for alerts failed");
		hasWarned = true;
		return null;
	}

	async function lookUp(place: WatchedPlace): Promise<Bulletin | null> {
		if (now() > lookUpUntil) return null;
		const query = toWeatherQuery(place);
		const [snapshot, air] = await Promise.all([
			getSnapshot(query),
			findAir(query, now()).catch(doWithout),
		]);
		const outlook = buildOutlook(snapshot, air, now());
		return outlook && createBulletin(outlook);
	}

	return (place) => {
		const key = [place.lat, place.lon, place.timeZone].join();
		const bulletin =
			bulletins.get(key) ?? limit(lookUp, place).catch(doWithout);
		bulletins.set(key, bulletin);
		return bulletin;
	};
}
