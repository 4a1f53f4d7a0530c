import { DAY_MS } from "@coatcheck/core/time/durations";
import { and, isNull, lt } from "drizzle-orm";
import type { Database } from "../db/database";
import { installs } from "./schema";

const KEPT_IDLE_MS = 90 * DAY_MS;

/**
 * A token spares none: with no preview or purchase it gets no push, so we would
 * never learn that the app is gone. An app that comes back registers again.
 */
export async function pruneInstalls(db: Database, now: number): Promise<void> {
	const { recheckAt, writtenAt } = installs;
	await db
		.delete(installs)
		.where(and(isNull(recheckAt), lt(writtenAt, now - KEPT_IDLE_MS)));
}
