import { listPlaces, selectPlace, usePlaces } from "@/stores/places";
import { readAccessUntilRecheck } from "@/stores/plus";
import { getLinkedPlace } from "@coatcheck/core/plus/gate";

/** Turns Home to the place that a push or a widget names, as far as the plan allows. */
export function selectLinkedPlace(placeId: string | null, now: number): void {
	const access = readAccessUntilRecheck(now);
	const places = listPlaces(usePlaces.getState());
	selectPlace(getLinkedPlace(access, places, placeId)?.id ?? null);
}
