import { SECOND_MS } from "@coatcheck/core/time/durations";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolConfig } from "pg";
import type { Logger } from "../logger";
import { isDatabaseDown, NoConnectionError } from "./outage";

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;

/** Connects on first use. Close it with `db.$client.end()`. */
export function connectDatabase(
	url: string,
	logger: Logger,
	options: PoolConfig = {},
): Database {
	const pool = new Pool({
		connectionString: url,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		...options,
	});
	// Unheard, either event ends the process. The pool only repeats what an idle client said.
	pool.on("error", () => {});
	pool.on("connect", (client) => {
		client.on("error", (err) =>
			logger.warn({ err }, "Lost a database connection"),
		);
	});
	return Object.assign(drizzle(pool), { transaction: transactOn(pool) });
}

/**
 * Drizzle's own keeps a connection for ever if BEGIN fails, so an outage drains
 * the pool; and it hands one back mid-transaction if ROLLBACK times out.
 */
function transactOn(pool: Pool): Database["transaction"] {
	return async (work, config) => {
		const client = await pool.connect().catch((cause: unknown) => {
			throw new NoConnectionError("The database does not answer", { cause });
		});
		try {
			const result = await drizzle(client).transaction(work, config);
			client.release();
			return result;
		} catch (error) {
			client.release(isDatabaseDown(error));
			throw error;
		}
	};
}
