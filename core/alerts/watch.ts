import type { PrefsBody } from "../api/installs";
import type { Place } from "../places/place";
import { measureDistanceKm } from "../places/position";
import {
	getAccess,
	getAlertablePlaces,
	getAppliedPrefs,
	type Standing,
} from "../plus/gate";
import { HOUR_MS } from "../time/durations";
import type { Baseline } from "./baseline";
import { findNextFireTime, findNextLookTime } from "./fireTimes";
import { PUSH_TYPES, type PushType, type SummaryType } from "./pushTypes";

const LATEST_SUMMARY_MS = HOUR_MS;
const SAME_WEATHER_KM = 5;

/** What the scheduler remembers about one place of one install. */
export interface Watch {
	/** The next summaries and the next look for changes. Absent when not wanted. */
	dueAt: Partial<Record<PushType, number>>;
	/** Those of the last summaries sent. */
	digests: Partial<Record<SummaryType, string>>;
	baseline?: Baseline;
	lastChangeAt?: number;
}

export const NEW_WATCH: Watch = { dueAt: {}, digests: {} };

export interface WatchedPlace extends Omit<
	Place,
	"region" | "countryName" | "createdAt"
> {
	watch: Watch;
	/** The distance covered since the baseline, which spares keeping a position. */
	movedKm: number;
}

export interface Subscriber extends Standing {
	pushToken: string | null;
	prefs: PrefsBody;
	places: WatchedPlace[];
}

/** Brings a place's times in line with the gate, the toggles, the prefs and its zone. */
export function planWatch(
	subscriber: Subscriber,
	place: WatchedPlace,
	now: number,
): Watch {
	const access = getAccess(subscriber, now);
	const prefs = getAppliedPrefs(access, subscriber.prefs);
	const alertable = subscriber.pushToken
		? getAlertablePlaces(access, subscriber.places)
		: [];
	const { dueAt, digests, baseline, lastChangeAt } = place.watch;
	const watch: Watch = { dueAt: {}, digests, lastChangeAt };

	if (isWanted(place, alertable, "summariesEnabled")) {
		const plan = (time: string, planned: number | undefined): number =>
			planSummary(time, place.timeZone, planned, now);
		watch.dueAt = {
			summaryMorning: plan(prefs.morningTime, dueAt.summaryMorning),
			summaryAfternoon: plan(prefs.afternoonTime, dueAt.summaryAfternoon),
		};
	}
	if (
		prefs.changeAlertsEnabled &&
		isWanted(place, alertable, "alertsEnabled")
	) {
		watch.dueAt.change = dueAt.change ?? findNextLookTime(place, now);
		watch.baseline = baseline;
	}
	return watch;
}

function isWanted(
	place: WatchedPlace,
	alertable: WatchedPlace[],
	toggle: "summariesEnabled" | "alertsEnabled",
): boolean {
	const enabled = alertable.filter((each) => each[toggle]);
	const hasSavedTwin =
		place.isCurrentLocation &&
		enabled.some(
			(other) =>
				!other.isCurrentLocation &&
				measureDistanceKm(place, other) <= SAME_WEATHER_KM,
		);
	return !hasSavedTwin && enabled.some(({ id }) => id === place.id);
}

function planSummary(
	time: string,
	timeZone: string,
	planned: number | undefined,
	now: number,
): number {
	const findFrom = (start: number): number =>
		findNextFireTime(time, timeZone, start - 1);
	// A time that still fits stands, or a write at 03:00:10 would cost the summary.
	if (planned === undefined || findFrom(planned) !== planned)
		return findFrom(now + 1);
	const oldest = now - LATEST_SUMMARY_MS;
	return planned >= oldest ? planned : findFrom(oldest);
}

/** A summary goes first: it makes a look that is due with it needless. */
export function findDue({ dueAt }: Watch, now: number): PushType | undefined {
	return PUSH_TYPES.find((type) => (dueAt[type] ?? Infinity) <= now);
}

export function getNextDueTime({ dueAt }: Watch): number | null {
	const times = Object.values(dueAt);
	return times.length === 0 ? null : Math.min(...times);
}

/** Marks a time as dealt with, so that the next plan finds the one after it. */
export function tickOff(watch: Watch, type: PushType): Watch {
	const { [type]: _done, ...dueAt } = watch.dueAt;
	return { ...watch, dueAt };
}
