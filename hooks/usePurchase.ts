import { checkEntitlement } from "@/plus/checkEntitlement";
import type { Billing } from "@/services/Billing";
import { useRef, useState } from "react";

const MESSAGES = {
	cancelled: "Purchase cancelled. You weren't charged.",
	pending:
		"Your purchase is waiting for approval. Plus unlocks as soon as it goes through.",
	failed: "The purchase didn't go through. Please try again.",
	unconfirmed:
		"The store hasn't confirmed your purchase yet. Try Restore in a moment.",
	nothingToRestore: "This store account has no subscription to restore.",
	restoreFailed: "We couldn't reach the store to restore. Please try again.",
};
type Setback = keyof typeof MESSAGES;

interface Purchase {
	buy(productId: string): void;
	restore(): void;
	isBusy: boolean;
	/** Why the last try did not unlock Plus. */
	message: string | null;
}

export function usePurchase(billing: Billing): Purchase {
	const [state, setState] = useState<Setback | "busy" | null>(null);
	// State alone would let through a second tap in the same frame.
	const isRunning = useRef(false);

	async function run(
		attempt: () => Promise<Setback | null>,
		onFailure: Setback,
	): Promise<void> {
		if (isRunning.current) return;
		isRunning.current = true;
		setState("busy");
		setState(await attempt().catch(() => onFailure));
		isRunning.current = false;
	}

	return {
		buy: (productId) =>
			run(async () => {
				const outcome = await billing.buy(productId);
				if (outcome !== "purchased") return outcome;
				return (await checkEntitlement(billing).catch(() => false))
					? null
					: "unconfirmed";
			}, "failed"),
		restore: () =>
			run(async () => {
				await billing.restore();
				return (await checkEntitlement(billing)) ? null : "nothingToRestore";
			}, "restoreFailed"),
		isBusy: state === "busy",
		message: state === null || state === "busy" ? null : MESSAGES[state],
	};
}
