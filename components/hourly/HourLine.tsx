import { useColumnStyle } from "@/components/frame/Page";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import { TimedWords } from "@/components/weather/TimedWords";
import {
	sayMeaning,
	sayValue,
	speakRow,
	type HourRow,
} from "@coatcheck/core/hourly/rows";
import { findSlotIndex } from "@coatcheck/core/hourly/slots";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { ChosenHour } from "./chosenHour";

interface HourLineProps {
	row: HourRow;
	rows: HourRow[];
	chosen: ChosenHour;
}

export const HourLine = memo(function HourLine({
	row,
	rows,
	chosen,
}: HourLineProps): ReactNode {
	const { textScale } = useTheme();
	const column = useColumnStyle();
	const isChosen = useStore(
		chosen,
		({ inList }) => rows[findSlotIndex(rows, inList)] === row,
	);
	const brief = { ...row, advice: row.shortAdvice ?? row.advice };
	return (
		<View style={column}>
			{row.heading && (
				<Label role="heading" aria-level={2} style={styles.heading}>
					{row.heading}
				</Label>
			)}
			<Touchable
				role="button"
				testID="hour"
				label={speakRow(brief)}
				// Browsers allow no "selected" on a button, and phones know no "current".
				aria-current={isChosen}
				accessibilityState={{ selected: isChosen }}
				onPress={() =>
					chosen.setState({ inChart: row.start, inList: row.start })
				}
				style={{ paddingVertical: 3 * textScale ** 2 }}
			>
				<TimedWords
					time={row.time}
					timeLength={Math.max(...rows.map(({ time }) => time.length))}
					title={sayValue(brief)}
					detail={sayMeaning(brief)}
					isChosen={isChosen}
				/>
			</Touchable>
		</View>
	);
});

const styles = StyleSheet.create({
	heading: { paddingTop: 14, paddingBottom: 4 },
});
