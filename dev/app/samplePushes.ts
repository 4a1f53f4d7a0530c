import { loadWeather, readAirReport } from "@/queries/weather";
import type { ReceivedPush } from "@/services/PushChannel";
import type { Services } from "@/services/Services";
import { useSettings } from "@/stores/settings";
import { takeBaseline } from "@coatcheck/core/alerts/baseline";
import { describeChangeAlert } from "@coatcheck/core/alerts/changeWording";
import { findSignificantChanges } from "@coatcheck/core/alerts/significantChanges";
import { summarize } from "@coatcheck/core/alerts/summary";
import { describeSummary } from "@coatcheck/core/alerts/summaryWording";
import type { Place } from "@coatcheck/core/places/place";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import {
	createBriefing,
	type Briefing,
} from "@coatcheck/core/wording/briefing";

export const PUSH_LABELS = {
	summaryMorning: "Morning summary",
	summaryAfternoon: "Afternoon summary",
	change: "Change alert",
};

/** What the scheduler would say about a place's weather now. */
export async function composePush(
	services: Services,
	place: Place,
	type: keyof typeof PUSH_LABELS,
): Promise<ReceivedPush> {
	const snapshot = await loadWeather(services, place).catch(() => null);
	const outlook =
		snapshot && buildOutlook(snapshot, readAirReport(place), services.now());
	const placeId = place.id;
	if (!outlook)
		return { placeId, title: place.name, body: "No weather to tell of." };

	const briefing = createBriefing(outlook, useSettings.getState());
	return {
		placeId,
		...(type === "change"
			? describeInventedChange(briefing, place)
			: describeSummary(briefing, summarize(outlook, type), place.name)),
	};
}

/** There is always news for someone who expected the opposite of the rain. */
function describeInventedChange(
	briefing: Briefing,
	{ name }: Place,
): Omit<ReceivedPush, "placeId"> {
	const actual = takeBaseline(briefing.outlook);
	const rainChance = actual.rainChance >= 50 ? 0 : 100;
	const changes = findSignificantChanges(
		{ ...actual, hazards: [], rainChance },
		briefing.outlook,
	);
	return describeChangeAlert(briefing, changes, name);
}
