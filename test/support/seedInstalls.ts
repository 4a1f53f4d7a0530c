import { getNextDueTime, planWatch } from "@coatcheck/core/alerts/watch";
import { installs, places } from "@coatcheck/server/installs/schema";
import { getTableColumns, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { makeSubscriber } from "./subscriber";

const ROWS_AT_ONCE = 1000;

/** Stores many installs as the routes would have at `now`, only faster. */
export async function seedInstalls(db, { count, now, vary = () => ({}) }) {
	for (let start = 0; start < count; start += ROWS_AT_ONCE) {
		const length = Math.min(ROWS_AT_ONCE, count - start);
		const rows = Array.from({ length }, (_, offset) =>
			makeSubscriber({
				id: randomUUID(),
				platform: offset % 2 ? "android" : "ios",
				pushToken: String(start + offset).padStart(64, "0"),
				registeredAt: now,
				writtenAt: now,
				...vary(start + offset),
			}),
		);
		await insertAll(db, installs, rows);
		await insertAll(
			db,
			places,
			rows.flatMap((install) =>
				install.places.map((place) => {
					const watch = planWatch(install, place, now);
					const runAt = getNextDueTime(watch);
					return { ...place, installId: install.id, watch, runAt };
				}),
			),
		);
	}
}

// As one parameter: building a statement with one per value takes far longer than running it.
function insertAll(db, table, rows) {
	const columns = Object.entries(getTableColumns(table));
	const records = rows.map((row) =>
		Object.fromEntries(
			columns.map(([key, column]) => {
				const value = row[key] ?? column.default;
				const isTime = value && column.dataType === "custom";
				return [column.name, isTime ? new Date(value) : value];
			}),
		),
	);
	return db.execute(sql`insert into ${table}
		select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`);
}
