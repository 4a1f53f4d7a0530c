import { describeDuration } from "./duration";

/** A stretch before the regular price begins. */
export interface OfferPhase {
	/** For each period. Null when free. */
	price: string | null;
	period: string;
	periodCount: number;
}

/** Reads on into ", then £9.99 a year". */
export function describeOffer(phases: OfferPhase[]): string | null {
	if (phases.length === 0) return null;
	return `First ${phases.map(describePhase).join(", next ")}`;
}

function describePhase({ price, period, periodCount }: OfferPhase): string {
	const length = describeDuration(period, periodCount);
	if (price === null) return `${length} free`;
	return periodCount === 1
		? `${length} for ${price}`
		: `${length} at ${price} every ${describeDuration(period)}`;
}
