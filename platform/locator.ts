import type { LocationAccess, Locator } from "@/services/Locator";
import * as Location from "expo-location";
import { toFix } from "./toFix";

const COARSE = {
	accuracy: Location.Accuracy.Low,
	mayShowUserSettingsDialog: false,
};

/** Well under the 1 km that counts as a move, so that small steps add up. */
const REPORT_EVERY_METRES = 250;

async function readAccess(
	permission: Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
	try {
		const { granted, status, canAskAgain } = await permission;
		// iOS reports switched-off services as a denial, so look at them first.
		if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
		if (granted) return "granted";
		if (status === Location.PermissionStatus.UNDETERMINED) return "notAsked";
		return canAskAgain ? "denied" : "blocked";
	} catch {
		return "denied";
	}
}

export const locator: Locator = {
	getAccess: () => readAccess(Location.getForegroundPermissionsAsync()),
	requestAccess: () => readAccess(Location.requestForegroundPermissionsAsync()),
	async getLastKnownFix() {
		const location = await Location.getLastKnownPositionAsync().catch(
			() => null,
		);
		return location && toFix(location);
	},
	watch(onFix, onEnd) {
		const subscription = Location.watchPositionAsync(
			{ ...COARSE, distanceInterval: REPORT_EVERY_METRES },
			(location) => onFix(toFix(location)),
			onEnd,
		).catch(onEnd);
		return () => void subscription.then((watch) => watch?.remove());
	},
};
