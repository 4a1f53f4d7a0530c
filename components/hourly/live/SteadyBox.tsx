import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

/**
 * As tall as its content has ever been, so words that wrap can't shake the page
 * under a finger, and new words need no layout outside it.
 */
export function SteadyBox({ children, ...props }: ViewProps): ReactNode {
	const [minHeight, setMinHeight] = useState(0);
	return (
		<View {...props} style={{ minHeight }}>
			<View style={minHeight > 0 && styles.contained}>
				<View
					style={{ minHeight }}
					onLayout={({ nativeEvent }) =>
						setMinHeight(nativeEvent.layout.height)
					}
				>
					{children}
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	contained: Platform.select({
		web: { position: "absolute", inset: 0, contain: "layout size" },
		default: {},
	}),
});
