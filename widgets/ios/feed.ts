import { useSettings, type Settings } from "@/stores/settings";
import {
	listWidgetChoices,
	type WidgetChoice,
} from "@coatcheck/core/widgets/facts";
import {
	buildTimeline,
	type TimelineStep,
} from "@coatcheck/core/widgets/timeline";
import { readWidgetFacts } from "../appState";

/** What targets/widget/Feed.swift decodes. */
export interface Feed {
	theme: Settings["theme"];
	/** The first is for a widget whose own choice is not among them. */
	choices: (WidgetChoice & { steps: TimelineStep[] })[];
}

export function buildFeed(now: number): Feed {
	const facts = readWidgetFacts();
	return {
		theme: useSettings.getState().theme,
		choices: listWidgetChoices(facts, now).map((choice) => ({
			...choice,
			steps: buildTimeline(facts, choice.id, now),
		})),
	};
}
