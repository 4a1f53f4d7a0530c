import type { Services } from "@/services/Services";
import {
	requestWidgetUpdate,
	type WidgetConfigurationScreenProps,
	type WidgetTaskHandlerProps,
} from "react-native-android-widget";
import { refreshWidgets } from "../refreshWidgets";
import {
	forgetChoice,
	readChoice,
	restoreWidgetState,
	saveChoice,
} from "./choices";
import { drawWidget } from "./drawWidget";

/** As in app.config.ts. Their layout follows their size, not their name. */
const WIDGET_NAMES = ["SmallWidget", "MediumWidget"];

/** Runs without any screen when a widget is added, resized, due or removed. */
export async function handleWidgetTask(
	services: Services,
	{ widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
	await restoreWidgetState(services);
	if (widgetAction === "WIDGET_DELETED")
		return forgetChoice(widgetInfo.widgetId);
	renderWidget(drawWidget(widgetInfo, services.now()));
	await refreshWidgets(services, [readChoice(widgetInfo.widgetId)]);
}

export async function configureWidget(
	services: Services,
	{ widgetInfo, renderWidget, setResult }: WidgetConfigurationScreenProps,
	choiceId: string,
): Promise<void> {
	saveChoice(widgetInfo.widgetId, choiceId);
	renderWidget(drawWidget(widgetInfo, services.now()));
	setResult("ok");
	// The chosen place's weather may be old, and the next wake-up half an hour away.
	await refreshWidgets(services, [choiceId]);
	renderWidget(drawWidget(widgetInfo, services.now()));
}

export async function redrawWidgets(services: Services): Promise<void> {
	await restoreWidgetState(services);
	await Promise.all(
		WIDGET_NAMES.map((widgetName) =>
			requestWidgetUpdate({
				widgetName,
				renderWidget: (widgetInfo) => drawWidget(widgetInfo, services.now()),
			}),
		),
	);
}
