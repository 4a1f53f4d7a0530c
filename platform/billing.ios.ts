import { appStoreBilling as store } from "@/modules/app-store-billing/AppStoreBilling";
import type { Billing } from "@/services/Billing";
import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { findSubscription, listProducts } from "./purchases/appStoreRules";
import { toEntitlement } from "./purchases/toEntitlement";
import { withinTimeLimit } from "./withinTimeLimit";

export const billing: Billing = {
	async getProducts() {
		const ids = Object.values(PRODUCT_IDS);
		return listProducts(await withinTimeLimit(store.getProducts(ids)));
	},
	async buy(id) {
		const outcome = await store.purchase(id);
		// The buyer may have paid, so it did not fail. It unlocks nothing until verified.
		return outcome === "unverified" ? "purchased" : outcome;
	},
	restore: () => store.sync(),
	async getEntitlement() {
		const transactions = await withinTimeLimit(store.getCurrentEntitlements());
		const now = Date.now();
		return toEntitlement(findSubscription(transactions, now), now);
	},
	onChange(handler) {
		const listener = store.addListener("onChange", handler);
		return () => listener.remove();
	},
	openSubscriptionSettings: () => store.showManageSubscriptions(),
};
