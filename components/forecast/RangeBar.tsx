import { useTheme } from "@/components/ui/theme";
import type { DayRow } from "@coatcheck/core/forecast/days";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const THICKNESS = 5;

/** One day's low to high, on the scale of all the days shown. */
export function RangeBar({ range }: Pick<DayRow, "range">): ReactNode {
	const { colors } = useTheme();
	return (
		<View style={styles.bar}>
			<View style={[styles.track, { backgroundColor: colors.rule }]} />
			{range && (
				<>
					<View style={{ flexGrow: range[0] }} />
					<View
						testID="range"
						style={[
							styles.range,
							{ flexGrow: range[1] - range[0], backgroundColor: colors.ink },
						]}
					/>
					<View style={{ flexGrow: 1 - range[1] }} />
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		marginVertical: 6,
		flexDirection: "row",
		alignItems: "center",
		height: THICKNESS,
	},
	track: { position: "absolute", left: 0, right: 0, height: 1 },
	range: { minWidth: THICKNESS, height: THICKNESS },
});
