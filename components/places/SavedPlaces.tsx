import type { Place } from "@coatcheck/core/places/place";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ROW_PADDING, SavedPlaceRow } from "./SavedPlaceRow";
import { useSorting } from "./useDragToSort";

interface SavedPlacesProps {
	places: Place[];
	onRemove(place: Place): void;
}

export function SavedPlaces({ places, onRemove }: SavedPlacesProps): ReactNode {
	const [movingId, setMovingId] = useState<string | null>(null);
	const sorting = useSorting(places.map(({ id }) => id));
	return (
		<GestureHandlerRootView style={styles.list}>
			{places.map((place, index) => (
				<SavedPlaceRow
					key={place.id}
					place={place}
					index={index}
					count={places.length}
					sorting={sorting}
					isMoving={place.id === movingId}
					onMoving={(isMoving) => setMovingId(isMoving ? place.id : null)}
					onRemove={() => onRemove(place)}
				/>
			))}
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	list: {
		marginVertical: -ROW_PADDING.paddingVertical,
		marginHorizontal: -ROW_PADDING.paddingHorizontal,
	},
});
