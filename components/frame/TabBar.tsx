import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

const TABS: { route: string; label: string; icon: IconName }[] = [
	{ route: "index", label: "Home", icon: "checkroom" },
	{ route: "forecast", label: "Forecast", icon: "calendar-today" },
	{ route: "places", label: "Places", icon: "place" },
	{ route: "settings", label: "Settings", icon: "settings" },
];

interface TabBarProps {
	routes: string[];
	activeRoute: string | undefined;
	onSelect(route: string): void;
}

/** Along the bottom, or a rail on wide screens. */
export function TabBar({
	routes,
	activeRoute,
	onSelect,
}: TabBarProps): ReactNode {
	const { colors, isWide } = useTheme();
	return (
		<SafeAreaView
			role="tablist"
			edges={isWide ? ["top", "left"] : ["bottom", "left", "right"]}
			style={[
				isWide ? styles.rail : styles.bar,
				{ backgroundColor: colors.paper },
			]}
		>
			{TABS.filter(({ route }) => routes.includes(route)).map(
				({ route, label, icon }) => (
					<Touchable
						key={route}
						role="tab"
						label={label}
						aria-selected={route === activeRoute}
						onPress={() => onSelect(route)}
						style={styles.tab}
					>
						<Icon
							name={icon}
							size={36}
							tone={route === activeRoute ? "ink" : "grey"}
						/>
					</Touchable>
				),
			)}
		</SafeAreaView>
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
