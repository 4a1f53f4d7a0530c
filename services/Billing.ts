import type {
	Entitlement,
	Period,
	PurchaseProof,
} from "@coatcheck/core/plus/entitlement";

export interface Product {
	id: string;
	period: Period;
	priceString: string;
	/** Such as "First week free", only when this buyer can have it. */
	offer: string | null;
}

export type PurchaseOutcome = "purchased" | "cancelled" | "pending";

export interface ProvenEntitlement extends Entitlement {
	proof: PurchaseProof | null;
}

/** The app store's own billing. Every call rejects on failure. */
export interface Billing {
	getProducts(): Promise<Product[]>;
	buy(id: string): Promise<PurchaseOutcome>;
	restore(): Promise<void>;
	getEntitlement(): Promise<ProvenEntitlement>;
	/** Fires when a purchase completes or ends outside `buy`. */
	onChange(handler: () => void): () => void;
	openSubscriptionSettings(): Promise<void>;
}
