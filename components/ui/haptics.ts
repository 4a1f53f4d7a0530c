import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

// A device without a motor rejects, and that is no news to anyone.
const ignore = (): void => {};

export function feelPress(): void {
	impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelTick(): void {
	selectionAsync().catch(ignore);
}
