import type { PlayPurchase } from "@/modules/play-billing/PlayBilling";
import type { PurchaseOutcome } from "@/services/Billing";
import type { Period } from "@coatcheck/core/plus/entitlement";
import { findPlusPeriod } from "@coatcheck/core/plus/products";
import type { Subscription } from "./toEntitlement";

function findPeriod({ productIds }: PlayPurchase): Period | undefined {
	return productIds.map(findPlusPeriod).find(Boolean);
}

export function listPaid(purchases: PlayPurchase[]): PlayPurchase[] {
	return purchases.filter(
		(purchase) => purchase.state === "purchased" && findPeriod(purchase),
	);
}

/** Undefined when none of the purchases is Plus, paid for or awaiting payment. */
export function findOutcome(
	purchases: PlayPurchase[],
): PurchaseOutcome | undefined {
	if (listPaid(purchases).length > 0) return "purchased";
	const isPending = purchases.some(
		(purchase) => purchase.state === "pending" && findPeriod(purchase),
	);
	return isPending ? "pending" : undefined;
}

/** Play gives the device no end date, so one that renews comes first, then the newest. */
export function findSubscription(
	purchases: PlayPurchase[],
): Subscription | undefined {
	const [best] = listPaid(purchases).sort(
		(a, b) =>
			Number(b.isAutoRenewing) - Number(a.isAutoRenewing) ||
			b.purchaseTime - a.purchaseTime,
	);
	const period = best && findPeriod(best);
	if (!best || !period) return undefined;
	return {
		period,
		endsAt: null,
		willRenew: best.isAutoRenewing,
		proof: { store: "google", purchaseToken: best.purchaseToken },
	};
}
