import { useTheme } from "@/components/ui/theme";
import type { ChartView } from "@coatcheck/core/hourly/view";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { followInChart, type ChosenHour } from "./chosenHour";
import { LiveLabel } from "./live/LiveViews";
import { SteadyBox } from "./live/SteadyBox";

/** The least window that fits the words beside the figure, at the usual text size. */
const SIDE_BY_SIDE_WIDTH = 360;

interface ReadoutProps {
	view: ChartView;
	chosen: ChosenHour;
}

/** The chosen hour, large. Screen readers hear the same from the chart. */
export function Readout({ view, chosen }: ReadoutProps): ReactNode {
	const { textScale } = useTheme();
	const { width } = useWindowDimensions();
	const isStacked = width < SIDE_BY_SIDE_WIDTH * textScale;
	const { rows, plot } = view;
	const index = followInChart(chosen, rows);

	function sayDetail(at: number): string | undefined {
		const { detail, measure } = rows[at] ?? {};
		const isDashed = typeof plot.dashed?.[at] === "number" && measure !== null;
		return detail && isDashed ? `${detail} (dashed)` : detail;
	}

	return (
		// At a new width it measures its height afresh.
		<SteadyBox key={width} aria-hidden testID="readout">
			<LiveLabel tone="grey" index={index} say={(at) => rows[at]?.when} />
			<View style={!isStacked && styles.beside}>
				<View style={styles.figure}>
					<LiveLabel
						size="figure"
						index={index}
						say={(at) => rows[at]?.value}
					/>
					<LiveLabel size="title" index={index} say={(at) => rows[at]?.unit} />
				</View>
				<View style={!isStacked && styles.words}>
					<LiveLabel index={index} say={(at) => rows[at]?.advice} />
					<LiveLabel tone="grey" index={index} say={sayDetail} />
				</View>
			</View>
		</SteadyBox>
	);
}

const styles = StyleSheet.create({
	beside: { flexDirection: "row", alignItems: "flex-end", gap: 14 },
	figure: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		columnGap: 6,
	},
	words: { flex: 1, paddingBottom: 7 },
});
