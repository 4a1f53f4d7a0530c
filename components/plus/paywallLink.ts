import { router, type Href } from "expo-router";

/** After a purchase the Paywall goes on to `next`, or else back to its caller. */
export function getPaywallLink(next?: string): Href {
	return { pathname: "/paywall", params: next ? { next } : {} };
}

export function openPaywall(next?: string): void {
	router.push(getPaywallLink(next));
}
