import { soundRows } from "@coatcheck/core/api/lenient";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import { z } from "zod/v3";
import { AccountRefusedError, type GoogleReply } from "../vendors/googleClient";
import { nameFault } from "../vendors/Network";
import { backOff } from "./backOff";
import type { PushOutcome } from "./PushSender";

const OUTAGE_WAIT_MS = 10 * SECOND_MS;
const QUOTA_WAIT_MS = MINUTE_MS;
/** A wild Retry-After must not end a place's alerts for good. */
const LONGEST_ASKED_WAIT_MS = DAY_MS;

const acceptedSchema = z.object({ name: z.string() });

const refusalSchema = z.object({
	error: z.object({
		status: z.string().optional(),
		details: soundRows(
			z.object({
				"@type": z.string().endsWith("FcmError"),
				errorCode: z.string(),
			}),
		).default([]),
	}),
});

export function readFcmErrorCode({ body }: GoogleReply): string | undefined {
	return refusalSchema.safeParse(body).data?.error.details[0]?.errorCode;
}

export function toFcmOutcome(
	reply: GoogleReply,
	{ attempt, now }: { attempt: number; now: number },
): PushOutcome {
	const { status, headers, body } = reply;
	if (status === 200 && acceptedSchema.safeParse(body).success)
		return { kind: "sent" };

	const refusal = refusalSchema.safeParse(body).data?.error;
	const code = readFcmErrorCode(reply);
	const reason = `FCM ${status} ${code ?? refusal?.status ?? "unreadable"}`;
	if (code === "UNREGISTERED")
		return { kind: "dropToken", reason, deadSince: null };
	// A reply that is not in Google's words came from something in between.
	if (refusal && status !== 429 && status < 500)
		return { kind: "failed", reason };

	const waitMs = Math.max(
		Math.min(readRetryAfter(headers, now), LONGEST_ASKED_WAIT_MS),
		backOff(status === 429 ? QUOTA_WAIT_MS : OUTAGE_WAIT_MS, attempt),
	);
	return { kind: "retry", reason, waitMs };
}

export function toUnansweredOutcome(
	error: unknown,
	attempt: number,
): PushOutcome {
	const reason = `FCM ${nameFault(error)}`;
	return error instanceof AccountRefusedError
		? { kind: "failed", reason }
		: { kind: "retry", reason, waitMs: backOff(OUTAGE_WAIT_MS, attempt) };
}

/** The header holds seconds or a date. */
function readRetryAfter(headers: Headers, now: number): number {
	const text = headers.get("retry-after") ?? "";
	return /^\d+$/.test(text)
		? Number(text) * SECOND_MS
		: Date.parse(text) - now || 0;
}
