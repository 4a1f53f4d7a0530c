import { useAccess } from "@/hooks/useAccess";
import { listPlaces, selectPlace, usePlaces } from "@/stores/places";
import { getLinkedPlace } from "@coatcheck/core/plus/gate";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

/** Where pushes and widgets link to. It picks the place and moves on to Home. */
export default function PlaceLinkScreen(): null {
	const { id } = useLocalSearchParams<{ id: string }>();
	const access = useAccess();
	useFocusEffect(
		useCallback(() => {
			selectPlace(
				getLinkedPlace(access, listPlaces(usePlaces.getState()), id)?.id ??
					null,
			);
			router.dismissTo("/");
		}, [access, id]),
	);
	return null;
}
