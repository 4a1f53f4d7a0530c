import { loadWeather } from "@/queries/weather";
import type { Services } from "@/services/Services";
import { useLocationChoices, useLocationStatus } from "@/stores/location";
import { createPlace, listPlaces, usePlaces } from "@/stores/places";
import { UNNAMED_PLACE, type Town } from "@coatcheck/core/places/place";
import { roundPosition, type Position } from "@coatcheck/core/places/position";

/**
 * Changes name, zone and weather in one step, or not at all. `isWanted` is asked
 * after each reply, since permission can go while it is on its way.
 */
export async function moveCurrentPlace(
	services: Services,
	{ lat, lon }: Position,
	isWanted: () => boolean,
): Promise<void> {
	// The name comes first because the weather's days depend on its zone.
	const nearest = await services.placeSearch
		.findNearest(roundPosition({ lat, lon }))
		.catch(() => null);
	if (!isWanted()) return;
	const town: Town = {
		...(nearest ?? {
			region: null,
			country: "",
			countryName: "",
			timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
		}),
		name: nearest?.name ?? UNNAMED_PLACE,
		lat,
		lon,
	};
	const snapshot = await loadWeather(services, town).catch(() => null);
	if (!isWanted()) return;

	const places = usePlaces.getState();
	const hasMoveFailed = !snapshot && listPlaces(places).length > 0;
	useLocationStatus.setState({ hasMoveFailed });
	if (hasMoveFailed) return;

	const previous = places.current ?? createPlace(town, services.now());
	useLocationChoices.setState({ needsName: nearest === null });
	usePlaces.setState({
		current: { ...previous, ...town, isCurrentLocation: true },
		isCurrentInUse: true,
	});
}
