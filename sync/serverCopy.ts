import type { InstallResources } from "@/services/Backend";
import { useInstall } from "@/stores/install";
import { listPlaces, usePlaces } from "@/stores/places";
import { usePlus } from "@/stores/plus";
import { isUnread } from "@/stores/savedStore";
import { useNotificationPrefs, useSettings } from "@/stores/settings";
import type { InstallBody } from "@coatcheck/core/api/installs";
import { roundPosition } from "@coatcheck/core/places/position";
import { displayPrefsSchema } from "@coatcheck/core/prefs/display";
import { toInstant } from "@coatcheck/core/time/instant";
import { Platform } from "react-native";

/** All that the server should hold about this install. */
export interface ServerCopy extends Partial<InstallResources> {
	install: Omit<InstallBody, "installId">;
}

/** Null until onboarding is done: nothing is registered before that. */
export function readServerCopy(): ServerCopy | null {
	const { isOnboarded, firstLaunchAt, pushToken } = useInstall.getState();
	if (!isOnboarded) return null;
	return {
		install: {
			platform: Platform.select({
				ios: "ios",
				android: "android",
				default: "web",
			}),
			firstLaunchAt: toInstant(firstLaunchAt),
			pushToken,
		},
		purchase: usePlus.getState().proof ?? undefined,
		prefs: readPrefs(),
		places: readPlaces(),
	};
}

function readPrefs(): ServerCopy["prefs"] {
	if (isUnread(useNotificationPrefs) || isUnread(useSettings)) return undefined;
	return {
		...useNotificationPrefs.getState(),
		...displayPrefsSchema.parse(useSettings.getState()),
	};
}

function readPlaces(): ServerCopy["places"] {
	if (isUnread(usePlaces)) return undefined;
	return listPlaces(usePlaces.getState()).map((place) => ({
		...place,
		...roundPosition(place),
	}));
}

export function onServerCopyChange(listener: () => void): void {
	for (const store of [
		useInstall,
		usePlus,
		useNotificationPrefs,
		useSettings,
		usePlaces,
	]) {
		// What another tab saved is that tab's to send.
		store.subscribe(() => store.persist.hasHydrated() && listener());
	}
}
