import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { movePlace } from "@/stores/places";
import type { Place } from "@coatcheck/core/places/place";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
	GestureDetector,
	GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { MoveButtons } from "./MoveButtons";
import { PlaceRow } from "./PlaceRow";
import { useSortableRow, useSorting, type Sorting } from "./useDragToSort";

interface SavedPlacesProps {
	places: Place[];
	onRemove(place: Place): void;
}

/** A row's handle can be dragged, or pressed for buttons that do the same. */
export function SavedPlaces({ places, onRemove }: SavedPlacesProps): ReactNode {
	const sorting = useSorting(places.map(({ id }) => id));
	const [movingId, setMovingId] = useState<string | null>(null);
	return (
		<GestureHandlerRootView style={styles.list}>
			{places.map((place) => (
				<SavedPlace
					key={place.id}
					place={place}
					sorting={sorting}
					isMoving={place.id === movingId}
					onMoving={(isMoving) => setMovingId(isMoving ? place.id : null)}
					onRemove={() => onRemove(place)}
				/>
			))}
		</GestureHandlerRootView>
	);
}

interface SavedPlaceProps {
	place: Place;
	sorting: Sorting;
	/** The move buttons stand in for the toggles. */
	isMoving: boolean;
	onMoving(isMoving: boolean): void;
	onRemove(): void;
}

function SavedPlace({
	place,
	sorting,
	isMoving,
	onMoving,
	onRemove,
}: SavedPlaceProps): ReactNode {
	const { gesture, style, onLayout, wasDragged } = useSortableRow(
		sorting,
		place.id,
		movePlace,
	);
	const count = sorting.ids.length;
	const index = sorting.ids.indexOf(place.id);
	const canSort = count > 1;

	const buttons = (
		<>
			<IconButton
				name="close"
				size={24}
				tone="grey"
				label={`Remove ${place.name}`}
				onPress={onRemove}
			/>
			{canSort && (
				<GestureDetector gesture={gesture}>
					<View collapsable={false}>
						<Touchable
							role="button"
							label={`Sort ${place.name}`}
							aria-expanded={isMoving}
							onPressIn={() => wasDragged.set(false)}
							onPress={() => onMoving(!isMoving && !wasDragged.get())}
							style={styles.handle}
						>
							<Icon name={isMoving ? "check" : "drag-handle"} />
						</Touchable>
					</View>
				</GestureDetector>
			)}
		</>
	);
	return (
		<Animated.View onLayout={onLayout} style={[styles.row, style]}>
			<PlaceRow
				place={place}
				buttons={buttons}
				controls={
					isMoving && canSort ? (
						<MoveButtons place={place} index={index} count={count} />
					) : undefined
				}
			/>
		</Animated.View>
	);
}

// Rows are spaced by padding, so that a held one covers what it passes over.
const styles = StyleSheet.create({
	list: { marginVertical: -8, marginHorizontal: -12 },
	row: { paddingVertical: 8, paddingHorizontal: 12 },
	handle: { alignItems: "center" },
});
