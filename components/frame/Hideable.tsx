import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Fills its parent, or is out of sight and reach with its state kept. */
export function Hideable({
	isShown,
	children,
}: PropsWithChildren<{ isShown: boolean }>): ReactNode {
	return <View style={isShown ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
	shown: { flex: 1 },
	hidden: { display: "none" },
});
