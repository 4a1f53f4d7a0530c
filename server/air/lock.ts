import { sql } from "drizzle-orm";
import type { Transaction } from "../db/database";

/** Makes imports and pruning take turns until the transaction ends. Lookups never wait. */
export async function lockAirTables(tx: Transaction): Promise<void> {
	await tx.execute(sql`select pg_advisory_xact_lock(hashtext('air'))`);
}
