import { getNextDueTime, planWatch } from "@coatcheck/core/alerts/watch";
import { and, eq, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Database, Transaction } from "../db/database";
import { isAwaitingRenewal } from "./awaitingRenewal";
import { loadInstalls } from "./loadInstalls";
import { installs, places } from "./schema";

export type InstallRow = typeof installs.$inferSelect;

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
			.set({ revision: sql`${installs.revision} + 1`, writtenAt: now })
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
		// Its pushes wait for the store's answer, so their times and baselines must too.
		const subscriber = isAwaitingRenewal(install, now)
			? { ...install, plusUntil: Infinity }
			: install;
		for (const place of install.places) {
			const watch = planWatch(subscriber, place, now);
			if (isDeepStrictEqual(watch.dueAt, place.watch.dueAt)) continue;
			await tx
				.update(places)
				.set({ watch, runAt: getNextDueTime(watch) })
				.where(and(eq(places.installId, install.id), eq(places.id, place.id)));
		}
	}
}
