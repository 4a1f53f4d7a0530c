import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import { useTabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

interface Tab {
	label: string;
	href: string;
	icon: IconName;
}

export const TABS: Tab[] = [
	{ label: "Home", href: "/", icon: "checkroom" },
	{ label: "Forecast", href: "/forecast", icon: "calendar-today" },
	{ label: "Places", href: "/places", icon: "place" },
	{ label: "Settings", href: "/settings", icon: "settings" },
];

/** Along the bottom, or a rail on wide screens. */
export function TabBar(): ReactNode {
	const { isWide } = useTheme();
	return (
		<SafeAreaView
			role="tablist"
			edges={isWide ? ["top", "left"] : ["bottom", "left", "right"]}
			style={isWide ? styles.rail : styles.bar}
		>
			{TABS.map((tab) => (
				<TabButton key={tab.label} {...tab} />
			))}
		</SafeAreaView>
	);
}

function TabButton({ label, icon }: Tab): ReactNode {
	const {
		switchTab,
		triggerProps: { isFocused },
	} = useTabTrigger({ name: label });
	return (
		<Touchable
			role="tab"
			label={label}
			aria-selected={isFocused}
			onPress={() => switchTab(label, {})}
			style={styles.tab}
		>
			<Icon name={icon} size={36} tone={isFocused ? "ink" : "grey"} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		justifyContent: "space-around",
		paddingVertical: 4,
	},
	rail: { paddingTop: 80, paddingHorizontal: 14, gap: 16 },
	tab: { alignItems: "center", padding: 12 },
});
