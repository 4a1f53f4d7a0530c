import type { AirLevel } from "@coatcheck/core/air/levels";
import type { AirReport } from "@coatcheck/core/air/report";
import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { toInstant } from "@coatcheck/core/time/instant";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import { createBriefing } from "@coatcheck/core/wording/briefing";
import { describeCards } from "@coatcheck/core/wording/cards";
import { describeChanges } from "@coatcheck/core/wording/changes";

/** What Home would say, as plain data. */
export function replaySnapshot(
	snapshot: Snapshot,
	{ at = snapshot.current.observedAt, aqi }: { at?: string; aqi?: AirLevel },
): object {
	const air: AirReport | null = aqi
		? {
				index: aqi,
				pm25: 0,
				station: "",
				distanceKm: 0,
				credit: "",
				time: at,
				hourly: [],
			}
		: null;
	const outlook = buildOutlook(snapshot, air, Date.parse(at));
	if (!outlook) throw new Error(`The reply has no weather for ${at}`);

	const briefing = createBriefing(outlook, METRIC_PREFS);
	const { outfit, umbrella, ventilation, comfort } = briefing.guidance;
	const { state, bestWindow } = ventilation;
	return {
		outfit: outfit.outfit,
		umbrella: umbrella.need,
		ventilation: {
			state,
			bestWindowStart: bestWindow ? toInstant(bestWindow.start) : null,
		},
		comfort: comfort.rating,
		reasons: describeCards(briefing).map((card) => card.reason),
		changes: describeChanges(briefing).map(
			({ at: time, kind, title, detail }) => ({
				time: toInstant(time),
				kind,
				title,
				detail,
			}),
		),
	};
}
