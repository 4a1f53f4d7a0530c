import { z } from "zod/v3";
import { whole } from "../weather/measures";

export const airLevelSchema = z.nativeEnum({
	good: 1,
	fair: 2,
	moderate: 3,
	poor: 4,
	veryPoor: 5,
} as const);
export type AirLevel = z.infer<typeof airLevelSchema>;

export const MODERATE_AIR = 3;
export const POOR_AIR = 4;

export const AIR_LEVEL_NAMES: Record<AirLevel, string> = {
	1: "Good",
	2: "Fair",
	3: "Moderate",
	4: "Poor",
	5: "Very poor",
};

/** The CAQI bands for hourly PM2.5 in µg/m³. */
export function toAirLevel(pm25: number): AirLevel {
	if (pm25 <= 15) return 1;
	if (pm25 <= 30) return 2;
	if (pm25 <= 55) return 3;
	return pm25 <= 110 ? 4 : 5;
}

/** The nearest whole figure in the same band: 15.2 is level 2, so it shows as 16. */
export function roundPm25(pm25: number): number {
	const nearest = whole(pm25);
	return toAirLevel(nearest) === toAirLevel(pm25) ? nearest : nearest + 1;
}
