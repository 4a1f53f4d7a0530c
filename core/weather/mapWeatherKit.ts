import { describeInvalid } from "../api/errors";
import { HOUR_MS } from "../time/durations";
import { toInstant } from "../time/instant";
import { readWallClock } from "../time/wallClock";
import { getCondition } from "./conditions";
import { roundTo } from "./measures";
import { addHourRain } from "./precipitation";
import {
	APPLE_ATTRIBUTION_URL,
	FORECAST_DAYS,
	type Conditions,
	type Day,
	type HourlyRow,
	type PrecipType,
	type Snapshot,
	type Warning,
} from "./snapshot";
import {
	weatherKitReplySchema,
	type WeatherKitDay,
	type WeatherKitHour,
	type WeatherKitReading,
	type WeatherKitReply,
} from "./weatherKitReply";

const PRECIP_TYPES = new Map<string | null, PrecipType>([
	["precipitation", "rain"],
	["rain", "rain"],
	["hail", "rain"],
	["mixed", "sleet"],
	["sleet", "sleet"],
	["snow", "snow"],
]);

const RISING_SEVERITY: (string | null)[] = [
	"minor",
	"moderate",
	"severe",
	"extreme",
];

export class UnusableReplyError extends Error {}

/** The one mapping for the server's REST client and the iOS module. */
export function mapWeatherKit(
	reply: unknown,
	{ timeZone, fetchedAt }: { timeZone: string; fetchedAt: number },
): Snapshot {
	const parsed = weatherKitReplySchema.safeParse(reply);
	if (!parsed.success) {
		throw new UnusableReplyError(
			`Not a usable WeatherKit reply (${describeInvalid(parsed.error)})`,
		);
	}
	const { currentWeather, forecastHourly, forecastDaily, weatherAlerts } =
		parsed.data;
	if (!currentWeather) {
		throw new UnusableReplyError("The reply has no current weather");
	}
	if (currentWeather.metadata?.temporarilyUnavailable) {
		throw new UnusableReplyError("The current weather is marked unavailable");
	}

	const observedAt = Date.parse(currentWeather.asOf);
	const hourly = sortUnique(
		(forecastHourly?.hours ?? []).map(mapHour),
		(hour) => hour.time,
	);
	const observedHour = hourly.find((hour) => {
		const elapsed = observedAt - Date.parse(hour.time);
		return elapsed >= 0 && elapsed < HOUR_MS;
	});
	const today = readWallClock(observedAt, timeZone).date;
	const days = (forecastDaily?.days ?? [])
		.map((day) => mapDay(day, timeZone))
		.filter((day) => day.date >= today);

	return {
		fetchedAt: toInstant(fetchedAt),
		timeZone,
		current: addHourRain(
			{
				...mapReading(currentWeather),
				isDaylight: currentWeather.daylight ?? observedHour?.isDaylight ?? null,
				observedAt: toInstant(observedAt),
				precipMmPerHour: currentWeather.precipitationIntensity,
			},
			observedHour,
		),
		hourly,
		daily: sortUnique(days, (day) => day.date).slice(0, FORECAST_DAYS),
		// WeatherKit has no air quality.
		aqi: null,
		warnings: mapWarnings(weatherAlerts),
		attributionUrl:
			currentWeather.metadata?.attributionURL ?? APPLE_ATTRIBUTION_URL,
	};
}

function mapReading(reading: WeatherKitReading): Conditions {
	return {
		temp: reading.temperature,
		feelsLike: reading.temperatureApparent,
		humidity: toPercent(reading.humidity),
		windSpeed: reading.windSpeed,
		windGust: reading.windGust,
		windDir: reading.windDirection,
		precipProb: null,
		precipMm: null,
		precipType: null,
		uvIndex: reading.uvIndex,
		conditionCode: mapCondition(reading),
		isDaylight: reading.daylight,
	};
}

function mapHour(hour: WeatherKitHour): HourlyRow {
	return {
		time: toInstant(Date.parse(hour.forecastStart)),
		...mapReading(hour),
		precipProb: toPercent(hour.precipitationChance),
		precipMm: hour.precipitationAmount,
		precipType: mapPrecipType(hour),
		aqi: null,
	};
}

function mapDay(day: WeatherKitDay, timeZone: string): Day {
	// A day starts at local midnight written in UTC. Its middle names the date
	// even where Apple draws the zone's border elsewhere than we do.
	const midday = Date.parse(day.forecastStart) + 12 * HOUR_MS;
	return {
		date: readWallClock(midday, timeZone).date,
		high: day.temperatureMax,
		low: day.temperatureMin,
		precipProb: toPercent(day.precipitationChance),
		precipType: mapPrecipType(day),
		uvMax: day.maxUvIndex,
		aqiMax: null,
		conditionCode: mapCondition(day),
	};
}

/** Swift spells the same codes with a lower-case first letter. */
function mapCondition({
	conditionCode: code,
}: WeatherKitReading | WeatherKitDay): string | null {
	return code && code.charAt(0).toUpperCase() + code.slice(1);
}

function mapPrecipType(row: WeatherKitHour | WeatherKitDay): PrecipType | null {
	return (
		getCondition(mapCondition(row)).falling ??
		PRECIP_TYPES.get(row.precipitationType) ??
		null
	);
}

function mapWarnings(set: WeatherKitReply["weatherAlerts"]): Warning[] {
	if (!set) return [];
	return [...set.alerts]
		.sort(
			(a, b) =>
				RISING_SEVERITY.indexOf(b.severity) -
				RISING_SEVERITY.indexOf(a.severity),
		)
		.map((alert) => ({
			title: alert.description,
			source: alert.source,
			url: alert.detailsUrl ?? set.detailsUrl,
			startsAt: alert.effectiveTime,
			// The message may expire, to be reissued, before the danger ends.
			endsAt: alert.eventEndTime ?? alert.expireTime,
		}));
}

function toPercent(fraction: number | null): number | null {
	return fraction === null ? null : roundTo(fraction * 100, 0);
}

function sortUnique<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
	const byKey = new Map(rows.map((row) => [getKey(row), row]));
	return [...byKey.values()].sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
}
