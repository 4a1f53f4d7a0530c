import { Label, TITLE_LETTER_WIDTH } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import {
	sayMeaning,
	sayValue,
	speakRow,
	type HourRow,
} from "@coatcheck/core/hourly/rows";
import { findSlotIndex } from "@coatcheck/core/hourly/slots";
import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useColumnStyle } from "@/components/frame/Page";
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
	const brief = useMemo(
		() => ({ ...row, advice: row.shortAdvice ?? row.advice }),
		[row],
	);
	const longestTime = Math.max(...rows.map(({ time }) => time.length));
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
				style={[styles.line, { paddingVertical: 3 * textScale ** 2 }]}
			>
				<Label
					size="title"
					isUnderlined={isChosen}
					style={{ minWidth: longestTime * TITLE_LETTER_WIDTH * textScale }}
				>
					{row.time}
				</Label>
				<Words row={brief} />
			</Touchable>
		</View>
	);
});

const Words = memo(function Words({ row }: { row: HourRow }): ReactNode {
	const { textScale } = useTheme();
	return (
		<View style={[styles.words, { flexBasis: 140 * textScale }]}>
			<Label size="title">{sayValue(row)}</Label>
			<Label tone="grey">{sayMeaning(row)}</Label>
		</View>
	);
});

const styles = StyleSheet.create({
	heading: { paddingTop: 14, paddingBottom: 4 },
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "flex-start",
		columnGap: 8,
	},
	words: { flexGrow: 1, flexShrink: 1 },
});
