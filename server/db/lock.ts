import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Database } from "./database";

type Work<Result> = (session: NodePgDatabase) => Promise<Result>;

/** Runs `work` in one process at a time, on the connection that holds the lock. */
export function withAdvisoryLock<Result>(
	db: Database,
	name: string,
	work: Work<Result>,
): Promise<Result> {
	return withSession(db, async (session) => {
		await session.execute(sql`select pg_advisory_lock(hashtext(${name}))`);
		return work(session);
	});
}

/** The same, but does nothing when the lock is taken. */
export function unlessLocked(
	db: Database,
	name: string,
	work: Work<void>,
): Promise<void> {
	return withSession(db, async (session) => {
		const { rowCount } = await session.execute(
			sql`select where pg_try_advisory_lock(hashtext(${name}))`,
		);
		if (rowCount) await work(session);
	});
}

async function withSession<Result>(
	db: Database,
	work: Work<Result>,
): Promise<Result> {
	const client = await db.$client.connect();
	try {
		// A machine that vanishes would otherwise keep its lock for over two hours.
		await client.query(
			"set tcp_keepalives_idle = 60; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 6",
		);
		return await work(drizzle(client));
	} finally {
		// Closing the connection frees the lock, whatever state it is in.
		client.release(true);
	}
}
