import { z } from "zod/v3";
import { HOUR_MS } from "../time/durations";
import { instantSchema } from "../time/instant";
import { airLevelSchema } from "./levels";

export const MAX_READING_AGE_MS = 4 * HOUR_MS;
export const MAX_STATION_DISTANCE_KM = 25;

const airHourSchema = z.object({
	/** The start of the hour, as in the weather's hourly rows. */
	time: instantSchema,
	index: airLevelSchema,
	pm25: z.number(),
	isForecast: z.boolean(),
});
export type AirHour = z.infer<typeof airHourSchema>;

const airReadingSchema = z.object({
	index: airLevelSchema,
	pm25: z.number(),
	station: z.string(),
	distanceKm: z.number(),
	credit: z.string(),
	/** When the measurement ended. */
	time: instantSchema,
	hourly: z.array(airHourSchema),
});
export type AirReading = z.infer<typeof airReadingSchema>;

const noReadingSchema = z.object({
	index: z.null(),
	pm25: z.null(),
	station: z.null(),
	distanceKm: z.null(),
	credit: z.null(),
	time: z.null(),
	hourly: z.array(airHourSchema),
});

export const airReportSchema = z.union([airReadingSchema, noReadingSchema]);
export type AirReport = z.infer<typeof airReportSchema>;

export const NO_AIR_READING: AirReport = {
	index: null,
	pm25: null,
	station: null,
	distanceKm: null,
	credit: null,
	time: null,
	hourly: [],
};
