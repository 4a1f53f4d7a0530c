import type { Services } from "@/services/Services";
import { useLocationChoices, useLocationStatus } from "@/stores/location";
import { selectPlace } from "@/stores/places";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { onlineManager } from "@tanstack/react-query";
import { refreshIfDue, retryMove, type Occasion } from "./refresher";
import { watchPosition } from "./watchPosition";

let restartWatch: (() => void) | undefined;

/** Keeps the shown weather current until the returned function is called. */
export function followInForeground(services: Services): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;

	function look(occasion?: Occasion): void {
		const { waitMs } = refreshIfDue(services, occasion);
		clearTimeout(timer);
		// Looking each minute also catches a change of place or of the clock.
		timer = setTimeout(() => look(), Math.min(waitMs || MINUTE_MS, MINUTE_MS));
	}

	const watch = (): (() => void) =>
		watchPosition(services.locator, (fix) => look({ fix }));
	let stopWatch = watch();
	restartWatch = () => {
		stopWatch();
		stopWatch = watch();
	};
	const stopListening = onlineManager.subscribe(
		(isOnline) => isOnline && retryMove(services),
	);
	look({ isReturning: true });

	return () => {
		restartWatch = undefined;
		clearTimeout(timer);
		stopWatch();
		stopListening();
	};
}

/** "Allow" and "Use my location". */
export async function askForLocation({ locator }: Services): Promise<void> {
	const access = await locator.requestAccess();
	const isGranted = access === "granted";
	useLocationChoices.setState({ isDeclined: false });
	useLocationStatus.setState({ state: isGranted ? "locating" : access });
	if (isGranted) selectPlace(null);
	restartWatch?.();
}
