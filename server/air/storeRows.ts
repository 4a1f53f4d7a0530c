import { sql, type SQL } from "drizzle-orm";
import type { Database, Transaction } from "../db/database";
import type { StationRow } from "./files/rows";
import { lockAirTables } from "./lock";
import { stageRows } from "./stageRows";

const LARGE_IMPORT_ROWS = 10_000;

export interface StoreCounts {
	/** New or changed. */
	stored: number;
	unchanged: number;
	duplicates: number;
	oldForecasts: number;
}

// Two runs may date an hour's value at different minutes. Only the newer counts.
const dropReplacedForecasts = sql`
	delete from air_readings known using (
		select id, date_trunc('hour', time, 'UTC') as hour, array_agg(time) as times
		from staged join air_stations using (lat, lon, name)
		where exists (select from staged where is_forecast)
		group by id, hour having bool_or(is_forecast)
	) newer
	where known.is_forecast and known.station_id = newer.id
		and date_trunc('hour', known.time, 'UTC') = newer.hour
		and known.time <> all(newer.times)`;

// Without this, importing a file again later would turn its forecast into measurements.
const dropOldForecasts = sql`
	delete from staged using air_stations station, air_readings known
	where may_be_forecast and known.is_forecast and known.station_id = station.id
		and (station.lat, station.lon, station.name) = (staged.lat, staged.lon, staged.name)
		and (known.time, known.pm25) = (staged.time, staged.pm25)`;

// The credit follows a station's newest measurement, which is the one that people see.
const mergeStations = sql`
	with newest as (
		select distinct on (lat, lon, name)
			lat, lon, name, credit, is_forecast, max(time) as time
		from staged group by lat, lon, name, credit, is_forecast
		order by lat, lon, name, is_forecast, max(time) desc, credit
	), credited as (
		update air_stations known set credit = newest.credit from newest
		where (known.lat, known.lon, known.name) = (newest.lat, newest.lon, newest.name)
			and known.credit <> newest.credit and not newest.is_forecast
			and not exists (
				select from air_readings
				where station_id = known.id and time > newest.time and not is_forecast
			)
	)
	insert into air_stations (lat, lon, name, credit)
	select lat, lon, name, newest.credit
	from newest left join air_stations using (lat, lon, name)
	where id is null order by lat, lon, name`;

const keepLastOfDuplicates = sql`
	create temporary table given on commit drop as
	select distinct on (id, time, is_forecast)
		id as station_id, time, pm25, is_hourly, is_forecast
	from staged join air_stations using (lat, lon, name)
	order by id, time, is_forecast, seq desc`;

const mergeReadings = sql`
	insert into air_readings as known (station_id, time, pm25, is_hourly, is_forecast)
	select * from given
	on conflict (station_id, time, is_forecast) do update
		set pm25 = excluded.pm25, is_hourly = excluded.is_hourly
		where (known.pm25, known.is_hourly) <> (excluded.pm25, excluded.is_hourly)`;

async function countRows(tx: Transaction, statement: SQL): Promise<number> {
	return (await tx.execute(statement)).rowCount ?? 0;
}

/** Stores all of a file's rows or, if reading them fails, none. */
export function storeRows(
	db: Database,
	rows: AsyncIterable<StationRow>,
	onProgress?: (rowCount: number) => void,
): Promise<StoreCounts> {
	return db.transaction(async (tx) => {
		// Staging takes no lock, so a slow download holds up no other import.
		const staged = await stageRows(tx, rows, onProgress);
		await lockAirTables(tx);
		await tx.execute(dropReplacedForecasts);
		const oldForecasts = await countRows(tx, dropOldForecasts);
		await tx.execute(mergeStations);
		const given = await countRows(tx, keepLastOfDuplicates);
		const stored = await countRows(tx, mergeReadings);
		// Lookups would otherwise keep a plan made for the small tables until autovacuum runs.
		if (stored >= LARGE_IMPORT_ROWS)
			await tx.execute(sql`analyze (skip_locked) air_stations, air_readings`);
		return {
			stored,
			unchanged: given - stored,
			duplicates: staged - oldForecasts - given,
			oldForecasts,
		};
	});
}
