import { PALETTES } from "@/components/ui/palette";
import { useSettings } from "@/stores/settings";
import { describeWidget } from "@coatcheck/core/widgets/entry";
import type { ReactElement } from "react";
import type {
	WidgetInfo,
	WidgetRepresentation,
} from "react-native-android-widget";
import { readWidgetFacts } from "../appState";
import { readChoice } from "./choices";
import { WeatherWidget } from "./WeatherWidget";

/** Android wakes the app for each drawing, so only the present entry is needed. */
export function drawWidget(
	{ widgetId, width, height }: WidgetInfo,
	now: number,
): WidgetRepresentation {
	const entry = describeWidget(readWidgetFacts(), readChoice(widgetId), now);
	const { theme } = useSettings.getState();
	const drawFor = (system: keyof typeof PALETTES): ReactElement => (
		<WeatherWidget
			entry={entry}
			colors={PALETTES[theme === "system" ? system : theme]}
			width={width}
			height={height}
		/>
	);
	return { light: drawFor("light"), dark: drawFor("dark") };
}
