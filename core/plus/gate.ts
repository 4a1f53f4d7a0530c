import type { Place } from "../places/place";
import {
	DEFAULT_NOTIFICATION_PREFS,
	type NotificationPrefs,
} from "../prefs/notifications";
import { HOUR_MS } from "../time/durations";

const PREVIEW_MS = 72 * HOUR_MS;

export interface Standing {
	firstLaunchAt: number;
	/** When Plus ends or ended. Null if it was never bought. */
	plusUntil: number | null;
}

export interface Access {
	isPlus: boolean;
	isPreview: boolean;
	hasLapsed: boolean;
}

const OPEN_DURING_PREVIEW = {
	alerts: true,
	widget: true,
	savedPlaces: false,
	widgetPerPlace: false,
	customSchedule: false,
	hourly: false,
	tenDays: false,
};
export type Feature = keyof typeof OPEN_DURING_PREVIEW;

export function getPreviewEnd({
	firstLaunchAt,
}: Pick<Standing, "firstLaunchAt">): number {
	return firstLaunchAt + PREVIEW_MS;
}

export function getAccess(standing: Standing, now: number): Access {
	const { plusUntil } = standing;
	const isPlus = plusUntil !== null && now < plusUntil;
	return {
		isPlus,
		isPreview: !isPlus && now < getPreviewEnd(standing),
		hasLapsed: !isPlus && plusUntil !== null,
	};
}

/** The app is rarely open at a renewal, so background tasks and taps take one on trust. */
export function getAccessUntilRecheck(
	standing: Standing & { willRenew: boolean },
	now: number,
): Access {
	return getAccess(
		standing.willRenew ? { ...standing, plusUntil: Infinity } : standing,
		now,
	);
}

/** Answers every "may this user…", for the app and the server. */
export function mayUse(access: Access, feature: Feature): boolean {
	return access.isPlus || (access.isPreview && OPEN_DURING_PREVIEW[feature]);
}

type Sortable = Pick<Place, "isCurrentLocation" | "sortOrder">;

/** The current location, then the saved places. The first is the "current place". */
export function sortPlaces<P extends Sortable>(places: readonly P[]): P[] {
	return [...places].sort(
		(a, b) =>
			Number(b.isCurrentLocation) - Number(a.isCurrentLocation) ||
			a.sortOrder - b.sortOrder,
	);
}

/** The places that Home may show. */
export function getSelectablePlaces<P extends Sortable>(
	access: Access,
	places: readonly P[],
): P[] {
	const sorted = sortPlaces(places);
	if (mayUse(access, "savedPlaces")) return sorted;
	const keepsFirstSaved = access.hasLapsed && sorted[0]?.isCurrentLocation;
	return sorted.slice(0, keepsFirstSaved ? 2 : 1);
}

/** The places that may get pushes, before their own toggles are considered. */
export function getAlertablePlaces<P extends Sortable>(
	access: Access,
	places: readonly P[],
): P[] {
	if (!mayUse(access, "alerts")) return [];
	const sorted = sortPlaces(places);
	return mayUse(access, "savedPlaces") ? sorted : sorted.slice(0, 1);
}

/** Where a tap on a push or a widget leads. */
export function getLinkedPlace(
	access: Access,
	places: readonly Place[],
	placeId: string | null,
): Place | undefined {
	const linked =
		mayUse(access, "savedPlaces") && places.find(({ id }) => id === placeId);
	return linked || sortPlaces(places)[0];
}

/** Without Plus, a custom schedule is kept but not applied. */
export function getAppliedPrefs<Prefs extends NotificationPrefs>(
	access: Access,
	prefs: Prefs,
): Prefs {
	if (mayUse(access, "customSchedule")) return prefs;
	const { changeAlertsEnabled } = prefs;
	return { ...prefs, ...DEFAULT_NOTIFICATION_PREFS, changeAlertsEnabled };
}
