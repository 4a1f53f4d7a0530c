import { restoreState } from "@/runtime/restoreState";
import type { Services } from "@/services/Services";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import { focusManager } from "@tanstack/react-query";
import { onWidgetFactsChange } from "./appState";

/** Lets the screen draw first, and makes one update of a burst of changes. */
const SETTLE_MS = 2 * SECOND_MS;

export interface Widgets {
	/** Shows any change now. A headless task awaits this before it ends. */
	flush(): Promise<void>;
}

/** Calls `publish` after the launch, and whenever widgets have something new to show. */
export function followApp(
	services: Services,
	publish: () => Promise<void>,
): Widgets {
	let timer: ReturnType<typeof setTimeout> | undefined;

	function schedule(): void {
		clearTimeout(timer);
		timer = setTimeout(flush, SETTLE_MS);
		// Timers stop once the app is out of sight.
		if (!focusManager.isFocused()) void flush();
	}

	let publishing = Promise.resolve();
	function flush(): Promise<void> {
		if (timer !== undefined) {
			clearTimeout(timer);
			timer = undefined;
			// The system may refuse; the next change or launch tries again.
			publishing = publishing.then(publish).catch(() => {});
		}
		return publishing;
	}

	void restoreState(services).then(() => {
		onWidgetFactsChange(schedule);
		focusManager.subscribe((isFocused) => {
			if (!isFocused) void flush();
		});
		schedule();
	});
	return { flush };
}
