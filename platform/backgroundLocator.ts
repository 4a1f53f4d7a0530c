import type { BackgroundLocator } from "@/services/Locator";
import { MOVE_KM, type Fix } from "@coatcheck/core/location/planRefresh";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { toFix } from "./toFix";

const TASK = "coatcheck.followInBackground";

/** Call it while the entry file loads: a background launch mounts no screen. */
export function createBackgroundLocator(
	onFix: (fix: Fix) => Promise<void>,
): BackgroundLocator | null {
	defineTask<{ locations: Location.LocationObject[] }>(
		TASK,
		async ({ data, error }) => {
			const latest = error ? undefined : data.locations.at(-1);
			if (latest) await onFix(toFix(latest));
		},
	);

	return {
		hasAccess: async () =>
			(await Location.getBackgroundPermissionsAsync()).granted,
		requestAccess: async () =>
			(await Location.requestBackgroundPermissionsAsync()).granted,
		async setRunning(isRunning) {
			if (isRunning === (await Location.hasStartedLocationUpdatesAsync(TASK)))
				return;
			if (!isRunning) return Location.stopLocationUpdatesAsync(TASK);
			await Location.startLocationUpdatesAsync(TASK, {
				accuracy: Location.Accuracy.Low,
				distanceInterval: MOVE_KM * 1000,
				timeInterval: 5 * MINUTE_MS,
				// iOS would not resume paused updates until the app is opened.
				pausesUpdatesAutomatically: false,
			});
		},
	};
}
