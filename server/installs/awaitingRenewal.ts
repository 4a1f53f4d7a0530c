import { HOUR_MS } from "@coatcheck/core/time/durations";
import type { StoredInstall } from "./loadInstalls";

/** Plus has just run out, and the store has yet to say whether it renewed. */
export function isAwaitingRenewal(
	{ plusUntil, purchaseCheckedAt }: StoredInstall,
	now: number,
): boolean {
	if (plusUntil === null || purchaseCheckedAt === null) return false;
	return (
		purchaseCheckedAt < plusUntil &&
		plusUntil <= now &&
		now < plusUntil + HOUR_MS
	);
}
