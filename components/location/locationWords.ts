import type { LocationState } from "@/stores/location";
import { Platform } from "react-native";

export const LOCATION_WORDS: Record<
	LocationState,
	{ name: string; explanation: string }
> = {
	following: {
		name: "On",
		explanation: "The forecast follows you while the app is open.",
	},
	locating: { name: "On", explanation: "Finding where you are…" },
	noFix: {
		name: "No position",
		explanation: "We couldn't find where you are.",
	},
	notAsked: {
		name: "Off",
		explanation: "With your location, the forecast follows you.",
	},
	denied: {
		name: "Not allowed",
		explanation: "Coatcheck wasn't allowed to use your location.",
	},
	blocked: {
		name: "Blocked",
		explanation: `Location is blocked for Coatcheck. Allow it in ${
			Platform.OS === "web" ? "your browser's site settings" : "system settings"
		}.`,
	},
	servicesOff: {
		name: "Off on this device",
		explanation: "Location services are switched off on this device.",
	},
};
