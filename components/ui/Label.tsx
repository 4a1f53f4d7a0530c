import type { ReactNode, Ref } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_FONT } from "./fonts";
import type { Tone } from "./palette";
import { BROWSER_FONT_SCALE, useTheme } from "./theme";

/** Font size and line height. */
const SIZES = {
	hero: [84, 92],
	figure: [56, 64],
	heading: [38, 46],
	verdict: [25, 30],
	title: [20, 25],
	lead: [17, 22],
	body: [15, 20],
	caption: [13, 17],
} as const;
export type LabelSize = keyof typeof SIZES;

/** At the usual text size. */
export function getLineHeight(size: LabelSize): number {
	return SIZES[size][1];
}

/** Room for one figure at the title size, for lining up a column. */
export const TITLE_LETTER_WIDTH = 12;

export interface LabelProps extends TextProps {
	ref?: Ref<Text>;
	size?: LabelSize;
	tone?: Tone;
	isUnderlined?: boolean;
	isCentered?: boolean;
}

export function Label({
	size = "body",
	tone = "ink",
	isUnderlined = false,
	isCentered = false,
	style,
	...props
}: LabelProps): ReactNode {
	const { colors, scale } = useTheme();
	const [fontSize, lineHeight] = SIZES[size].map(
		(points) => points * scale * BROWSER_FONT_SCALE,
	);
	return (
		<Text
			{...props}
			style={[
				styles.text,
				isUnderlined && styles.underlined,
				isCentered && styles.centered,
				{ color: colors[tone], fontSize, lineHeight },
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	text: { fontFamily: TEXT_FONT, flexShrink: 1 },
	underlined: { textDecorationLine: "underline" },
	centered: { textAlign: "center" },
});
