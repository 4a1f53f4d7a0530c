import { toInstant } from "@coatcheck/core/time/instant";
import { and, eq, lte, sql } from "drizzle-orm";
import { hash } from "node:crypto";
import type { Database, Transaction } from "../db/database";
import { replan } from "../installs/changeInstall";
import { isAnyOf } from "../installs/loadInstalls";
import { installs, places } from "../installs/schema";
import type { Batch } from "./claimBatch";
import { alertLog } from "./schema";
import type { Served } from "./servePlace";

/** Logs what was sent, drops dead tokens and frees the places, all or nothing. */
export function settleBatch(
	db: Database,
	batch: Batch,
	served: readonly Served[],
	now: number,
): Promise<void> {
	const revisions = new Map(
		served.map(({ install }) => [install.id, install.revision]),
	);
	return db.transaction(async (tx) => {
		const locked = await tx
			.select({ id: installs.id, revision: installs.revision })
			.from(installs)
			.where(isAnyOf(installs.id, [...revisions.keys()]))
			.orderBy(installs.id)
			.for("no key update");
		await savePlaces(tx, batch, served, now);

		const changed = locked
			.filter(({ id, revision }) => revision !== revisions.get(id))
			.map(({ id }) => id);
		changed.push(...(await dropDeadTokens(tx, served)));
		if (changed.length > 0) await replan(tx, changed, now);
	});
}

async function savePlaces(
	tx: Transaction,
	{ heldUntil }: Batch,
	served: readonly Served[],
	now: number,
): Promise<void> {
	const rows = served.map(({ before, after, alert }) => ({
		install_id: after.installId,
		id: after.id,
		watch: after.watch,
		// The place may have moved on since it was read.
		settled_km: before.movedKm - after.movedKm,
		run_at: after.runAt,
		held_until: after.heldUntil,
		failed_attempts: after.failedAttempts,
		type: alert?.type,
		digest: alert && hash("sha256", alert.digest).slice(0, 16),
	}));
	// A place that was deleted, or claimed again after a stall, matches no row.
	await tx.execute(sql`
		with saved as (
			update ${places} as place set
				watch = served.watch,
				moved_km = place.moved_km - served.settled_km,
				run_at = to_timestamp(served.run_at / 1000),
				held_until = to_timestamp(served.held_until / 1000),
				failed_attempts = served.failed_attempts
			from jsonb_to_recordset(${JSON.stringify(rows)}) as served (
				install_id uuid, id text, watch jsonb, settled_km float8,
				run_at float8, held_until float8, failed_attempts int,
				type text, digest text
			)
			where (place.install_id, place.id) = (served.install_id, served.id)
				and place.held_until = ${toInstant(heldUntil)}
			returning served.install_id, served.id, served.type, served.digest
		)
		insert into ${alertLog} (install_id, place_id, type, digest, sent_at)
		select *, ${toInstant(now)}::timestamptz from saved where type is not null
	`);
}

/** Returns the installs concerned. A token that the app has sent again since stays. */
async function dropDeadTokens(
	tx: Transaction,
	served: readonly Served[],
): Promise<string[]> {
	const ids: string[] = [];
	for (const { install, outcome } of served) {
		if (outcome?.kind !== "dropToken" || !install.pushToken) continue;
		await tx
			.update(installs)
			.set({ pushToken: null, revision: sql`${installs.revision} + 1` })
			.where(
				and(
					eq(installs.id, install.id),
					eq(installs.pushToken, install.pushToken),
					lte(installs.registeredAt, outcome.deadSince ?? install.registeredAt),
				),
			);
		ids.push(install.id);
	}
	return ids;
}
