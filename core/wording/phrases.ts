import { AIR_LEVEL_NAMES } from "../air/levels";
import type { RainVerdict } from "../guidance/rainSpells";
import { toUvBand, type HumidityBand, type UvBand } from "../weather/measures";
import type { Hour } from "../weather/outlook";
import type { PrecipType } from "../weather/snapshot";

export const PRECIP_NAMES: Record<PrecipType, string> = {
	rain: "Rain",
	sleet: "Sleet",
	snow: "Snow",
};

export const FALLING_NAMES: Record<PrecipType, string> = {
	rain: "Raining",
	sleet: "Sleeting",
	snow: "Snowing",
};

export const HUMIDITY_NAMES: Record<HumidityBand, string> = {
	dry: "Dry",
	pleasant: "Pleasant",
	humid: "Humid",
};

export const UV_NAMES: Record<UvBand, string> = {
	low: "Low",
	moderate: "Moderate",
	high: "High",
	veryHigh: "Very high",
	extreme: "Extreme",
};

/** "Rain", "Rain possible" or "A few drops possible", by the spell's strength. */
export function nameRain({ need, type }: RainVerdict): string {
	if (need === "none")
		return `A few ${type === "snow" ? "flakes" : "drops"} possible`;
	return need === "yes" ? PRECIP_NAMES[type] : `${PRECIP_NAMES[type]} possible`;
}

export function nameAir({ aqi }: Hour): string {
	return aqi === null ? "Air quality" : `${AIR_LEVEL_NAMES[aqi]} air quality`;
}

export function nameUv({ uvIndex }: Hour): string {
	return uvIndex === null ? "UV" : `${UV_NAMES[toUvBand(uvIndex)]} UV`;
}

/** Our lines carry no final full stop. */
export function joinSentences(
	...sentences: (string | false | null | undefined)[]
): string {
	return sentences.filter(Boolean).join(". ");
}
