import type { Identity } from "@/services/Identity";
import { trackSave } from "@/stores/storageHealth";
import { installIdSchema } from "@coatcheck/core/api/installs";
import { randomUUID } from "expo-crypto";
import { readSecret, writeSecret } from "./vault";

const KEY = "coatcheck.installId";

let installId: Promise<string> | null = null;

async function makeId(): Promise<string> {
	const id = randomUUID();
	await trackSave(KEY, writeSecret(KEY, id));
	return id;
}

async function loadId(): Promise<string> {
	return installIdSchema.safeParse(await readSecret(KEY)).data ?? makeId();
}

export const identity: Identity = {
	getInstallId() {
		installId ??= loadId().catch((error: unknown) => {
			// A locked keychain still holds the id: ask again later, never replace it.
			installId = null;
			throw error;
		});
		return installId;
	},
	async renewInstallId() {
		installId = makeId();
		await installId;
	},
};
