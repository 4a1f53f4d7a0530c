import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Database } from "./database";

/** Runs `work` in one process at a time, on the connection that holds the lock. */
export async function withAdvisoryLock<Result>(
	db: Database,
	name: string,
	work: (session: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
	const client = await db.$client.connect();
	try {
		const session = drizzle(client);
		await session.execute(sql`select pg_advisory_lock(hashtext(${name}))`);
		return await work(session);
	} finally {
		// Closing the connection frees the lock, whatever state it is in.
		client.release(true);
	}
}
