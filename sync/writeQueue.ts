import type { Services } from "@/services/Services";
import { useInstall } from "@/stores/install";
import { useOutbox } from "@/stores/outbox";
import { MINUTE_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import { onlineManager } from "@tanstack/react-query";
import { sendNextWrite } from "./sendWrites";
import { onServerCopyChange } from "./serverCopy";

const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

let flushing = Promise.resolve();
let isFlushWaiting = false;
let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Sends what is queued, one write at a time. Failures retry by themselves. */
export function flushWrites(services: Services): Promise<void> {
	if (isFlushWaiting) return flushing;
	isFlushWaiting = true;
	flushing = flushing.then(async () => {
		isFlushWaiting = false;
		clearTimeout(retryTimer);
		try {
			while (await sendNextWrite(services));
			failures = 0;
		} catch {
			const pause = Math.min(LONGEST_PAUSE_MS, SECOND_MS * 2 ** failures++);
			// Jitter keeps all installs from returning at once after an outage.
			retryTimer = setTimeout(
				() => flushWrites(services),
				pause * (1 - Math.random() / 2),
			);
		}
	});
	return flushing;
}

/** From here on, screens only change the stores and the server follows. */
export function startWriteQueue(services: Services): void {
	// The server drops a token that a push service refused: resend it each launch.
	const { settled } = useOutbox.getState();
	if (useInstall.getState().pushToken && settled.install) {
		useOutbox.setState({ settled: { ...settled, install: "outdated" } });
	}
	const flush = (): void => void flushWrites(services);
	onServerCopyChange(flush);
	onlineManager.subscribe((isOnline) => isOnline && flush());
	flush();
}
