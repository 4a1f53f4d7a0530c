import { restoreCache } from "@/queries/savedCache";
import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { useLocationChoices } from "@/stores/location";
import { useOutbox } from "@/stores/outbox";
import { usePlaces } from "@/stores/places";
import { usePlus } from "@/stores/plus";
import { whenRestored } from "@/stores/savedStore";
import { useNotificationPrefs, useSettings } from "@/stores/settings";

const STORES = [
	useInstall,
	useSettings,
	useNotificationPrefs,
	usePlaces,
	usePlus,
	useLocationChoices,
	useOutbox,
];

let restoring: Promise<unknown> | undefined;

/** Loads all saved state, once. Screens and headless tasks both wait for it. */
export async function restoreState(services: Services): Promise<void> {
	restoring ??= Promise.all([
		restoreCache(services.now()),
		...STORES.map(whenRestored),
	]);
	await restoring;
}
