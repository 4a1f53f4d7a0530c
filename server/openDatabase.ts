import { SECOND_MS } from "@coatcheck/core/time/durations";
import { connectDatabase, type Database } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import type { Logger } from "./logger";
import { loadTowns } from "./towns/loadTowns";

/** Twice this, a query and its rollback, still ends before the app gives up. */
const QUERY_TIMEOUT_MS = 3.5 * SECOND_MS;

/** Brings the database up to date, and gives a pool that no request can hang on. */
export async function openDatabase(
	url: string,
	logger: Logger,
	poolSize: number,
): Promise<Database> {
	const patient = connectDatabase(url, logger);
	try {
		await migrateDatabase(patient);
		await loadTowns(patient, logger);
	} finally {
		await patient.$client.end();
	}
	return connectDatabase(url, logger, {
		max: poolSize,
		// The first is ours, for a silent network. With the others PostgreSQL frees its locks.
		query_timeout: QUERY_TIMEOUT_MS,
		statement_timeout: QUERY_TIMEOUT_MS,
		idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
	});
}
