import { MINUTE_MS } from "@coatcheck/core/time/durations";

const RENEWAL_WAIT_MS = 15 * MINUTE_MS;

/**
 * While it renews, a store can call a subscription active and still give its old
 * end. The status wins, until the store is asked again.
 */
export function holdThroughRenewal(end: number, now: number): number {
	return Math.max(end, now + RENEWAL_WAIT_MS);
}
