import { z } from "zod/v3";
import { instantSchema } from "../time/instant";

const periodSchema = z.enum(["monthly", "yearly"]);
export type Period = z.infer<typeof periodSchema>;

/** The same ids in both stores. */
export const PRODUCT_IDS: Record<Period, string> = {
	monthly: "coatcheck.plus.monthly",
	yearly: "coatcheck.plus.yearly",
};

export const entitlementSchema = z.object({
	isPlus: z.boolean(),
	productId: z.string().nullable(),
	period: periodSchema.nullable(),
	/** Null where the store gives the device no date, as on Android. */
	expiresAt: instantSchema.nullable(),
	willRenew: z.boolean(),
	lastCheckedAt: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** What the server can check with the store. It takes nothing else as Plus. */
export const purchaseProofSchema = z.discriminatedUnion("store", [
	z.object({
		store: z.literal("apple"),
		signedTransaction: z
			.string()
			.max(12_000)
			.regex(/^[\w.-]+$/),
	}),
	z.object({
		store: z.literal("google"),
		purchaseToken: z
			.string()
			.max(2_000)
			.regex(/^\w[\w.-]*$/),
	}),
]);
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
