import type { Billing } from "@/services/Billing";
import { usePlus } from "@/stores/plus";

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
