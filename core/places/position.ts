import { z } from "zod/v3";
import { roundTo } from "../weather/measures";

export const EARTH_RADIUS_KM = 6371;

export const positionSchema = z.object({
	lat: z.number().min(-90).max(90),
	lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** Two decimals, about a kilometre: all that may leave the device. */
export function roundPosition({ lat, lon }: Position): Position {
	return { lat: roundTo(lat, 2), lon: roundTo(lon, 2) };
}

export function toRadians(degrees: number): number {
	return (degrees * Math.PI) / 180;
}

export function measureDistanceKm(a: Position, b: Position): number {
	const haversine =
		Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
		Math.cos(toRadians(a.lat)) *
			Math.cos(toRadians(b.lat)) *
			Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
	return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
