import { sql, type Column, type SQL } from "drizzle-orm";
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

export async function loadInstalls(
	db: Database | Transaction,
	ids: readonly string[],
): Promise<Map<string, StoredInstall>> {
	// Installs first: a revision may be older than the places read, never newer.
	const rows = await db
		.select()
		.from(installs)
		.where(isAnyOf(installs.id, ids));
	const byId = new Map<string, StoredInstall>(
		rows.map((install) => [install.id, { places: [], ...install }]),
	);
	const placeRows = await db
		.select()
		.from(places)
		.where(isAnyOf(places.installId, ids));
	for (const place of placeRows) byId.get(place.installId)?.places.push(place);
	return byId;
}
