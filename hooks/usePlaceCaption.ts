import { weatherQuery } from "@/queries/weather";
import { useNow } from "@/stores/clock";
import { useSettings } from "@/stores/settings";
import type { Place } from "@coatcheck/core/places/place";
import { describePlace } from "@coatcheck/core/wording/placeCaption";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { useIsInForeground } from "./useDeviceSignals";
import { useServices } from "./useServices";

/** The line under a place's name. It fetches only while it can be seen, and no air. */
export function usePlaceCaption(place: Place): string {
	const now = useNow();
	const prefs = useSettings();
	const isFocused = useIsFocused();
	const isInForeground = useIsInForeground();
	const { data: snapshot } = useQuery({
		...weatherQuery(useServices(), place),
		enabled: isFocused && isInForeground,
	});
	return useMemo(
		() => describePlace(place, snapshot, prefs, now),
		[place, snapshot, prefs, now],
	);
}
