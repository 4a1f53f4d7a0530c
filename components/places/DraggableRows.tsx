import { movePlace } from "@/stores/places";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
	GestureDetector,
	GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import {
	ROW_GAP,
	SavedPlaceRow,
	type SavedPlaceRowProps,
} from "./SavedPlaceRow";
import { useSortableRow, useSorting, type Sorting } from "./useDragToSort";

export function DraggableRows({
	rows,
}: {
	rows: SavedPlaceRowProps[];
}): ReactNode {
	const sorting = useSorting(rows.map(({ place }) => place.id));
	return (
		<GestureHandlerRootView style={styles.list}>
			{rows.map((row) => (
				<DraggableRow key={row.place.id} row={row} sorting={sorting} />
			))}
		</GestureHandlerRootView>
	);
}

interface DraggableRowProps {
	row: SavedPlaceRowProps;
	sorting: Sorting;
}

function DraggableRow({ row, sorting }: DraggableRowProps): ReactNode {
	const { gesture, style, onLayout, wasDragged } = useSortableRow(
		sorting,
		row.place.id,
		movePlace,
	);
	return (
		<Animated.View onLayout={onLayout} style={[styles.row, style]}>
			<SavedPlaceRow
				{...row}
				onGrab={() => wasDragged.set(false)}
				onMoving={(isMoving) => row.onMoving(isMoving && !wasDragged.get())}
				wrapHandle={(handle) => (
					<GestureDetector gesture={gesture}>
						<View collapsable={false}>{handle}</View>
					</GestureDetector>
				)}
			/>
		</Animated.View>
	);
}

// Rows are spaced by padding, so that a held one covers what it passes over.
const styles = StyleSheet.create({
	list: { marginVertical: -ROW_GAP / 2, marginHorizontal: -12 },
	row: { paddingVertical: ROW_GAP / 2, paddingHorizontal: 12 },
});
