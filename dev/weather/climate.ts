import { toRadians, type Position } from "@coatcheck/core/places/position";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { roundTo, whole } from "@coatcheck/core/weather/measures";
import SunCalc from "suncalc";

/** One moment's weather, in WeatherKit's names and units. */
export interface SampleReading {
	temperature: number;
	temperatureApparent: number;
	humidity: number;
	windSpeed: number;
	windGust: number;
	windDirection: number;
	uvIndex: number;
	conditionCode: string;
	daylight: boolean;
	precipitationChance: number;
	precipitationAmount: number;
	precipitationType: string;
}

const YEAR_MS = 365.25 * DAY_MS;
const NORTHERN_MIDSUMMER_MS = 200 * DAY_MS;

/** A smooth wave between -1 and 1 that never quite repeats. Near places agree. */
export function drift(
	{ lat, lon }: Position,
	time: number,
	periodHours: number,
): number {
	const phase =
		(2 * Math.PI * time) / (periodHours * HOUR_MS) + lat / 3 + lon / 5;
	return 0.65 * Math.sin(phase) + 0.35 * Math.sin(phase * Math.E + periodHours);
}

/** Believable weather from latitude, season and the sun; the same on every call. */
export function inventReading(position: Position, time: number): SampleReading {
	const { lat, lon } = position;
	const sunHeight = Math.sin(
		SunCalc.getPosition(new Date(time), lat, lon).altitude,
	);
	// Fronts pass every day or two, but bring rain only in an unsettled spell.
	const unsettled = drift(position, time, 170);
	const front = drift(position, time, 37);
	const cloud = clamp(0.45 + 0.4 * unsettled + 0.3 * front, 0, 1);
	const wetness = clamp((cloud - 0.68) / 0.32, 0, 1);

	const summer = Math.cos(
		(2 * Math.PI * (time - NORTHERN_MIDSUMMER_MS)) / YEAR_MS,
	);
	const afternoon = Math.cos(toRadians(lon + (time / HOUR_MS - 15) * 15));
	const dailySwing = 6 * Math.cos(toRadians(lat)) * (1 - 0.5 * cloud);
	const yearlyMean = 27 - 45 * (Math.abs(lat) / 90) ** 1.8;
	const temperature =
		yearlyMean +
		0.16 * lat * summer +
		dailySwing * afternoon +
		3 * drift(position, time, 120);

	const windSpeed = 13 + 9 * drift(position, time, 29) + 10 * wetness;
	const humidity = clamp(
		0.5 + 0.3 * cloud + 0.1 * wetness - 0.14 * afternoon,
		0.15,
		0.99,
	);
	const windChill = (clamp(20 - temperature, 0, 30) * windSpeed) / 80;
	const mugginess = clamp(temperature - 24, 0, 10) * humidity * 0.7;
	const amount = wetness > 0.45 ? roundTo(2.2 * wetness ** 3, 2) : 0;
	const type = temperature < 0.5 ? "snow" : "rain";

	return {
		temperature: roundTo(temperature, 2),
		temperatureApparent: roundTo(temperature - windChill + mugginess, 2),
		humidity: roundTo(humidity, 2),
		windSpeed: roundTo(windSpeed, 2),
		windGust: roundTo(windSpeed * 1.7, 2),
		windDirection: whole(230 + 110 * drift(position, time, 61)),
		uvIndex: whole(12 * Math.max(0, sunHeight) ** 2.4 * (1 - 0.6 * cloud ** 2)),
		conditionCode: amount > 0 ? nameFall(type, amount) : nameCloud(cloud),
		daylight: sunHeight > 0,
		precipitationChance: roundTo(0.9 * wetness, 2),
		precipitationAmount: amount,
		precipitationType: wetness > 0 ? type : "clear",
	};
}

function nameFall(type: string, amount: number): string {
	if (type === "snow") return "Snow";
	return amount < 0.5 ? "Drizzle" : "Rain";
}

function nameCloud(cloud: number): string {
	const names = ["Clear", "MostlyClear", "PartlyCloudy", "MostlyCloudy"];
	return names[Math.floor(cloud * 5.5)] ?? "Cloudy";
}

function clamp(value: number, min: number, max: number): number {
	return Math.min(max, Math.max(min, value));
}
