import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { and, isNull, lte, or, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { places } from "../installs/schema";

export const BATCH_SIZE = 500;

/** How long a killed worker's places wait for another. */
const CLAIM_MS = 2 * MINUTE_MS;

export interface Batch {
	keys: { installId: string; id: string }[];
	heldUntil: number;
	/** No call starts after these, so the batch ends while its claim holds. */
	lookUpUntil: number;
	sendUntil: number;
	hasMore: boolean;
}

/** Takes the places that have waited longest. Null when none is due. */
export function claimBatch(db: Database, now: number): Promise<Batch | null> {
	const { installId, id, lat, lon, runAt } = places;
	return db.transaction(async (tx) => {
		// Claims take turns, or two would each get every other place of a position.
		await tx.execute(sql`select pg_advisory_xact_lock(hashtext('claim'))`);
		const due = await tx
			.select({ installId, id, lat, lon })
			.from(places)
			.where(
				and(
					lte(runAt, now),
					or(isNull(places.heldUntil), lte(places.heldUntil, now)),
				),
			)
			.orderBy(runAt, lat, lon)
			.limit(BATCH_SIZE)
			.for("no key update", { skipLocked: true });
		const last = due.at(-1);
		if (!last) return null;

		// A position cut in two could cost two workers a weather call each.
		const hasMore = due.length === BATCH_SIZE;
		const whole = due.filter(
			(place) => place.lat !== last.lat || place.lon !== last.lon,
		);
		const keys = hasMore && whole.length > 0 ? whole : due;

		const heldUntil = now + CLAIM_MS;
		await tx
			.update(places)
			.set({ heldUntil })
			.where(
				sql`(${installId}, ${id}) in (select * from unnest(
					${sql.param(keys.map((key) => key.installId))}::uuid[],
					${sql.param(keys.map((key) => key.id))}::text[]
				))`,
			);
		return {
			keys,
			heldUntil,
			lookUpUntil: now + CLAIM_MS / 3,
			sendUntil: now + (2 * CLAIM_MS) / 3,
			hasMore,
		};
	});
}
