import { Page } from "@/components/frame/Page";
import { Choice } from "@/components/ui/Choice";
import { loadFonts } from "@/components/ui/fonts";
import { Label } from "@/components/ui/Label";
import { ThemeProvider, useTheme } from "@/components/ui/theme";
import type { Services } from "@/services/Services";
import { getAccessUntilRecheck, mayUse } from "@coatcheck/core/plus/gate";
import {
	CURRENT_PLACE,
	listWidgetChoices,
} from "@coatcheck/core/widgets/facts";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { WidgetConfigurationScreenProps } from "react-native-android-widget";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { readWidgetFacts } from "../appState";
import { readChoice, restoreWidgetState } from "./choices";
import { configureWidget } from "./handleWidgets";

interface PlacePickerProps extends WidgetConfigurationScreenProps {
	services: Services;
}

/** A widget's settings. The launcher opens it as a React root of its own. */
export function PlacePicker(props: PlacePickerProps): ReactNode {
	const { services } = props;
	const [isReady, setIsReady] = useState(false);
	useEffect(() => {
		void Promise.all([restoreWidgetState(services), loadFonts()]).then(() =>
			setIsReady(true),
		);
	}, [services]);

	return (
		<SafeAreaProvider>
			<ThemeProvider>{isReady && <Choices {...props} />}</ThemeProvider>
		</SafeAreaProvider>
	);
}

function Choices({ services, ...widget }: PlacePickerProps): ReactNode {
	const { isDark } = useTheme();
	const facts = readWidgetFacts();
	const now = services.now();
	const choices = listWidgetChoices(facts, now);
	const savedId = readChoice(widget.widgetInfo.widgetId);
	const chosen = choices.find(({ id }) => id === savedId) ?? CURRENT_PLACE;

	return (
		<Page
			title="Widget place"
			exit="close"
			onExit={() => widget.setResult("cancel")}
		>
			<StatusBar style={isDark ? "light" : "dark"} />
			<View role="radiogroup" aria-label="Widget place" style={styles.choices}>
				{choices.map(({ id, name }) => (
					<Choice
						key={id}
						label={name}
						isChosen={id === chosen.id}
						onPress={() => configureWidget(services, widget, id)}
					/>
				))}
			</View>
			<Label tone="grey">
				{mayUse(getAccessUntilRecheck(facts, now), "widgetPerPlace")
					? "Places that you save in Coatcheck appear here."
					: "With Coatcheck Plus, each widget can show its own place."}
			</Label>
		</Page>
	);
}

const styles = StyleSheet.create({
	choices: { gap: 16 },
});
