import { measureDistanceKm, type Position } from "../places/position";
import { MINUTE_MS } from "../time/durations";
import { SNAPSHOT_FRESH_MS } from "../weather/snapshot";

export const MOVE_KM = 1;
// An iPhone's approximate fixes come about four times an hour, good to 20 km.
export const STALE_FIX_MS = 20 * MINUTE_MS;
const VAGUE_FIX_KM = 20;
const REFRESH_EVERY_MS = 30 * MINUTE_MS;
const LEAST_GAP_MS = MINUTE_MS;
/** Further than any road leads in a minute: a new place, not the next mile. */
const JUMP_KM = 25;

export interface Fix extends Position {
	accuracyKm: number;
	/** How old it was when it reached us. */
	ageMs: number;
}

export interface RefreshFacts {
	now: number;
	/** The position that the current place stands for. */
	used: Position | null;
	/** Home has a place to show, that one or a chosen one. */
	hasPlace: boolean;
	/** The server could not be asked for that place's name. */
	needsName: boolean;
	/** Of the weather on screen; infinite when there is none. */
	weatherAgeMs: number;
	lastAttempt: { at: number; position: Position | null } | null;
	/** The previous plan's move, if it has not been made yet. */
	pending: Fix | null;
	fix: Fix | null;
	/** The app has just come back to the foreground. */
	isReturning: boolean;
}

export interface RefreshPlan {
	/** Where to move the current place. Null refreshes without moving. */
	move: Fix | null;
	/** Zero means now. */
	waitMs: number;
}

/** The one decision on when to fetch, in the foreground and the background. */
export function planRefresh(facts: RefreshFacts): RefreshPlan {
	const { now, weatherAgeMs, lastAttempt, isReturning } = facts;
	const move = chooseMove(facts);
	// Absolute, so that a clock set back does not postpone everything.
	const sinceAttempt = lastAttempt ? Math.abs(now - lastAttempt.at) : Infinity;
	const pause = Math.max(0, LEAST_GAP_MS - sinceAttempt);
	if (move) {
		const from = lastAttempt?.position;
		const isJump = !from || measureDistanceKm(from, move) > JUMP_KM;
		return { move, waitMs: isJump ? 0 : pause };
	}
	const maxAge = isReturning ? SNAPSHOT_FRESH_MS : REFRESH_EVERY_MS;
	return { move, waitMs: Math.max(pause, maxAge - weatherAgeMs) };
}

function chooseMove({
	used,
	hasPlace,
	needsName,
	pending,
	fix,
}: RefreshFacts): Fix | null {
	if (!used) {
		const first = fix ?? pending;
		// An old fix beats no place, but not the one that the user chose over it.
		return first && hasPlace && first.ageMs > STALE_FIX_MS ? null : first;
	}
	const latest = fix && isCredible(fix, used) ? fix : pending;
	// A step within the fix's own margin of error is jitter.
	if (
		latest &&
		measureDistanceKm(used, latest) > Math.max(MOVE_KM, latest.accuracyKm)
	)
		return latest;
	return needsName
		? { lat: used.lat, lon: used.lon, accuracyKm: 0, ageMs: 0 }
		: null;
}

function isCredible(fix: Fix, used: Position): boolean {
	if (fix.ageMs > STALE_FIX_MS) return false;
	// A laptop may get only vague fixes, yet they still tell Tokyo from Berlin.
	return (
		fix.accuracyKm <= VAGUE_FIX_KM ||
		measureDistanceKm(used, fix) > 20 * fix.accuracyKm
	);
}
