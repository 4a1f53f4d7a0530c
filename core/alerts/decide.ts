import type { PrefsBody } from "../api/installs";
import { getAccess, getAppliedPrefs } from "../plus/gate";
import { isBetween, isQuietTime } from "../prefs/notifications";
import { HOUR_MS } from "../time/durations";
import { digestBaseline, relaxBaseline, rememberHazards } from "./baseline";
import type { Bulletin } from "./bulletin";
import { describeChangeAlert } from "./changeWording";
import type { HazardRun } from "./hazards";
import type { PushText, PushType, SummaryType } from "./pushTypes";
import { findSignificantChanges } from "./significantChanges";
import {
	tickOff,
	type Subscriber,
	type Watch,
	type WatchedPlace,
} from "./watch";

const CHANGE_ALERT_GAP_MS = 3 * HOUR_MS;
const NEW_AREA_KM = 25;
const SILENT_HOURS = ["22:00", "07:00"] as const;

const LIFETIME_MS: Record<PushType, number> = {
	summaryMorning: 9 * HOUR_MS,
	summaryAfternoon: 6 * HOUR_MS,
	change: 3 * HOUR_MS,
};

export interface Alert extends PushText {
	type: PushType;
	digest: string;
	collapseId: string;
	expiresAt: number;
	isSilent: boolean;
}

export interface Decision {
	alert?: Alert;
	/** The place as it stands once the alert, if there is one, has been sent. */
	place: WatchedPlace;
}

interface Case {
	place: WatchedPlace;
	prefs: PrefsBody;
	bulletin: Bulletin;
}

/** What to do about a summary or a look for changes that is due. */
export function decide(
	type: PushType,
	subscriber: Subscriber,
	place: WatchedPlace,
	bulletin: Bulletin,
): Decision {
	const access = getAccess(subscriber, bulletin.outlook.time);
	const due: Case = {
		place: { ...place, watch: tickOff(place.watch, type) },
		prefs: getAppliedPrefs(access, subscriber.prefs),
		bulletin,
	};
	return type === "change" ? decideChange(due) : decideSummary(due, type);
}

function decideSummary(due: Case, type: SummaryType): Decision {
	const { place, prefs, bulletin } = due;
	const { digests } = place.watch;
	const summary = bulletin.getSummary(type);
	const isRoutine = prefs.skipRoutine && summary.digest === digests[type];
	if (isRoutine || isQuietTime(prefs, bulletin.timeOfDay)) return { place };

	const text = bulletin.wordSummary(type, prefs, place.name);
	return {
		alert: toAlert(due, type, text, summary.digest),
		place: rebase(
			due,
			{ digests: { ...digests, [type]: summary.digest } },
			summary.hazards,
		),
	};
}

function decideChange(due: Case): Decision {
	const { place, prefs, bulletin } = due;
	const { outlook } = bulletin;
	const { dueAt, lastChangeAt = -Infinity } = place.watch;
	const baseline = getBaseline(place);
	if (!baseline) return { place: rebase(due) };

	const changes = findSignificantChanges(baseline, outlook);
	const watch = { ...place.watch, baseline: relaxBaseline(baseline, outlook) };
	if (changes.length === 0) return { place: { ...place, watch } };
	if (isQuietTime(prefs, bulletin.timeOfDay)) return { place: rebase(due) };

	const heldUntil = lastChangeAt + CHANGE_ALERT_GAP_MS;
	if (outlook.time < heldUntil) {
		// Nothing can be sent before then, so the looks in between are spared.
		watch.dueAt = { ...dueAt, change: heldUntil };
		return { place: { ...place, watch } };
	}
	const briefing = bulletin.getBriefing(prefs);
	const text = describeChangeAlert(briefing, changes, place.name);
	return {
		alert: toAlert(due, "change", text, digestBaseline(bulletin.baseline)),
		place: rebase(due, { lastChangeAt: outlook.time }),
	};
}

function getBaseline({ watch, movedKm }: WatchedPlace): Watch["baseline"] {
	return movedKm > NEW_AREA_KM ? undefined : watch.baseline;
}

function rebase(
	{ place, bulletin }: Case,
	memory: Partial<Watch> = {},
	told: readonly HazardRun[] = [],
): WatchedPlace {
	const { outlook } = bulletin;
	const earlier = getBaseline(place);
	const baseline = rememberHazards(bulletin.baseline, [
		...told,
		...(earlier ? relaxBaseline(earlier, outlook).hazards : []),
	]);
	// A look that is due now would find nothing against a baseline this fresh.
	const isLookDue = (place.watch.dueAt.change ?? Infinity) <= outlook.time;
	const watch = isLookDue ? tickOff(place.watch, "change") : place.watch;
	return { ...place, movedKm: 0, watch: { ...watch, ...memory, baseline } };
}

function toAlert(
	{ place, bulletin }: Case,
	type: PushType,
	{ title, body }: PushText,
	digest: string,
): Alert {
	return {
		title,
		body,
		type,
		digest,
		collapseId: `${type === "change" ? "change" : "summary"}:${place.id}`,
		expiresAt: bulletin.outlook.time + LIFETIME_MS[type],
		isSilent: isBetween(bulletin.timeOfDay, ...SILENT_HOURS),
	};
}
