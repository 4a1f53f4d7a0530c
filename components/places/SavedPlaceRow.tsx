import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { movePlace } from "@/stores/places";
import type { Place } from "@coatcheck/core/places/place";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { MoveButtons } from "./MoveButtons";
import { PlaceRow } from "./PlaceRow";
import { useSortableRow, type Sorting } from "./useDragToSort";

/** Rows are spaced by padding, so that a held one covers what it passes over. */
export const ROW_PADDING = { paddingVertical: 8, paddingHorizontal: 12 };

interface SavedPlaceRowProps {
	place: Place;
	index: number;
	count: number;
	sorting: Sorting;
	/** The handle was pressed, so the move buttons stand in for the toggles. */
	isMoving: boolean;
	onMoving(isMoving: boolean): void;
	onRemove(): void;
}

export function SavedPlaceRow({
	place,
	index,
	count,
	sorting,
	isMoving,
	onMoving,
	onRemove,
}: SavedPlaceRowProps): ReactNode {
	const { gesture, style, onLayout, wasDragged } = useSortableRow(
		sorting,
		place.id,
		movePlace,
	);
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
	const controls =
		isMoving && canSort ? (
			<MoveButtons place={place} index={index} count={count} />
		) : undefined;
	return (
		<Animated.View onLayout={onLayout} style={[ROW_PADDING, style]}>
			<PlaceRow place={place} buttons={buttons} controls={controls} />
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	handle: { alignItems: "center" },
});
