import type { Billing, Product } from "@/services/Billing";
import { createSavedStore, whenRestored } from "@/stores/savedStore";
import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { z } from "zod/v3";
import { DEV_PURCHASE_TOKENS } from "../scenarios";
import { readDevClock } from "./launch";
import { keysOf } from "./switches";

export const PLAN_LABELS = {
	none: "Not bought",
	monthly: "Monthly",
	yearly: "Yearly",
	lapsed: "Lapsed",
};

export const STORE_LABELS = {
	sells: "Sells",
	cancelled: "Buyer cancels",
	pending: "Awaits approval",
	declines: "Declines",
	restores: "Has one to restore",
	down: "Unreachable",
};

interface StoreSwitches {
	plan: keyof typeof PLAN_LABELS;
	store: keyof typeof STORE_LABELS;
	purchaseCount: number;
}

export const useStoreSwitches = createSavedStore<StoreSwitches>(
	"devStore",
	{
		plan: keysOf(PLAN_LABELS),
		store: keysOf(STORE_LABELS),
		purchaseCount: z.number(),
	},
	{ plan: "none", store: "sells", purchaseCount: 0 },
);

const PRODUCTS: Product[] = [
	{
		id: PRODUCT_IDS.monthly,
		period: "monthly",
		priceString: "£1.49",
		offer: null,
	},
	{
		id: PRODUCT_IDS.yearly,
		period: "yearly",
		priceString: "£9.99",
		offer: "First week free",
	},
];

const PAYMENT_SHEET_MS = 300;

async function reachStore(): Promise<StoreSwitches> {
	await whenRestored(useStoreSwitches);
	const switches = useStoreSwitches.getState();
	if (switches.store === "down")
		throw new Error("The dev store is switched off");
	return switches;
}

/** A store that does whatever the dev panel says. */
export const devBilling: Billing = {
	getProducts: () => reachStore().then(() => PRODUCTS),
	async buy(id) {
		const { store } = await reachStore();
		useStoreSwitches.setState(({ purchaseCount }) => ({
			purchaseCount: purchaseCount + 1,
		}));
		await new Promise((resolve) => setTimeout(resolve, PAYMENT_SHEET_MS));
		if (store === "declines")
			throw new Error("The dev store declined the payment");
		if (store === "cancelled" || store === "pending") return store;
		useStoreSwitches.setState({
			plan: id === PRODUCT_IDS.yearly ? "yearly" : "monthly",
		});
		return "purchased";
	},
	async restore() {
		if ((await reachStore()).store === "restores")
			useStoreSwitches.setState({ plan: "yearly" });
	},
	async getEntitlement() {
		const { plan } = await reachStore();
		const period = plan === "monthly" || plan === "yearly" ? plan : null;
		const purchaseToken = period
			? DEV_PURCHASE_TOKENS.active
			: DEV_PURCHASE_TOKENS.ended;
		return {
			isPlus: period !== null,
			period,
			productId: period && PRODUCT_IDS[period],
			expiresAt: period && toInstant(readDevClock() + 30 * DAY_MS),
			willRenew: period !== null,
			lastCheckedAt: toInstant(readDevClock()),
			proof: plan === "none" ? null : { store: "google", purchaseToken },
		};
	},
	onChange: (handler) => useStoreSwitches.subscribe(handler),
	// As if the user had cancelled there and the period had run out.
	openSubscriptionSettings: async () =>
		void useStoreSwitches.setState({ plan: "lapsed" }),
};
