import type { Billing } from "@/services/Billing";
import type { Services } from "@/services/Services";
import { usePlus } from "@/stores/plus";
import { DAY_MS } from "@coatcheck/core/time/durations";

let latestCheck = 0;

/** Asks the store and saves its answer. A failure rejects and changes nothing. */
export async function checkEntitlement(billing: Billing): Promise<boolean> {
	const check = ++latestCheck;
	const { proof, ...entitlement } = await billing.getEntitlement();
	// An answer from before a purchase must not overwrite the one after it.
	if (check === latestCheck || entitlement.isPlus) {
		usePlus.setState((plus) => ({
			entitlement,
			proof: proof ?? plus.proof,
			hadPlus: plus.hadPlus || entitlement.isPlus,
		}));
	}
	return entitlement.isPlus;
}

/** Background tasks trust that a subscription renews, so they must hear when it did not. */
export async function recheckPlusIfDue({
	billing,
	now,
}: Services): Promise<void> {
	const { entitlement } = usePlus.getState();
	if (!billing || !entitlement?.isPlus) return;
	const { lastCheckedAt, expiresAt } = entitlement;
	const hasExpired = expiresAt !== null && Date.parse(expiresAt) <= now();
	if (hasExpired || Math.abs(now() - Date.parse(lastCheckedAt)) >= DAY_MS)
		await checkEntitlement(billing);
}
