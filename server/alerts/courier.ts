import { MINUTE_MS } from "@coatcheck/core/time/durations";
import pLimit from "p-limit";
import type { Push, PushOutcome, PushSender } from "../push/PushSender";

const SENDS_AT_ONCE = 50;
const RETRIES_THAT_MEAN_DOWN = 50;
const REST_MS = MINUTE_MS;

export type Courier = (
	push: Push,
	terms: { attempt: number; sendUntil: number },
) => Promise<PushOutcome>;

/**
 * One push service's own queue. A service that is down gets a rest, so that its
 * timeouts don't slow down the other service's pushes in the same batches.
 */
export function createCourier(sender: PushSender, now: () => number): Courier {
	const limit = pLimit(SENDS_AT_ONCE);
	let retriesInARow = 0;
	let rest: { until: number; outcome: PushOutcome } | undefined;

	const send: Courier = async (push, { attempt, sendUntil }) => {
		if (rest && now() < rest.until) return rest.outcome;
		if (now() > sendUntil)
			return { kind: "retry", reason: "Out of time", waitMs: 0 };
		const outcome = await sender.send(push, attempt);
		retriesInARow = outcome.kind === "retry" ? retriesInARow + 1 : 0;
		if (retriesInARow >= RETRIES_THAT_MEAN_DOWN)
			rest = { until: now() + REST_MS, outcome };
		return outcome;
	};
	return (push, terms) => limit(send, push, terms);
}
