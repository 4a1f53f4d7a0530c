import { selectLinkedPlace } from "@/components/places/selectLinkedPlace";
import { useServices } from "@/hooks/useServices";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

/** Where widgets link to. It picks the place and moves on to Home. */
export default function PlaceLinkScreen(): null {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { now } = useServices();
	useFocusEffect(
		useCallback(() => {
			selectLinkedPlace(id, now());
			router.dismissTo("/");
		}, [id, now]),
	);
	return null;
}
