import { decide, type Alert } from "@coatcheck/core/alerts/decide";
import {
	findDue,
	getNextDueTime,
	planWatch,
	tickOff,
	type WatchedPlace,
} from "@coatcheck/core/alerts/watch";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import { isAwaitingRenewal } from "../installs/awaitingRenewal";
import type { StoredInstall, StoredPlace } from "../installs/loadInstalls";
import { backOff } from "../push/backOff";
import type { PushOutcome } from "../push/PushSender";
import type { GetBulletin } from "./bulletins";
import type { Courier } from "./courier";

/** Short enough to be over by the next minute's round. */
const FIRST_PAUSE_MS = 30 * SECOND_MS;

export interface Turn {
	install: StoredInstall;
	place: StoredPlace;
	/** Absent where the server can't push to the install's platform. */
	courier: Courier | undefined;
	getBulletin: GetBulletin;
	now: number;
	sendUntil: number;
}

export interface Served {
	install: StoredInstall;
	before: StoredPlace;
	after: StoredPlace;
	alert?: Alert;
	outcome?: PushOutcome;
}

/** Deals with whatever is due for one claimed place. It writes nothing. */
export async function servePlace(turn: Turn): Promise<Served> {
	const { install, courier, now, sendUntil } = turn;
	if (isAwaitingRenewal(install, now))
		return putOff(turn, turn.place, FIRST_PAUSE_MS);

	const place = { ...turn.place, watch: planWatch(install, turn.place, now) };
	const type = findDue(place.watch, now);
	if (!type) return moveOn(turn, place);
	if (!courier || !install.pushToken)
		return moveOn(turn, { ...place, watch: tickOff(place.watch, type) });

	const attempt = place.failedAttempts + 1;
	const bulletin = await turn.getBulletin(place);
	if (!bulletin) return putOff(turn, place, backOff(FIRST_PAUSE_MS, attempt));

	const { alert, place: decided } = decide(type, install, place, bulletin);
	if (!alert) return moveOn(turn, decided);

	const { title, body, collapseId, expiresAt, isSilent } = alert;
	const token = install.pushToken;
	const outcome = await courier(
		{ token, placeId: place.id, title, body, collapseId, expiresAt, isSilent },
		{ attempt, sendUntil },
	);
	if (outcome.kind === "retry")
		return { outcome, ...putOff(turn, place, outcome.waitMs) };
	if (outcome.kind === "sent")
		return { outcome, alert, ...moveOn(turn, decided) };
	const unsent = { ...place, watch: tickOff(place.watch, type) };
	return { outcome, ...moveOn(turn, unsent) };
}

function moveOn(
	{ install, place: before, now }: Turn,
	place: WatchedPlace,
): Served {
	const watch = planWatch(install, place, now);
	return {
		install,
		before,
		after: {
			...before,
			watch,
			movedKm: place.movedKm,
			runAt: getNextDueTime(watch),
			heldUntil: null,
			failedAttempts: 0,
		},
	};
}

function putOff(
	{ install, place: before, now }: Turn,
	{ watch }: WatchedPlace,
	waitMs: number,
): Served {
	// However long a change alert has to wait, the next summary gets its try.
	const { change: _look, ...summaries } = watch.dueAt;
	const upcoming = Object.values(summaries).filter((time) => time > now);
	const runAt = Math.min(now + waitMs, ...upcoming);
	const failedAttempts = before.failedAttempts + 1;
	return {
		install,
		before,
		after: { ...before, watch, runAt, heldUntil: runAt, failedAttempts },
	};
}
