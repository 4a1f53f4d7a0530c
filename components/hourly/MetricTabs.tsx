import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import { METRIC_SPECS } from "@coatcheck/core/hourly/describeHourly";
import { METRICS, type Metric } from "@coatcheck/core/wording/tiles";
import { memo, type ReactNode } from "react";
import {
	StyleSheet,
	useWindowDimensions,
	View,
	type DimensionValue,
} from "react-native";

/** The narrowest window that fits three names abreast, at the usual text size. */
const LEAST_GRID_WIDTH = 320;
const COLUMN_WIDTHS = ["43%", "36%", "20%"] as const;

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
				<MetricTab
					key={metric}
					metric={metric}
					isChosen={metric === chosen}
					width={
						isGrid ? COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] : undefined
					}
					onChoose={onChoose}
				/>
			))}
		</View>
	);
}

interface MetricTabProps extends Pick<MetricTabsProps, "onChoose"> {
	metric: Metric;
	isChosen: boolean;
	width: DimensionValue | undefined;
}

const MetricTab = memo(function MetricTab({
	metric,
	isChosen,
	width,
	onChoose,
}: MetricTabProps): ReactNode {
	const { name } = METRIC_SPECS[metric];
	return (
		<Touchable
			role="tab"
			label={name}
			aria-selected={isChosen}
			onPress={() => onChoose(metric)}
			style={{ width }}
		>
			<Label
				size="lead"
				tone={isChosen ? "ink" : "grey"}
				isUnderlined={isChosen}
			>
				{name}
			</Label>
		</Touchable>
	);
});

const styles = StyleSheet.create({
	tabs: { flexDirection: "row", flexWrap: "wrap" },
	flowing: { columnGap: 20 },
});
