import type { Conditions } from "./snapshot";

export const WINDY_GUST_KMH = 40;
export const STRONG_GUST_KMH = 60;
export const MODERATE_UV = 3;
export const HIGH_UV = 6;
export const VERY_HIGH_UV = 8;
export const EXTREME_UV = 11;
export const PLEASANT_HUMIDITY = { min: 30, max: 65 };

/** Rules and screens round alike, so a verdict always fits the number shown. */
export function whole(value: number): number {
	// Adding zero turns -0 into 0.
	return Math.round(value) + 0;
}

export function roundTo(value: number, decimals: number): number {
	// Summed fractions can land a hair under a half: 0.35 + 0.6 must give 1.0.
	return whole(value * 10 ** decimals + 1e-9) / 10 ** decimals;
}

/** A missing value reaches no threshold. */
export function reaches(value: number | null, threshold: number): boolean {
	return value !== null && whole(value) >= threshold;
}

export function getFeltTemp(conditions: Conditions): number {
	return conditions.feelsLike ?? conditions.temp;
}

export function getPeakGust(hours: readonly Conditions[]): number {
	return Math.max(...hours.map(({ windGust }) => windGust ?? 0));
}

export type HumidityBand = "dry" | "pleasant" | "humid";

export function toHumidityBand(humidity: number): HumidityBand {
	if (whole(humidity) < PLEASANT_HUMIDITY.min) return "dry";
	return whole(humidity) > PLEASANT_HUMIDITY.max ? "humid" : "pleasant";
}

export type UvBand = "low" | "moderate" | "high" | "veryHigh" | "extreme";

export function toUvBand(uvIndex: number): UvBand {
	if (reaches(uvIndex, EXTREME_UV)) return "extreme";
	if (reaches(uvIndex, VERY_HIGH_UV)) return "veryHigh";
	if (reaches(uvIndex, HIGH_UV)) return "high";
	return reaches(uvIndex, MODERATE_UV) ? "moderate" : "low";
}
