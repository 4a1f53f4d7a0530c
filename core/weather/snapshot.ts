import { z } from "zod/v3";
import { airLevelSchema } from "../air/levels";
import { DAY_MS, MINUTE_MS } from "../time/durations";
import { instantSchema } from "../time/instant";
import { timeZoneSchema } from "../time/wallClock";

export const SNAPSHOT_FRESH_MS = 15 * MINUTE_MS;
export const SNAPSHOT_USABLE_MS = DAY_MS;
export const FORECAST_HOURS = 48;
export const FORECAST_DAYS = 10;

export const APPLE_ATTRIBUTION_URL =
	"https://developer.apple.com/weatherkit/data-source-attribution/";

const measure = z.number().nullable();

export const webLinkSchema = z.string().regex(/^https?:\/\/\S+$/);

const precipTypeSchema = z.enum(["rain", "sleet", "snow"]);
export type PrecipType = z.infer<typeof precipTypeSchema>;

/** In °C, percent, km/h, degrees and mm of water. A missing value is null. */
const conditionsSchema = z.object({
	temp: z.number(),
	feelsLike: measure,
	humidity: measure,
	windSpeed: measure,
	windGust: measure,
	windDir: measure,
	precipProb: measure,
	precipMm: measure,
	precipType: precipTypeSchema.nullable(),
	uvIndex: measure,
	conditionCode: z.string().nullable(),
	isDaylight: z.boolean().nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

const currentSchema = conditionsSchema.extend({
	observedAt: instantSchema,
	precipMmPerHour: measure,
});
export type Current = z.infer<typeof currentSchema>;

const hourlyRowSchema = conditionsSchema.extend({
	time: instantSchema,
	aqi: airLevelSchema.nullable(),
});
export type HourlyRow = z.infer<typeof hourlyRowSchema>;

const daySchema = z.object({
	date: z.string().date(),
	high: measure,
	low: measure,
	precipProb: measure,
	precipType: precipTypeSchema.nullable(),
	uvMax: measure,
	aqiMax: airLevelSchema.nullable(),
	conditionCode: z.string().nullable(),
});
export type Day = z.infer<typeof daySchema>;

const warningSchema = z.object({
	title: z.string(),
	source: z.string(),
	url: webLinkSchema.nullable(),
	startsAt: instantSchema,
	endsAt: instantSchema,
});
export type Warning = z.infer<typeof warningSchema>;

export const snapshotSchema = z.object({
	/** When the weather service was asked, however many caches lie between. */
	fetchedAt: instantSchema,
	timeZone: timeZoneSchema,
	current: currentSchema,
	hourly: z.array(hourlyRowSchema),
	daily: z.array(daySchema).max(FORECAST_DAYS),
	aqi: z
		.object({
			index: airLevelSchema,
			pm25: measure,
			source: z.enum(["weather", "server"]),
		})
		.nullable(),
	/** The most severe first. */
	warnings: z.array(warningSchema),
	attributionUrl: webLinkSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** A snapshot from the future means that the clock jumped: it ages too. */
export function isUsable({ fetchedAt }: Snapshot, now: number): boolean {
	return Math.abs(now - Date.parse(fetchedAt)) < SNAPSHOT_USABLE_MS;
}
