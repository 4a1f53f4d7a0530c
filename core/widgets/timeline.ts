import { getPreviewEnd } from "../plus/gate";
import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { readWallClock } from "../time/wallClock";
import { buildOutlook } from "../weather/outlook";
import {
	isUsable,
	SNAPSHOT_USABLE_MS,
	type Snapshot,
} from "../weather/snapshot";
import { describeWidget, type WidgetEntry } from "./entry";
import { getWidgetPlace, type WidgetFacts } from "./facts";

export interface TimelineStep {
	/** The entry holds from this time until the next step's. */
	startsAt: number;
	entry: WidgetEntry;
}

/** All that a widget will show if the app never runs again. The last step has no end. */
export function buildTimeline(
	facts: WidgetFacts,
	choiceId: string,
	now: number,
): TimelineStep[] {
	const accessTurns = [now, getPreviewEnd(facts), facts.plusUntil ?? now];
	const places = new Set(
		accessTurns.map((time) => getWidgetPlace(facts, choiceId, time)),
	);
	const weatherTurns = [...places].flatMap((place) => {
		const snapshot = place && facts.snapshots[place.id];
		return snapshot ? listWeatherTurns(snapshot, now) : [];
	});
	const turns = [...new Set([...accessTurns, ...weatherTurns])]
		.filter((time) => time >= now && time < Infinity)
		.sort((a, b) => a - b);

	const steps: TimelineStep[] = [];
	for (const startsAt of turns) {
		// On the very stroke of an hour, rules look one hour less ahead than just after.
		const entry = describeWidget(facts, choiceId, startsAt + 1);
		if (JSON.stringify(entry) !== JSON.stringify(steps.at(-1)?.entry))
			steps.push({ startsAt, entry });
	}
	return steps;
}

/** The times from `now` at which the advice from a snapshot can change. */
function listWeatherTurns(snapshot: Snapshot, now: number): number[] {
	const outlook = isUsable(snapshot, now) && buildOutlook(snapshot, null, now);
	if (!outlook) return [];
	const expiry = Date.parse(snapshot.fetchedAt) + SNAPSHOT_USABLE_MS;
	const observationEnd = Date.parse(snapshot.current.observedAt) + HOUR_MS;
	const turns = [observationEnd, expiry];
	for (
		let hourEnd = outlook.now.end;
		hourEnd < expiry + HOUR_MS;
		hourEnd += HOUR_MS
	) {
		// In a zone such as India's, the day changes in the middle of a forecast hour.
		const { minute } = readWallClock(hourEnd, snapshot.timeZone);
		turns.push(hourEnd - minute * MINUTE_MS, hourEnd);
	}
	return turns;
}
