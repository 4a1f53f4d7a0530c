import { useTheme } from "@/components/ui/theme";
import type { ChartView } from "@coatcheck/core/hourly/view";
import { memo, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Svg from "react-native-svg";
import { Backdrop } from "./Backdrop";
import { Callouts } from "./Callouts";
import { buildFrame, type Frame, type LayerProps } from "./frame";
import { OutfitStrip } from "./OutfitStrip";
import { Strip } from "./Strip";
import { TimeLabels } from "./TimeLabels";
import { Values } from "./Values";

const FONT_SIZE = 12;
/** Past this the labels would crowd out the chart. The list grows without limit. */
const LARGEST_TEXT_SCALE = 1.4;
/** The lines of text above and below the plot. */
const LABEL_LINES = 7.5;

interface ChartProps {
	view: ChartView;
	plotHeight: number;
	/** Draws over the chart. */
	children(frame: Frame): ReactNode;
}

/** Any metric's chart. Its height is the same for all, so nothing shifts. */
export function Chart({ view, plotHeight, children }: ChartProps): ReactNode {
	const { scale, textScale } = useTheme();
	const [width, setWidth] = useState(0);
	const fontSize = FONT_SIZE * Math.min(textScale, LARGEST_TEXT_SCALE * scale);
	const height = plotHeight * scale + LABEL_LINES * fontSize;
	const frame = useMemo(
		() => buildFrame(view, { width, height, fontSize }),
		[view, width, height, fontSize],
	);

	function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		// A browser gives a covered screen no width; keep its drawing for the return.
		if (layout.width > 0) setWidth(layout.width);
	}

	return (
		<View style={[styles.chart, { height }]} onLayout={handleLayout}>
			{width > 0 && (
				<>
					<Drawing view={view} frame={frame} />
					{children(frame)}
				</>
			)}
		</View>
	);
}

const Drawing = memo(function Drawing(layer: LayerProps): ReactNode {
	return (
		<View aria-hidden testID="chart" style={styles.drawing}>
			<Svg width={layer.frame.width} height={layer.frame.height}>
				<Backdrop {...layer} />
				<TimeLabels {...layer} />
				<Values {...layer} />
				<Callouts {...layer} />
				<Strip {...layer} />
			</Svg>
			<OutfitStrip {...layer} />
		</View>
	);
});

const styles = StyleSheet.create({
	chart: { width: "100%" },
	drawing: { position: "absolute", pointerEvents: "none" },
});
