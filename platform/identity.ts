import type { Identity } from "@/services/Identity";
import { onWriteByOtherTab } from "@/stores/otherTabs";
import { trackSave } from "@/stores/storageHealth";
import { installIdSchema } from "@coatcheck/core/api/installs";
import { toInstant } from "@coatcheck/core/time/instant";
import { randomUUID } from "expo-crypto";
import { readSecret, writeSecret } from "./vault";

const ID_KEY = "coatcheck.installId";
const FIRST_LAUNCH_KEY = "coatcheck.firstLaunch";

let installId: Promise<string> | null = null;
onWriteByOtherTab(ID_KEY, () => (installId = null));

async function makeId(): Promise<string> {
	const id = randomUUID();
	await trackSave(ID_KEY, () => writeSecret(ID_KEY, id));
	return id;
}

async function loadId(): Promise<string> {
	return installIdSchema.safeParse(await readSecret(ID_KEY)).data ?? makeId();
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
	async getFirstLaunch(now) {
		const stored = Date.parse((await readSecret(FIRST_LAUNCH_KEY)) ?? "");
		if (stored > 0) return stored;
		await trackSave(FIRST_LAUNCH_KEY, () =>
			writeSecret(FIRST_LAUNCH_KEY, toInstant(now)),
		);
		return now;
	},
};
