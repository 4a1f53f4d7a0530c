import { z } from "zod/v3";
import { orNull, soundRows } from "../api/lenient";
import { instantSchema } from "../time/instant";
import { webLinkSchema } from "./snapshot";

const celsius = z.number().min(-120).max(90);
const fraction = orNull(z.number().min(0).max(1));
const amount = orNull(z.number().min(0).max(1000));
const text = orNull(z.string());
// Swift spells the same codes with a lower-case first letter.
const conditionCode = orNull(
	z.string().transform((code) => code.charAt(0).toUpperCase() + code.slice(1)),
);

const readingSchema = z.object({
	temperature: celsius,
	temperatureApparent: orNull(celsius),
	humidity: fraction,
	windSpeed: amount,
	windGust: amount,
	windDirection: amount,
	uvIndex: amount,
	conditionCode,
	daylight: orNull(z.boolean()),
});

const hourSchema = readingSchema.extend({
	forecastStart: instantSchema,
	precipitationChance: fraction,
	precipitationAmount: amount,
	precipitationType: text,
});

const daySchema = z.object({
	forecastStart: instantSchema,
	temperatureMax: orNull(celsius),
	temperatureMin: orNull(celsius),
	precipitationChance: fraction,
	precipitationType: text,
	maxUvIndex: amount,
	conditionCode,
});

const alertSchema = z.object({
	description: z.string(),
	source: z.string(),
	severity: text,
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
			precipitationIntensity: amount,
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
