import { TabBar } from "@/components/frame/TabBar";
import { useTheme } from "@/components/ui/theme";
import { useBackKey } from "@/components/keyboard/useKeys";
import { router, useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

export default function TabsLayout(): ReactNode {
	const { colors, isWide } = useTheme();
	useBackKey(goHome);
	return (
		<Tabs
			screenOptions={{
				headerShown: false,
				tabBarPosition: isWide ? "left" : "bottom",
				sceneStyle: { backgroundColor: colors.paper },
			}}
			screenLayout={({ children }) => <TabScene>{children}</TabScene>}
			tabBar={({ state, navigation }) => (
				<TabBar
					routes={state.routeNames}
					activeRoute={state.routes[state.index]?.name}
					onSelect={(route) => navigation.navigate(route)}
				/>
			)}
		/>
	);
}

function goHome(): void {
	router.navigate("/");
}

/** A browser only stacks the other tabs behind, where a keyboard still finds them. */
function TabScene({ children }: PropsWithChildren): ReactNode {
	const isHidden = !useIsFocused() && Platform.OS === "web";
	return (
		<View style={isHidden ? styles.hidden : styles.scene}>{children}</View>
	);
}

const styles = StyleSheet.create({
	scene: { flex: 1 },
	hidden: { display: "none" },
});
