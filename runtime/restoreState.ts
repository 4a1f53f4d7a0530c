import { restoreCache } from "@/queries/savedCache";
import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { useLocationChoices } from "@/stores/location";
import { useOutbox } from "@/stores/outbox";
import { usePlaces } from "@/stores/places";
import { usePlus } from "@/stores/plus";
import { whenRestored } from "@/stores/savedStore";
import { useNotificationPrefs, useSettings } from "@/stores/settings";

let restoring: Promise<void> | undefined;

/** Loads all saved state, once. Screens and headless tasks both wait for it. */
export function restoreState(services: Services): Promise<void> {
	restoring ??= restore(services.now());
	return restoring;
}

async function restore(now: number): Promise<void> {
	const stores = [
		useInstall,
		useSettings,
		useNotificationPrefs,
		usePlaces,
		usePlus,
		useLocationChoices,
		useOutbox,
	];
	await Promise.all([restoreCache(now), ...stores.map(whenRestored)]);
	// The first launch starts the preview.
	if (useInstall.getState().firstLaunchAt === 0)
		useInstall.setState({ firstLaunchAt: now });
}
