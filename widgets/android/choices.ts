import { restoreState } from "@/runtime/restoreState";
import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { createSavedStore, whenRestored } from "@/stores/savedStore";
import { CURRENT_PLACE } from "@coatcheck/core/widgets/facts";
import { z } from "zod/v3";

/** Android leaves it to the app to remember what each widget is set to. */
const useChoices = createSavedStore<{ byWidgetId: Record<string, string> }>(
	"widgets",
	{ byWidgetId: z.record(z.string()) },
	{ byWidgetId: {} },
);

/** Loads the app's saved state and the widgets' own. */
export async function restoreWidgetState(services: Services): Promise<void> {
	await Promise.all([restoreState(services), whenRestored(useChoices)]);
}

export function readChoice(widgetId: number): string {
	return useChoices.getState().byWidgetId[widgetId] ?? CURRENT_PLACE.id;
}

export function saveChoice(widgetId: number, choiceId: string): void {
	useChoices.setState(({ byWidgetId }) => ({
		byWidgetId: { ...byWidgetId, [widgetId]: choiceId },
	}));
}

export function forgetChoice(widgetId: number): void {
	const byWidgetId = { ...useChoices.getState().byWidgetId };
	delete byWidgetId[widgetId];
	useChoices.setState({ byWidgetId });
}

/** Only Delete all data leads back to onboarding. */
export function forgetChoicesWithAllData(): void {
	useInstall.subscribe((install, previous) => {
		if (previous.isOnboarded && !install.isOnboarded)
			useChoices.setState({ byWidgetId: {} });
	});
}
