import { feelPress, feelTick } from "@/components/ui/haptics";
import { useTheme } from "@/components/ui/theme";
import { useLayoutEffect } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
	useAnimatedStyle,
	useDerivedValue,
	useSharedValue,
	withTiming,
	type AnimatedStyle,
	type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { findDropIndex, measureShift, type Drag } from "./dragGeometry";

const DRAG_SLOP = 4;
const MAKE_ROOM = { duration: 150 };

/** What the rows of one list share. */
export interface Sorting {
	ids: string[];
	heights: SharedValue<Record<string, number>>;
	drag: SharedValue<Drag | null>;
}

export function useSorting(ids: string[]): Sorting {
	const heights = useSharedValue<Record<string, number>>({});
	const drag = useSharedValue<Drag | null>(null);
	const order = ids.join();
	// A dropped row stays put until the list is drawn in its new order.
	useLayoutEffect(() => drag.set(null), [drag, order]);
	return { ids, heights, drag };
}

interface SortableRow {
	gesture: PanGesture;
	style: AnimatedStyle<ViewStyle>;
	onLayout(event: LayoutChangeEvent): void;
	/** A mouse that lets go of the handle also clicks it. */
	wasDragged: SharedValue<boolean>;
}

export function useSortableRow(
	{ ids, heights, drag }: Sorting,
	id: string,
	onMove: (id: string, toIndex: number) => void,
): SortableRow {
	const { shade } = useTheme().colors;
	const wasDragged = useSharedValue(false);
	const index = ids.indexOf(id);
	const listHeights = (): number[] => {
		"worklet";
		return ids.map((each) => heights.get()[each] ?? 0);
	};

	const gesture = Gesture.Pan()
		.activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
		.activeCursor("grabbing")
		.onStart(() => scheduleOnRN(feelPress))
		.onUpdate((event) => drag.set({ from: index, offset: event.translationY }))
		.onEnd(({ translationY: offset }, isDropped) => {
			wasDragged.set(true);
			const to = findDropIndex(listHeights(), { from: index, offset });
			if (!isDropped || to === index) return drag.set(null);
			scheduleOnRN(feelTick);
			scheduleOnRN(onMove, id, to);
		});

	const heldIndex = useDerivedValue(() => drag.get()?.from ?? null);
	const shift = useDerivedValue(() => {
		const held = drag.get();
		return held ? measureShift(listHeights(), held, index) : 0;
	});
	const style = useAnimatedStyle(() => {
		const isHeld = heldIndex.get() === index;
		const isMakingRoom = heldIndex.get() !== null && !isHeld;
		const translateY = isMakingRoom
			? withTiming(shift.get(), MAKE_ROOM)
			: shift.get();
		return {
			zIndex: Number(isHeld),
			backgroundColor: isHeld ? shade : "transparent",
			transform: [{ translateY }],
		};
	});

	function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		const { height } = layout;
		heights.modify((known) => {
			"worklet";
			return { ...known, [id]: height };
		});
	}

	return { gesture, style, onLayout, wasDragged };
}
