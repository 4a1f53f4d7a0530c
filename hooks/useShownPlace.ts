import { getShownPlace, listPlaces, usePlaces } from "@/stores/places";
import type { Place } from "@coatcheck/core/places/place";
import { getSelectablePlaces } from "@coatcheck/core/plus/gate";
import { useShallow } from "zustand/react/shallow";
import { useAccess } from "./useAccess";

export function useShownPlace(): Place | undefined {
	const access = useAccess();
	return usePlaces((places) => getShownPlace(places, access));
}

export function useSelectablePlaces(): Place[] {
	const access = useAccess();
	return usePlaces(
		useShallow((places) => getSelectablePlaces(access, listPlaces(places))),
	);
}
