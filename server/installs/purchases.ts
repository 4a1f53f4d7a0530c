import { ApiError } from "@coatcheck/core/api/errors";
import type { PurchaseProof } from "@coatcheck/core/plus/entitlement";
import { DAY_MS, MINUTE_MS } from "@coatcheck/core/time/durations";
import { eq, lte, sql } from "drizzle-orm";
import type { PurchaseReference, StoreCheck } from "../billing/StoreCheck";
import type { Database, Transaction } from "../db/database";
import { refuseUnknownInstall } from "../http/installId";
import type { Logger } from "../logger";
import { changeInstall, type InstallRow } from "./changeInstall";
import { installs } from "./schema";

const RECHECKS_AT_ONCE = 20;
const RETRY_MS = 5 * MINUTE_MS;
/** A failed payment or a three-month pause can end without the app noticing. */
const RECOVERY_MS = 100 * DAY_MS;

export interface PurchaseServices {
	db: Database;
	storeCheck: StoreCheck;
	logger: Logger;
	now(): number;
}

export async function acceptPurchase(
	{ db, storeCheck, logger, now }: PurchaseServices,
	id: string,
	proof: PurchaseProof,
): Promise<void> {
	if ((await db.$count(installs, eq(installs.id, id))) === 0)
		refuseUnknownInstall();
	const verdict = await storeCheck.verify(proof);
	if (verdict.kind !== "verified") {
		logger.warn(verdict, "A purchase was not confirmed");
		throw verdict.kind === "invalid"
			? new ApiError(
					422,
					"invalid_purchase",
					"The store knows no such purchase",
				)
			: new ApiError(503, "unavailable", "The store can't be asked right now");
	}
	const isSaved = await changeInstall(db, id, now(), (tx, install) =>
		saveVerdict(tx, install, verdict, now()),
	);
	if (!isSaved) refuseUnknownInstall();
}

/** Asks the stores again about the purchases whose turn it is. */
export async function recheckPurchases(
	services: PurchaseServices,
	signal?: AbortSignal,
): Promise<void> {
	const { db, now } = services;
	const startedAt = now();
	while (!signal?.aborted) {
		const due = db
			.select({ id: installs.id })
			.from(installs)
			.where(lte(installs.recheckAt, startedAt))
			.orderBy(installs.recheckAt)
			.limit(RECHECKS_AT_ONCE)
			.for("no key update", { skipLocked: true });
		// Moving the time on claims them, and is also the retry if no answer comes.
		const claimed = await db
			.update(installs)
			.set({ recheckAt: now() + RETRY_MS })
			.where(sql`${installs.id} = any(array${due})`)
			.returning();
		if (claimed.length === 0) return;
		await Promise.all(claimed.map((install) => recheck(services, install)));
	}
}

async function recheck(
	{ db, storeCheck, logger, now }: PurchaseServices,
	{ id, purchase, purchaseCheckedAt }: InstallRow,
): Promise<void> {
	if (!purchase) return;
	const verdict = await storeCheck.recheck(purchase);
	if (verdict.kind !== "verified") {
		logger.warn(verdict, "A purchase was not confirmed again");
		if (verdict.kind !== "invalid") return;
	}
	const ended = { reference: purchase, plusUntil: now() };
	await changeInstall(db, id, now(), async (tx, install) => {
		// A proof that the app sent meanwhile is the newer word.
		if (install.purchaseCheckedAt !== purchaseCheckedAt) return;
		const standing = verdict.kind === "verified" ? verdict : ended;
		await saveVerdict(tx, install, standing, now());
	});
}

async function saveVerdict(
	tx: Transaction,
	install: InstallRow,
	verdict: { reference: PurchaseReference; plusUntil: number },
	now: number,
): Promise<void> {
	// Plus ends once, however often the store repeats that it is over.
	const plusUntil =
		verdict.plusUntil > now
			? verdict.plusUntil
			: Math.min(install.plusUntil ?? now, now);
	await tx
		.update(installs)
		.set({
			purchase: verdict.reference,
			plusUntil,
			purchaseCheckedAt: now,
			recheckAt: planRecheck(plusUntil, now),
		})
		.where(eq(installs.id, install.id));
}

/** Daily and at expiry; after it at doubling intervals, back up to daily. */
function planRecheck(plusUntil: number, now: number): number | null {
	if (plusUntil > now) return Math.min(plusUntil, now + DAY_MS);
	const lapsedFor = now - plusUntil;
	if (lapsedFor > RECOVERY_MS) return null;
	return now + Math.min(DAY_MS, Math.max(RETRY_MS, lapsedFor));
}
