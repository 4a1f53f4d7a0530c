import type { Place } from "@coatcheck/core/places/place";
import { useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";
import { DraggableRows } from "./DraggableRows";
import {
	ROW_GAP,
	SavedPlaceRow,
	type SavedPlaceRowProps,
} from "./SavedPlaceRow";

interface SavedPlacesProps {
	places: Place[];
	onRemove(place: Place): void;
}

export function SavedPlaces({ places, onRemove }: SavedPlacesProps): ReactNode {
	const [movingId, setMovingId] = useState<string | null>(null);
	// Starting the gesture libraries takes longer than drawing the list, so it comes second.
	const isDraggable = useDeferredValue(places.length > 1, false);
	const rows = places.map((place, index): SavedPlaceRowProps => ({
		place,
		index,
		count: places.length,
		isMoving: place.id === movingId,
		onMoving: (isMoving) => setMovingId(isMoving ? place.id : null),
		onRemove: () => onRemove(place),
	}));

	if (isDraggable) return <DraggableRows rows={rows} />;
	return (
		<View style={{ gap: ROW_GAP }}>
			{rows.map((row) => (
				<SavedPlaceRow key={row.place.id} {...row} />
			))}
		</View>
	);
}
