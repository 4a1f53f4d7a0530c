import { leaveCurrentLocation } from "@/location/refresher";
import { queryClient } from "@/queries/client";
import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { useLocationChoices, useLocationStatus } from "@/stores/location";
import { useOutbox } from "@/stores/outbox";
import { usePlaces } from "@/stores/places";
import { usePushChoices } from "@/stores/push";
import { useNotificationPrefs, useSettings } from "@/stores/settings";
import type { StoreApi } from "zustand";

/** Only the first-launch date and the store's purchase remain. */
export async function deleteAllData({ identity }: Services): Promise<void> {
	const installId = await identity.getInstallId();
	// Queued first, so that the server's copy goes even if the app dies midway.
	useOutbox.setState(({ deletions }) => ({
		settled: {},
		deletions: [...deletions, installId],
	}));
	const renewal = identity.renewInstallId();
	useInstall.setState({ isOnboarded: false, pushToken: null });
	leaveCurrentLocation();
	reset(usePlaces);
	reset(useSettings);
	reset(useNotificationPrefs);
	reset(usePushChoices);
	reset(useLocationChoices);
	reset(useLocationStatus);
	queryClient.clear();
	await renewal;
}

function reset<State>(store: StoreApi<State>): void {
	store.setState(store.getInitialState(), true);
}
