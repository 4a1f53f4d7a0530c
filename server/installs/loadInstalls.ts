import {
	getTableColumns,
	sql,
	type Column,
	type SQL,
	type Table,
} from "drizzle-orm";
import type { Database, Transaction } from "../db/database";
import { installs, places } from "./schema";

export type StoredPlace = typeof places.$inferSelect;
export type StoredInstall = typeof installs.$inferSelect & {
	places: StoredPlace[];
};

/** Unlike `inArray`, one parameter however long the list is. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
	return sql`${column} = any(${sql.param(values)})`;
}

/** A table's columns with the names and units that they have in TypeScript. */
function listColumns(table: Table): string {
	return Object.entries(getTableColumns(table))
		.map(([key, column]) =>
			column.getSQLType().startsWith("timestamp")
				? `round(date_part('epoch', ${column.name}) * 1000) as "${key}"`
				: `${column.name} as "${key}"`,
		)
		.join();
}

// As JSON, because Drizzle decodes rows cell by cell, which slows a burst.
const installWithPlaces = sql.raw(`(
	select to_json(install) from (
		select ${listColumns(installs)}, array(
			select place from (
				select ${listColumns(places)} from places where install_id = installs.id
			) place
		) as places
	) install
)`);

export async function loadInstalls(
	db: Database | Transaction,
	ids: readonly string[],
): Promise<Map<string, StoredInstall>> {
	const rows = await db
		.select({ install: sql<StoredInstall>`${installWithPlaces}` })
		.from(installs)
		.where(isAnyOf(installs.id, ids));
	return new Map(rows.map(({ install }) => [install.id, install]));
}
