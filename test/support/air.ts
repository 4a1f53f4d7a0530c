import { HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { openStationFile } from "@coatcheck/server/air/files/stationFile";
import { storeRows } from "@coatcheck/server/air/storeRows";
import type { Database } from "@coatcheck/server/db/database";
import { Readable } from "node:stream";

export const NOON = Date.parse("2026-03-14T12:00:00Z");
export const OWN_HEADER = "station,latitude,longitude,time,pm25";

export function noonPlus(hours: number) {
	return NOON + hours * HOUR_MS;
}

interface Row {
	name?: string;
	lat?: number;
	lon?: number;
	/** After noon. */
	hours?: number;
	pm25?: number | string;
}

export function ownRow(row: Row = {}) {
	const { name = "Park", lat = 50, lon = 10, hours = 0, pm25 = 12 } = row;
	return `${name},${lat},${lon},${toInstant(noonPlus(hours))},${pm25}`;
}

/** In Coatcheck's format, where a time is a moment. */
export function ownFile(...rows: Row[]) {
	return [OWN_HEADER, ...rows.map(ownRow)].join("\n");
}

/** In an OpenAQ format, where a time ends an hour. */
export function hourlyFile(...rows: Row[]) {
	return [
		"location_name,latitude,longitude,datetimeUtc,value,parameter,unit,provider",
		...rows.map((row) => `${ownRow(row)},pm25,µg/m³,City Hall`),
	].join("\n");
}

function open(content: string | Buffer[], now: number, encoding?: string) {
	const chunks = typeof content === "string" ? [Buffer.from(content)] : content;
	return openStationFile(Readable.from(chunks), { now: () => now, encoding });
}

export async function readStationFile(
	content: string | Buffer[],
	encoding?: string,
) {
	const file = await open(content, NOON, encoding);
	const rows = [];
	for await (const row of file.rows) rows.push(row);
	return { ...file, rows };
}

export async function storeStationFile(db: Database, text: string, now = NOON) {
	return storeRows(db, (await open(text, now)).rows);
}

export async function listStoredValues(db: Database): Promise<number[]> {
	const { rows } = await db.$client.query(
		"select pm25 from air_readings order by time, pm25",
	);
	return rows.map(({ pm25 }) => pm25);
}
