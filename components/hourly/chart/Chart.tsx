import type { ChartView } from "@coatcheck/core/hourly/view";
import { memo, useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Svg from "react-native-svg";
import { Backdrop } from "./Backdrop";
import { Callouts } from "./Callouts";
import { buildFrame, type Frame, type LayerProps } from "./frame";
import { OutfitStrip } from "./OutfitStrip";
import { Strip } from "./Strip";
import { TimeLabels } from "./TimeLabels";
import { useChartHeight, type ChartForm } from "./useChartHeight";
import { Values } from "./Values";

interface ChartProps {
	view: ChartView;
	form: ChartForm;
	/** Draws over the chart. */
	children(frame: Frame): ReactNode;
}

/** Any metric's chart, as wide as its parent. */
export function Chart({ view, form, children }: ChartProps): ReactNode {
	const [width, setWidth] = useState(0);
	const { height, fontSize } = useChartHeight(form);
	const frame = useMemo(
		() => buildFrame(view, { width, height, fontSize }),
		[view, width, height, fontSize],
	);

	// onLayout alone would leave the first frame without a chart.
	const measure = useCallback((box: View | null) => {
		if (box) setWidth(box.offsetWidth);
	}, []);

	function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		// A browser gives a covered screen no width; keep its drawing for the return.
		if (layout.width > 0) setWidth(layout.width);
	}

	return (
		<View
			ref={measure}
			style={[styles.chart, { height }]}
			onLayout={handleLayout}
		>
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
