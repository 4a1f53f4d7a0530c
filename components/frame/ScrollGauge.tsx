import { useTheme } from "@/components/ui/theme";
import { useEffect, useState, type ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import type { StoreApi } from "zustand";

const LEAST_THUMB_HEIGHT = 24;

interface ScrollGaugeProps {
	offset: StoreApi<number>;
	/** The heights of the window and of all its content. */
	visible: number;
	total: number;
}

/** A thin line at the right edge that shows how far a page is scrolled. */
export function ScrollGauge({
	offset,
	visible,
	total,
}: ScrollGaugeProps): ReactNode {
	const ink = { backgroundColor: useTheme().colors.ink };
	const [scrolled] = useState(() => new Animated.Value(offset.getState()));
	useEffect(
		() => offset.subscribe((y) => scrolled.setValue(y)),
		[offset, scrolled],
	);

	const height = Math.max(LEAST_THUMB_HEIGHT, (visible / total) * visible);
	const translateY = Animated.multiply(
		scrolled,
		(visible - height) / (total - visible),
	);
	return (
		<View style={styles.gauge}>
			<View style={[styles.line, ink]} />
			<Animated.View style={[ink, { height, transform: [{ translateY }] }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	gauge: {
		position: "absolute",
		top: 0,
		bottom: 0,
		right: 8,
		width: 5,
		overflow: "hidden",
		pointerEvents: "none",
	},
	line: { position: "absolute", top: 0, bottom: 0, left: 2, width: 1 },
});
