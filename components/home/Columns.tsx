import { useTheme } from "@/components/ui/theme";
import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface ColumnsProps {
	now: ReactNode;
	later: ReactNode;
}

/** Now above later on a phone; side by side on wide screens. */
export function Columns({ now, later }: ColumnsProps): ReactNode {
	const { isWide, scale, textScale } = useTheme();
	// The four answers don't wait for what stands below them.
	const isComplete = useDeferredValue(true, false);
	return (
		<View style={[isWide && styles.row, { gap: (isWide ? 44 : 22) * scale }]}>
			<View style={[isWide && styles.column, { gap: 12 * textScale }]}>
				{now}
			</View>
			<View
				style={[isWide && [styles.column, styles.lowered], { gap: 22 * scale }]}
			>
				{isComplete && later}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	column: { flex: 1 },
	lowered: { paddingTop: 24 },
});
