import { leaveCurrentLocation } from "@/location/refresher";
import { queryClient } from "@/queries/client";
import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { useLocationChoices, useLocationStatus } from "@/stores/location";
import { useOutbox } from "@/stores/outbox";
import { usePlaces } from "@/stores/places";
import { usePushChoices } from "@/stores/push";
import { eraseStore } from "@/stores/savedStore";
import { useNotificationPrefs, useSettings } from "@/stores/settings";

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
	eraseStore(usePlaces);
	eraseStore(useSettings);
	eraseStore(useNotificationPrefs);
	eraseStore(usePushChoices);
	eraseStore(useLocationChoices);
	useLocationStatus.setState(useLocationStatus.getInitialState());
	queryClient.clear();
	await renewal;
}
