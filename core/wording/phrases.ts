import { AIR_LEVEL_NAMES, roundPm25 } from "../air/levels";
import { UMBRELLA_TOTAL_MM, type RainVerdict } from "../guidance/rainSpells";
import { toUvBand, type HumidityBand, type UvBand } from "../weather/measures";
import type { Hour } from "../weather/outlook";
import type { RainTally } from "../weather/precipitation";
import type { PrecipType } from "../weather/snapshot";
import type { Briefing } from "./briefing";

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

/** Rain that outlasts the forecast has no total, only a least amount. */
export function sayRainTotal(
	{ format, prefs }: Briefing,
	{ type, totalMm }: RainTally,
	isComplete: boolean,
): string | false {
	if (type !== "rain" || totalMm === 0) return false;
	const amount = format.rain(totalMm);
	if (!isComplete) return totalMm >= UMBRELLA_TOTAL_MM && `${amount} or more`;
	// "0.1 in in all" would stutter.
	return `${amount} ${prefs.rainUnit === "in" ? "altogether" : "in all"}`;
}

export function sayPm25({ format }: Briefing, pm25: number | null): string {
	return `PM2.5 ${format.number(pm25 === null ? null : roundPm25(pm25))}`;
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
