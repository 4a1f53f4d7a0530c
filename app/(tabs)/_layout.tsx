import { TabBar, TABS } from "@/components/frame/TabBar";
import { TabScene } from "@/components/frame/TabScene";
import { useBackKey } from "@/components/keyboard/useKeys";
import { useTheme } from "@/components/ui/theme";
import { useAheadOfAddress } from "@/hooks/useAheadOfAddress";
import { router } from "expo-router";
import { TabSlot, useTabsWithTriggers } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const TRIGGERS = TABS.map(({ route, href }) => ({
	type: "internal" as const,
	name: route,
	href,
}));

export default function TabsLayout(): ReactNode {
	const { isWide } = useTheme();
	const { NavigationContent, state, navigation } = useTabsWithTriggers({
		triggers: TRIGGERS,
	});
	const [shown, show] = useAheadOfAddress(
		state.routes[state.index]?.name ?? "index",
		(route) => navigation.jumpTo(route),
	);
	useBackKey(goHome);
	return (
		<NavigationContent>
			<View style={[styles.fill, isWide && styles.beside]}>
				<TabSlot
					style={styles.fill}
					detachInactiveScreens={false}
					renderFn={(tab, { loaded }) => (
						<TabScene isShown={tab.route.name === shown} wasShown={loaded}>
							{tab.render()}
						</TabScene>
					)}
				/>
				<TabBar shown={shown} onChoose={show} />
			</View>
		</NavigationContent>
	);
}

function goHome(): void {
	router.navigate("/");
}

const styles = StyleSheet.create({
	fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
	beside: { flexDirection: "row-reverse" },
});
