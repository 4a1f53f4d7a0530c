import { INTERNET, type Network } from "../vendors/Network";
import { createAppStore } from "./appStore";
import { combineStores } from "./combineStores";
import { createPlayStore } from "./playStore";
import type { BillingSettings } from "./settings";
import type { StoreCheck } from "./StoreCheck";

export function createStoreCheck(
	{ appStore, playStore }: BillingSettings,
	network: Network = INTERNET,
): StoreCheck {
	const world = { network, now: Date.now };
	return combineStores({
		apple: appStore && createAppStore({ ...appStore, ...world }),
		google: playStore && createPlayStore({ ...playStore, ...world }),
	});
}
