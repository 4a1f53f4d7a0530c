import type { Locator } from "@/services/Locator";
import {
	useLocationChoices,
	useLocationStatus,
	type LocationState,
} from "@/stores/location";
import { STALE_FIX_MS, type Fix } from "@coatcheck/core/location/planRefresh";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import { leaveCurrentLocation } from "./refresher";

const FIRST_FIX_LIMIT_MS = 10 * SECOND_MS;
const RESTART_PAUSE_MS = 15 * SECOND_MS;

function setState(state: LocationState): void {
	useLocationStatus.setState({ state });
}

/** Delivers fixes for as long as it may, and keeps the location state true. */
export function watchPosition(
	locator: Locator,
	onFix: (fix: Fix) => void,
): () => void {
	let isStopped = false;
	let hasFix = false;
	let stopWatch = (): void => {};
	let limitTimer: ReturnType<typeof setTimeout> | undefined;
	let restartTimer: ReturnType<typeof setTimeout> | undefined;

	async function checkAccess(): Promise<boolean> {
		const access = await locator.getAccess();
		if (isStopped) return false;
		const { isDeclined } = useLocationChoices.getState();
		if (access === "granted" && !isDeclined) return true;
		// From here on, a grant in the system's settings is the user's new answer.
		if (access !== "granted" && isDeclined)
			useLocationChoices.setState({ isDeclined: false });
		stop();
		setState(access === "granted" ? "notAsked" : access);
		leaveCurrentLocation();
		return false;
	}

	function handleFix(fix: Fix): void {
		if (isStopped) return;
		// An old fix is better than no place, but is no news of where we are now.
		if (fix.ageMs <= STALE_FIX_MS) {
			hasFix = true;
			setState("following");
		}
		onFix(fix);
	}

	async function handleEnd(): Promise<void> {
		if (!(await checkAccess())) return;
		restartTimer ??= setTimeout(startWatch, RESTART_PAUSE_MS);
	}

	function startWatch(): void {
		restartTimer = undefined;
		stopWatch();
		stopWatch = locator.watch(handleFix, handleEnd);
	}

	async function start(): Promise<void> {
		if (!(await checkAccess())) return;
		if (useLocationStatus.getState().state !== "following")
			setState("locating");
		limitTimer = setTimeout(
			() => hasFix || setState("noFix"),
			FIRST_FIX_LIMIT_MS,
		);
		startWatch();
		const lastKnown = await locator.getLastKnownFix();
		if (lastKnown && !hasFix) handleFix(lastKnown);
	}

	function stop(): void {
		isStopped = true;
		clearTimeout(limitTimer);
		clearTimeout(restartTimer);
		stopWatch();
	}

	void start();
	return stop;
}
