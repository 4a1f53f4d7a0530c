import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

// A device without a motor rejects, and that is no news to anyone.
const ignore = (): void => {};

export function feelPress(): void {
	impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelTick(): void {
	// In a browser a tick lasts 50 ms, so those of a drag would merge into a buzz.
	if (Platform.OS !== "web") selectionAsync().catch(ignore);
}
