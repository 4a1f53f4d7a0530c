import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import { METRIC_SPECS } from "@coatcheck/core/hourly/describeHourly";
import { METRICS, type Metric } from "@coatcheck/core/wording/tiles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface MetricTabsProps {
	chosen: Metric;
	onChoose(metric: Metric): void;
}

export function MetricTabs({ chosen, onChoose }: MetricTabsProps): ReactNode {
	const { isWide } = useTheme();
	return (
		<View role="tablist" style={styles.tabs}>
			{METRICS.map((metric) => (
				<Touchable
					key={metric}
					role="tab"
					label={METRIC_SPECS[metric].name}
					aria-selected={metric === chosen}
					onPress={() => onChoose(metric)}
					style={[styles.tab, !isWide && styles.third]}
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
	tab: { flexGrow: 1, paddingRight: 8 },
	third: { minWidth: "33.33%" },
});
