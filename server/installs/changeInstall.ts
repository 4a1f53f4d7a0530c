import { getNextDueTime, planWatch } from "@coatcheck/core/alerts/watch";
import { ApiError } from "@coatcheck/core/api/errors";
import { UNKNOWN_INSTALL } from "@coatcheck/core/api/installs";
import { and, eq, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Database, Transaction } from "../db/database";
import { loadInstalls } from "./loadInstalls";
import { installs, places } from "./schema";

export type InstallRow = typeof installs.$inferSelect;

export function refuseUnknownInstall(): never {
	throw new ApiError(404, UNKNOWN_INSTALL, "Register this install first");
}

/**
 * Applies a change together with the schedule that follows from it. Whatever
 * writes to places locks their install first, so writers never deadlock.
 * False when there is no such install.
 */
export function changeInstall(
	db: Database,
	id: string,
	now: number,
	change: (tx: Transaction, install: InstallRow) => Promise<unknown>,
): Promise<boolean> {
	return db.transaction(async (tx) => {
		const [install] = await tx
			.update(installs)
			.set({ revision: sql`${installs.revision} + 1` })
			.where(eq(installs.id, id))
			.returning();
		if (!install) return false;
		await change(tx, install);
		await replan(tx, [id], now);
		return true;
	});
}

/** Works out afresh when the places of these locked installs are next due. */
export async function replan(
	tx: Transaction,
	ids: readonly string[],
	now: number,
): Promise<void> {
	for (const install of (await loadInstalls(tx, ids)).values()) {
		for (const place of install.places) {
			const watch = planWatch(install, place, now);
			if (isDeepStrictEqual(watch.dueAt, place.watch.dueAt)) continue;
			await tx
				.update(places)
				.set({ watch, runAt: getNextDueTime(watch) })
				.where(and(eq(places.installId, install.id), eq(places.id, place.id)));
		}
	}
}
