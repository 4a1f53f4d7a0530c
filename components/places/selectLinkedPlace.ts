import { listPlaces, selectPlace, usePlaces } from "@/stores/places";
import { readStanding, readWillRenew } from "@/stores/plus";
import {
	getAccessUntilRecheck,
	getLinkedPlace,
} from "@coatcheck/core/plus/gate";

/** Turns Home to the place that a push or a widget names, as far as the plan allows. */
export function selectLinkedPlace(placeId: string | null, now: number): void {
	const access = getAccessUntilRecheck(
		{ ...readStanding(), willRenew: readWillRenew() },
		now,
	);
	const places = listPlaces(usePlaces.getState());
	selectPlace(getLinkedPlace(access, places, placeId)?.id ?? null);
}
