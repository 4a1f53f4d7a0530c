import { loadWeather, readSnapshotAge } from "@/queries/weather";
import type { Services } from "@/services/Services";
import { useLocationChoices, useLocationStatus } from "@/stores/location";
import { getCurrentLocation, getShownPlace, usePlaces } from "@/stores/places";
import { readStanding } from "@/stores/plus";
import {
	planRefresh,
	type Fix,
	type RefreshFacts,
} from "@coatcheck/core/location/planRefresh";
import { getAccess } from "@coatcheck/core/plus/gate";
import { moveCurrentPlace } from "./moveCurrentPlace";

/** Shared by the foreground and the background, which may run in one process. */
let journey: Pick<RefreshFacts, "pending" | "lastAttempt"> = {
	pending: null,
	lastAttempt: null,
};

export interface Occasion {
	fix?: Fix | null;
	isReturning?: boolean;
	isInBackground?: boolean;
}

interface Refresh {
	waitMs: number;
	done: Promise<unknown>;
}

/** Asks planRefresh what is due, and does it. */
export function refreshIfDue(
	services: Services,
	{ fix = null, isReturning = false, isInBackground = false }: Occasion = {},
): Refresh {
	const now = services.now();
	const places = usePlaces.getState();
	const used = getCurrentLocation(places);
	const shown = getShownPlace(places, getAccess(readStanding(), now));

	const { move, waitMs } = planRefresh({
		...journey,
		now,
		used,
		hasPlace: shown !== undefined,
		needsName: useLocationChoices.getState().needsName,
		weatherAgeMs: shown ? readSnapshotAge(shown) : Infinity,
		fix,
		isReturning,
	});

	journey.pending = move;
	if (!move) useLocationStatus.setState({ hasMoveFailed: false });
	if (waitMs > 0) return { waitMs, done: Promise.resolve() };

	const attempt = { at: now, position: move ?? used };
	journey.lastAttempt = attempt;
	// A later fix may have taken the move back, or started another.
	const isWanted = (): boolean =>
		journey.lastAttempt === attempt && journey.pending !== null;
	// A journey is one move after another, and a saved place on Home ages meanwhile.
	const isOtherShown = used !== null && shown !== used && !isInBackground;
	const done = Promise.all([
		move && moveCurrentPlace(services, move, isWanted),
		shown &&
			(!move || isOtherShown) &&
			loadWeather(services, shown).catch(() => {}),
	]);
	return { waitMs, done };
}

/** Makes a move that failed at once, on Retry or when the network is back. */
export async function retryMove(services: Services): Promise<void> {
	const isStuck =
		useLocationStatus.getState().hasMoveFailed ||
		useLocationChoices.getState().needsName;
	if (!journey.pending || !isStuck) return;
	journey.lastAttempt = null;
	await refreshIfDue(services).done;
}

/** Stops using the current location, and drops any move that is under way. */
export function leaveCurrentLocation(): void {
	journey = { pending: null, lastAttempt: null };
	useLocationStatus.setState({ hasMoveFailed: false });
	if (usePlaces.getState().isCurrentInUse)
		usePlaces.setState({ isCurrentInUse: false });
}
