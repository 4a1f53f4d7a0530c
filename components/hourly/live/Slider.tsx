import { useMemo, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
	Gesture,
	GestureDetector,
	GestureHandlerRootView,
} from "react-native-gesture-handler";
import { DRAG_SLOP, type SliderProps } from "./liveProps";

const STEPS: Record<string, number> = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

/** An unseen slider over its parent. It leaves upright swipes to the page. */
export function Slider({
	label,
	index,
	say,
	onPoint,
	onRelease,
	onStep,
	children,
}: SliderProps): ReactNode {
	const value = useSyncExternalStore(index.subscribe, index.get);
	const gesture = useMemo(() => {
		const point = ({ x }: { x: number }): void => onPoint(x);
		return Gesture.Race(
			Gesture.Pan()
				.activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
				.failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
				.onStart(point)
				.onUpdate(point)
				.onEnd(onRelease)
				.runOnJS(true),
			Gesture.Tap()
				.maxDistance(2 * DRAG_SLOP)
				.onStart(point)
				.onEnd(onRelease)
				.runOnJS(true),
		);
	}, [onPoint, onRelease]);

	return (
		<GestureHandlerRootView style={StyleSheet.absoluteFill}>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					accessibilityRole="adjustable"
					accessibilityLabel={label}
					// With a range as well, screen readers would say a percentage.
					accessibilityValue={{ text: say(value) }}
					accessibilityActions={ACTIONS}
					onAccessibilityAction={({ nativeEvent }) =>
						onStep(value + (STEPS[nativeEvent.actionName] ?? 0))
					}
					style={StyleSheet.absoluteFill}
				>
					{children}
				</View>
			</GestureDetector>
		</GestureHandlerRootView>
	);
}
