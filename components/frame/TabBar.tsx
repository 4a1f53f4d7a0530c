import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

interface Tab {
	route: string;
	label: string;
	href: string;
	icon: IconName;
}

export const TABS: Tab[] = [
	{ route: "index", label: "Home", href: "/", icon: "checkroom" },
	{
		route: "forecast",
		label: "Forecast",
		href: "/forecast",
		icon: "calendar-today",
	},
	{ route: "places", label: "Places", href: "/places", icon: "place" },
	{ route: "settings", label: "Settings", href: "/settings", icon: "settings" },
];

interface TabBarProps {
	shown: string;
	onChoose(route: string): void;
}

/** Along the bottom, or a rail on wide screens. */
export function TabBar({ shown, onChoose }: TabBarProps): ReactNode {
	const { isWide } = useTheme();
	return (
		<SafeAreaView
			role="tablist"
			edges={isWide ? ["top", "left"] : ["bottom", "left", "right"]}
			style={isWide ? styles.rail : styles.bar}
		>
			{isWide && <View style={styles.headroom} />}
			{TABS.map(({ route, label, icon }) => (
				<Touchable
					key={route}
					role="tab"
					label={label}
					aria-selected={route === shown}
					onPress={() => onChoose(route)}
					style={styles.tab}
				>
					<Icon name={icon} size={36} tone={route === shown ? "ink" : "grey"} />
				</Touchable>
			))}
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		justifyContent: "space-around",
		paddingVertical: 4,
	},
	rail: { paddingHorizontal: 14, gap: 16 },
	// It gives way on a phone that lies on its side.
	headroom: { flexBasis: 64, flexShrink: 1 },
	tab: { alignItems: "center", padding: 12 },
});
