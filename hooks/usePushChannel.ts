import { selectLinkedPlace } from "@/components/places/selectLinkedPlace";
import { checkPush, keepToken } from "@/push/registration";
import { queryClient } from "@/queries/client";
import { getWeatherKey } from "@/queries/weather";
import type { ReceivedPush } from "@/services/PushChannel";
import { useInstall } from "@/stores/install";
import { listPlaces, usePlaces } from "@/stores/places";
import { usePushChoices } from "@/stores/push";
import { router } from "expo-router";
import { useEffect } from "react";
import { useIsInForeground, useIsOnline } from "./useDeviceSignals";
import { useServices } from "./useServices";

/** Keeps the push token current, and answers pushes and taps on them. */
export function usePushChannel(): void {
	const { push, now } = useServices();
	const isOnboarded = useInstall((install) => install.isOnboarded);
	const isActive = useIsInForeground() && isOnboarded;
	const isOnline = useIsOnline();
	const isDeclined = usePushChoices((choices) => choices.isDeclined);

	// Permission changes while we are away, and a token needs the network.
	useEffect(() => {
		if (isActive) void checkPush(push);
	}, [push, isActive, isOnline, isDeclined]);
	useEffect(() => push.onTokenChange(keepToken), [push]);
	useEffect(() => push.onReceive(outdateWeather), [push]);
	useEffect(
		() =>
			push.onTap(({ placeId }) => {
				selectLinkedPlace(placeId, now());
				if (router.canDismiss()) router.dismissTo("/");
				else router.navigate("/");
			}),
		[push, now],
	);
}

/** Home must not contradict the push that lies over it. */
function outdateWeather({ placeId }: ReceivedPush): void {
	const place = listPlaces(usePlaces.getState()).find(
		({ id }) => id === placeId,
	);
	if (place)
		void queryClient.invalidateQueries({ queryKey: getWeatherKey(place) });
}
