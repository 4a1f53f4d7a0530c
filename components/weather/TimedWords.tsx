import { Label, TITLE_LETTER_WIDTH } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface TimedWordsProps {
	time: string;
	/** That of the longest time in the list, so that all words line up. */
	timeLength: number;
	title: string;
	detail: string;
	isChosen?: boolean;
}

/** A line of a list that goes by the clock. */
export function TimedWords({
	time,
	timeLength,
	title,
	detail,
	isChosen,
}: TimedWordsProps): ReactNode {
	const { textScale } = useTheme();
	return (
		<View style={styles.line}>
			<Label
				size="title"
				isUnderlined={isChosen}
				style={{ minWidth: timeLength * TITLE_LETTER_WIDTH * textScale }}
			>
				{time}
			</Label>
			<View style={[styles.words, { flexBasis: 140 * textScale }]}>
				<Label size="title">{title}</Label>
				<Label tone="grey">{detail}</Label>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", columnGap: 14 },
	words: { flexGrow: 1, flexShrink: 1 },
});
