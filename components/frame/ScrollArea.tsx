import { useTheme } from "@/components/ui/theme";
import { useState, type ReactNode, type Ref } from "react";
import {
	Animated,
	ScrollView,
	StyleSheet,
	View,
	type ScrollViewProps,
} from "react-native";

const LEAST_THUMB_HEIGHT = 24;

/** A ScrollView whose position shows as a thin line at the right edge. */
export function ScrollArea({
	onScroll,
	onLayout,
	onContentSizeChange,
	...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
	const { colors } = useTheme();
	const [offset] = useState(() => new Animated.Value(0));
	const [visible, setVisible] = useState(0);
	const [total, setTotal] = useState(0);

	const isScrollable = visible > 0 && total > visible + 1;
	const height = Math.max(LEAST_THUMB_HEIGHT, (visible / total) * visible);
	const ink = { backgroundColor: colors.ink };

	return (
		<View style={styles.area}>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				automaticallyAdjustKeyboardInsets
				scrollEventThrottle={16}
				// On the web, arrow keys find the area by this id and may focus it.
				testID="scroll-area"
				tabIndex={isScrollable ? 0 : -1}
				{...props}
				showsVerticalScrollIndicator={false}
				onScroll={(event) => {
					offset.setValue(event.nativeEvent.contentOffset.y);
					onScroll?.(event);
				}}
				onLayout={(event) => {
					setVisible(event.nativeEvent.layout.height);
					onLayout?.(event);
				}}
				onContentSizeChange={(width, contentHeight) => {
					setTotal(contentHeight);
					onContentSizeChange?.(width, contentHeight);
				}}
			/>
			{isScrollable && (
				<View style={styles.gauge}>
					<View style={[styles.line, ink]} />
					<Animated.View
						style={[
							ink,
							{
								height,
								transform: [
									{
										translateY: Animated.multiply(
											offset,
											(visible - height) / (total - visible),
										),
									},
								],
							},
						]}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1 },
	gauge: {
		position: "absolute",
		top: 0,
		bottom: 0,
		right: 8,
		width: 5,
		overflow: "hidden",
		pointerEvents: "none",
	},
	line: { position: "absolute", top: 0, bottom: 0, left: 2, width: 1 },
});
