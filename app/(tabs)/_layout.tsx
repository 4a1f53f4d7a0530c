import { TabBar, TABS } from "@/components/frame/TabBar";
import { TabScene } from "@/components/frame/TabScene";
import { useBackKey } from "@/components/keyboard/useKeys";
import { useTheme } from "@/components/ui/theme";
import { router } from "expo-router";
import { TabSlot, useTabsWithTriggers } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const TRIGGERS = TABS.map(({ label, href }) => ({
	type: "internal" as const,
	name: label,
	href,
}));

export default function TabsLayout(): ReactNode {
	const { isWide } = useTheme();
	const { NavigationContent } = useTabsWithTriggers({ triggers: TRIGGERS });
	useBackKey(goHome);
	return (
		<NavigationContent>
			<View style={[styles.fill, isWide && styles.beside]}>
				<TabSlot
					style={styles.fill}
					detachInactiveScreens={false}
					renderFn={(tab, { isFocused, loaded }) => (
						<TabScene
							isShown={isFocused}
							wasShown={isFocused || Boolean(loaded)}
						>
							{tab.render()}
						</TabScene>
					)}
				/>
				<TabBar />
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
