import { sql } from "drizzle-orm";
import type { RequestHandler } from "express";
import type { Database } from "../db/database";

/** It has no rate limit, so callers share one query and a flood holds one connection. */
export function answerHealth(db: Database): RequestHandler {
	let ping: Promise<unknown> | undefined;
	return async (_request, response) => {
		ping ??= db.execute(sql`select 1`).finally(() => (ping = undefined));
		await ping;
		response.json({ status: "ok" });
	};
}
