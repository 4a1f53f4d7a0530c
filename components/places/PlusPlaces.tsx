import { Page } from "@/components/frame/Page";
import { UseMyLocation } from "@/components/location/UseMyLocation";
import { PushNotice } from "@/components/notifications/PushNotice";
import { EmptyState } from "@/components/ui/EmptyState";
import {
	addPlace,
	getCurrentLocation,
	movePlace,
	removePlace,
	usePlaces,
} from "@/stores/places";
import {
	MAX_SAVED_PLACES,
	PLACES_FULL,
	type Place,
} from "@coatcheck/core/places/place";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { PlaceRow } from "./PlaceRow";
import { Remark } from "./Remark";
import { SavedPlaces } from "./SavedPlaces";

interface Removal {
	place: Place;
	index: number;
}

const NO_REMOVALS: Removal[] = [];

export function PlusPlaces(): ReactNode {
	const current = usePlaces(getCurrentLocation);
	const saved = usePlaces((places) => places.saved);
	const [isRefused, setIsRefused] = useState(false);
	const [removals, setRemovals] = useState(NO_REMOVALS);
	const lastRemoval = removals.at(-1);
	useFocusEffect(
		useCallback(
			() => () => {
				setIsRefused(false);
				setRemovals(NO_REMOVALS);
			},
			[],
		),
	);

	function handleAdd(): void {
		if (saved.length < MAX_SAVED_PLACES) router.push("/search");
		else setIsRefused(true);
	}

	function handleRemove(place: Place): void {
		removePlace(place.id);
		setIsRefused(false);
		setRemovals([...removals, { place, index: saved.indexOf(place) }]);
	}

	function handleUndo({ place, index }: Removal): void {
		addPlace(place);
		movePlace(place.id, index);
		setRemovals(removals.slice(0, -1));
	}

	return (
		<>
			<Page
				title="Places"
				gap={16}
				caption={`${saved.length} of ${MAX_SAVED_PLACES} saved`}
				action={{ name: "add", label: "Add", onPress: handleAdd }}
			>
				<PushNotice />
				{current ? <PlaceRow place={current} /> : <UseMyLocation />}
				{saved.length > 0 ? (
					<SavedPlaces places={saved} onRemove={handleRemove} />
				) : (
					<EmptyState
						title="No saved places yet"
						text="Keep up to four: work, family, your next trip."
						action={{ label: "Add a place", onPress: handleAdd }}
					/>
				)}
			</Page>
			{isRefused && <Remark text={PLACES_FULL} />}
			{lastRemoval && (
				<Remark
					text={`Removed ${lastRemoval.place.name}`}
					action={{ label: "Undo", onPress: () => handleUndo(lastRemoval) }}
				/>
			)}
		</>
	);
}
