import { MINUTE_MS } from "@coatcheck/core/time/durations";

const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const JITTER = 0.2;

/** Doubles with each attempt. Jitter keeps a failed batch from returning at once. */
export function backOff(firstWaitMs: number, attempt: number): number {
	const waitMs = Math.min(firstWaitMs * 2 ** (attempt - 1), LONGEST_WAIT_MS);
	return Math.round(waitMs * (1 + JITTER * Math.random()));
}
