import { recheckPlusIfDue } from "@/plus/checkEntitlement";
import { restoreState } from "@/runtime/restoreState";
import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { useLocationChoices } from "@/stores/location";
import { getCurrentLocation, usePlaces } from "@/stores/places";
import { readAccessUntilRecheck } from "@/stores/plus";
import { useNotificationPrefs } from "@/stores/settings";
import { onServerCopyChange } from "@/sync/serverCopy";
import { flushWrites } from "@/sync/writeQueue";
import type { Fix } from "@coatcheck/core/location/planRefresh";
import { mayUse } from "@coatcheck/core/plus/gate";
import { focusManager } from "@tanstack/react-query";
import { refreshIfDue } from "./refresher";

/** Only by choice, and only while it changes which pushes the user gets. */
function isWanted(now: number): boolean {
	const current = getCurrentLocation(usePlaces.getState());
	const { changeAlertsEnabled } = useNotificationPrefs.getState();
	return (
		useLocationChoices.getState().followsInBackground &&
		useInstall.getState().pushToken !== null &&
		mayUse(readAccessUntilRecheck(now), "alerts") &&
		current !== null &&
		(current.summariesEnabled || (current.alertsEnabled && changeAlertsEnabled))
	);
}

let switching = Promise.resolve();

function switchTask({ backgroundLocator, now }: Services): Promise<void> {
	switching = switching
		.then(async () => {
			await backgroundLocator?.setRunning(
				isWanted(now()) && (await backgroundLocator.hasAccess()),
			);
		})
		// The system may refuse; the next change or launch asks again.
		.catch(() => {});
	return switching;
}

/** Starts and stops the background task as the user's choices change. */
export function superviseBackgroundTask(services: Services): void {
	const review = (): void => void switchTask(services);
	onServerCopyChange(review);
	useLocationChoices.subscribe(review);
	focusManager.subscribe(review);
	review();
}

/** The background task. It runs without any screen. */
export async function followInBackground(
	services: Services,
	fix: Fix,
): Promise<void> {
	await restoreState(services);
	await recheckPlusIfDue(services).catch(() => {});
	if (!isWanted(services.now())) return switchTask(services);
	await refreshIfDue(services, { fix, isInBackground: true }).done;
	await flushWrites(services);
}
