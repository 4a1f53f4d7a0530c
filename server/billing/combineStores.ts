import { nameFault } from "../vendors/Network";
import type { PurchaseReference, StoreCheck, StoreVerdict } from "./StoreCheck";
import type { StoreClient } from "./StoreClient";

type Store = PurchaseReference["store"];

const STORE_NAMES: Record<Store, string> = {
	apple: "The App Store",
	google: "Google Play",
};

export function combineStores(
	clients: Record<Store, StoreClient | null>,
): StoreCheck {
	async function ask(
		store: Store,
		question: (client: StoreClient) => Promise<StoreVerdict>,
	): Promise<StoreVerdict> {
		const client = clients[store];
		const name = STORE_NAMES[store];
		if (!client)
			return { kind: "unconfigured", reason: `${name} is not set up here` };
		return question(client).catch((error: unknown) => ({
			kind: "unreachable",
			reason: `${name} gave no usable answer (${nameFault(error)})`,
		}));
	}

	return {
		verify: (proof) =>
			ask(proof.store, (client) =>
				client.verify(
					proof.store === "apple"
						? proof.signedTransaction
						: proof.purchaseToken,
				),
			),
		recheck: ({ store, id }) => ask(store, (client) => client.recheck(id)),
	};
}
