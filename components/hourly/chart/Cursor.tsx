import { useTheme } from "@/components/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { LayerProps } from "./frame";
import { placeBar } from "./paths";

const DOT_RADIUS = 5.5;

/** Marks one hour. It lies over the drawing, so moving it redraws none of that. */
export function Cursor({
	view,
	frame,
	index,
}: LayerProps & { index: number }): ReactNode {
	const { colors, scale } = useTheme();
	const measure = view.rows[index]?.measure ?? null;
	const x = frame.x(index);
	const ink = [styles.mark, { backgroundColor: colors.ink }];

	function placeMark(y: number): ViewStyle {
		if (view.plot.shape === "bars")
			return placeBar(frame, index, y, frame.bottom);
		const radius = DOT_RADIUS * scale;
		return {
			left: x - radius,
			top: y - radius,
			width: 2 * radius,
			height: 2 * radius,
			borderRadius: radius,
		};
	}

	const top = frame.top / 2;
	return (
		<>
			<View
				style={[
					ink,
					{ left: x - 0.5, width: 1, top, height: frame.bottom - top },
				]}
			/>
			{measure !== null && <View style={[ink, placeMark(frame.y(measure))]} />}
		</>
	);
}

const styles = StyleSheet.create({
	mark: { position: "absolute", pointerEvents: "none" },
});
