import type { Place } from "../places/place";
import {
	getAccessUntilRecheck,
	getLinkedPlace,
	mayUse,
	sortPlaces,
	type Standing,
} from "../plus/gate";
import type { DisplayPrefs } from "../prefs/display";
import type { Snapshot } from "../weather/snapshot";

/** Everything that widgets are made from. */
export interface WidgetFacts extends Standing {
	willRenew: boolean;
	prefs: DisplayPrefs;
	places: readonly Place[];
	/** By place id. */
	snapshots: Readonly<Record<string, Snapshot | undefined>>;
}

/** What a widget is set to: a saved place, or whichever place is the current one. */
export type WidgetChoice = Pick<Place, "id" | "name">;

export const CURRENT_PLACE: WidgetChoice = {
	id: "current",
	name: "Current place",
};

export function listWidgetChoices(
	facts: WidgetFacts,
	time: number,
): WidgetChoice[] {
	if (!mayUse(getAccessUntilRecheck(facts, time), "widgetPerPlace"))
		return [CURRENT_PLACE];
	const saved = sortPlaces(facts.places).filter(
		(place) => !place.isCurrentLocation,
	);
	return [CURRENT_PLACE, ...saved.map(({ id, name }) => ({ id, name }))];
}

/** The place whose weather a widget may show. */
export function getWidgetPlace(
	facts: WidgetFacts,
	choiceId: string,
	time: number,
): Place | undefined {
	const access = getAccessUntilRecheck(facts, time);
	return mayUse(access, "widget")
		? getLinkedPlace(access, facts.places, choiceId)
		: undefined;
}
