import { HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { readWallClock } from "@coatcheck/core/time/wallClock";
import type { Scenario } from "../scenarios";
import type { SampleReading } from "./climate";
import { buildReply } from "./sampleReply";

const MILD = {
	temperature: 21,
	temperatureApparent: 20,
	humidity: 0.5,
	windSpeed: 10,
	windGust: 18,
	windDirection: 225,
	uvIndex: 3,
	conditionCode: "PartlyCloudy",
	precipitationChance: 0,
	precipitationAmount: 0,
	precipitationType: "clear",
};

const RAIN = {
	humidity: 0.9,
	uvIndex: 1,
	conditionCode: "Rain",
	precipitationChance: 0.9,
	precipitationAmount: 1.4,
	precipitationType: "rain",
};

/** Each gives the same verdicts at any hour, so tests can rely on them. */
const DEPARTURES: Partial<
	Record<Scenario, (hoursAhead: number) => Partial<SampleReading>>
> = {
	coldAndWet: (hoursAhead) => ({
		temperature: 11,
		temperatureApparent: 8,
		humidity: 0.68,
		windSpeed: 22,
		windGust: 41,
		...(hoursAhead % 24 >= 3 && hoursAhead % 24 < 6 && RAIN),
		precipitationChance: 0.7,
	}),
	raining: () => ({ ...RAIN, temperature: 14, temperatureApparent: 12 }),
	snow: () => ({
		...RAIN,
		temperature: -3,
		temperatureApparent: -8,
		conditionCode: "Snow",
		precipitationType: "snow",
	}),
	heat: () => ({
		temperature: 34,
		temperatureApparent: 36,
		humidity: 0.3,
		uvIndex: 9,
		conditionCode: "Clear",
	}),
	storm: (hoursAhead) =>
		hoursAhead >= 2 && hoursAhead < 6
			? { ...RAIN, windSpeed: 45, windGust: 82, conditionCode: "StrongStorms" }
			: {},
};

export function buildFixedReply(
	scenario: Scenario,
	timeZone: string,
	asOf: number,
): object {
	const read = (time: number): SampleReading => {
		const hoursAhead = Math.floor(time / HOUR_MS) - Math.floor(asOf / HOUR_MS);
		const { hour } = readWallClock(time, timeZone);
		const daylight = hour >= 7 && hour < 19;
		const reading = {
			...MILD,
			...DEPARTURES[scenario]?.(hoursAhead),
			daylight,
		};
		return daylight ? reading : { ...reading, uvIndex: 0 };
	};
	const warning = {
		description: "Tornado Watch",
		source: "Sample Weather Service",
		severity: "severe",
		detailsUrl: "https://example.com/warning",
		effectiveTime: toInstant(asOf - HOUR_MS),
		expireTime: toInstant(asOf + 6 * HOUR_MS),
	};
	return {
		...buildReply(read, timeZone, asOf),
		weatherAlerts: { alerts: scenario === "storm" ? [warning] : [] },
	};
}
