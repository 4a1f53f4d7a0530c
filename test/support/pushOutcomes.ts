import { HOUR_MS } from "@coatcheck/core/time/durations";
import { expect } from "vitest";

export const SENT = { kind: "sent" };
export const SENT_AT = Date.parse("2027-03-10T03:00:00Z");

export const PUSH = {
	token: "ab12".repeat(16),
	title: 'Łódź "East": coat and umbrella',
	body: "6° to 14°.\r\nRain from 15:00.",
	placeId: "0b9c1d52-6f0e-4c55-9d3a-7f1e2a4b6c8d",
	collapseId: "summary-0b9c1d52-6f0e-4c55-9d3a-7f1e2a4b6c8d",
	expiresAt: SENT_AT + HOUR_MS,
	isSilent: false,
};

/** Matches a retry after `seconds`, give or take the jitter that only ever adds. */
export function retryAfter(seconds) {
	return {
		kind: "retry",
		reason: expect.not.stringContaining(PUSH.token),
		waitMs: expect.toSatisfy(
			(ms) => ms >= seconds * 1000 && ms <= seconds * 1200,
			`about ${seconds} s`,
		),
	};
}

/** The outcome of a push that the service answers with `reply`. */
export function sendAnswered({ sender, answer }, reply, attempt?) {
	answer(PUSH.token, reply);
	return sender.send(PUSH, attempt);
}

export async function expectRetryThenDelivery(sender) {
	expect(await sender.send(PUSH)).toEqual(retryAfter(10));
	await expect.poll(() => sender.send(PUSH), { timeout: 30_000 }).toEqual(SENT);
}
