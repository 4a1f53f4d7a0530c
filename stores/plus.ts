import {
	entitlementSchema,
	purchaseProofSchema,
	type Entitlement,
	type PurchaseProof,
} from "@coatcheck/core/plus/entitlement";
import {
	getAccessUntilRecheck,
	type Access,
	type Standing,
} from "@coatcheck/core/plus/gate";
import { z } from "zod/v3";
import { useInstall } from "./install";
import { createSavedStore } from "./savedStore";

export interface Plus {
	/** The store's last answer. */
	entitlement: Entitlement | null;
	proof: PurchaseProof | null;
	/** The stores stop listing a subscription that has ended, so we remember. */
	hadPlus: boolean;
}

export const usePlus = createSavedStore<Plus>(
	"plus",
	{
		entitlement: entitlementSchema.nullable(),
		proof: purchaseProofSchema.nullable(),
		hadPlus: z.boolean(),
	},
	{ entitlement: null, proof: null, hadPlus: false },
);

export function getPlusUntil({
	entitlement,
	hadPlus,
}: Plus): Standing["plusUntil"] {
	if (!entitlement?.isPlus) return hadPlus ? -Infinity : null;
	return entitlement.expiresAt === null
		? Infinity
		: Date.parse(entitlement.expiresAt);
}

export function readWillRenew(): boolean {
	const { entitlement } = usePlus.getState();
	return Boolean(entitlement?.isPlus && entitlement.willRenew);
}

export function readStanding(): Standing {
	return {
		firstLaunchAt: useInstall.getState().firstLaunchAt,
		plusUntil: getPlusUntil(usePlus.getState()),
	};
}

export function readAccessUntilRecheck(now: number): Access {
	const standing = { ...readStanding(), willRenew: readWillRenew() };
	return getAccessUntilRecheck(standing, now);
}
