import { orNull } from "@coatcheck/core/api/lenient";
import { MINUTE_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import type { ResponseFailure } from "@parse/node-apn";
import { z } from "zod/v3";
import { backOff } from "./backOff";
import type { PushOutcome } from "./PushSender";

export type ApnsFailure = Omit<ResponseFailure, "device">;

const DEAD_TOKEN_REASONS = [
	"Unregistered",
	"ExpiredToken",
	"BadDeviceToken",
	"DeviceTokenNotForTopic",
];

// A time that the database refuses would keep the whole batch from being saved.
const deadSinceSchema = orNull(
	z.coerce.number().positive().max(Date.UTC(9999, 0)),
);

/** APNs' word for what went wrong. node-apn turns two of them into errors. */
export function readApnsReason({ status, response }: ApnsFailure): string {
	if (response) return response.reason;
	if (status === 403) return "ExpiredProviderToken";
	return status === 500 ? "InternalServerError" : "gave no usable reply";
}

export function toApnsOutcome(
	failure: ApnsFailure,
	attempt: number,
): PushOutcome {
	const word = readApnsReason(failure);
	const status = Number(failure.status);
	const reason = ["APNs", status, word].filter(Boolean).join(" ");
	const retry = (firstWaitMs: number): PushOutcome => ({
		kind: "retry",
		reason,
		waitMs: backOff(firstWaitMs, attempt),
	});

	if (DEAD_TOKEN_REASONS.includes(word)) {
		const deadSince = deadSinceSchema.parse(failure.response?.timestamp);
		return { kind: "dropToken", reason, deadSince };
	}
	if (!status || word === "IdleTimeout") return retry(10 * SECOND_MS);
	if (status === 429) return retry(MINUTE_MS);
	if (status >= 500) return retry(15 * MINUTE_MS);
	return { kind: "failed", reason };
}
