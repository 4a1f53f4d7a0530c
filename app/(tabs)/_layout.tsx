import { TABS } from "@/components/frame/TabBar";
import { TabFrame } from "@/components/frame/TabFrame";
import { useBackKey } from "@/components/keyboard/useKeys";
import { router } from "expo-router";
import { useTabsWithTriggers } from "expo-router/ui";
import type { ReactNode } from "react";

const TRIGGERS = TABS.map(({ route, href }) => ({
	type: "internal" as const,
	name: route,
	href,
}));

export default function TabsLayout(): ReactNode {
	const { NavigationContent, state, descriptors, navigation } =
		useTabsWithTriggers({
			triggers: TRIGGERS,
		});
	useBackKey(goHome);
	return (
		<NavigationContent>
			<TabFrame
				addressed={state.routes[state.index]?.name ?? "index"}
				onNavigate={(route) => navigation.jumpTo(route)}
				scenes={state.routes.map(({ key, name }) => ({
					route: name,
					content: descriptors[key]?.render(),
				}))}
			/>
		</NavigationContent>
	);
}

function goHome(): void {
	router.navigate("/");
}
