import type { PurchaseProof } from "@coatcheck/core/plus/entitlement";

/** Names a subscription through all its renewals. Keep it out of logs. */
export interface PurchaseReference {
	store: PurchaseProof["store"];
	/** Opaque text of up to 2,000 characters. */
	id: string;
}

/** A `reason` is fit for a log: it never holds a proof or a reference. */
export type StoreVerdict =
	| {
			kind: "verified";
			reference: PurchaseReference;
			/** Grace included. Not after now if it lapsed, is unpaid or was refunded. */
			plusUntil: number;
	  }
	/** Forged, another app's or product's, or unknown to the store: it gives no Plus. */
	| { kind: "invalid"; reason: string }
	/** No usable answer: change nothing and ask again later. */
	| { kind: "unreachable"; reason: string }
	/** The server has no credentials for that store. */
	| { kind: "unconfigured"; reason: string };

/** The stores' word on a purchase, as of now. Neither call rejects or hangs. */
export interface StoreCheck {
	verify(proof: PurchaseProof): Promise<StoreVerdict>;
	recheck(reference: PurchaseReference): Promise<StoreVerdict>;
}
