import { useState, type ReactNode, type Ref } from "react";
import {
	ScrollView,
	StyleSheet,
	View,
	type ScrollViewProps,
} from "react-native";
import { createStore } from "zustand";
import { ScrollGauge } from "./ScrollGauge";

/** A ScrollView with our own gauge in place of the system's bar. */
export function ScrollArea({
	onScroll,
	onLayout,
	onContentSizeChange,
	...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
	const [offset] = useState(() => createStore(() => 0));
	const [visible, setVisible] = useState(0);
	const [total, setTotal] = useState(0);

	const isScrollable = visible > 0 && total > visible + 1;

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
					offset.setState(event.nativeEvent.contentOffset.y);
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
				<ScrollGauge offset={offset} visible={visible} total={total} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1 },
});
