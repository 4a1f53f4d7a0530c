import type { ProvenEntitlement } from "@/services/Billing";
import {
	PRODUCT_IDS,
	type Period,
	type PurchaseProof,
} from "@coatcheck/core/plus/entitlement";
import { toInstant } from "@coatcheck/core/time/instant";

export interface Subscription {
	period: Period;
	endsAt: number | null;
	willRenew: boolean;
	proof: PurchaseProof;
}

export function toEntitlement(
	subscription: Subscription | undefined,
	now: number,
): ProvenEntitlement {
	const {
		period = null,
		endsAt = null,
		willRenew = false,
		proof = null,
	} = subscription ?? {};
	return {
		isPlus: subscription !== undefined,
		productId: period && PRODUCT_IDS[period],
		period,
		expiresAt: endsAt === null ? null : toInstant(endsAt),
		willRenew,
		lastCheckedAt: toInstant(now),
		proof,
	};
}
