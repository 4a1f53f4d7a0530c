import { toInstant } from "@coatcheck/core/time/instant";
import { sql } from "drizzle-orm";
import { Readable } from "node:stream";
import type { Transaction } from "../db/database";
import type { StationRow } from "./files/rows";

const BATCH_ROWS = 2000;

async function* toBatches(
	rows: AsyncIterable<StationRow>,
): AsyncIterable<{ json: string; rowCount: number }> {
	let batch: object[] = [];
	let rowCount = 0;
	for await (const row of rows) {
		const { name, lat, lon, credit } = row.station;
		batch.push({
			seq: ++rowCount,
			name,
			lat,
			lon,
			credit,
			time: toInstant(row.time),
			pm25: row.pm25,
			is_hourly: row.isHourly,
			is_forecast: row.isForecast,
			may_be_forecast: row.mayBeForecast,
		});
		if (batch.length < BATCH_ROWS) continue;
		yield { json: JSON.stringify(batch), rowCount };
		batch = [];
	}
	yield { json: JSON.stringify(batch), rowCount };
}

/** Copies the rows into the temporary table `staged`, and counts them. */
export async function stageRows(
	tx: Transaction,
	rows: AsyncIterable<StationRow>,
	onProgress?: (rowCount: number) => void,
): Promise<number> {
	await tx.execute(sql`
		create temporary table staged (
			seq integer, name text, lat float8, lon float8, credit text, time timestamptz,
			pm25 float8, is_hourly boolean, is_forecast boolean, may_be_forecast boolean
		) on commit drop`);
	let staged = 0;
	// The stream reads the next batch while the database takes this one.
	const batches = Readable.from(toBatches(rows), { highWaterMark: 1 });
	for await (const { json, rowCount } of batches) {
		await tx.execute(
			sql`insert into staged select * from json_populate_recordset(null::staged, ${json})`,
		);
		staged = rowCount;
		onProgress?.(staged);
	}
	await tx.execute(sql`analyze staged`);
	return staged;
}
