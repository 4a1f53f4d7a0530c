import { sql } from "drizzle-orm";
import {
	boolean,
	doublePrecision,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	timestamp,
	unique,
} from "drizzle-orm/pg-core";

export const airStations = pgTable(
	"air_stations",
	{
		id: integer("id").primaryKey().generatedAlwaysAsIdentity(),
		name: text("name").notNull(),
		lat: doublePrecision("lat").notNull(),
		lon: doublePrecision("lon").notNull(),
		credit: text("credit").notNull(),
		// The position on a unit sphere, which has no date line and no poles.
		x: doublePrecision("x").generatedAlwaysAs(sql`cosd(lat) * cosd(lon)`),
		y: doublePrecision("y").generatedAlwaysAs(sql`cosd(lat) * sind(lon)`),
		z: doublePrecision("z").generatedAlwaysAs(sql`sind(lat)`),
	},
	(station) => [
		unique("air_stations_identity").on(station.lat, station.lon, station.name),
		index("air_stations_position").on(station.z, station.x, station.y),
	],
);

export const airReadings = pgTable(
	"air_readings",
	{
		stationId: integer("station_id")
			.notNull()
			.references(() => airStations.id, { onDelete: "cascade" }),
		/** The end of an hourly mean, or else the moment that the value is for. */
		time: timestamp("time", { withTimezone: true }).notNull(),
		pm25: doublePrecision("pm25").notNull(),
		isHourly: boolean("is_hourly").notNull(),
		isForecast: boolean("is_forecast").notNull(),
	},
	(reading) => [
		primaryKey({
			columns: [reading.stationId, reading.time, reading.isForecast],
		}),
	],
);
