import {
	MAX_READING_AGE_MS,
	MAX_STATION_DISTANCE_KM,
	NO_AIR_READING,
	type AirReport,
} from "@coatcheck/core/air/report";
import {
	EARTH_RADIUS_KM,
	type Position,
} from "@coatcheck/core/places/position";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { FORECAST_DAYS } from "@coatcheck/core/weather/snapshot";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../db/database";
import { buildReport, HISTORY_MS } from "./buildReport";

export type AirLookup = (position: Position, at: number) => Promise<AirReport>;

type ReadingTuple = [
	time: number,
	pm25: number,
	isHourly: boolean,
	isForecast: boolean,
];

const lat = sql.placeholder("lat");
const lon = sql.placeholder("lon");

// The greatest distance, as a chord of the unit sphere.
const reach = sql.raw(
	String(2 * Math.sin(MAX_STATION_DISTANCE_KM / EARTH_RADIUS_KM / 2)),
);

// "offset 0" hides the values from the planner, so it plans once and not per call.
const here = sql`(
	select cosd(${lat}) * cosd(${lon}) as x, cosd(${lat}) * sind(${lon}) as y,
		sind(${lat}) as z, ${sql.placeholder("at")}::timestamptz as at
	offset 0
) here`;

function atPlus(offsetMs: number): SQL {
	return sql.raw(`here.at + interval '${offsetMs} ms'`);
}

// Sorting first lets the search stop at the first station with such a reading.
function findNearestWith(reading: SQL): SQL {
	return sql`(
		select near.id from (
			select id, (x - here.x) ^ 2 + (y - here.y) ^ 2 + (z - here.z) ^ 2 as chord_squared
			from air_stations
			where z between here.z - ${reach} and here.z + ${reach}
				and x between here.x - ${reach} and here.x + ${reach}
				and y between here.y - ${reach} and here.y + ${reach}
			order by chord_squared, id desc
		) near, lateral (
			select from air_readings where station_id = near.id and ${reading}
			order by time desc limit 1
		) reading
		where chord_squared <= ${reach} ^ 2
		order by chord_squared, near.id desc limit 1
	)`;
}

const isRecentMeasurement = sql`not is_forecast
	and time >= ${atPlus(-MAX_READING_AGE_MS)} and time < ${atPlus(HOUR_MS)}
	and (is_hourly or time <= here.at)`;

const isComingForecast = sql`is_forecast and time >= here.at`;

const nearestStation = sql`lateral (
	select * from air_stations
	where id = coalesce(
		${findNearestWith(isRecentMeasurement)},
		${findNearestWith(isComingForecast)}
	)
	limit 1
) station`;

const stationReadings = sql<ReadingTuple[]>`to_json(array(
	select json_build_array(
		round(date_part('epoch', time) * 1000), pm25, is_hourly, is_forecast
	)
	from air_readings
	where station_id = station.id
		and time between ${atPlus(-HISTORY_MS)} and ${atPlus(FORECAST_DAYS * DAY_MS)}
		and (is_forecast or time < ${atPlus(HOUR_MS)})
	order by time
))`;

/** One prepared query and no cache, so an import shows in the next answer. */
export function prepareAirLookup(db: Database): AirLookup {
	const query = db
		.select({
			name: sql<string>`station.name`,
			lat: sql<number>`station.lat`,
			lon: sql<number>`station.lon`,
			credit: sql<string>`station.credit`,
			readings: stationReadings,
		})
		.from(sql`${here}, ${nearestStation}`)
		.prepare("air_lookup");

	return async (position, at) => {
		const [station] = await query.execute({ ...position, at: toInstant(at) });
		if (!station) return NO_AIR_READING;
		const readings = station.readings.map(
			([time, pm25, isHourly, isForecast]) => ({
				time,
				pm25,
				isHourly,
				isForecast,
			}),
		);
		return buildReport(station, readings, position, at);
	};
}
