import { useTheme } from "@/components/ui/theme";
import { useIsWarm } from "@/stores/warmUp";
import {
	useDeferredValue,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import type { Edges } from "react-native-safe-area-context";
import { PageEdges } from "./Page";

// The tab bar already keeps the page clear of the fourth edge.
const ABOVE_BAR: Edges = ["top", "left", "right"];
const BESIDE_RAIL: Edges = ["top", "bottom", "right"];

interface TabSceneProps extends PropsWithChildren {
	isShown: boolean;
	wasShown: boolean;
}

/** One tab. It is drawn unseen soon after launch, so its first visit is quick. */
export function TabScene({
	isShown,
	wasShown,
	children,
}: TabSceneProps): ReactNode {
	const { isWide } = useTheme();
	const isWarm = useDeferredValue(useIsWarm(), false);
	if (!isShown && !wasShown && !isWarm) return null;
	return (
		<View style={isShown ? styles.shown : styles.hidden}>
			<PageEdges value={isWide ? BESIDE_RAIL : ABOVE_BAR}>{children}</PageEdges>
		</View>
	);
}

const styles = StyleSheet.create({
	shown: { flex: 1 },
	hidden: { display: "none" },
});
