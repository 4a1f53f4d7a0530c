import type { Briefing } from "../wording/briefing";
import { nameRain } from "../wording/phrases";
import type { ComingRain } from "./comingRain";

/** One change's part of a push's title and of its body. */
export interface Wording {
	headline: string;
	sentence: string;
}

export function describeStart(
	{ outlook, format }: Briefing,
	start: number,
): string {
	return start > outlook.time ? `from ${format.time(start)}` : "now";
}

export function nameComingRain(rain: ComingRain): string {
	return nameRain(rain) + (rain.isOnAndOff ? " on and off" : "");
}

/** Only rain that was observed is said to fall now. */
export function announceRain(briefing: Briefing, rain: ComingRain): string {
	const { time, isFalling } = briefing.outlook;
	const isDue = rain.start <= time && !isFalling;
	return `${nameComingRain(rain)} ${isDue ? "soon" : describeStart(briefing, rain.start)}`;
}
