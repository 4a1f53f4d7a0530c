import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import { METRIC_SPECS } from "@coatcheck/core/hourly/describeHourly";
import { METRICS, type Metric } from "@coatcheck/core/wording/tiles";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** The narrowest window that fits three names abreast, at the usual text size. */
const LEAST_GRID_WIDTH = 320;
const COLUMN_WIDTHS = ["39%", "36%", "24%"] as const;

interface MetricTabsProps {
	chosen: Metric;
	onChoose(metric: Metric): void;
}

export function MetricTabs({ chosen, onChoose }: MetricTabsProps): ReactNode {
	const { isWide, textScale } = useTheme();
	const { width } = useWindowDimensions();
	const isGrid = !isWide && width >= LEAST_GRID_WIDTH * textScale;
	return (
		<View role="tablist" style={[styles.tabs, !isGrid && styles.flowing]}>
			{METRICS.map((metric, index) => (
				<Touchable
					key={metric}
					role="tab"
					label={METRIC_SPECS[metric].name}
					aria-selected={metric === chosen}
					onPress={() => onChoose(metric)}
					style={
						isGrid && { width: COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] }
					}
				>
					<Label
						size="lead"
						tone={metric === chosen ? "ink" : "grey"}
						isUnderlined={metric === chosen}
					>
						{METRIC_SPECS[metric].name}
					</Label>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	tabs: { flexDirection: "row", flexWrap: "wrap" },
	flowing: { columnGap: 20 },
});
