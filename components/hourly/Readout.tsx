import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { findSlotIndex } from "@coatcheck/core/hourly/slots";
import type { ChartView } from "@coatcheck/core/hourly/view";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import type { ChosenHour } from "./chosenHour";

/** The least window that fits the words beside the figure, at the usual text size. */
const SIDE_BY_SIDE_WIDTH = 360;

interface ReadoutProps {
	view: ChartView;
	chosen: ChosenHour;
}

/** The chosen hour, large. Screen readers hear the same from the chart. */
export function Readout({ view, chosen }: ReadoutProps): ReactNode {
	const { textScale } = useTheme();
	const isStacked =
		useWindowDimensions().width < SIDE_BY_SIDE_WIDTH * textScale;
	// It never shrinks, so words that wrap can't shake the chart under a finger.
	const [minHeight, setMinHeight] = useState(0);
	const index = useStore(chosen, (time) => findSlotIndex(view.rows, time));
	const row = view.rows[index];
	if (!row) return null;
	const isDashed =
		typeof view.plot.dashed?.[index] === "number" && row.measure !== null;

	return (
		<View
			aria-hidden
			testID="readout"
			style={{ minHeight }}
			onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
		>
			<Label tone="grey">{row.when}</Label>
			<View style={!isStacked && styles.beside}>
				<View style={styles.figure}>
					<Label size="figure">{row.value}</Label>
					{row.unit && <Label size="title">{row.unit}</Label>}
				</View>
				<View style={!isStacked && styles.words}>
					{row.advice && <Label>{row.advice}</Label>}
					{row.detail && (
						<Label tone="grey">
							{isDashed ? `${row.detail} (dashed)` : row.detail}
						</Label>
					)}
				</View>
			</View>
		</View>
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
