import { useWindowDimensions } from "react-native";
import { useTheme } from "./theme";

/** What the longest word of a heading takes, at the usual text size. */
const LONGEST_WORD_WIDTH = 230;

/** Whether the user's text is so large that our biggest type no longer fits a line. */
export function useIsCramped(): boolean {
	const { gutter, textScale } = useTheme();
	const { width } = useWindowDimensions();
	return width - 2 * gutter < LONGEST_WORD_WIDTH * textScale;
}
