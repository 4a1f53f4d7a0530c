import { AIR_LEVEL_NAMES } from "../air/levels";
import { MISSING } from "../format/formatter";
import { getCondition } from "../weather/conditions";
import { toHumidityBand, toUvBand } from "../weather/measures";
import { getToday } from "../weather/outlook";
import { isWet } from "../weather/precipitation";
import type { Briefing } from "./briefing";
import { HUMIDITY_NAMES, sayPm25, UV_NAMES } from "./phrases";

export const METRICS = [
	"temperature",
	"air",
	"wind",
	"humidity",
	"rain",
	"uv",
] as const;
export type Metric = (typeof METRICS)[number];

export interface Tile {
	metric: Metric;
	caption: string;
	value: string;
	note: string;
}

/** The line under the big temperature. */
export function describeConditions({
	outlook: { now },
	format,
}: Briefing): string {
	const { name } = getCondition(now.conditionCode);
	const feelsLike = format.temp(now.feelsLike);
	return name ? `${name}, feels like ${feelsLike}` : `Feels like ${feelsLike}`;
}

export function describeTiles(briefing: Briefing): Tile[] {
	const { outlook, format } = briefing;
	const { now } = outlook;
	const today = getToday(outlook);
	return [
		{
			metric: "temperature",
			caption: "Temperature",
			value: format.temp(now.temp),
			note: `L ${format.temp(today?.low)} H ${format.temp(today?.high)}`,
		},
		{
			metric: "air",
			caption: "Air quality",
			value:
				now.aqi === null ? MISSING : `${now.aqi} ${AIR_LEVEL_NAMES[now.aqi]}`,
			note: now.aqi === null ? "No reading" : sayPm25(briefing, now.pm25),
		},
		{
			metric: "wind",
			caption: "Wind",
			value: format.speed(now.windSpeed),
			note: `${format.direction(now.windDir)}, gusts ${format.bareSpeed(now.windGust)}`,
		},
		{
			metric: "humidity",
			caption: "Humidity",
			value: format.percent(now.humidity),
			note:
				now.humidity === null
					? "No reading"
					: HUMIDITY_NAMES[toHumidityBand(now.humidity)],
		},
		{
			metric: "rain",
			caption: "Rain",
			value: format.percent(now.precipProb),
			note: describeAmount(briefing),
		},
		{
			metric: "uv",
			caption: "UV index",
			value: format.number(now.uvIndex),
			note:
				now.uvIndex === null ? "No reading" : UV_NAMES[toUvBand(now.uvIndex)],
		},
	];
}

function describeAmount({ outlook: { now }, format }: Briefing): string {
	const isFrozen = now.precipType !== null && now.precipType !== "rain";
	const isDue = isWet(now) || Boolean(now.precipProb || now.precipMm);
	return isFrozen && isDue ? `As ${now.precipType}` : format.rain(now.precipMm);
}
