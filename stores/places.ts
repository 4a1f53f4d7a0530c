import { soundRows } from "@coatcheck/core/api/lenient";
import {
	findSaveRefusal,
	MAX_SAVED_PLACES,
	placeSchema,
	type Place,
	type Town,
} from "@coatcheck/core/places/place";
import { getSelectablePlaces, type Access } from "@coatcheck/core/plus/gate";
import { toInstant } from "@coatcheck/core/time/instant";
import { randomUUID } from "expo-crypto";
import { z } from "zod/v3";
import { createSavedStore } from "./savedStore";

export interface Places {
	/** Where the device last was, unrounded. Kept while unused, for its toggles. */
	current: Place | null;
	isCurrentInUse: boolean;
	/** In sort order. Without Plus, the first is the manual place. */
	saved: Place[];
	selectedId: string | null;
}

export const usePlaces = createSavedStore<Places>(
	"places",
	{
		current: placeSchema.nullable(),
		isCurrentInUse: z.boolean(),
		saved: soundRows(placeSchema),
		selectedId: z.string().nullable(),
	},
	{ current: null, isCurrentInUse: false, saved: [], selectedId: null },
);

export function getCurrentLocation({
	current,
	isCurrentInUse,
}: Places): Place | null {
	return isCurrentInUse ? current : null;
}

export function listPlaces(places: Places): Place[] {
	const current = getCurrentLocation(places);
	return current ? [current, ...places.saved] : places.saved;
}

export function getShownPlace(
	places: Places,
	access: Access,
): Place | undefined {
	const selectable = getSelectablePlaces(access, listPlaces(places));
	return selectable.find(({ id }) => id === places.selectedId) ?? selectable[0];
}

export function createPlace(town: Town, now: number): Place {
	return {
		...town,
		id: randomUUID(),
		isCurrentLocation: false,
		sortOrder: 0,
		alertsEnabled: true,
		summariesEnabled: true,
		createdAt: toInstant(now),
	};
}

export function selectPlace(id: string | null): void {
	usePlaces.setState({ selectedId: id });
}

function setSaved(saved: Place[]): void {
	usePlaces.setState({
		saved: saved.map((place, sortOrder) => ({ ...place, sortOrder })),
	});
}

/** Returns why the place was refused, if it was. */
export function addPlace(place: Place): string | null {
	const { saved } = usePlaces.getState();
	const refusal = findSaveRefusal(saved, place);
	if (refusal === null) setSaved([...saved, place]);
	return refusal;
}

/** What a new manual place would replace. Places from Plus stay while there is room. */
export function getReplacedPlace(
	{ saved }: Places,
	{ hasLapsed }: Access,
): Place | undefined {
	return hasLapsed && saved.length < MAX_SAVED_PLACES ? undefined : saved[0];
}

/** The one place of a user with neither Plus nor a position. */
export function setManualPlace(
	place: Place,
	replaced: Place | undefined,
): void {
	const { saved } = usePlaces.getState();
	const twin = saved.find((each) => findSaveRefusal([each], place) !== null);
	if (twin) movePlace(twin.id, 0);
	else setSaved([place, ...saved.filter((each) => each !== replaced)]);
	usePlaces.setState({ isCurrentInUse: false, selectedId: null });
}

export function removePlace(id: string): void {
	setSaved(usePlaces.getState().saved.filter((place) => place.id !== id));
}

export function movePlace(id: string, toIndex: number): void {
	const { saved } = usePlaces.getState();
	const others = saved.filter((place) => place.id !== id);
	others.splice(toIndex, 0, ...saved.filter((place) => place.id === id));
	setSaved(others);
}

export function setPlaceToggles(
	id: string,
	toggles: Partial<Pick<Place, "alertsEnabled" | "summariesEnabled">>,
): void {
	const update = (place: Place): Place =>
		place.id === id ? { ...place, ...toggles } : place;
	usePlaces.setState(({ current, saved }) => ({
		current: current && update(current),
		saved: saved.map(update),
	}));
}
