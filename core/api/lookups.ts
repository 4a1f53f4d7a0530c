import { z } from "zod/v3";
import { townSchema, type Town } from "../places/place";
import { positionSchema, roundPosition } from "../places/position";
import { SECOND_MS } from "../time/durations";
import { timeZoneSchema } from "../time/wallClock";

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEARCH_RESULTS = 5;

// Not z.coerce, which would read an empty parameter as the equator.
const decimal = z
	.string()
	.regex(/^[-+]?(\d+\.?\d*|\.\d+)$/, "Expected a decimal number")
	.transform(Number);

const coordinates = z.object({
	lat: decimal.pipe(positionSchema.shape.lat),
	lon: decimal.pipe(positionSchema.shape.lon),
});

const countryCodeSchema = z
	.string()
	.regex(/^[a-z]{2}$/i, "Expected a two-letter country code")
	.toUpperCase();

/** GET /air-quality and GET /towns/nearest */
export const positionQuerySchema = coordinates.transform(roundPosition);

/** GET /weather */
export const weatherQuerySchema = coordinates
	.extend({ timeZone: timeZoneSchema, country: countryCodeSchema.optional() })
	.transform((query) => ({ ...query, ...roundPosition(query) }));
export type WeatherQuery = z.infer<typeof weatherQuerySchema>;

export function toWeatherQuery(
	place: Pick<Town, "lat" | "lon" | "timeZone" | "country">,
): WeatherQuery {
	return {
		...roundPosition(place),
		timeZone: place.timeZone,
		country: countryCodeSchema.safeParse(place.country).data,
	};
}

/** GET /towns */
export const townQuerySchema = z.object({
	q: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
});

export const townsReplySchema = z.array(townSchema).max(MAX_SEARCH_RESULTS);

/** Far from any town there is a zone but no name. */
export const nearestTownReplySchema = townSchema.extend({
	name: townSchema.shape.name.nullable(),
});
export type NearestTown = z.infer<typeof nearestTownReplySchema>;
