import type {
	PlayPhase,
	PlayProduct,
} from "@/modules/play-billing/PlayBilling";
import type { Product } from "@/services/Billing";
import type { Period } from "@coatcheck/core/plus/entitlement";
import { findPlusPeriod } from "@coatcheck/core/plus/products";
import { describeOffer, type OfferPhase } from "./describeOffer";
import { countDays } from "./duration";

const BILLING_PERIODS: Record<Period, string> = {
	monthly: "P1M",
	yearly: "P1Y",
};

interface Deal {
	/** What the Paywall shows, and the token that buys just that. */
	product: Product;
	offerToken: string;
	savingMicros: number;
}

/** Of the offers that renew as the product's name says, the one that saves the buyer most. */
export function chooseDeal({
	productId,
	offers,
}: PlayProduct): Deal | undefined {
	const period = findPlusPeriod(productId);
	if (!period) return undefined;
	const deals = offers.flatMap(({ offerToken, phases }) => {
		const regular = phases.find(({ isRegular }) => isRegular);
		if (regular?.billingPeriod !== BILLING_PERIODS[period]) return [];
		const opening = phases.filter(({ isRegular }) => !isRegular);
		return {
			product: {
				id: productId,
				period,
				priceString: regular.formattedPrice,
				offer: describeOffer(opening.map(toOfferPhase)),
			},
			offerToken,
			savingMicros: opening.reduce(
				(sum, phase) => sum + getSaving(phase, regular),
				0,
			),
		};
	});
	return deals.sort((a, b) => b.savingMicros - a.savingMicros)[0];
}

// A phase that is charged once has no cycle count.
function countPeriods({ billingCycleCount }: PlayPhase): number {
	return Math.max(billingCycleCount, 1);
}

function toOfferPhase(phase: PlayPhase): OfferPhase {
	return {
		price: phase.priceAmountMicros === 0 ? null : phase.formattedPrice,
		period: phase.billingPeriod,
		periodCount: countPeriods(phase),
	};
}

function getSaving(phase: PlayPhase, regular: PlayPhase): number {
	const share =
		countDays(phase.billingPeriod) / countDays(regular.billingPeriod);
	return (
		(regular.priceAmountMicros * share - phase.priceAmountMicros) *
		countPeriods(phase)
	);
}
