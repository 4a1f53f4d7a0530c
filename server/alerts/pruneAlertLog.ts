import { DAY_MS } from "@coatcheck/core/time/durations";
import { lt } from "drizzle-orm";
import type { Database } from "../db/database";
import { alertLog } from "./schema";

const KEPT_MS = 7 * DAY_MS;

/** No rule reads the log: each place remembers its own last pushes. */
export async function pruneAlertLog(db: Database, now: number): Promise<void> {
	await db.delete(alertLog).where(lt(alertLog.sentAt, now - KEPT_MS));
}
