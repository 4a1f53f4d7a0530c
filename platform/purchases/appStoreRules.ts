import type {
	AppStoreProduct,
	AppStoreTransaction,
} from "@/modules/app-store-billing/AppStoreBilling";
import type { Product } from "@/services/Billing";
import { findPlusPeriod } from "@coatcheck/core/plus/products";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { describeOffer } from "./describeOffer";
import type { Subscription } from "./toEntitlement";

export function listProducts(products: AppStoreProduct[]): Product[] {
	return products.flatMap((product) => {
		const period = findPlusPeriod(product.id);
		if (!period) return [];
		return {
			id: product.id,
			period,
			priceString: product.displayPrice,
			offer: describeIntroOffer(product),
		};
	});
}

function describeIntroOffer({
	introductoryOffer: offer,
	isEligibleForIntroOffer,
}: AppStoreProduct): string | null {
	if (!offer?.period || !isEligibleForIntroOffer) return null;
	const { isFreeTrial, displayPrice, period, periodCount } = offer;
	return describeOffer([
		{ price: isFreeTrial ? null : displayPrice, period, periodCount },
	]);
}

/** With Family Sharing there can be several: the one that lasts longest counts. */
export function findSubscription(
	transactions: AppStoreTransaction[],
	now: number,
): Subscription | undefined {
	const [longest] = transactions
		.filter((one) => findPlusPeriod(one.productId) && getEnd(one, now) > now)
		.sort((a, b) => getEnd(b, now) - getEnd(a, now));
	const period = findPlusPeriod(longest?.productId);
	if (!longest || !period) return undefined;
	return {
		period,
		endsAt: getEnd(longest, now),
		willRenew: willRenew(longest),
		proof: { store: "apple", signedTransaction: longest.jws },
	};
}

function willRenew({ renewal }: AppStoreTransaction): boolean {
	return renewal?.willAutoRenew ?? true;
}

function getEnd(transaction: AppStoreTransaction, now: number): number {
	const end = Math.max(
		transaction.expirationDate ?? 0,
		transaction.renewal?.gracePeriodExpirationDate ?? 0,
	);
	// Still listed after its end: a renewal is on its way, or a grace date is missing.
	return end <= now && willRenew(transaction) ? now + DAY_MS : end;
}
