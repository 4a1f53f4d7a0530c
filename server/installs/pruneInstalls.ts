import { DAY_MS } from "@coatcheck/core/time/durations";
import { and, isNull, lt } from "drizzle-orm";
import type { Database } from "../db/database";
import { installs } from "./schema";

const KEPT_IDLE_MS = 90 * DAY_MS;

/** Nothing is lost: an app that comes back is told to register again. */
export async function pruneInstalls(db: Database, now: number): Promise<void> {
	const { pushToken, recheckAt, writtenAt } = installs;
	await db
		.delete(installs)
		.where(
			and(
				isNull(pushToken),
				isNull(recheckAt),
				lt(writtenAt, now - KEPT_IDLE_MS),
			),
		);
}
