import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { SCENARIO_LABELS, type Scenario } from "../scenarios";
import { hasRealWeather, recording } from "./launch";
import { PlusSwitches } from "./PlusSwitches";
import { PushBanner } from "./PushBanner";
import { PushControls } from "./PushControls";
import { useSwitches } from "./switches";
import { useSchedulerPushes } from "./useSchedulerPushes";
import { WorldSwitches } from "./WorldSwitches";

/** The dev panel: a strip under the app, so that it covers none of it. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
	const { colors } = useTheme();
	const scenario = useSwitches((switches) => switches.scenario);
	const [isOpen, setIsOpen] = useState(false);
	useSchedulerPushes();
	return (
		<SafeAreaProvider>
			<View style={styles.app}>{children}</View>
			<PushBanner />
			<SafeAreaView
				role="complementary"
				edges={["bottom"]}
				style={[styles.panel, { backgroundColor: colors.shade }]}
			>
				<Pressable
					role="button"
					aria-expanded={isOpen}
					onPress={() => setIsOpen(!isOpen)}
					style={styles.strip}
				>
					<Label size="caption" tone="grey" isCentered numberOfLines={1}>
						Dev panel · {describeWeather(scenario)}
					</Label>
				</Pressable>
				{isOpen && (
					<ScrollView contentContainerStyle={styles.switches}>
						<WorldSwitches />
						<PlusSwitches />
						<PushControls />
					</ScrollView>
				)}
			</SafeAreaView>
		</SafeAreaProvider>
	);
}

function describeWeather(scenario: Scenario): string {
	if (recording) return "Recorded weather";
	if (scenario !== "sample")
		return `Sample weather: ${SCENARIO_LABELS[scenario]}`;
	return hasRealWeather ? "Real weather" : "Sample weather";
}

const styles = StyleSheet.create({
	app: { flex: 1 },
	panel: { maxHeight: "50%" },
	strip: { paddingVertical: 4 },
	switches: { gap: 8, padding: 16 },
});
