import { DAY_MS } from "@coatcheck/core/time/durations";
import { combineStores } from "@coatcheck/server/billing/combineStores";
import type {
	PurchaseReference,
	StoreCheck,
} from "@coatcheck/server/billing/StoreCheck";
import type { StoreClient } from "@coatcheck/server/billing/StoreClient";
import { DEV_PURCHASE_TOKENS } from "../scenarios";

export function believeDevStore(now: () => number): StoreCheck {
	function standInFor(store: PurchaseReference["store"]): StoreClient {
		const ask: StoreClient["recheck"] = async (id) => {
			if (!Object.values(DEV_PURCHASE_TOKENS).includes(id))
				return { kind: "invalid", reason: "Not from the dev store" };
			const isActive = id === DEV_PURCHASE_TOKENS.active;
			const plusUntil = now() + (isActive ? 30 * DAY_MS : 0);
			return { kind: "verified", reference: { store, id }, plusUntil };
		};
		return { verify: ask, recheck: ask };
	}
	return combineStores({
		apple: standInFor("apple"),
		google: standInFor("google"),
	});
}
