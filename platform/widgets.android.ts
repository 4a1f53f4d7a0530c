import type { Services } from "@/services/Services";
import { forgetChoicesWithAllData } from "@/widgets/android/choices";
import {
	handleWidgetTask,
	redrawWidgets,
} from "@/widgets/android/handleWidgets";
import { PlacePicker } from "@/widgets/android/PlacePicker";
import { followApp, type Widgets } from "@/widgets/followApp";
import { createElement } from "react";
import {
	registerWidgetConfigurationScreen,
	registerWidgetTaskHandler,
} from "react-native-android-widget";

/** Call it while the entry file loads: a widget's task mounts no screen. */
export function startWidgets(services: Services): Widgets {
	const widgets = followApp(services, () => redrawWidgets(services));
	registerWidgetTaskHandler(async (task) => {
		await handleWidgetTask(services, task);
		await widgets.flush();
	});
	registerWidgetConfigurationScreen((widget) =>
		createElement(PlacePicker, { ...widget, services }),
	);
	forgetChoicesWithAllData();
	return widgets;
}
