import { relaxBaseline, takeBaseline } from "@coatcheck/core/alerts/baseline";
import { describeChangeAlert } from "@coatcheck/core/alerts/changeWording";
import { findSignificantChanges } from "@coatcheck/core/alerts/significantChanges";
import { makeBriefing } from "./weather";

/** The alert for the last weather, after a baseline from the first and looks at the rest. */
export function alertFor(first, ...later) {
	const briefing = makeBriefing(later.pop());
	const baseline = later.reduce(
		(kept, weather) => relaxBaseline(kept, makeBriefing(weather).outlook),
		takeBaseline(makeBriefing(first).outlook),
	);
	const changes = findSignificantChanges(baseline, briefing.outlook);
	if (changes.length === 0) return null;
	const { title, body } = describeChangeAlert(briefing, changes, "Bristol");
	return `${title} | ${body}`;
}
