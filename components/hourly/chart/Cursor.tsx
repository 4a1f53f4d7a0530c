import { useTheme } from "@/components/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { LiveIndex } from "../live/liveProps";
import { LiveBox } from "../live/LiveViews";
import type { LayerProps } from "./frame";
import { placeBar, type Box } from "./paths";

const DOT_RADIUS = 5.5;

/** Marks one hour. It lies over the drawing, so moving it redraws none of that. */
export function Cursor({
	view,
	frame,
	index,
}: LayerProps & { index: LiveIndex }): ReactNode {
	const { colors, scale } = useTheme();
	const isBar = view.plot.shape === "bars";
	const radius = DOT_RADIUS * scale;
	const ink = [styles.mark, { backgroundColor: colors.ink }];

	function placeRule(at: number): Box {
		const top = frame.top / 2;
		const height = frame.bottom - top;
		return { left: frame.x(at) - 0.5, top, width: 1, height };
	}

	function placeMark(at: number): Box | null {
		const measure = view.rows[at]?.measure ?? null;
		if (measure === null) return null;
		const y = frame.y(measure);
		if (isBar) return placeBar(frame, at, y, frame.bottom);
		return {
			left: frame.x(at) - radius,
			top: y - radius,
			width: 2 * radius,
			height: 2 * radius,
		};
	}

	return (
		<>
			<LiveBox index={index} place={placeRule} style={ink} />
			<LiveBox
				index={index}
				place={placeMark}
				style={[ink, !isBar && { borderRadius: radius }]}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	mark: { position: "absolute", pointerEvents: "none" },
});
