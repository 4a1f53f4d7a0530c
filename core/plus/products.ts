import { PRODUCT_IDS, type Period } from "./entitlement";

const PERIODS = Object.keys(PRODUCT_IDS) as Period[];

/** Undefined for a product that is not Plus. */
export function findPlusPeriod(productId?: string): Period | undefined {
	return PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}
