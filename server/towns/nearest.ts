import type { NearestTown } from "@coatcheck/core/api/lookups";
import {
	EARTH_RADIUS_KM,
	toRadians,
	type Position,
} from "@coatcheck/core/places/position";
import findTimeZone from "@photostructure/tz-lookup";
import { and, between, getTableColumns, lte, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { towns, type TownRow } from "./schema";
import { toTown } from "./toTown";

export const NEARBY_KM = 30;
const KM_PER_DEGREE = EARTH_RADIUS_KM * toRadians(1);
const MAX_CANDIDATES = 40;
/** Suburbs are thinner than a city's core, so they reach this many radii out. */
const SUBURB_RADII = 2;
/** Towns closer in radius than this are neighbours, not a whole and its part. */
const MIN_CITY_RATIO = 1.5;
const SAME_ZONE_KM = 10;
/** How far rounding may have moved a position from a town's very centre. */
const ROUNDING_KM = 0.5;

type Candidate = TownRow & { distanceKm: number };

export function createNearestTownFinder(
	db: Database,
): (position: Position) => Promise<NearestTown> {
	const { placeholder } = sql;
	// The earth is flat enough over 30 km. The sine carries it over the date line.
	const north = sql`radians(${towns.lat} - ${placeholder("lat")})`;
	const east = sql`2 * sind((${towns.lon} - ${placeholder("lon")}) / 2) * cosd(${towns.lat})`;
	const distanceKm = sql<number>`${EARTH_RADIUS_KM} * sqrt((${north}) ^ 2 + (${east}) ^ 2)`;
	const selectCandidates = db
		.select({ ...getTableColumns(towns), distanceKm })
		.from(towns)
		.where(
			and(
				between(towns.lat, placeholder("south"), placeholder("north")),
				between(towns.lon, placeholder("west"), placeholder("east")),
				lte(distanceKm, NEARBY_KM),
			),
		)
		.orderBy(sql`${distanceKm} - ${SUBURB_RADII} * ${towns.radiusKm}`)
		.limit(MAX_CANDIDATES)
		.prepare("nearest_towns");

	return async (position) => {
		const town = chooseTown(
			await selectCandidates.execute({ ...position, ...drawBox(position) }),
		);
		if (!town) return describeWilderness(position);
		return { ...toTown(town), timeZone: chooseZone(town, position) };
	};
}

/** Far from any town there is a zone but no name. */
export function describeWilderness(position: Position): NearestTown {
	return {
		name: null,
		region: null,
		country: "",
		countryName: "",
		...position,
		timeZone: findTimeZone(position.lat, position.lon),
	};
}

function drawBox({ lat, lon }: Position): Record<string, number> {
	const latSpan = NEARBY_KM / KM_PER_DEGREE;
	const lonSpan = latSpan / Math.cos(toRadians(lat));
	// At the date line and the poles, take the whole way round.
	const wraps = Math.abs(lon) + lonSpan > 180;
	return {
		south: lat - latSpan,
		north: lat + latSpan,
		west: wraps ? -180 : lon - lonSpan,
		east: wraps ? 180 : lon + lonSpan,
	};
}

function chooseTown(candidates: Candidate[]): Candidate | undefined {
	const ranked = candidates.toSorted(
		(a, b) => measureRemoteness(a) - measureRemoteness(b),
	);
	const findWhole = (part: Candidate): Candidate => {
		const city = ranked.find((other) => isPartOf(part, other));
		return city ? findWhole(city) : part;
	};
	return ranked[0] && findWhole(ranked[0]);
}

/** From -1 at a town's centre to 0 at its edge, then the kilometres beyond. */
function measureRemoteness({ distanceKm, radiusKm }: Candidate): number {
	return distanceKm < radiusKm
		? Math.max(0, distanceKm - ROUNDING_KM) / radiusKm - 1
		: distanceKm - radiusKm;
}

/** GeoNames lists Brooklyn as a town like Hoboken; only their divisions tell them apart. */
function isPartOf(part: Candidate, city: Candidate): boolean {
	if (city.isDistrict || city.radiusKm <= part.radiusKm) return false;
	return part.isDistrict
		? part.country === city.country &&
				part.region === city.region &&
				city.distanceKm < SUBURB_RADII * city.radiusKm
		: part.divisions.startsWith(city.divisions) &&
				city.distanceKm < city.radiusKm &&
				city.radiusKm > MIN_CITY_RATIO * part.radiusKm;
}

/** The map of zones is coarse, so it counts only out of town, and not at sea. */
function chooseZone(town: Candidate, { lat, lon }: Position): string {
	if (measureRemoteness(town) < SAME_ZONE_KM) return town.timeZone;
	const zone = findTimeZone(lat, lon);
	return zone.startsWith("Etc/") ? town.timeZone : zone;
}
