import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "./theme";

const LARGE_TEXT_SCALE = 1.3;
/** Room for "Temperature" as a caption, at the usual text size. */
const LEAST_CELL_WIDTH = 83;

/** Three columns, or fewer when the user's text is large. */
export function Grid({ children }: PropsWithChildren): ReactNode {
	const { scale, textScale } = useTheme();
	const cell =
		textScale / scale >= LARGE_TEXT_SCALE ? styles.half : styles.third;
	return (
		<View style={[styles.grid, { rowGap: 10 * textScale }]}>
			{Children.map(children, (child) => (
				<View style={[cell, { minWidth: LEAST_CELL_WIDTH * textScale }]}>
					{child}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap" },
	third: { width: "33.33%", paddingRight: 6 },
	half: { width: "50%", paddingRight: 6 },
});
