import { useTheme } from "@/components/ui/theme";
import { useAheadOfAddress } from "@/hooks/useAheadOfAddress";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TabBar } from "./TabBar";
import { TabScene } from "./TabScene";

interface TabFrameProps {
	scenes: { route: string; content: ReactNode }[];
	/** The route that the address names. */
	addressed: string;
	onNavigate(route: string): void;
}

/** The bar beside the scenes. It sits below the navigator, so a switch skips that. */
export function TabFrame({
	scenes,
	addressed,
	onNavigate,
}: TabFrameProps): ReactNode {
	const { isWide } = useTheme();
	const [shown, show] = useAheadOfAddress(addressed, onNavigate);
	return (
		<View style={[styles.fill, isWide && styles.beside]}>
			<View style={styles.fill}>
				{scenes.map(({ route, content }) => (
					<TabScene key={route} isShown={route === shown}>
						{content}
					</TabScene>
				))}
			</View>
			<TabBar shown={shown} onChoose={show} />
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	beside: { flexDirection: "row-reverse" },
});
