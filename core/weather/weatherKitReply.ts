import { z } from "zod/v3";
import { orAbsent, orNull, soundRows } from "../api/lenient";
import { instantSchema } from "../time/instant";
import { webLinkSchema } from "./snapshot";

const celsius = z.number().min(-120).max(90);
const fraction = z.number().min(0).max(1);
const amount = z.number().min(0).max(1000);
const text = z.string();

const defineReading = (optional: typeof orNull) =>
	z.object({
		temperature: celsius,
		temperatureApparent: optional(celsius),
		humidity: optional(fraction),
		windSpeed: optional(amount),
		windGust: optional(amount),
		windDirection: optional(amount),
		uvIndex: optional(amount),
		conditionCode: optional(text),
		daylight: optional(z.boolean()),
	});

const defineHour = (optional: typeof orNull) =>
	defineReading(optional).extend({
		forecastStart: instantSchema,
		precipitationChance: optional(fraction),
		precipitationAmount: optional(amount),
		precipitationType: optional(text),
	});

const readingSchema = defineReading(orNull);

// Forgiving each field takes three times as long, and hours are most of a reply.
const hourSchema = defineHour(orAbsent).or(defineHour(orNull));

const daySchema = z.object({
	forecastStart: instantSchema,
	temperatureMax: orNull(celsius),
	temperatureMin: orNull(celsius),
	precipitationChance: orNull(fraction),
	precipitationType: orNull(text),
	maxUvIndex: orNull(amount),
	conditionCode: orNull(text),
});

const alertSchema = z.object({
	description: text,
	source: text,
	severity: orNull(text),
	detailsUrl: orNull(webLinkSchema),
	effectiveTime: instantSchema,
	expireTime: instantSchema,
	eventEndTime: orNull(instantSchema),
});

/** The parts of WeatherKit's REST v1 reply that we read. */
export const weatherKitReplySchema = z.object({
	currentWeather: readingSchema
		.extend({
			asOf: instantSchema,
			precipitationIntensity: orNull(amount),
			metadata: orNull(
				z.object({
					attributionURL: orNull(webLinkSchema),
					temporarilyUnavailable: orNull(z.boolean()),
				}),
			),
		})
		.nullish(),
	forecastHourly: orNull(z.object({ hours: soundRows(hourSchema) })),
	forecastDaily: orNull(z.object({ days: soundRows(daySchema) })),
	weatherAlerts: orNull(
		z.object({
			detailsUrl: orNull(webLinkSchema),
			alerts: soundRows(alertSchema),
		}),
	),
});

export type WeatherKitReply = z.infer<typeof weatherKitReplySchema>;
export type WeatherKitReading = z.infer<typeof readingSchema>;
export type WeatherKitHour = z.infer<typeof hourSchema>;
export type WeatherKitDay = z.infer<typeof daySchema>;
