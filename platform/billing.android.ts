import {
	playBilling as store,
	type PlayPurchase,
} from "@/modules/play-billing/PlayBilling";
import type { Billing } from "@/services/Billing";
import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { openURL } from "expo-linking";
import { chooseDeal } from "./purchases/playOffers";
import {
	findOutcome,
	findSubscription,
	listPaid,
} from "./purchases/playPurchases";
import { toEntitlement } from "./purchases/toEntitlement";
import { withinTimeLimit } from "./withinTimeLimit";

const SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

/** Google refunds what is not acknowledged in three days, so every look tries again. */
function acknowledge(purchases: PlayPurchase[]): void {
	for (const { isAcknowledged, purchaseToken } of listPaid(purchases)) {
		if (!isAcknowledged) store.acknowledge(purchaseToken).catch(() => {});
	}
}

async function getPurchases(): Promise<PlayPurchase[]> {
	const purchases = await withinTimeLimit(store.getPurchases());
	acknowledge(purchases);
	return purchases;
}

export const billing: Billing = {
	async getProducts() {
		const ids = Object.values(PRODUCT_IDS);
		const products = await withinTimeLimit(store.getProducts(ids));
		return products.flatMap((product) => chooseDeal(product)?.product ?? []);
	},
	async buy(id) {
		// Play would sell the yearly plan on top of the monthly one, and bill both.
		const earlier = findOutcome(await getPurchases());
		if (earlier) return earlier;

		const [product] = await withinTimeLimit(store.getProducts([id]));
		const deal = product && chooseDeal(product);
		if (!deal) throw new Error(`Google Play does not sell ${id}`);

		const { response, purchases } = await store.purchase(deal.offerToken);
		if (response === "cancelled") return "cancelled";
		acknowledge(purchases);
		return findOutcome(purchases) ?? "purchased";
	},
	// Play has no restore step: `getEntitlement` already sees the account's purchases.
	restore: async () => {},
	getEntitlement: async () =>
		toEntitlement(findSubscription(await getPurchases()), Date.now()),
	onChange(handler) {
		const listener = store.addListener("onChange", handler);
		return () => listener.remove();
	},
	async openSubscriptionSettings() {
		await openURL(SUBSCRIPTIONS_URL);
	},
};
