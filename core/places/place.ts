import { z } from "zod/v3";
import { instantSchema } from "../time/instant";
import { timeZoneSchema } from "../time/wallClock";
import { measureDistanceKm, positionSchema, type Position } from "./position";

export const MAX_SAVED_PLACES = 4;
export const UNNAMED_PLACE = "Current location";
export const TOO_MANY_PLACES = "Up to four places";
export const PLACES_FULL = `${TOO_MANY_PLACES}. Remove one first.`;
const SAME_PLACE_KM = 1;

const label = z
	.string()
	.max(200)
	.regex(/^[^\p{Cc}\p{Cs}]*$/u, "Expected plain text on one line");

export const townSchema = positionSchema.extend({
	name: label.min(1),
	region: label.nullable(),
	/** The ISO 3166 alpha-2 code. Empty where no country is known. */
	country: label,
	countryName: label.default(""),
	timeZone: timeZoneSchema,
});
export type Town = z.infer<typeof townSchema>;

export const placeSchema = townSchema.extend({
	id: z.string().uuid(),
	isCurrentLocation: z.boolean(),
	sortOrder: z
		.number()
		.int()
		.min(0)
		.max(MAX_SAVED_PLACES - 1, TOO_MANY_PLACES),
	alertsEnabled: z.boolean(),
	summariesEnabled: z.boolean(),
	createdAt: instantSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** Why a town can't join the saved places, in words for the user. */
export function findSaveRefusal(
	saved: readonly Place[],
	town: Position,
): string | null {
	if (saved.length >= MAX_SAVED_PLACES) return PLACES_FULL;
	const twin = saved.find(
		(place) => measureDistanceKm(place, town) <= SAME_PLACE_KM,
	);
	return twin ? `You already have ${twin.name}` : null;
}

export function describeWhereabouts({ region, countryName }: Town): string {
	return [region, countryName].filter(Boolean).join(", ");
}
